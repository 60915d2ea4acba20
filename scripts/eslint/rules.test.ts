import { execFileSync } from 'node:child_process';

// ESLint loads its configuration with import(), which Jest does not support, so it runs in a child process.
const LINT_SCRIPT = `
  const { ESLint } = require('eslint');
  (async () => {
    const eslint = new ESLint();
    const ruleIds = [];
    for (const { filePath, code } of JSON.parse(process.argv[1])) {
      const [{ messages }] = await eslint.lintText(code, { filePath });
      ruleIds.push(messages.map((message) => message.ruleId ?? message.message));
    }
    console.log(JSON.stringify(ruleIds));
  })();`;

// Type-aware rules need a file that the TypeScript project knows. Its content is replaced by each case.
const DOMAIN = 'src/domain/limits.ts';
const USE_CASE = 'src/use-cases/app-context.ts';
const UI = 'src/ui/format.ts';
const SCREEN = 'src/screens/startup/StartupGate.tsx';
const DEVICE = 'src/platform/device/local-files.ts';

const IMPORTS = ['@typescript-eslint/no-restricted-imports'];
const GLOBALS = ['no-restricted-globals'];
const SYNTAX = ['no-restricted-syntax'];

const CASES: [name: string, filePath: string, code: string, expectedRuleIds: string[]][] = [
  ['rejects the database in domain', DOMAIN, "export * from '../db/database';", IMPORTS],
  ['rejects React Native in a use case', USE_CASE, "export { View } from 'react-native';", IMPORTS],
  ['rejects a use case in ui', UI, "export * from '../use-cases/app-context';", IMPORTS],
  ['rejects database code in a screen', SCREEN, "export { openDatabase } from '../../db/database';", IMPORTS],
  ['accepts a database type in a screen', SCREEN, "export type { Database } from '../../db/database';", []],
  ['rejects a fake in src', USE_CASE, "export * from '../../test/fakes/test-services';", IMPORTS],
  [
    'rejects a phone adapter in AppRoot',
    'src/AppRoot.tsx',
    "export * from './platform/device/local-files';",
    IMPORTS,
  ],
  ['rejects a native library in a screen', SCREEN, "export { File } from 'expo-file-system';", IMPORTS],
  ['accepts a native library in an adapter', DEVICE, "export { File } from 'expo-file-system';", []],
  ['rejects fetch', USE_CASE, "fetch('/');", GLOBALS],
  ['rejects fetch through globalThis', USE_CASE, "globalThis.fetch('/');", GLOBALS],
  ['rejects WebSocket', USE_CASE, "export const socket = new WebSocket('');", GLOBALS],
  [
    'rejects a download in an adapter',
    DEVICE,
    "import { File } from 'expo-file-system'; File.downloadFileAsync('', new File(''));",
    SYNTAX,
  ],
  ['rejects a remote image', UI, "export const source = { uri: 'https://example.com/a.png' };", SYNTAX],
  ['rejects logging', USE_CASE, "console.log('');", ['no-console']],
  [
    'rejects a check for the web',
    UI,
    "import { Platform } from 'react-native'; export const isWeb = Platform.OS === 'web';",
    SYNTAX,
  ],
  ['rejects Buffer', DOMAIN, "Buffer.from('');", GLOBALS],
  ['rejects Intl.Segmenter', DOMAIN, 'export const segmenter = new Intl.Segmenter();', SYNTAX],
  ['rejects a UTF-16 TextDecoder', DOMAIN, "export const decoder = new TextDecoder('utf-16');", SYNTAX],
  ['rejects toSorted', DOMAIN, '[1].toSorted();', ['es-x/no-array-prototype-tosorted']],
  ['rejects Object.groupBy', DOMAIN, 'Object.groupBy([1], String);', ['es-x/no-object-groupby']],
  ['rejects the regex v flag', DOMAIN, "/a/v.test('');", ['es-x/no-regexp-v-flag']],
  [
    'rejects an iterator helper',
    DOMAIN,
    'new Map().values().toArray();',
    ['es-x/no-iterator-prototype-toarray'],
  ],
  ['rejects any', DOMAIN, 'export const value: any = 1;', ['@typescript-eslint/no-explicit-any']],
  [
    'rejects a missing return type',
    DOMAIN,
    'export function getOne() { return 1; }',
    ['@typescript-eslint/explicit-function-return-type'],
  ],
];

describe('eslint.config.js', () => {
  let ruleIdsByCase: string[][];

  beforeAll(() => {
    const inputs = JSON.stringify(CASES.map(([, filePath, code]) => ({ filePath, code })));
    ruleIdsByCase = JSON.parse(
      execFileSync(process.execPath, ['-e', LINT_SCRIPT, inputs], { encoding: 'utf8' }),
    );
  });

  it.each(CASES.map(([name, , , expectedRuleIds], index) => ({ name, expectedRuleIds, index })))(
    '$name',
    ({ expectedRuleIds, index }) => {
      expect(ruleIdsByCase[index]).toEqual(expectedRuleIds);
    },
  );
});
