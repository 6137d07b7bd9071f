/** Packages that ship untranspiled source or ES modules only. */
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'mrz',
  'uuid',
  'firebase',
  '@firebase',
];

const commonOptions = {
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`],
};

const nodeOptions = {
  ...commonOptions,
  testEnvironment: 'node',
  transform: { '\\.m?[jt]sx?$': '<rootDir>/test/setup/transformWithEsbuild.js' },
};

function buildPhoneProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Added to the preset's transforms, which skip the .mjs file that Firebase imports.
    transform: { '\\.mjs$': '<rootDir>/test/setup/transformWithEsbuild.js' },
    testMatch: ['<rootDir>/{components,src}/**/*.test.tsx', '<rootDir>/src/services/device/**/*.test.ts'],
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.'] : [],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/mockNativeViews.js',
      '<rootDir>/test/setup/unmountAfterTest.js',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/{components,src,functions/src,dev,test/unit}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/services/device/'],
    },
    buildPhoneProject('ios'),
    buildPhoneProject('android'),
    { ...nodeOptions, displayName: 'faults', testMatch: ['<rootDir>/test/faults/**/*.test.ts'] },
    {
      ...nodeOptions,
      displayName: 'emulator',
      testMatch: ['<rootDir>/test/emulator/**/*.test.ts'],
      globalSetup: '<rootDir>/test/setup/startEmulatorStack.ts',
      globalTeardown: '<rootDir>/test/setup/stopStack.ts',
    },
    {
      ...nodeOptions,
      displayName: 'e2e',
      testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
      globalSetup: '<rootDir>/test/setup/startE2eStack.ts',
      globalTeardown: '<rootDir>/test/setup/stopStack.ts',
      setupFilesAfterEnv: ['<rootDir>/test/setup/closePages.ts'],
    },
  ],
};
