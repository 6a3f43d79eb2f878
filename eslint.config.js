import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/test/**'];

/** Imports run down a list of folders, never up, and never into another app. */
const layered = (root, layers, foreign) =>
  layers.map((layer, index) => ({
    files: [`${root}/${layer}/**`],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            ...layers.slice(0, index).map((above) => ({
              regex: `^(\\.\\./)+${above}/`,
              message: `${layer} lies below ${above}.`,
            })),
            { regex: foreign, message: 'The apps share code only through packages/core.' },
          ],
        },
      ],
    },
  }));

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/.expo', '.data', 'test-results']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: TESTS,
    rules: { '@typescript-eslint/no-explicit-any': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  layered(
    'apps/mobile/src',
    ['navigation', 'screens', 'components', 'hooks', 'contexts', 'services', 'styles', 'locales'],
    '/server/|^@sherbet/server',
  ),
  layered('apps/server/src', ['demo', 'http', 'features', 'writing', 'advice', 'jobs', 'db'], '/mobile/'),
  {
    files: ['packages/core/src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', '**/apps/**'] }] },
  },
);
