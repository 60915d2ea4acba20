/** Run it with `process.execPath`. */
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Without these variables Expo contacts its servers and advertises the bundler over mDNS. */
export const OFFLINE_EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
