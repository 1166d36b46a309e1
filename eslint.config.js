import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Forbids each layer to import from those before it. Layers in one inner list stand side by side. */
function oneWay(folder, tiers) {
  const pathsOf = (layers) => layers.flat().map((layer) => `${folder}/${layer}`);
  return tiers.slice(1).map((tier, index) => ({
    target: pathsOf([tier]),
    from: pathsOf(tiers.slice(0, index + 1)),
    message: 'Imports run one way: see docs/architecture.md.',
  }));
}

const BELOW_FEATURES = ['sync', 'store', 'api', 'services', 'components', 'theme', 'locales'];

const zones = [
  ...oneWay('backend/src', ['cli', ['api', 'workers'], 'services', 'repositories', 'database']),
  ...oneWay('mobile/src', ['screens', 'features', 'sync', 'store', 'api', 'services']),
  ...oneWay('mobile/src', [['screens', 'features', 'sync', 'store', 'api'], 'components', ['theme', 'locales']]),
  ...oneWay('mobile/src', ['navigation', BELOW_FEATURES]),
  ...oneWay('mobile/src', ['components', ['sync', 'store', 'api', 'services']]),
  { target: 'domain/src', from: ['backend', 'mobile'] },
  { target: 'backend/src', from: 'mobile' },
  { target: 'mobile/src', from: 'backend' },
  { target: ['domain/src', 'backend/src', 'mobile/src'], from: ['testing', 'scripts', 'e2e'] },
];

const forbidImports = (files, pattern) => ({
  files,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [pattern] }] },
});

export default defineConfig(
  globalIgnores(['dist', '.cache', 'data', 'test-results', 'playwright-report', 'mobile/{.expo,android,ios}']),
  js.configs.recommended,
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      // tsc checks these, faster and with the types at hand.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': ['error', { ignore: ['/dist/'] }],
      'max-lines': ['error', 250],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/array-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { ignores: ['mobile/src/**'], rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' } },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['{domain,backend,mobile}/src/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['*/test/**', '{testing,e2e,bench}/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-explicit-any': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  forbidImports(['domain/src/**/*.ts'], { group: ['node:*', 'react', 'react-native'], message: 'The rules are pure.' }),
  forbidImports(['mobile/src/sync/**/*.ts'], { group: ['react'], message: 'This code also runs with no screen.' }),
  forbidImports(['mobile/src/{screens,features}/**/*.{ts,tsx}'], {
    regex: '^(\\.\\./)+navigation(/|$)',
    allowTypeImports: true,
    message: 'Only the route types may be imported from navigation.',
  }),
);
