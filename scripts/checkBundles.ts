// Exports the iOS and Android Hermes bundles, and fails if either holds development code.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const ENTRY_MODULE = '/index.tsx';
const FORBIDDEN_MODULE_PATTERN = /^\/(dev|test|bench)\/|^\/src\/.*\.test\.|\/react-native-web\//;

/** Returns the path, from the project root, of every module in the bundle of `platform`. */
function listBundledModules(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.hbc.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync(
  'npx',
  ['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
  { stdio: 'inherit' },
);

for (const platform of PLATFORMS) {
  const modulePaths = listBundledModules(platform);
  if (!modulePaths.includes(ENTRY_MODULE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_MODULE}`);
  }
  const forbiddenPaths = modulePaths.filter((modulePath) =>
    FORBIDDEN_MODULE_PATTERN.test(modulePath),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development modules: ${forbiddenPaths.join(', ')}`,
    );
  }
  console.log(
    `${platform}: ${modulePaths.length} modules, none from dev/, test/ or react-native-web`,
  );
}
