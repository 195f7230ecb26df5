const js = require('@eslint/js');
const { defineConfig } = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** Imports run one way: `files` may not reach into `folders` or `packages`. */
const forbid = (files, folders, packages = []) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { regex: `^(\\.\\.?/)+(${folders.join('|')})(/|$)` },
          ...packages.map(regex => ({ regex })),
        ],
      },
    ],
  },
});

const unshipped = ['dev', 'test'];
const outsideApp = [...unshipped, 'server'];
const views = ['screens', 'components'];

module.exports = defineConfig(
  { ignores: ['build', 'android', 'ios', 'vendor'] },
  js.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['App.tsx', '{src,core,server,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
    // Jest's mock factories can only load modules with require().
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbid(['index.js', 'App.tsx', 'src/**'], outsideApp),
  forbid(['src/components/**'], [...outsideApp, 'screens']),
  forbid(['src/hooks/**'], [...outsideApp, ...views]),
  forbid(['src/{store,utils}/**'], [...outsideApp, ...views, 'hooks']),
  forbid(['src/services/**'], [...outsideApp, ...views, 'hooks', 'store']),
  // The phone's day pickers are services that draw, so they may use components.
  forbid(['src/services/native/*.tsx'], [...outsideApp, 'screens']),
  forbid(['server/**'], [...unshipped, 'src']),
  forbid(['core/**'], [...outsideApp, 'src'], ['^react', '^node:']),
);
