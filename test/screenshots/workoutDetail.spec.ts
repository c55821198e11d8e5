import type { Page } from '@playwright/test';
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
  await profile.click({ position: { x: 140, y: 60 } });
}

/** Captures each section that the workout has, scrolled to just below the header. */
async function captureSections(page: Page, name: string) {
  for (const title of ['Splits', 'Charts', 'Laps', 'Metrics', 'Source']) {
    const heading = page.getByRole('heading', { name: title, exact: true });
    if (!(await heading.isVisible())) continue;
    await heading.evaluate((element) => {
      element.style.scrollMarginTop = '14vh';
      element.scrollIntoView();
    });
    await captureScreen(page, `${name}-${title.toLowerCase()}`);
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

test('cursor', async ({ page }) => {
  await openWorkout(page, 'sample-year');
  await touchProfile(page);
  await captureScreen(page, 'detail-cursor');
  await page.getByRole('slider', { name: 'Ground contact time chart' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-cursor-charts');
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
