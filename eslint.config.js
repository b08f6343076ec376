const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

/** Source layers, highest first. A layer imports only itself and the layers after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'stores', 'lib', 'types'];
const TEST_FILES = ['**/__tests__/**', 'testing/**'];
const COLOR_PATTERN = String.raw`/#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})\b|(rgb|hsl)a?\(/i`;

const toolingPattern = {
  group: ['@/dev/*', '**/dev/**', '@/testing/*', '@/e2e/*'],
  message: 'Production code must not import dev/, testing/ or e2e/.',
};

function createLayerConfig(layer, index) {
  const layerPatterns = LAYERS.slice(0, index).map((higherLayer) => ({
    group: [`@/${higherLayer}/*`],
    message: `${layer}/ must not import the higher layer ${higherLayer}/.`,
  }));
  return {
    files: [`${layer}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [toolingPattern, ...layerPatterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'screenshots/',
    'test-results/',
    'playwright-report/',
    'lib/api/schema.d.ts',
  ]),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // tsc checks these, and the plugin's versions parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'App.tsx', 'constants/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [toolingPattern] }] },
  },
  ...LAYERS.map(createLayerConfig),
  {
    files: ['App.tsx', ...LAYERS.map((layer) => `${layer}/**`)],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Use a color token from constants/ instead of a color literal.',
        },
      ],
    },
  },
  // Playwright names a fixture's callback `use`, which the rule mistakes for React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['**/*.config.js', 'createMetroConfig.js', 'jest.setup.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
]);
