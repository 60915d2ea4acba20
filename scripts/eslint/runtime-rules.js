// What src/ may call at run time: nothing that reaches the network, depends on a browser or is missing from Hermes.
const esX = require('eslint-plugin-es-x');

const NETWORK_MESSAGE = 'The app makes no network calls.';
const WEB_MESSAGE = 'src/ is written for the phone. Put browser code in a dev/ adapter.';
const HERMES_MESSAGE = 'Hermes and React Native do not provide this.';

const RESTRICTED_GLOBALS = [
  [NETWORK_MESSAGE, ['EventSource', 'fetch', 'RTCPeerConnection', 'WebSocket', 'XMLHttpRequest']],
  [WEB_MESSAGE, ['document', 'localStorage', 'location', 'navigator', 'self', 'window']],
  [
    HERMES_MESSAGE,
    ['Atomics', 'Buffer', 'crypto', 'FinalizationRegistry', 'SharedArrayBuffer', 'WebAssembly', 'Worker'],
  ],
].flatMap(([message, names]) => names.map((name) => ({ name, message })));

const NETWORK_FUNCTION_NAMES = [
  'createDownloadResumable',
  'createDownloadTask',
  'createUploadTask',
  'downloadFileAsync',
  'openURL',
  'upload',
  'uploadAsync',
];

const RESTRICTED_SYNTAX = [
  [NETWORK_MESSAGE, `MemberExpression > Identifier.property[name=/^(${NETWORK_FUNCTION_NAMES.join('|')})$/]`],
  [NETWORK_MESSAGE, `ImportSpecifier[imported.name=/^(downloadAsync|${NETWORK_FUNCTION_NAMES.join('|')})$/]`],
  [
    NETWORK_MESSAGE,
    'ImportDeclaration[source.value=/^expo(.fetch|-(network|notifications|updates|web-browser))$/]',
  ],
  [NETWORK_MESSAGE, 'Property[key.name="uri"] > Literal[value=/^https?:/]'],
  [WEB_MESSAGE, ':matches(BinaryExpression, SwitchCase) > Literal[value="web"]'],
  [WEB_MESSAGE, 'CallExpression[callee.object.name="Platform"] Property[key.name=/^(web|native)$/]'],
  [
    HERMES_MESSAGE,
    'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  ],
  [HERMES_MESSAGE, 'MemberExpression[property.name="throwIfAborted"]'],
  [HERMES_MESSAGE, 'NewExpression[callee.name="TextDecoder"] > Literal:first-child[value!=/^utf-?8$/i]'],
].map(([message, selector]) => ({ selector, message }));

module.exports = [
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    plugins: { 'es-x': esX },
    // With type information es-x also finds prototype methods, such as `map.values().filter`.
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...esX.configs['flat/no-new-in-es2024'].rules,
      ...esX.configs['flat/no-new-in-es2025'].rules,
      ...esX.configs['flat/no-new-in-esnext'].rules,
      'es-x/no-array-prototype-tosorted': 'error',
      'no-restricted-globals': ['error', { globals: RESTRICTED_GLOBALS, checkGlobalObject: true }],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
      // A log could hold document text or a key.
      'no-console': 'error',
    },
  },
];
