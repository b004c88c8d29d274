import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { importRules } from './scripts/eslint/importRules.mjs';
import { phoneRules } from './scripts/eslint/phoneRules.mjs';

const TYPESCRIPT_FILES = ['**/*.{ts,tsx,mts}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/*.shots.ts'];

export default defineConfig(
  globalIgnores(['android', 'ios', 'server', 'build', 'test-results', 'vendor', '**/*.gen.ts']),
  javascript.configs.recommended,
  { rules: { eqeqeq: 'error', 'object-shorthand': 'error' } },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'tsconfig.tools.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // An async method without `await` turns a throw into the rejection that its interface states.
      '@typescript-eslint/require-await': 'off',
      // Adapters and services are closures, whose methods do not use `this`.
      '@typescript-eslint/unbound-method': 'off',
      'max-lines': ['error', 350],
    },
  },
  { files: TEST_FILES, extends: [typescript.configs.recommended] },
  {
    files: TYPESCRIPT_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,dev}/**/*.tsx', '{src,dev}/**/use*.ts'],
    extends: [reactHooks.configs.flat.recommended],
  },
  importRules,
  phoneRules,
);
