const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of `src/`, ordered so that each may import only from those after it. */
const LAYERS = ['app', 'components', 'hooks', 'context', 'services', 'utils'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

const productionZone = {
  target: ['./src', './modules', './index.ts'],
  from: ['./dev', './test', './scripts'],
  message: 'Production code must not import from dev/, test/ or scripts/.',
};

const iconBarrel = {
  name: 'lucide-react-native',
  message: 'Import each icon from lucide-react-native/icons/*; Metro bundles the whole barrel.',
  allowTypeImports: true,
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'content/generated', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [iconBarrel] }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
    },
  },
  {
    files: ['src/utils/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|zustand)',
              message: 'src/utils is pure TypeScript: no React, React Native or Expo imports.',
            },
          ],
        },
      ],
    },
  },
]);
