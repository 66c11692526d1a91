import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const APP_ALIASES = '@{app,assets,components,localization,styles}/**';

const ROOT = fileURLToPath(new URL('.', import.meta.url));
const SOURCE = '{contract,server,mobile,bench}/**/*.{ts,tsx}';

// A folder imports only from the rows above its own, so none is in a cycle.
// A folder that is not listed comes last.
const SERVER_LAYERS = [
  ['platform'],
  ['notifications', 'files'],
  ['accounts'],
  ['events', 'news', 'agenda', 'support'],
  ['lodging'],
  ['privacy', 'queue'],
];
const SERVER_FOLDERS = readdirSync(`${ROOT}server/src`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

function serverImportsOf(folder) {
  const row = SERVER_LAYERS.findIndex((layer) => layer.includes(folder));
  return folder === 'platform'
    ? SERVER_FOLDERS.map((domain) => `${domain}/tables.ts`)
    : SERVER_LAYERS.slice(0, row < 0 ? undefined : row).flat();
}

const only = (target, allowed = []) => ({
  target,
  from: '.',
  except: [
    ...new Set([
      target,
      ...allowed,
      'contract',
      'node_modules',
      'package.json',
    ]),
  ],
  message: `See what ${target} may import in eslint.config.mjs.`,
});
const inServer = (path) => `server/src/${path}`;
const inApp = (...paths) =>
  [...paths, 'assets', 'localization', 'styles', 'node_modules'].map(
    (path) => `mobile/${path}`
  );

const ZONES = [
  only('contract'),
  only('server'),
  ...SERVER_FOLDERS.map((folder) =>
    only(inServer(folder), serverImportsOf(folder).map(inServer))
  ),
  only('mobile'),
  only('mobile/styles', inApp()),
  only('mobile/localization', inApp()),
  only('mobile/components', inApp()),
  only('mobile/app/services', inApp()),
  only('mobile/app/stores', inApp('app/services', 'components')),
  only(
    'mobile/app/hooks',
    inApp('app/services', 'app/stores', 'app/navigation', 'components')
  ),
];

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
  {
    files: [SOURCE],
    ignores: TESTS,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: ROOT },
    },
    settings: {
      'import/resolver': {
        typescript: { project: `${ROOT}mobile/tsconfig.json` },
      },
    },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: ROOT, zones: ZONES }],
      // By name, a workspace is reached through node_modules.
      'no-restricted-imports': [
        'error',
        { patterns: ['@agenda/mobile', '@agenda/server'] },
      ],
      '@typescript-eslint/restrict-template-expressions': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        // A press may start an action, which shows its own failure.
        { checksVoidReturn: { attributes: false } },
      ],
    },
  }
);
