import type { Page } from '@playwright/test';
import { clickButton, openScenario } from '../browser/fixtures';
import { captureScreen, test } from './capture';

async function openHistory(page: Page, scenarioName = 'sample-year') {
  await openScenario(page, scenarioName);
  await clickButton(page, /^See history/);
}

async function selectScope(page: Page, name: string) {
  await page.getByRole('radio', { name }).click();
}

test('month and gap', async ({ page }) => {
  await openHistory(page);
  await captureScreen(page, 'history-month');
  await clickButton(page, /^No workouts /);
  await page.getByRole('button', { name: /^Dismiss the gap/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'history-gap');
  await clickButton(page, /^Dismiss the gap/);
  await captureScreen(page, 'history-gap-dismissed');
});

test('year', async ({ page }) => {
  await openHistory(page);
  await clickButton(page, /^No workouts /);
  await selectScope(page, 'Year');
  await captureScreen(page, 'history-year');
  await page.getByText('By activity').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'history-activities');
  await clickButton(page, /^Cycling, \d+ workouts/);
  await captureScreen(page, 'history-workouts');
});

test('all time', async ({ page }) => {
  await openHistory(page, '5000-workouts');
  await selectScope(page, 'All time');
  await page.getByText('5,000 workouts').waitFor();
  await captureScreen(page, 'history-all-time');
});

test('limited history', async ({ page }) => {
  await openHistory(page, 'android-limited');
  await captureScreen(page, 'history-limited');
});

test('history that is still loading', async ({ page }) => {
  await openHistory(page, 'slow');
  await captureScreen(page, 'history-loading');
});
