const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

const APP_DIRECTORIES = [
  './components',
  './hooks',
  './navigation',
  './screens',
  './services',
  './stores',
  './utils',
];

// Imports point one way: screens to hooks and components, hooks to stores and services.
const IMPORT_ZONES = [
  { target: [...APP_DIRECTORIES, './App.js', './index.js'], from: ['./dev', './test'] },
  {
    target: ['./services', './utils'],
    from: ['./components', './hooks', './navigation', './screens', './stores'],
  },
  { target: './utils', from: './services' },
  { target: './stores', from: './hooks' },
  { target: ['./hooks', './stores'], from: ['./components', './navigation'] },
  { target: ['./components', './hooks', './stores'], from: './screens' },
  {
    target: ['./components', './navigation', './screens'],
    from: ['./services/database', './services/sync'],
    message: 'Read and write records through the workspace.',
  },
  {
    target: ['./components', './hooks', './navigation', './screens', './stores', './App.js'],
    from: './services/device',
    message: 'Native adapters are passed to App; read them with useAdapters().',
  },
];

module.exports = defineConfig([
  globalIgnores(['.cache/', '**/.expo/', 'android/', 'dist/', 'ios/', 'server/', '**/*.d.ts']),
  expoConfig,
  prettierConfig,
  { rules: { 'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] } },
  {
    files: ['**/*.mjs', '**/*.config.js', 'bench/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    ignores: ['test/e2e/**'],
    languageOptions: { globals: globals.jest },
  },
]);
