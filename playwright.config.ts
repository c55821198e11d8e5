import { defineConfig, type Project } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const port = Number(process.env.PORT ?? 8081);

const SCREENSHOT_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

const screenshotProjects = SCREENSHOT_VIEWPORTS.flatMap((viewport) =>
  (['light', 'dark'] as const).map((colorScheme): Project => ({
    name: `${colorScheme}-${viewport.width}`,
    testDir: 'test/screenshots',
    use: { viewport, colorScheme, deviceScaleFactor: 2 },
  })),
);

const largeTextProjects = SCREENSHOT_VIEWPORTS.map((viewport): Project => ({
  name: `large-text-${viewport.width}`,
  testDir: 'test/screenshots',
  metadata: { fontScale: 2 },
  use: { viewport, deviceScaleFactor: 2 },
}));

export default defineConfig({
  // The first page load waits for Metro to bundle the app.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 30_000,
    viewport: SCREENSHOT_VIEWPORTS[0],
    locale: 'en-IE',
    timezoneId: 'Europe/Zurich',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [{ name: 'e2e', testDir: 'test/e2e' }, ...screenshotProjects, ...largeTextProjects],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: `http://localhost:${port}/status`,
    env: { BROWSER: 'none', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
});
