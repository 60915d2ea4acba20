// Usage: npm run check:export
// Compiles the iOS and Android bundles, prints their sizes, and exits 1 if either lacks a required asset or
// contains development code.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { BYTES_PER_MEGABYTE } from '../src/domain/limits';
import { EXPO_CLI_PATH, OFFLINE_EXPO_ENVIRONMENT } from './expo-cli';
import {
  findExportProblems,
  REQUIRED_ASSET_PATHS,
  type PlatformExport,
} from './phone-export/find-export-problems';

const PLATFORMS = ['ios', 'android'] as const;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

/** An exported asset is named by the hash at the same index as its source file. */
type AssetMap = Record<string, { files: string[]; fileHashes: string[] }>;

function readPlatformExport(outputDirectory: string, platform: string): PlatformExport {
  const readJson = <Value>(name: string): Value =>
    JSON.parse(readFileSync(path.join(outputDirectory, name), 'utf8'));
  const { bundle, assets } = readJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  const exportedHashes = new Set(assets.map((asset) => path.basename(asset.path)));
  return {
    bundle: readFileSync(path.join(outputDirectory, bundle)),
    modulePaths: readJson<{ sources: string[] }>(`${bundle}.map`).sources,
    assetPaths: Object.values(readJson<AssetMap>('assetmap.json'))
      .flatMap(({ files, fileHashes }) =>
        files.filter((_file, index) => exportedHashes.has(fileHashes[index])),
      )
      .map((file) => path.relative('.', file).replaceAll(path.sep, '/')),
  };
}

function printSize(label: string, byteCount: number): void {
  console.log(`${(byteCount / BYTES_PER_MEGABYTE).toFixed(2).padStart(7)} MB  ${label}`);
}

function checkPlatformExport(platform: string, platformExport: PlatformExport): void {
  const assetByteCount = platformExport.assetPaths.reduce(
    (total, assetPath) => total + statSync(assetPath).size,
    0,
  );
  printSize(`${platform} bytecode`, platformExport.bundle.length);
  printSize(`${platform} assets`, assetByteCount);
  for (const problem of findExportProblems(platformExport)) {
    console.error(`${platform}: ${problem}`);
    process.exitCode = 1;
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'phone-export-'));
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      ...platformArguments,
      '--source-maps',
      '--dump-assetmap',
      '--output-dir',
      outputDirectory,
    ],
    { env: OFFLINE_EXPO_ENVIRONMENT, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  for (const platform of PLATFORMS)
    checkPlatformExport(platform, readPlatformExport(outputDirectory, platform));
  for (const assetPath of REQUIRED_ASSET_PATHS) printSize(assetPath, statSync(assetPath).size);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
