const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

function restrictPaths(group, message) {
  return { group, message };
}

const DEV_CODE = restrictPaths(
  ['**/dev/**', '**/tests/**', '**/bench/**'],
  'Production code cannot import dev or test code.',
);
const PLATFORM_APIS = restrictPaths(
  ['/firebase/*', 'expo-sqlite', 'expo-speech', 'expo-audio', 'expo-secure-store', 'expo-haptics', 'expo-keep-awake'],
  'Only src/services imports this. Use useServices().',
);
const TV_APIS = {
  group: ['react-native'],
  importNames: ['TVEventHandler', 'TVEventControl', 'useTVEventHandler', 'BackHandler', 'Alert'],
  message: 'Use the remote control service, or a component of the app.',
};

function restrictLayers(...layers) {
  const group = layers.flatMap((layer) => [`@/${layer}/*`, `../**/${layer}/*`]);
  return restrictPaths(group, 'Imports run app → features → components → services → domain.');
}

function buildImportRules(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_CODE, ...patterns] }] },
  };
}

const TEXT_PROPS = '/^(title|subtitle|label|message|placeholder|hint|note|aria-label|accessibilityLabel)$/';
const PHYSICAL_SIDE_STYLES = '/^(left|right|(margin|padding)(Left|Right)|border(Top|Bottom)?(Left|Right)\\w*)$/';

module.exports = defineConfig([
  globalIgnores([
    'dist',
    '**/.expo',
    'dev/.runtime',
    'functions/lib',
    'android',
    'ios',
    'test-results',
    'expo-env.d.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // tsc checks these, and the rules parse every imported package to do it again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  buildImportRules(['index.ts', 'src/**'], []),
  buildImportRules(['src/app/**'], [PLATFORM_APIS, TV_APIS]),
  buildImportRules(['src/features/**'], [PLATFORM_APIS, TV_APIS, restrictLayers('app')]),
  buildImportRules(['src/components/**'], [PLATFORM_APIS, TV_APIS, restrictLayers('app', 'features')]),
  buildImportRules(['src/services/**'], [restrictLayers('app', 'features', 'components')]),
  buildImportRules(
    ['src/domain/**'],
    [
      {
        regex: '^(@/|react|expo|firebase)|/(app|features|components|services)/',
        message: 'domain imports only itself.',
      },
    ],
  ),
  buildImportRules(
    ['functions/**'],
    [{ regex: '^@/(?!domain/)|\\.\\./\\.\\./src/', message: 'functions imports only @/domain.' }],
  ),
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXText[value=/[A-Za-z]{2}/]', message: 'Move this text to src/locales and use t().' },
        {
          selector: `JSXAttribute[name.name=${TEXT_PROPS}] > Literal`,
          message: 'Move this text to src/locales and use t().',
        },
        {
          selector: `ObjectExpression > Property[key.name=${PHYSICAL_SIDE_STYLES}]`,
          message: 'Use start and end styles, which follow the text direction.',
        },
      ],
    },
  },
  {
    // Playwright fixtures take a `use` callback and an empty destructuring pattern.
    files: ['tests/**', 'bench/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
