import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const CONFIG_FILES = ['**/*.{js,cjs,mjs}', '**/*.config.ts'];

const DEVELOPMENT_IMPORTS = {
  regex: '^@tipahiya/(?!shared$|database$)|/(dev|e2e|bench)/|^react-native-web|^react-dom',
  message: 'apps/ and packages/ may import no workspace other than packages/*.',
};

const DEVICE_IMPORTS = {
  regex:
    '/adapters/|^expo-(?!image$|status-bar$)|^react-native-maps$|^@sentry/|^@react-native-(async-storage|community)/',
  message: 'Only index.ts and src/adapters/ import device modules; other code receives them as dependencies.',
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/*-env.d.ts',
    'apps/mobile/{android,ios}/',
    'e2e/browser/output/',
  ]),
  eslint.configs.recommended,
  typescriptEslint.configs.strictTypeChecked,
  {
    languageOptions: { globals: globals.node, parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/preview/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/**', 'packages/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS] }] },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/adapters/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, DEVICE_IMPORTS] }] },
  },
  {
    files: ['apps/mobile/src/**', 'packages/shared/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted: use [...array].sort().' },
      ],
    },
  },
  {
    // NestJS declares the options of NestFactory.create() as a class, and expects an object literal.
    files: ['apps/api/src/create-server.ts'],
    rules: { '@typescript-eslint/no-unsafe-class-instance-assignment': 'off' },
  },
  {
    files: [...TEST_FILES, ...CONFIG_FILES],
    extends: [typescriptEslint.configs.disableTypeChecked],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
