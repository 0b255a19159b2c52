const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const importDirections = require('./scripts/importDirections');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**', 'dev/screenshots/**'];

module.exports = defineConfig(
  globalIgnores(['**/build', '**/.expo', '.data', 'android', 'ios', 'test-results']),
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    plugins: { tillthen: { rules: { 'import-directions': importDirections } } },
    rules: {
      'tillthen/import-directions': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['/assets/'] }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['index.ts', '{src,domain,functions,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    ignores: TESTS,
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{src,domain,functions}/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'functions/src/lib/records.ts', 'src/data/sync/queries.ts'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Hand the difference in from an entry point.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: ['callee.name', 'callee.property.name']
            .map((name) => `CallExpression[${name}=/^(where|orderBy)$/]`)
            .join(),
          message:
            'Build queries in functions/src/lib/records.ts or src/data/sync/queries.ts, where a test holds them against the indexes.',
        },
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
