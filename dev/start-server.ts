// Usage: npm run dev [-- --port N]
import { spawn } from 'node:child_process';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from '../scripts/expo-cli';
import { copyVendorFiles } from './vendor-files';

copyVendorFiles('dev/public');

const expoArguments = ['start', 'dev', '--web', '--localhost', ...process.argv.slice(2)];
const server = spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
  stdio: 'inherit',
  env: OFFLINE_EXPO_ENVIRONMENT,
});
process.on('SIGTERM', () => server.kill());
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
