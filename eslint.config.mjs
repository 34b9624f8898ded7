import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import hooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const APP = ['App.js', 'index.js', 'src/**/*.js', 'web/**/*.js'];
const TESTS = ['**/*.test.js', 'testing/**/*.js', 'e2e/**/*.js'];

const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'RTCPeerConnection'];
const NETWORK_METHODS = [...NETWORK, 'sendBeacon', 'openURL', 'downloadFile', 'uploadFiles'];
const NOT_IN_HERMES = ['toSorted', 'groupBy', 'formatToParts', 'Segmenter'];
const SLOW_IN_HERMES = [
  'localeCompare',
  'toLocaleString',
  'toLocaleDateString',
  'toLocaleTimeString',
];

const banned = (key, names, message) => names.map((name) => ({ [key]: name, message }));
const OFFLINE = 'The app makes no network calls.';

const STORAGE = {
  name: '@react-native-async-storage/async-storage',
  message: 'Only src/redux/storage opens the device’s storage.',
};

const TEST_CODE = { regex: '(^|/)testing/', message: 'Test code stays out of the app.' };

/** Bans test code, device storage and any imports that match `regex` in the app's `files`. */
function imports(files, regex, message, paths = [STORAGE]) {
  const patterns = regex ? [TEST_CODE, { regex, message }] : [TEST_CODE];
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
}

const onlyImports = (target, from, except, message) => ({ target, from, except, message });

const AREAS = ['projects', 'tubes', 'hardware', 'service', 'settings', 'shared'];
const ZONES = [
  ...AREAS.map((area) =>
    onlyImports(
      `src/screens/${area}`,
      'src/screens',
      [...new Set([area, 'shared'])],
      'Move it to shared.',
    ),
  ),
  onlyImports('src/redux/rules', 'src', ['redux/rules'], 'Rules are pure functions.'),
];

export default [
  { ignores: ['dist/', 'build/', 'coverage/', 'android/', 'ios/', 'vendor/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    plugins: { import: importPlugin, 'react-hooks': hooks },
    settings: {
      react: { version: 'detect' },
      'import/resolver': { node: { extensions: ['.js', '.mjs', '.ios.js', '.android.js'] } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // The resolver does not read a package's "exports".
      'import/no-unresolved': ['error', { ignore: ['^(vite|uuid)$'] }],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-extraneous-dependencies': 'error',
      'react/prop-types': 'off',
      ...hooks.configs.recommended.rules,
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: APP,
    ignores: TESTS,
    languageOptions: {
      globals: { console: 'readonly', setTimeout: 'readonly', clearTimeout: 'readonly' },
    },
    rules: {
      'no-restricted-globals': ['error', ...banned('name', NETWORK, OFFLINE)],
      'no-restricted-properties': [
        'error',
        ...banned('property', NETWORK_METHODS, OFFLINE),
        ...banned('property', NOT_IN_HERMES, 'Hermes lacks this.'),
        ...banned('property', SLOW_IN_HERMES, 'Hermes builds a formatter on each call.'),
      ],
    },
  },
  imports(APP),
  imports(['src/hooks/**'], '/screens/', 'Hooks do not know screens.'),
  imports(['src/components/**'], 'redux|/(screens|hooks)/', 'Props in, events out.'),
  imports(['src/redux/**'], '/(screens|hooks|components)/', 'Redux does not know the interface.'),
  imports(
    ['src/redux/storage/**'],
    '^\\.\\./(?!rules/)',
    'Storage imports only rules and itself.',
    [],
  ),
  imports(['src/redux/rules/**'], '^(?!yup$|\\.)', 'Rules import only yup and each other.'),
  {
    files: APP,
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones: ZONES }] },
  },
  {
    files: ['**/*.web.js', 'web/**', 'e2e/**', 'bench/browser/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['**/*.mjs', '*.config.js', ...TESTS], languageOptions: { globals: globals.node } },
  {
    files: TESTS,
    plugins: { jest },
    languageOptions: { globals: globals.jest },
    rules: {
      ...jest.configs['flat/recommended'].rules,
      'jest/no-export': 'off',
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', '*.see*', 'fc.assert'] }],
    },
  },
];
