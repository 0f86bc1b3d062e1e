const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const GENERATOR_FILES = ['src/**/generator*.ts', 'src/**/testInput.ts'];

const NO_DEVELOPMENT_CODE = {
  regex: '^(\\.\\./)+(dev|test|tools|e2e)/',
  message: 'src must not import from dev, test, tools or e2e.',
};
const NO_GENERATORS = {
  regex: '/(generator[^/]*|puzzleGenerator|testInput)$',
  message: 'Only tools and tests may import a generator or testInput.',
};
const NO_REACT = {
  regex: '^(react|@react-|expo|@expo/)',
  allowTypeImports: true,
  message: 'Calendar, engine and puzzle logic must run without React and React Native.',
};

function restrictImports(...patterns) {
  return { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] };
}

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/*.generated.ts',
    'android',
    'ios',
    'server',
    'content',
    'playwright-report',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // tsc reports these, and the rules would parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      ...restrictImports(NO_DEVELOPMENT_CODE, NO_GENERATORS),
    },
  },
  {
    files: ['src/calendar/**/*.ts', 'src/engine/**/*.ts', 'src/puzzles/*/**/*.ts'],
    ignores: [...TEST_FILES, '**/use[A-Z]*.ts'],
    rules: restrictImports(NO_DEVELOPMENT_CODE, NO_GENERATORS, NO_REACT),
  },
  {
    files: GENERATOR_FILES,
    ignores: TEST_FILES,
    rules: restrictImports(NO_DEVELOPMENT_CODE, NO_REACT),
  },
  {
    // These files call require() inside a function, so that a module is evaluated on first use.
    files: [
      '**/*{Loader,Loaders,loaders}.ts',
      'src/puzzles/content.ts',
      'src/puzzles/*/index.ts',
      'tools/puzzleModules.ts',
      'test/boardInput.ts',
    ],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);
