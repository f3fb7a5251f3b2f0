import { noop } from 'es-toolkit';
import * as Clipboard from 'expo-clipboard';
import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { DeviceService, HapticKind } from './DeviceService';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function createExpoDeviceService(): DeviceService {
  return {
    getAppVersion: () => Constants.expoConfig?.version ?? null,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    subscribeToForeground(listener) {
      // iOS reports `inactive` behind system prompts, while the app is still on screen.
      const notifyListener = () => listener(AppState.currentState !== 'background');
      const subscription = AppState.addEventListener('change', notifyListener);
      notifyListener();
      return () => subscription.remove();
    },
    playHaptic(kind) {
      // Rejects on a phone without a vibration motor.
      HAPTIC_PLAYERS[kind]().catch(noop);
    },
    async copyText(text) {
      await Clipboard.setStringAsync(text);
    },
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openSettings: () => Linking.openSettings(),
  };
}
