import type { Page } from '@playwright/test';
import { clickButton, openScenario, searchWorkouts } from '../browser/fixtures';
import { buildFilePoints, buildGpx } from '../builders/trackFiles';
import { captureScreen, test } from './capture';

/** Opens the newest sample workout that a search for `query` finds. */
async function openWorkout(page: Page, query: string, rowName: RegExp, scenario = 'sample-year') {
  await openScenario(page, scenario);
  await searchWorkouts(page, query);
  await page.getByRole('button', { name: rowName }).first().click();
}

function openRun(page: Page, scenario?: string) {
  return openWorkout(page, 'run', /^Running, .*10\.42 km/, scenario);
}

async function openCard(page: Page) {
  await clickButton(page, 'Share card');
  await page.getByRole('img', { name: /^Card: / }).waitFor();
}

async function captureSharedFile(page: Page, name: string) {
  await page.getByRole('button', { name: 'Download' }).waitFor();
  await captureScreen(page, name);
  await clickButton(page, 'Done');
}

test('exports of a run', async ({ page }) => {
  await openRun(page);
  await clickButton(page, 'Export');
  await captureScreen(page, 'export');
  await clickButton(page, 'Export GPX');
  await captureSharedFile(page, 'export-gpx-shared');
  await clickButton(page, 'Export');
  await clickButton(page, 'PDF summary');
  await captureScreen(page, 'export-pdf-options');
  await clickButton(page, 'Create PDF');
  await captureSharedFile(page, 'export-pdf-shared');
});

test('export of a long ride', async ({ page }) => {
  await openWorkout(page, '> 200 km', /^Cycling, .*203\.40 km/);
  await clickButton(page, 'Export');
  // Slows each yield of the thread, so that the export lasts long enough to capture.
  await page.evaluate(() => {
    window.requestIdleCallback = (callback) => window.setTimeout(callback, 300);
  });
  await clickButton(page, 'Export TCX');
  await page.locator('[aria-label="Export progress"]:not([aria-valuenow="0"])').waitFor();
  await captureScreen(page, 'export-progress');
});

test('export of a ride that is too large for TCX', async ({ page }) => {
  const points = buildFilePoints(34 * 3600, () => ({
    altM: 400,
    heartRate: 130,
    cadence: 85,
    power: 160,
  }));
  const buffer = Buffer.from(buildGpx(points, { type: 'cycling' }));
  page.once('filechooser', (chooser) =>
    chooser.setFiles({ name: 'ride.gpx', mimeType: 'application/gpx+xml', buffer }),
  );
  await openScenario(page, 'empty');
  for (const name of ['New workout', 'Import GPX', /from disk/, 'Add to workout', /^Save/]) {
    await clickButton(page, name);
  }
  await page.getByText('Workout saved').waitFor({ timeout: 200_000 });
  await clickButton(page, 'Export');
  await page.getByText('The file would be too large').first().waitFor();
  await captureScreen(page, 'export-too-large');
});

test('export without a route', async ({ page }) => {
  await openWorkout(page, 'swim', /^Pool swim, /);
  await clickButton(page, 'Export');
  await captureScreen(page, 'export-no-route');
});

test('export that fails', async ({ page }) => {
  await openRun(page);
  await clickButton(page, 'Export');
  // The preview keeps each file in base 64.
  await page.evaluate(() => Reflect.deleteProperty(window, 'btoa'));
  await clickButton(page, 'Export FIT');
  await captureScreen(page, 'export-failed');
});

test('a route that awaits consent', async ({ page }) => {
  await openRun(page, 'android');
  await clickButton(page, 'Export');
  await clickButton(page, 'Don’t allow');
  await captureScreen(page, 'export-consent');
  await clickButton(page, 'Close');
  await clickButton(page, 'Share card');
  await clickButton(page, 'Don’t allow');
  await captureScreen(page, 'card-consent');
});

test('card of a run', async ({ page }) => {
  await openRun(page);
  await openCard(page);
  await captureScreen(page, 'card');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('switch', { name: 'Hide start and end' }).click();
  await captureScreen(page, 'card-complete-route');
  await clickButton(page, 'Share');
  await captureSharedFile(page, 'card-shared');
  await clickButton(page, 'Save image');
  await clickButton(page, 'Don’t allow');
  await captureScreen(page, 'card-photos-denied');
});

for (const shape of ['Post', 'Story']) {
  test(`card themes of a ${shape.toLowerCase()}`, async ({ page }) => {
    const captureCard = (name: string) =>
      captureScreen(page, `card-${shape.toLowerCase()}-${name}`);
    await openRun(page);

    await openCard(page);
    await page.getByRole('radio', { name: shape }).click();
    await captureCard('map');
    await page.getByRole('radio', { name: 'Night' }).click();
    await captureCard('night');
    await page.getByRole('radio', { name: 'Photo' }).click();
    await clickButton(page, 'Mountains at dusk');
    await captureCard('photo');
    await clickButton(page, 'Choose another photo');
    await clickButton(page, 'Mountains in snow');
    await clickButton(page, 'Share');
    await captureSharedFile(page, `card-${shape.toLowerCase()}-shared`);
  });
}

test('card with other stats', async ({ page }) => {
  await openRun(page);
  await openCard(page);
  for (const name of ['Distance', 'Time', 'Pace', 'Avg HR', 'Energy', 'Effort']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen(page, 'card-stats');
});

test('card with a damaged photo', async ({ page }) => {
  await openRun(page);
  await openCard(page);
  await page.getByRole('radio', { name: 'Photo' }).click();
  await clickButton(page, 'Damaged photo');
  await captureScreen(page, 'card-damaged-photo');
});

test('card while loading', async ({ page }) => {
  await openRun(page, 'slow');
  await clickButton(page, 'Share card');
  await captureScreen(page, 'card-loading');
});

for (const [name, query, rowName] of [
  ['ride', '> 200 km', /^Cycling, .*203\.40 km/],
  ['swim', 'swim', /^Pool swim, /],
  ['strength', 'strength', /^Strength training, /],
] as const) {
  test(`card of a ${name} workout`, async ({ page }) => {
    await openWorkout(page, query, rowName);
    await openCard(page);
    await captureScreen(page, `card-${name}`);
  });
}
