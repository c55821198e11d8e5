import { expect, type Page } from '@playwright/test';
import { clickButton, openScenario, searchWorkouts } from '../browser/fixtures';
import { captureScreen, test } from './capture';

const SCENARIOS_BY_PICTURE = {
  intro: 'first-launch',
  list: 'sample-year',
  'list-long-names': 'long-names',
  'list-loading': 'slow',
  'list-empty': 'empty',
  'list-denied': 'denied',
  'list-error': 'fail-list',
  'list-limited': 'android-limited',
  'list-no-history': 'android-no-history',
  'list-outdated': 'android-outdated',
};

async function openSuggestions(page: Page, scenarioName = 'sample-year') {
  await openScenario(page, scenarioName);
  await clickButton(page, /may need a fix$|to check$/);
}

for (const [pictureName, scenarioName] of Object.entries(SCENARIOS_BY_PICTURE)) {
  test(pictureName, async ({ page }) => {
    await openScenario(page, scenarioName);
    await captureScreen(page, pictureName);
  });
}

test('scrolled list', async ({ page }) => {
  await openScenario(page, 'sample-year');
  await page.getByText('Last 12 weeks').hover();
  await page.mouse.wheel(0, 600);
  await page
    .getByLabel(/Duplicate\?$/)
    .last()
    .waitFor();
  await captureScreen(page, 'list-scrolled');
});

test('search', async ({ page }) => {
  await openScenario(page, '5000-workouts');
  await page.getByRole('searchbox').fill('run 10k');
  await page.getByText('of 5,000 workouts').waitFor();
  await captureScreen(page, 'list-search');
  await page.getByRole('searchbox').fill('swim 20 dec - 5 jan over 30 min morning');
  await page.getByText('Morning', { exact: true }).waitFor();
  await captureScreen(page, 'list-search-terms');
  await page.getByRole('searchbox').fill('curling');
  await captureScreen(page, 'list-no-match');
});

test('filter', async ({ page }) => {
  await openScenario(page, 'sample-year');
  await clickButton(page, 'Filter');
  for (const name of ['Running', 'Cycling', 'Garmin Connect']) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await page.getByLabel('Minimum distance').fill('10');
  await captureScreen(page, 'filter');
  await clickButton(page, /^Show \d+ workouts/);
  await captureScreen(page, 'list-filtered');
});

test('filter with dates and an error', async ({ page }) => {
  await openScenario(page, 'sample-year');
  await clickButton(page, 'Filter');
  await page.getByRole('checkbox', { name: 'Choose dates' }).click();
  await page.getByLabel('Minimum duration').fill('60');
  await page.getByLabel('Maximum duration').fill('30');
  await captureScreen(page, 'filter-error');
});

test('suggestions', async ({ page }) => {
  await openSuggestions(page);
  await captureScreen(page, 'suggestions');
  const dismissButtons = page.getByRole('button', { name: /^Dismiss/ });
  await dismissButtons.first().dblclick();
  await page.getByText('Suggestion dismissed').waitFor();
  await captureScreen(page, 'suggestions-undo');
  for (let count = await dismissButtons.count(); count > 0; count -= 1) {
    await dismissButtons.first().click();
    await expect(dismissButtons).toHaveCount(count - 1);
  }
  await captureScreen(page, 'suggestions-empty');
});

for (const [pictureName, scenarioName] of Object.entries({
  duplicates: 'sample-year',
  'duplicates-unreadable': 'android-limited',
  'duplicates-loading': 'slow',
  'duplicates-error': 'fail-read-workout',
})) {
  test(pictureName, async ({ page }) => {
    await openSuggestions(page, scenarioName);
    await clickButton(page, 'Compare');
    await captureScreen(page, pictureName);
  });
}

test('suggestions with long names', async ({ page }) => {
  await openSuggestions(page, 'long-names');
  await captureScreen(page, 'suggestions-long-names');
});

test('troubleshooting in Settings', async ({ page }) => {
  await openScenario(page, 'sample-year');
  await clickButton(page, 'Settings');
  await clickButton(page, 'Missing a workout or a metric?');
  await page.getByRole('button', { name: 'Open settings' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-troubleshooting');
});

test('suggestion in the detail screen', async ({ page }) => {
  await openScenario(page, 'sample-year');
  await searchWorkouts(page, 'run 1:17:20');
  await clickButton(page, /1:17:20.*Forgot to stop\?$/);
  await page.getByRole('button', { name: 'Trim workout' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'suggestion-in-detail');
});
