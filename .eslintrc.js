const OUTSIDE_SOURCE = ['**/dev/**', '**/test/**'];
const NATIVE_ADAPTERS = ['**/services/native', '**/services/native/**'];
const USER_INTERFACE = ['**/screens/**', '**/components/**', '**/hooks/**', '**/navigation/**'];
const DATA_LAYER = ['**/db/**', '**/services/**', '**/store/**'];
const REACT = ['react', 'react-*', '@react-*/**', '@tanstack/**', 'zustand'];

function restrictImports(files, patterns) {
  const group = [...OUTSIDE_SOURCE, ...NATIVE_ADAPTERS, ...patterns];
  const message = 'This import violates the dependency direction in docs/architecture.md.';
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/'],
  rules: { '@typescript-eslint/no-explicit-any': 'error' },
  overrides: [
    restrictImports(['src/**'], []),
    restrictImports(['src/screens/**'], ['**/db/**']),
    restrictImports(['src/components/**'], ['**/screens/**', '**/db/**']),
    restrictImports(['src/hooks/**'], ['**/screens/**', '**/components/**']),
    restrictImports(['src/db/**', 'src/services/**', 'src/store/**'], USER_INTERFACE),
    restrictImports(['src/modules/**'], [...USER_INTERFACE, ...DATA_LAYER, ...REACT]),
    { files: ['test/**'], env: { jest: true, node: true } },
    { files: ['dev/**', 'e2e/**', 'bench/**', 'scripts/**'], env: { browser: true, node: true } },
  ],
};
