const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** Forbids the production code in `files` to import from dev/, test/ and `directories`. */
function restrictImports(files, directories) {
  const patterns = [
    {
      regex: '^(\\.\\.?/)+(dev|test)/',
      message: 'Production code must not import from dev/ or test/.',
    },
    ...directories.map((directory) => ({
      regex: `^(\\.\\./)+${directory}/`,
      message: `Imports run one way: this layer must not import from ${directory}/.`,
    })),
  ];
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const VIEW_LAYERS = ['screens', 'components', 'hooks', 'navigation'];

module.exports = defineConfig([
  { ignores: ['**/lib/', '**/dist/', '**/.expo/', '**/generated/', '.cache/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // tsc reports the same faults, and these rules parse every dependency a second time.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['app/**'], rules: { 'no-console': 'error' } },
  restrictImports(['index.ts', 'app/**'], ['functions']),
  restrictImports(['functions/**', 'packages/**'], ['app']),
  restrictImports(['app/components/**', 'app/hooks/**'], ['screens']),
  restrictImports(['app/controllers/**'], VIEW_LAYERS),
  restrictImports(['app/stores/**', 'app/services/**'], [...VIEW_LAYERS, 'controllers']),
]);
