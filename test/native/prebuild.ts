import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from '../../scripts/expo-cli';

export interface LinkedLibrary {
  name: string;
  /** The Gradle project directories; empty on iOS. */
  androidDirectories: string[];
}

function runNode(projectDirectory: string, args: string[]): string {
  return execFileSync(process.execPath, args, {
    cwd: projectDirectory,
    env: OFFLINE_EXPO_ENVIRONMENT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Generates the native projects in a new temporary directory and returns it. Gradle and CocoaPods do not run. */
export function prebuildInTemporaryDirectory(): string {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  for (const entry of ['app.json', 'package.json', 'assets/icons', 'modules', 'plugins']) {
    cpSync(entry, path.join(projectDirectory, entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runNode(projectDirectory, [EXPO_CLI_PATH, 'prebuild', '--no-install']);
  return projectDirectory;
}

/** Returns the Expo modules and the React Native libraries that a native build links. */
export function listLinkedLibraries(projectDirectory: string, platform: 'android' | 'ios'): LinkedLibrary[] {
  const runAutolinking = (command: string, platformName: string) =>
    JSON.parse(
      runNode(projectDirectory, [
        require.resolve('expo/bin/autolinking'),
        command,
        '--platform',
        platformName,
        '--json',
      ]),
    );
  const expoModules: { packageName: string; projects?: { sourceDir: string }[] }[] = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  ).modules;
  const reactNativeLibraries: { name: string; platforms: { android?: { sourceDir: string } } }[] =
    Object.values(runAutolinking('react-native-config', platform).dependencies);
  return [
    ...expoModules.map(({ packageName, projects = [] }) => ({
      name: packageName,
      androidDirectories: projects.map((project) => project.sourceDir),
    })),
    ...reactNativeLibraries.map(({ name, platforms }) => ({
      name,
      androidDirectories: platforms.android ? [platforms.android.sourceDir] : [],
    })),
  ];
}
