import { cpSync } from 'node:fs';
import path from 'node:path';

const SQLITE_DIRECTORY = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/package.json'));

// Metro cannot bundle these libraries, so the dev entry imports them by URL from /vendor.
const VENDOR_FILE_PATHS = [
  path.join(SQLITE_DIRECTORY, 'sqlite-wasm/jswasm/sqlite3.mjs'),
  path.join(SQLITE_DIRECTORY, 'sqlite-wasm/jswasm/sqlite3.wasm'),
  'node_modules/onnxruntime-web/dist/ort.wasm.bundle.min.mjs',
  'node_modules/onnxruntime-web/dist/ort-wasm-simd-threaded.wasm',
];

export function copyVendorFiles(publicDirectory: string): void {
  for (const filePath of VENDOR_FILE_PATHS) {
    cpSync(filePath, path.join(publicDirectory, 'vendor', path.basename(filePath)));
  }
}
