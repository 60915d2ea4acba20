import type {
  AppStateMonitor,
  Clipboard,
  HapticIntent,
  Haptics,
  KeepAwake,
} from '../../src/platform/services';

export function createFakeClipboard(): Clipboard & { copiedTexts: string[] } {
  const copiedTexts: string[] = [];
  return { copiedTexts, copyText: async (text) => void copiedTexts.push(text) };
}

export function createFakeHaptics(): Haptics & { playedIntents: HapticIntent[] } {
  const playedIntents: HapticIntent[] = [];
  return { playedIntents, playHaptic: (intent) => void playedIntents.push(intent) };
}

export function createFakeKeepAwake(): KeepAwake & { getWakeLockCount(): number } {
  const wakeLocks = new Set<symbol>();
  return {
    getWakeLockCount: () => wakeLocks.size,
    acquireWakeLock() {
      const wakeLock = Symbol();
      wakeLocks.add(wakeLock);
      return () => void wakeLocks.delete(wakeLock);
    },
  };
}

export function createFakeAppState(): AppStateMonitor & { setForeground(isForeground: boolean): void } {
  const listeners = new Set<(isForeground: boolean) => void>();
  let isCurrentlyForeground = true;
  return {
    isForeground: () => isCurrentlyForeground,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setForeground(isForeground) {
      isCurrentlyForeground = isForeground;
      for (const listener of [...listeners]) listener(isForeground);
    },
  };
}
