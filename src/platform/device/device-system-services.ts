import { setStringAsync } from 'expo-clipboard';
import * as ExpoHaptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SecureStore from 'expo-secure-store';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import type { AppStateMonitor, Clipboard, HapticIntent, Haptics, KeepAwake, SecretStore } from '../services';

// Keeps the item out of iCloud Keychain and out of backups that restore to another device.
const SECRET_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const deviceSecretStore: SecretStore = {
  getSecret: (key) => SecureStore.getItemAsync(key, SECRET_OPTIONS),
  setSecret: (key, value) => SecureStore.setItemAsync(key, value, SECRET_OPTIONS),
  deleteSecret: (key) => SecureStore.deleteItemAsync(key, SECRET_OPTIONS),
};

export const deviceClipboard: Clipboard = {
  copyText: async (text) => void (await setStringAsync(text)),
};

const IOS_HAPTICS: Record<HapticIntent, () => Promise<void>> = {
  'boundary-edit': () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  step: () => ExpoHaptics.selectionAsync(),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};

/** These are view feedback constants, which need no VIBRATE permission. */
const ANDROID_HAPTICS: Record<HapticIntent, ExpoHaptics.AndroidHaptics> = {
  'boundary-edit': ExpoHaptics.AndroidHaptics.Context_Click,
  step: ExpoHaptics.AndroidHaptics.Clock_Tick,
  success: ExpoHaptics.AndroidHaptics.Confirm,
};

/** For calls whose failure does not affect the user's work. */
function ignoreRejection(promise: Promise<void>): void {
  promise.catch(() => {});
}

export const deviceHaptics: Haptics = {
  // Confirm rejects before Android 11.
  playHaptic: (intent) =>
    ignoreRejection(
      Platform.OS === 'ios'
        ? IOS_HAPTICS[intent]()
        : ExpoHaptics.performAndroidHapticsAsync(ANDROID_HAPTICS[intent]),
    ),
};

export function createDeviceKeepAwake(): KeepAwake {
  let wakeLockCount = 0;
  return {
    acquireWakeLock() {
      // The screen stays on while any tag is active. On Android both calls reject if there is no activity.
      const tag = `wake-lock-${++wakeLockCount}`;
      ignoreRejection(activateKeepAwakeAsync(tag));
      return () => ignoreRejection(deactivateKeepAwake(tag));
    },
  };
}

/** iOS keeps running an "inactive" app, such as one under Control Center or a system sheet. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

export const deviceAppState: AppStateMonitor = {
  isForeground: () => isForegroundStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(isForegroundStatus(status)),
    );
    return () => subscription.remove();
  },
};
