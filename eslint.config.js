const { readdirSync } = require('node:fs');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const listPaths = (directory) => readdirSync(directory).map((name) => `${directory}/${name}`);

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const BASE_DIRECTORIES = ['src/types', 'src/constants', 'src/utils'];
/** Lowest first. */
const PURE_DIRECTORIES = [
  'src/workout',
  'src/formats',
  'src/saveJob',
  'src/history',
  'src/editor',
  'src/batchJob',
  'src/presentation',
];
const ROUTE_PARAMS_FILE = 'src/navigation/routeParams.ts';
const SHARED_UI_PATHS = ['src/components', 'src/context', 'src/hooks', ROUTE_PARAMS_FILE];
const NAVIGATOR_FILES = listPaths('src/navigation').filter((path) => path !== ROUTE_PARAMS_FILE);
const SCREEN_DIRECTORIES = listPaths('src/screens');
const DEVICE_DIRECTORIES = ['src/healthStore', 'src/platform', 'modules'];

/** Lowest first. A layer imports only itself and the layers before it. */
const LAYERS = [
  BASE_DIRECTORIES,
  ...PURE_DIRECTORIES.map((directory) => [directory]),
  SHARED_UI_PATHS,
  SCREEN_DIRECTORIES,
  ['App.tsx', ...NAVIGATOR_FILES],
  DEVICE_DIRECTORIES,
  ['index.tsx'],
  ['dev', 'test', 'scripts', 'bench'],
];

const layerZones = LAYERS.slice(0, -1).map((target, index) => ({
  target,
  from: LAYERS.slice(index + 1).flat(),
  message: 'Imports run from higher layers to lower ones; see docs/architecture.md.',
}));

const screenZones = SCREEN_DIRECTORIES.map((target) => ({
  target,
  from: SCREEN_DIRECTORIES.filter((directory) => directory !== target),
  message: 'Screens do not import each other; move shared code to src/components or src/hooks.',
}));

const HEALTH_LIBRARIES = {
  regex: '^(@kingstinct/|react-native-health-connect)',
  message: 'Only src/healthStore imports the health libraries.',
};
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 1.9 MB to the bundle.',
};
const UI_LIBRARIES = {
  regex: '^(react|expo|lucide|@react-|@expo)',
  allowTypeImports: true,
  message: 'Pure directories import no React and no native code.',
};

function restrictImports(directories, patterns) {
  return {
    files: directories.map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: ['src/healthStore/**', ...TEST_FILES],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'test-results']),
  expoConfig,
  {
    // tsc reports these faults, and the rules parse every imported library.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ExpressionStatement > CallExpression[callee.name=/^(forEach[A-Z]|ensureSorted)/]',
          message: 'This call returns a Task, which does not run without yield* or runTask.',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...screenZones] }],
    },
  },
  // Health values and coordinates must not reach the device log.
  { files: ['src/**/*.{ts,tsx}'], rules: { 'no-console': 'error' } },
  restrictImports(['src'], [HEALTH_LIBRARIES, ICON_BARREL]),
  restrictImports([...BASE_DIRECTORIES, ...PURE_DIRECTORIES], [HEALTH_LIBRARIES, UI_LIBRARIES]),
]);
