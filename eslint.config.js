const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const layerRules = require('./scripts/eslint/layer-rules');
const runtimeRules = require('./scripts/eslint/runtime-rules');

module.exports = defineConfig([
  globalIgnores([
    'android/',
    'ios/',
    'coverage/',
    'dev/public/',
    '**/.expo/',
    '**/dist/',
    'src/db/migrations/',
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks these, and they are slow because they parse every dependency.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,dev,pdf-engine,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  layerRules,
  runtimeRules,
]);
