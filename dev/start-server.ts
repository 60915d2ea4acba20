// Usage: npm run dev [-- --port N]
import { spawn } from 'node:child_process';
import { copyVendorFiles } from './vendor-files';

copyVendorFiles('dev/public');

const expoArguments = ['start', 'dev', '--web', '--localhost', ...process.argv.slice(2)];
const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
  stdio: 'inherit',
  // Without these, Expo contacts its servers and advertises the bundler over mDNS.
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
});
process.on('SIGTERM', () => server.kill());
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
