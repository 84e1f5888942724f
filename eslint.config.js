import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.ts', '**/*.config.ts'];
const HERMES_FILES = ['apps/phone/src/**', 'packages/*/src/**'];
const HERMES_MESSAGE = 'Hermes, the JavaScript engine on phones, does not implement this API.';
const INTL_APIS_MISSING_IN_HERMES = [
  'RelativeTimeFormat',
  'PluralRules',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
  'Locale',
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/public',
    '**/.expo',
    '**/.cache',
    '.data',
    'test-results',
    'screenshots',
  ]),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      // The type checker covers these, and they parse every imported module a second time.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: HERMES_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...INTL_APIS_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        {
          object: 'StyleSheet',
          property: 'absoluteFillObject',
          message: 'It is undefined on phones. Use StyleSheet.absoluteFill.',
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...['date-fns', 'lucide-react-native', 'echarts'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import by subpath: the root import loads, or bundles, the whole library.',
        })),
        {
          name: 'kysely/helpers/postgres',
          message: 'Use db/json.ts: these helpers yield snake_case keys, unlike their types.',
        },
      ],
    },
  },
  {
    // These rules protect Metro's inlining of `process.env`, which Node code does not go through.
    files: ['apps/server/**', 'dev/**', 'bench/**', 'test/**'],
    ignores: ['dev/app/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    // Playwright names a fixture's callback `use`, which is not React's `use`.
    files: ['test/**/*.ts'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
);
