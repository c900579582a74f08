/** Directories of pure TypeScript, tested without a React Native preset. */
const PURE_DIRECTORIES = [
  'src/utils',
  'src/services/import',
  'src/services/storage',
  'scripts',
  'test/content',
];
const SOURCE_ALIAS = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Packages that ship untranspiled code or only ES modules. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@exodus/bytes',
  '@shopify/flash-list',
  'pitchy',
  'standard-navigation',
];

const commonOptions = {
  moduleNameMapper: SOURCE_ALIAS,
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

function createPhoneProject(platform, testPatterns) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNative.ts'],
    moduleNameMapper: {
      ...SOURCE_ALIAS,
      // The preset transforms neither the .mjs icons nor the prebuilt Swipeable's worklets.
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}.test.{ts,tsx}`),
    testPathIgnorePatterns: PURE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
  };
}

module.exports = {
  // A cold Babel transform of the route tree runs inside the first test of each screen suite.
  testTimeout: 120_000,
  // Each screen suite leaves its module graph on the heap, so a worker is restarted above this.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...commonOptions,
      displayName: 'pure',
      testEnvironment: 'node',
      // Global lookups in Jest's sandbox are slow enough to dominate the signal-processing loops.
      sandboxInjectedGlobals: ['Math'],
      testMatch: PURE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
    },
    createPhoneProject('ios', ['{src,dev,test}/**/*']),
    createPhoneProject('android', ['test/acceptance/*', 'src/services/**/device*']),
  ],
};
