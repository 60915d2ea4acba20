import { findExportProblems, REQUIRED_ASSET_PATHS, type PlatformExport } from './find-export-problems';

const VALID_EXPORT: PlatformExport = {
  bundle: Buffer.from('c61fbc03c103191f00', 'hex'),
  modulePaths: ['/index.ts', '/src/AppRoot.tsx', '/node_modules/library/scripts/index.js'],
  assetPaths: REQUIRED_ASSET_PATHS,
};

describe('findExportProblems', () => {
  it('accepts a valid export', () => {
    expect(findExportProblems(VALID_EXPORT)).toEqual([]);
  });

  it.each<[string, Partial<PlatformExport>]>([
    ['The bundle is not Hermes bytecode', { bundle: Buffer.from('var __DEV__') }],
    ['The source map does not list /index.ts', { modulePaths: [] }],
    ['assets/model/encoder.onnx is missing', { assetPaths: REQUIRED_ASSET_PATHS.slice(1) }],
    ['/dev/index.ts is for development only', { modulePaths: ['/index.ts', '/dev/index.ts'] }],
    ['/src/app/a.test.tsx is for development only', { modulePaths: ['/index.ts', '/src/app/a.test.tsx'] }],
    ['test/a.png is for development only', { assetPaths: [...REQUIRED_ASSET_PATHS, 'test/a.png'] }],
  ])('reports "%s"', (expectedProblem, changes) => {
    expect(findExportProblems({ ...VALID_EXPORT, ...changes })).toEqual([expectedProblem]);
  });
});
