const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const { MISSING_FROM_HERMES } = require('./scripts/missingFromHermes');

/** Imports run down this list only. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context', 'services', 'motor', 'constants', 'assets'];

const zones = [
  ...LAYERS.map((layer, index) => ({
    target: `./src/${layer}`,
    from: [...LAYERS.slice(0, index), 'simulator', 'demo'].map((above) => `./src/${above}`),
  })),
  {
    target: './src/simulator',
    from: [...LAYERS.slice(0, LAYERS.indexOf('services')), 'demo'].map((it) => `./src/${it}`),
  },
  { target: './src', from: './tools' },
];

const BLE_LIBRARY = { name: 'react-native-ble-plx', message: 'Only BlePlxPort.ts talks to the Bluetooth library.' };
const banned = (...names) => ({ 'no-restricted-imports': ['error', ...names] });

const message = 'Hermes, which runs the app on a phone, does not have this.';
const missing = MISSING_FROM_HERMES.map((name) => name.split('.'));
const missingGlobals = missing.filter((path) => path.length === 1).map(([name]) => ({ name, message }));
const missingProperties = missing
  .filter((path) => path.length > 1)
  .map((path) => ({ ...(path[1] !== 'prototype' && { object: path[0] }), property: path.at(-1), message }));

module.exports = defineConfig([
  { ignores: ['build', 'android', 'ios', '.expo', 'test-results'] },
  expo,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-console': 'error',
      'no-restricted-globals': ['error', ...missingGlobals],
      'no-restricted-properties': ['error', ...missingProperties],
      ...banned(BLE_LIBRARY),
    },
  },
  { files: ['src/services/**'], rules: banned(BLE_LIBRARY, 'react') },
  { files: ['src/services/radio/BlePlxPort.ts'], rules: banned('react') },
  { files: ['src/motor/**', 'src/simulator/**'], rules: banned(BLE_LIBRARY, 'react', 'react-native') },
  { files: ['tools/**/*.ts'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['*.js', 'plugins/**', 'scripts/**', 'tools/**', 'bench/**', 'tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**', 'bench/**'], languageOptions: { globals: globals.jest } },
]);
