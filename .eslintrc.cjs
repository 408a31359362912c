const forbidImports = (message, ...group) => ({
  'no-restricted-imports': ['error', {patterns: [{group, message}]}],
});
const UNSHIPPED = ['**/dev/**', '**/test/**', '**/bench/**'];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  // Hermes has it, though React Native's list of globals leaves it out.
  globals: {TextEncoder: 'readonly'},
  ignorePatterns: ['android/', 'ios/', 'web/dist/', '/data/', '!.*.cjs'],
  reportUnusedDisableDirectives: true,
  rules: {
    curly: 'error',
    'no-console': 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'prefer-const': 'error',
  },
  overrides: [
    {files: ['*.cjs'], env: {node: true}, parserOptions: {ecmaVersion: 2022}},
    {files: ['web/**', 'dev/**', 'test/**', 'bench/**'], env: {browser: true}},
    {
      files: [
        'server/**',
        'dev/**',
        'test/**',
        'bench/**',
        'scripts/**',
        '*.config.js',
      ],
      env: {node: true},
      rules: {'no-bitwise': 'off'},
    },
    {
      files: ['server/bin/**', 'dev/**', 'bench/**', 'scripts/**'],
      rules: {'no-console': 'off'},
    },
    {
      files: ['./index.js', 'web/**', 'packages/**', 'server/**'],
      rules: forbidImports(
        'Shipped code works without these folders.',
        ...UNSHIPPED,
      ),
    },
    {
      files: ['src/**', 'server/src/**'],
      rules: forbidImports(
        'This folder holds interfaces only. An entry plugs in the implementation.',
        ...UNSHIPPED,
        '**/adapters/**',
        '**/packages/calls/**',
        '\\#calls',
        '**/web/**',
      ),
    },
    {
      files: ['server/**'],
      excludedFiles: ['server/bin/settings.js'],
      rules: {'no-process-env': 'error'},
    },
  ],
};
