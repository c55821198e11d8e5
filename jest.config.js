const ES_MODULE_PACKAGES = ['lucide-react-native', 'fit-file-parser'];
const PATH_ALIASES = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

// Expo's preset rewrites async functions and classes, which Node runs about twice as fast as they are.
const NODE_BABEL_OPTIONS = {
  configFile: false,
  presets: ['@babel/preset-typescript'],
  plugins: [['@babel/plugin-transform-modules-commonjs', { lazy: true }]],
};

// Reading a global is slow inside Jest's sandbox, and the loops over samples read these.
const SANDBOX_INJECTED_GLOBALS = [
  'Array',
  'Error',
  'Infinity',
  'JSON',
  'Math',
  'Number',
  'Object',
  'String',
];

// A zone with daylight saving time and a non-zero offset exposes code that assumes UTC.
process.env.TZ = 'Europe/Berlin';

function createPlatformProject(platform) {
  // `watchPlugins` is a global option; Jest warns when a project sets it.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  // Without `engine`, Babel rewrites syntax that Hermes runs as it is.
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  const transform = ['babel-jest', { caller, configFile: './test/babel.config.js' }];
  return {
    ...preset,
    displayName: platform,
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...PATH_ALIASES },
    sandboxInjectedGlobals: SANDBOX_INJECTED_GLOBALS,
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { ...preset.transform, '\\.[jt]sx?$': transform, '\\.mjs$': transform },
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ),
      '/lib/commonjs/.*\\.js$',
    ],
  };
}

module.exports = {
  // With an empty transform cache, lazy react-native modules compile inside the first test.
  testTimeout: 180_000,
  maxWorkers: '100%',
  testSequencer: './test/TestSequencer.js',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      moduleNameMapper: PATH_ALIASES,
      sandboxInjectedGlobals: SANDBOX_INJECTED_GLOBALS,
      transform: { '\\.[jt]s$': ['babel-jest', NODE_BABEL_OPTIONS] },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
