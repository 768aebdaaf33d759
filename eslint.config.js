const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const typescriptEslint = require('typescript-eslint');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'providers', 'lib'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const BARREL_IMPORTS = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by path: the package index adds megabytes to the bundle.',
}));

function restrictImports(directory, forbiddenDirectories, forbiddenPackages = []) {
  const patterns = [
    {
      regex: `^(@/|(\\.\\./)+)(${forbiddenDirectories.join('|')})/`,
      message: `${directory}/ must not import from ${forbiddenDirectories.join(', ')}.`,
    },
  ];
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [...BARREL_IMPORTS, ...forbiddenPackages], patterns },
      ],
    },
  };
}

function restrictLayerImports(layer, index) {
  const forbiddenDirectories = [...LAYERS.slice(0, index), 'platform', 'dev', 'test', 'e2e'];
  const forbiddenPackages =
    layer === 'lib'
      ? [{ name: 'react', allowTypeImports: true, message: 'lib/ has no React.' }]
      : [];
  return restrictImports(layer, forbiddenDirectories, forbiddenPackages);
}

module.exports = defineConfig([
  { ignores: ['server/', 'dist/', '**/.expo/', 'android/', 'ios/', 'lib/api/schema.gen.ts'] },
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptEslint.configs.recommended.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      // tsc reports the same faults, and these rules parse every imported package to find them.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          // From the dev/ workspace, `@/` resolves outside the package and would count as external.
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      'max-lines': ['error', 300],
    },
  },
  ...LAYERS.map(restrictLayerImports),
  restrictImports('platform', ['app', 'dev', 'test', 'e2e']),
  // Playwright names its fixture callback `use`, which the rule mistakes for React's.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
