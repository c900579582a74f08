/** Directories of pure TypeScript, tested without a React Native preset. */
const PURE_DIRECTORIES = ['src/utils', 'src/services/import', 'scripts', 'test/content'];
const SOURCE_ALIAS = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Packages that ship untranspiled code or only ES modules. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@exodus/bytes',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
];

const commonOptions = {
  moduleNameMapper: SOURCE_ALIAS,
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
};

module.exports = {
  // A cold Babel transform of the route tree runs inside the first test of each screen suite.
  testTimeout: 120_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'pure',
      testEnvironment: 'node',
      // Global lookups in Jest's sandbox are slow enough to dominate the signal-processing loops.
      sandboxInjectedGlobals: ['Math'],
      testMatch: PURE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.ts`),
    },
  ],
};
