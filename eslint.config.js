const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** The top-level directories that each top-level directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'contexts', 'services', 'constants', 'domain'],
  components: ['hooks', 'contexts', 'services', 'constants', 'domain'],
  hooks: ['contexts', 'services', 'constants', 'domain'],
  contexts: ['services', 'constants', 'domain'],
  services: ['domain'],
  constants: ['domain'],
  domain: [],
  epub: ['domain'],
  reader: ['epub', 'domain'],
  publishing: ['epub', 'domain'],
  functions: ['publishing', 'epub', 'domain'],
  admin: ['publishing', 'epub', 'domain'],
  'admin-site': ['constants', 'domain'],
};
const DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'tests', 'benchmarks'];

const EXCEPTIONS_BY_SOURCE = {
  // The app loads the bundled reader page as a string.
  reader: ['generated'],
  // The server's public pages use the app's colours.
  constants: ['palettes.ts'],
};

const importZones = Object.entries(ALLOWED_IMPORTS).flatMap(([target, allowedDirectories]) =>
  DIRECTORIES.filter((from) => from !== target && !allowedDirectories.includes(from)).map((from) => ({
    target,
    from,
    except: EXCEPTIONS_BY_SOURCE[from] ?? [],
  })),
);

/** `services/session/` wires the services. A service names its own dependencies and never imports the wiring. */
const wiringZone = { target: 'services/!(session)/**', from: 'services/session' };

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/lib', '**/.expo', '.dev', 'reader/generated', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...importZones, wiringZone, { target: 'index.ts', from: 'dev' }] },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // The TypeScript compiler reports these, and the rules parse every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      curly: ['error', 'multi-line'],
      'no-empty': 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['tests/**'],
    languageOptions: { parserOptions: { project: './tsconfig.source.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', '{app,components,contexts,domain,epub,hooks,reader,services}/**', 'functions/src/**'],
    ignores: ['services/logging/console-logger.ts'],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['{app,components}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(sendRequest|useMutation|useQuery)$/]',
          message: 'Send a request through a named hook in hooks/.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);
