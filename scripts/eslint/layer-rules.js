// Imports run app → screens → (ui, use-cases) → (domain, db, platform interfaces).

const LAYER_NAMES = ['app', 'screens', 'ui', 'use-cases', 'domain', 'db', 'platform'];

/** For each layer, the layers whose code it may import, and those whose types it may import. */
const ALLOWED_IMPORTS = {
  app: { code: ['screens'], types: ['use-cases', 'domain'] },
  screens: { code: ['ui', 'use-cases', 'domain'], types: ['db', 'platform'] },
  ui: { code: [], types: [] },
  'use-cases': { code: ['domain', 'db'], types: ['platform'] },
  db: { code: ['domain'], types: [] },
  platform: { code: ['domain'], types: ['db'] },
  domain: { code: [], types: [] },
};
const LAYERS_WITHOUT_REACT = ['use-cases', 'domain', 'db'];

const SOURCE_PATTERNS = [
  { regex: '^(\\.\\./)+(dev|scripts|test)/', message: 'src/ must not import development code.' },
  { regex: '^node:', message: 'Node.js modules do not exist on a phone.' },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/NAME.',
  },
];
const ADAPTER_PATTERNS = [
  { regex: '(^|/)device/', message: 'Only index.ts imports the phone adapters.' },
  {
    regex:
      '^(expo-(asset|clipboard|document-picker|file-system|haptics|keep-awake|secure-store|sharing|sqlite)|' +
      'onnxruntime-.*|react-native-(quick-crypto|webview))(/|$)',
    allowTypeImports: true,
    message: 'Only src/platform/device calls this library. Use the Services interface.',
  },
];
const REACT_PATTERN = {
  regex: '^(react|expo)(-|/|$)',
  allowTypeImports: true,
  message: 'This layer has no UI.',
};
const DATABASE_PATTERN = { regex: '^drizzle-orm', message: 'This layer has no database access.' };

function createLayerPatterns(layer) {
  const { code, types } = ALLOWED_IMPORTS[layer];
  const patterns = LAYER_NAMES.filter((name) => name !== layer && !code.includes(name)).map((name) => ({
    regex: `^(\\.\\./)+${name}/`,
    allowTypeImports: types.includes(name),
    message: `src/${layer} must not import ${types.includes(name) ? 'code from ' : ''}src/${name}.`,
  }));
  if (LAYERS_WITHOUT_REACT.includes(layer)) patterns.push(REACT_PATTERN);
  if (layer !== 'db' && !code.includes('db')) patterns.push(DATABASE_PATTERN);
  return patterns;
}

function restrictImports(glob, patterns) {
  return {
    files: [glob],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [...SOURCE_PATTERNS, ...patterns] }],
    },
  };
}

// A later entry replaces an earlier one for the files that both match.
module.exports = [
  restrictImports('src/*.{ts,tsx}', ADAPTER_PATTERNS),
  ...LAYER_NAMES.map((layer) =>
    restrictImports(`src/${layer}/**/*.{ts,tsx}`, [...ADAPTER_PATTERNS, ...createLayerPatterns(layer)]),
  ),
  restrictImports('src/platform/device/**/*.{ts,tsx}', createLayerPatterns('platform')),
];
