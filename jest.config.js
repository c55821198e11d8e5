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
  plugins: ['@babel/plugin-transform-modules-commonjs'],
};

// A zone with daylight saving time and a non-zero offset exposes code that assumes UTC.
process.env.TZ = 'Europe/Berlin';

function createPlatformProject(platform) {
  // `watchPlugins` is a global option; Jest warns when a project sets it.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper: { ...preset.moduleNameMapper, ...PATH_ALIASES },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  // With an empty transform cache, lazy react-native modules compile inside the first test.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      moduleNameMapper: PATH_ALIASES,
      transform: { '\\.[jt]s$': ['babel-jest', NODE_BABEL_OPTIONS] },
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
