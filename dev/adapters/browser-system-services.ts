import type {
  AppStateMonitor,
  Clipboard,
  Haptics,
  KeepAwake,
  SecretStore,
} from '../../src/platform/services';

/** localStorage is not secure storage, so a key from the dev entry is for development only. */
export const browserSecretStore: SecretStore = {
  getSecret: async (key) => localStorage.getItem(key),
  setSecret: async (key, value) => localStorage.setItem(key, value),
  deleteSecret: async (key) => localStorage.removeItem(key),
};

export const browserClipboard: Clipboard = {
  copyText: (text) => navigator.clipboard.writeText(text),
};

/** A desktop browser has no haptics. */
export const browserHaptics: Haptics = { playHaptic() {} };

export const browserKeepAwake: KeepAwake = {
  acquireWakeLock() {
    // A hidden or headless page is refused the lock, and the job runs without it.
    const wakeLock = navigator.wakeLock.request().catch(() => null);
    return () => void wakeLock.then((sentinel) => sentinel?.release());
  },
};

export const browserAppState: AppStateMonitor = {
  isForeground: () => !document.hidden,
  subscribe(listener) {
    const notifyListener = (): void => listener(!document.hidden);
    document.addEventListener('visibilitychange', notifyListener);
    return () => document.removeEventListener('visibilitychange', notifyListener);
  },
};
