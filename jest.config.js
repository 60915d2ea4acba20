const ESM_ONLY_PACKAGES = [
  '@ark',
  '@gorhom/portal',
  '@noble',
  '@shopify/flash-list',
  'arkregex',
  'arktype',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'htmlparser2',
  'immer',
  'lucide-react-native',
  'nanoid',
];

const iosPreset = require('jest-expo/ios/jest-preset');

const [presetIgnorePattern, ...otherIgnorePatterns] = iosPreset.transformIgnorePatterns;
const transformIgnorePatterns = [
  presetIgnorePattern.replace('(?!(', `(?!(${ESM_ONLY_PACKAGES.join('|')}|`),
  ...otherIgnorePatterns,
];

/** Logic tests (*.test.ts) run in Node, without the React Native presets. */
const logicProject = {
  displayName: 'logic',
  testEnvironment: './test/support/node-environment.js',
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '/test/browser/'],
  transform: { '\\.m?[jt]sx?$': iosPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns,
  setupFilesAfterEnv: ['./test/support/set-timeout.js'],
};

/** Tests that drive Chromium. */
const browserProject = {
  ...logicProject,
  displayName: 'browser',
  testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
  testPathIgnorePatterns: [],
};

/** Screen and acceptance tests (*.test.tsx) run once for each phone platform. */
function createPhoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: './test/support/phone-environment.js',
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['./test/support/mock-native-libraries.js'],
    setupFilesAfterEnv: ['./test/support/set-timeout.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns,
  };
}

module.exports = {
  projects: [logicProject, createPhoneProject('ios'), createPhoneProject('android'), browserProject],
  workerIdleMemoryLimit: '2GB',
};
