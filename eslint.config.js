import expo from 'eslint-config-expo/flat.js';
import js from '@eslint/js';
import globals from 'globals';

const forbid = (message, ...group) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});
const within = (files) => (config) => ({ ...config, files });
const appFiles = ['app/**/*.js'];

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
  {
    files: ['app/**/*.test.js', 'app/jest*.js', 'app/testing/**'],
    languageOptions: { globals: globals.jest },
  },
];
