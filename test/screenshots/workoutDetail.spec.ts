import type { Locator, Page } from '@playwright/test';
import { clickButton, openScenario, searchWorkouts } from '../browser/fixtures';
import { captureScreen, test } from './capture';

const SEARCH_TEXTS = {
  run: 'running',
  ride: 'cycling > 200 km',
  marathon: 'running > 42 km',
  swim: 'pool swim',
  hike: 'hiking',
  treadmill: 'treadmill',
  strength: 'strength',
  'no-altitude': 'walking strava',
};

const LONG_NAME = 'The long way round the lake with the Tuesday group, just before the storm';
const LONG_NOTES =
  'Heavy legs for the first 3 km, then it came together on the climb.\nNew shoes, and no blisters. Next time, start slower and take a gel at halfway.';

/** Opens the newest match. The first word of `searchText` starts the name of its row. */
async function openWorkout(page: Page, scenarioName: string, searchText = SEARCH_TEXTS.run) {
  await openScenario(page, scenarioName);
  await searchWorkouts(page, searchText);
  const name = new RegExp(`^${searchText.split(' ')[0]}.*, `, 'i');
  await page.getByRole('button', { name }).first().click();
}

async function waitForDetail(page: Page) {
  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
}

async function touchProfile(page: Page) {
  const profile = page.getByRole('slider', { name: 'Elevation profile' }).last();
  // The plot mounts after its header.
  await profile.locator('path').first().waitFor({ state: 'attached' });
  await profile.click({ position: { x: 140, y: 60 } });
}

async function scrollToTop(locator: Locator) {
  await locator.evaluate((element) => {
    element.style.scrollMarginTop = '20px';
    element.scrollIntoView();
  });
}

/** Captures each section that the workout has, scrolled to just below the header. */
async function captureSections(page: Page, name: string) {
  const locatorsBySection = {
    chart: page.getByRole('tablist'),
    legs: page.getByRole('radio', { name: 'Legs' }),
    sets: page.getByRole('radio', { name: 'Sets' }),
    splits: page.getByText('Splits', { exact: true }),
    laps: page.getByRole('radio', { name: 'Laps' }),
    lengths: page.getByRole('radio', { name: 'Lengths' }),
    metrics: page.getByRole('heading', { name: 'Metrics' }),
    source: page.getByRole('heading', { name: 'Source' }),
  };
  for (const [section, locator] of Object.entries(locatorsBySection)) {
    if (!(await locator.isVisible())) continue;
    if (section !== 'chart') await locator.click();
    await scrollToTop(locator);
    await captureScreen(page, `${name}-${section}`);
  }
}

async function captureWorkout(page: Page, name: string) {
  await waitForDetail(page);
  await captureScreen(page, name);
  await captureSections(page, name);
}

for (const [workoutName, searchText] of Object.entries(SEARCH_TEXTS)) {
  test(workoutName, async ({ page }) => {
    await openWorkout(page, 'sample-year', searchText);
    await captureWorkout(page, `detail-${workoutName}`);
  });
}

test('run in imperial units', async ({ page }) => {
  await openWorkout(page, 'imperial');
  await captureWorkout(page, 'detail-imperial');
});

test('triathlon', async ({ page }) => {
  await openWorkout(page, 'triathlon', 'triathlon');
  await captureWorkout(page, 'detail-triathlon');
});

test('cursor', async ({ page }) => {
  await openWorkout(page, 'sample-year');
  await touchProfile(page);
  await captureScreen(page, 'detail-cursor');
  await page.getByRole('tab', { name: 'Pace' }).click();
  await scrollToTop(page.getByRole('img', { name: 'Route map' }));
  await captureScreen(page, 'detail-cursor-chart');
});

test('heart rate zones', async ({ page }) => {
  await openWorkout(page, 'sample-year');
  await clickButton(page, 'Set up heart rate zones');
  await clickButton(page, 'Save');
  await captureScreen(page, 'detail-zones-error');
  await page.getByRole('textbox', { name: 'Maximum heart rate' }).fill('174');
  await clickButton(page, 'Save');
  await scrollToTop(page.getByRole('tablist'));
  await captureScreen(page, 'detail-zones');
  await clickButton(page, 'Change maximum heart rate');
  await captureScreen(page, 'detail-zones-sheet');
});

test('name and notes', async ({ page }) => {
  await openWorkout(page, 'sample-year');
  await clickButton(page, /^Name: /);
  await captureScreen(page, 'name-empty');
  await page.getByRole('textbox', { name: 'Notes' }).fill(LONG_NOTES);
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME.repeat(2));
  await captureScreen(page, 'name-too-long');
  await page.getByRole('textbox', { name: 'Name' }).fill(LONG_NAME);
  await clickButton(page, 'Close');
  await captureScreen(page, 'name-discard');
  await clickButton(page, 'Keep editing');
  await clickButton(page, 'Save');
  await captureScreen(page, 'detail-long-name');
  await scrollToTop(page.getByRole('tablist'));
  await captureScreen(page, 'detail-long-name-header');
  await clickButton(page, 'Share card');
  await captureScreen(page, 'card-long-name');
});

test('full-screen map', async ({ page }) => {
  await openWorkout(page, 'imperial', SEARCH_TEXTS.ride);
  await clickButton(page, 'Expand map');
  await captureScreen(page, 'detail-map');
  await touchProfile(page);
  await clickButton(page, 'Zoom in');
  await captureScreen(page, 'detail-map-zoomed');
});

test('More menu', async ({ page }) => {
  await openWorkout(page, 'sample-year');
  await clickButton(page, 'More');
  await captureScreen(page, 'detail-menu');
});

test('loading', async ({ page }) => {
  await openWorkout(page, 'slow');
  await captureScreen(page, 'detail-loading');
});

test('denied part', async ({ page }) => {
  await openWorkout(page, 'android-limited', SEARCH_TEXTS.strength);
  await waitForDetail(page);
  await captureScreen(page, 'detail-denied-part');
});

test('error', async ({ page }) => {
  await openWorkout(page, 'fail-read-workout');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'detail-error');
});

for (const [stateName, scenarioName] of Object.entries({
  'route-consent': 'android',
  'unreadable-route': 'fail-read-route',
})) {
  test(stateName, async ({ page }) => {
    await openWorkout(page, scenarioName);
    await waitForDetail(page);
    await captureScreen(page, `detail-${stateName}`);
  });
}
