// Usage: node [NODE_OPTION...] scripts/run-script.mjs SCRIPT.ts [ARGUMENT...]
// Bundles a TypeScript script, with the app code and .sql migrations that it imports, and runs it.
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';
import { buildSync } from 'esbuild';

const scriptPath = path.resolve(process.argv[2]);
process.argv.splice(1, 2, scriptPath);

const { outputFiles } = buildSync({
  entryPoints: [scriptPath],
  bundle: true,
  write: false,
  platform: 'node',
  target: 'node20',
  packages: 'external',
  loader: { '.sql': 'text' },
  supported: { 'dynamic-import': false },
});
const runBundle = compileFunction(outputFiles[0].text, ['require', 'module'], { filename: scriptPath });
runBundle(createRequire(scriptPath), {});
