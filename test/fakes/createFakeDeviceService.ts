import { createStore } from 'zustand/vanilla';
import type { DeviceService, HapticKind } from '../../app/services/device/DeviceService';

export interface FakeDeviceService extends DeviceService {
  haptics: HapticKind[];
  copiedTexts: string[];
  /** Opening the system settings is recorded as `app-settings:`. */
  openedUrls: string[];
  setForeground: (isForeground: boolean) => void;
}

export function createFakeDeviceService(languageTags = ['en-GB']): FakeDeviceService {
  const store = createStore(() => ({ isForeground: true }));
  const device: FakeDeviceService = {
    haptics: [],
    copiedTexts: [],
    openedUrls: [],
    setForeground: (isForeground) => store.setState({ isForeground }),
    getAppVersion: () => '1.0.0',
    getLanguageTags: () => languageTags,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    subscribeToForeground(listener) {
      listener(store.getState().isForeground);
      return store.subscribe(({ isForeground }) => listener(isForeground));
    },
    playHaptic: (kind) => device.haptics.push(kind),
    copyText(text) {
      device.copiedTexts.push(text);
      return Promise.resolve();
    },
    openUrl(url) {
      device.openedUrls.push(url);
      return Promise.resolve();
    },
    openSettings: () => device.openUrl('app-settings:'),
  };
  return device;
}
