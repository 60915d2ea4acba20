export interface PlatformExport {
  bundle: Uint8Array;
  /** The path of every bundled module, from the source map. Project files start with "/". */
  modulePaths: string[];
  /** The path of every exported asset, relative to the repository root. */
  assetPaths: string[];
}

export const REQUIRED_ASSET_PATHS = [
  'assets/model/encoder.onnx',
  'assets/model/scorer.onnx',
  'assets/model/vocabulary.txt',
  'node_modules/@embedpdf/pdfium/dist/pdfium.wasm',
  'pdf-engine/dist/engine.html',
];

const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';
const ENTRY_MODULE_PATH = '/index.ts';
const DEVELOPMENT_PATH_PATTERN = /^\/?(dev|scripts|test)\/|\.test\.tsx?$/;

export function findExportProblems({ bundle, modulePaths, assetPaths }: PlatformExport): string[] {
  const isBytecode = Buffer.from(bundle.subarray(0, 8)).toString('hex') === HERMES_BYTECODE_MAGIC;
  return [
    ...(isBytecode ? [] : ['The bundle is not Hermes bytecode']),
    // If the source map spelled its paths differently, the pattern below would match nothing.
    ...(modulePaths.includes(ENTRY_MODULE_PATH) ? [] : [`The source map does not list ${ENTRY_MODULE_PATH}`]),
    ...REQUIRED_ASSET_PATHS.filter((path) => !assetPaths.includes(path)).map((path) => `${path} is missing`),
    ...[...modulePaths, ...assetPaths]
      .filter((path) => DEVELOPMENT_PATH_PATTERN.test(path))
      .map((path) => `${path} is for development only`),
  ];
}
