const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const SOURCE_LAYERS = ['components', 'context', 'hooks', 'screens', 'services', 'utils'];
const PLATFORM_PACKAGES =
  '^(react|react-.*|expo|expo-.*|@expo/.*|@react-.*|firebase|firebase-.*|node:.*)($|/)';

/** Each directory with the layers that it may import. Strings and types are open to all. */
const ALLOWED_LAYERS = {
  components: [],
  'src/components': ['components', 'hooks', 'utils'],
  'src/context': ['context', 'services', 'utils'],
  'src/hooks': ['hooks', 'context', 'utils'],
  'src/screens': ['screens', 'components', 'hooks', 'utils'],
  'src/services': ['services', 'utils'],
  'src/utils': ['utils'],
  'src/locales': [],
  'functions/src': ['utils'],
};

function buildImportRules(directory, allowedLayers) {
  const forbiddenLayers = SOURCE_LAYERS.filter((layer) => !allowedLayers.includes(layer));
  const patterns = [
    {
      regex: `^(\\.\\./)+(src/)?(${forbiddenLayers.join('|')})/(?!theme/tokens$)`,
      allowTypeImports: true,
      message: `${directory} may import only: ${allowedLayers.join(', ') || 'libraries'}.`,
    },
    { regex: '^(\\.\\./)+(dev|test)/', message: 'Shipped code must not import dev/ or test/.' },
  ];
  if (directory === 'src/utils') {
    patterns.push({
      regex: PLATFORM_PACKAGES,
      message: 'src/utils holds pure logic: no React, Expo or I/O.',
    });
  }
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'functions/lib/']),
  expoConfig,
  prettierConfig,
  {
    // The type checker and the tests resolve every import; these rules would parse node_modules again.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['{components,src}/**'], rules: { 'no-console': 'error' } },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  ...Object.entries(ALLOWED_LAYERS).map(([directory, layers]) => buildImportRules(directory, layers)),
]);
