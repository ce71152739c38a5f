import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// Imports run down these lists.
const APP_LAYERS = ['entrance', 'navigation', 'screens', 'components', 'hooks', 'services', 'stores', 'utils', 'theme'];
const SERVER_LAYERS = ['routes', 'controllers', 'middleware', 'services', 'database', 'config', 'models'];

const forbid = (files, folders) => ({
  files: [files],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ regex: `^(\\.\\./)+(${folders.join('|')})(/|$)`, message: 'Imports run down the layers.' }] },
    ],
  },
});

const layered = (root, layers, otherSide) =>
  layers.map((layer, index) => forbid(`${root}/${layer}/**`, [...layers.slice(0, index), otherSide]));

export default [
  { ignores: ['dist', '.expo', 'android', 'ios', 'test-results'] },
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node, parserOptions: { ecmaFeatures: { jsx: true } } },
    rules: { eqeqeq: 'error', 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['*.js', 'src/**', 'test/**', 'e2e/**'],
    languageOptions: { globals: globals.browser },
    plugins: { react, 'react-hooks': reactHooks },
    rules: {
      ...reactHooks.configs.recommended.rules,
      'react/jsx-uses-vars': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-key': 'error',
    },
  },
  {
    files: ['src/**', 'rules/**'],
    rules: {
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
    },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  ...layered('src', APP_LAYERS, 'backend'),
  ...layered('backend/src', SERVER_LAYERS, 'src'),
  forbid('src/components/**', ['navigation', 'screens', 'hooks', 'services', 'stores', 'backend']),
  forbid('rules/**', ['src', 'backend']),
];
