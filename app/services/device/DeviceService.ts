export type HapticKind = 'impact' | 'success' | 'warning';

/** Small operating system facilities. */
export interface DeviceService {
  getAppVersion: () => string | null;
  getLanguageTags: () => string[];
  /** Returns an IANA time zone name. */
  getTimeZone: () => string;
  /** Calls `listener` with the current state and on each change. Returns the unsubscriber. */
  subscribeToForeground: (listener: (isForeground: boolean) => void) => () => void;
  playHaptic: (kind: HapticKind) => void;
  copyText: (text: string) => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
}
