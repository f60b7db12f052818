import expo from 'eslint-config-expo/flat.js';
import js from '@eslint/js';
import globals from 'globals';

const forbid = (message, ...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});
const within = (files) => (config) => ({ ...config, files });
const appFiles = ['app/**/*.js'];

/** A folder of app/src may import only those on its own line and below. */
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['guards'],
  ['components'],
  ['hooks'],
  ['context', 'services'],
  ['store', 'api'],
  ['utils', 'theme'],
];

const oneWayFlow = APP_LAYERS.map((folders, level) => ({
  files: folders.map((folder) => `app/src/${folder}/**`),
  ignores: ['**/*.test.js'],
  rules: forbid(
    'The app flows one way (screens, components, hooks, services, store), and shares code with the server through core.',
    '**/server/**',
    ...APP_LAYERS.slice(0, level)
      .flat()
      .map((above) => `../**/${above}/*`),
  ),
}));

const ITERATOR_HELPERS = 'map|filter|flatMap|take|drop|toArray|forEach|some|every|find|reduce';
const NOT_ON_HERMES = [
  'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|withResolvers)$/]',
  'CallExpression[callee.property.name=/^(union|intersection|difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom)$/][callee.object.name!="z"]',
  `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]`,
  'MemberExpression[object.name="Iterator"]',
  'Literal[regex.flags=/v/]',
  'MemberExpression[property.name=/^format(ToParts|Range|RangeToParts)$/]',
  'MemberExpression[object.name="Intl"][property.name!=/^(NumberFormat|DateTimeFormat|Collator|getCanonicalLocales)$/]',
].map((selector) => ({ selector, message: 'Hermes, which runs the app on a phone, lacks this.' }));

export default [
  { ignores: ['app/dist', 'app/ios', 'app/android', 'app/.expo'] },
  js.configs.recommended,
  ...expo.filter((config) => !config.files).map(within(appFiles)),
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  { ignores: ['app/src/**', 'core/**'], languageOptions: { globals: globals.node } },
  { files: ['system/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  { files: ['core/**'], languageOptions: { globals: globals['shared-node-browser'] } },
  {
    files: ['core/**'],
    ignores: ['**/*.test.js'],
    rules: forbid(
      'core is pure: no I/O, no React, and nothing from the app or the server.',
      ...['node:*', 'react*', 'expo*', '**/app/**', '**/server/**'],
    ),
  },
  { files: ['server/**'], rules: forbid('The server shares code through core.', '**/app/**') },
  {
    files: appFiles,
    rules: {
      ...forbid('The app shares code through core.', '**/server/**'),
      'import/no-unresolved': ['error', { ignore: ['^#core/'] }],
    },
  },
  ...oneWayFlow,
  {
    files: ['core/**', 'app/src/**', 'app/App.js'],
    ignores: ['**/*.test.js', '**/testing/**'],
    rules: { 'no-restricted-syntax': ['error', ...NOT_ON_HERMES] },
  },
  {
    files: ['app/**/*.test.js', 'app/jest*.js', 'app/testing/**'],
    languageOptions: { globals: globals.jest },
  },
];
