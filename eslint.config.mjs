import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const APP_ALIASES = '@{app,assets,components,localization,styles}/**';

const forbid = (...group) => ({
  'no-restricted-imports': [
    'error',
    { patterns: [{ group, message: 'Layers point one way.' }] },
  ],
});

export default defineConfig(
  globalIgnores(['dist', '.cache', 'data', 'mobile/{ios,android,.expo}']),
  expo,
  prettier,
  {
    languageOptions: { globals: globals.node },
    rules: {
      curly: 'error',
      'no-console': 'error',
      // The type checker and the bundlers already check these.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [
            { pattern: '@agenda/**', group: 'external' },
            { pattern: APP_ALIASES, group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    // The server's pages are Preact, which takes HTML's own attribute names.
    files: ['server/**/*.tsx'],
    rules: { 'react/no-unknown-property': 'off' },
  },
  {
    files: ['mobile/**/*.tsx'],
    plugins: { 'react-native': reactNative },
    rules: {
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
    },
  },
  { files: ['mobile/components/**'], rules: forbid('@app/**') },
  { files: ['mobile/app/stores/**'], rules: forbid('@app/{screens,hooks}/**') },
  {
    files: ['mobile/app/services/**'],
    rules: forbid('@app/{screens,hooks,stores}/**', '@components/**'),
  }
);
