import type { Page } from '@playwright/test';
import { clickButton, openScenario } from '../browser/fixtures';
import { captureScreen, test } from './capture';

const OWN_RUN = /^Running, .*Lapwright/;
const WATCH_RUN = /^Running, /;

async function openWorkout(page: Page, scenario: string, rowName: RegExp) {
  await openScenario(page, scenario);
  await page.getByRole('button', { name: rowName }).first().click();
}

async function saveDistance(page: Page, distanceText: string) {
  await page.getByRole('textbox', { name: 'Distance', exact: true }).fill(distanceText);
  await clickButton(page, 'Save');
  await page.getByRole('button', { name: 'Confirm' }).waitFor();
}

async function openSaveSheet(page: Page, distanceText = '10.24') {
  await clickButton(page, 'Edit');
  await saveDistance(page, distanceText);
}

async function openDeleteDialog(page: Page) {
  await clickButton(page, 'More');
  await clickButton(page, 'Delete workout');
}

async function saveImport(page: Page, fileName: string) {
  await clickButton(page, 'New workout');
  await clickButton(page, 'Import GPX');
  await clickButton(page, fileName);
  await clickButton(page, 'Add to workout');
  await clickButton(page, 'Save');
}

test('replacing a foreign workout', async ({ page }) => {
  await openWorkout(page, 'sample-year', WATCH_RUN);
  await openDeleteDialog(page);
  await captureScreen(page, 'delete-foreign');
  await clickButton(page, 'Close');
  await openSaveSheet(page);
  await captureScreen(page, 'save-sheet-foreign');
  await clickButton(page, 'Confirm');
  await captureScreen(page, 'save-original-kept');
  await clickButton(page, 'View workout');
  await page.getByText('10.24').last().waitFor();
});

test('replacing, deleting and restoring', async ({ page }) => {
  await openWorkout(page, 'sample-year', OWN_RUN);
  await openSaveSheet(page, '8');
  await captureScreen(page, 'save-sheet');
  await clickButton(page, 'Confirm');
  await captureScreen(page, 'save-done');
  await openDeleteDialog(page);
  await captureScreen(page, 'delete-own');
  await clickButton(page, 'Delete');
  await clickButton(page, 'Settings');
  await clickButton(page, /^Restore workouts/);
  await captureScreen(page, 'restore');
  await clickButton(page, 'Clear');
  await captureScreen(page, 'restore-clear');
  await clickButton(page, 'Cancel');
  await page.getByRole('button', { name: 'Restore', exact: true }).first().click();
  await captureScreen(page, 'restore-confirm');
  await clickButton(page, 'Restore now');
  await page.getByText('Workout restored').waitFor();
});

test('unreadable parts', async ({ page }) => {
  await openWorkout(page, 'android-limited', WATCH_RUN);
  await clickButton(page, 'Edit');
  await clickButton(page, 'Don’t allow');
  await saveDistance(page, '10.24');
  await captureScreen(page, 'save-sheet-unreadable');
});

test('split', async ({ page }) => {
  await openWorkout(page, 'sample-year', OWN_RUN);
  for (const name of ['Repair', /^Split: /, 'Apply', 'Save']) await clickButton(page, name);
  await captureScreen(page, 'save-sheet-split');
});

test('overlap', async ({ page }) => {
  await openScenario(page, 'empty');
  await saveImport(page, 'morning-run.gpx');
  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
  await clickButton(page, 'Back');
  await saveImport(page, 'morning-run.gpx');
  await page.getByText('Already recorded?').waitFor();
  await captureScreen(page, 'save-sheet-overlap');
});

test('route above the point limit', async ({ page }) => {
  await openScenario(page, 'android');
  await saveImport(page, 'long-ride.gpx');
  await page.getByText(/^The route is simplified/).waitFor();
  await captureScreen(page, 'save-sheet-loss');
});

test('progress', async ({ page }) => {
  await openWorkout(page, 'slow', OWN_RUN);
  await openSaveSheet(page);
  await clickButton(page, 'Confirm');
  await page.getByLabel('Write the metrics: In progress').waitFor();
  await captureScreen(page, 'save-progress');
});

for (const scenario of [
  'fail-write-route',
  'fail-cleanup',
  'fail-read-back',
  'fail-delete',
  'write-denied',
]) {
  test(`result in ${scenario}`, async ({ page }) => {
    await openWorkout(page, scenario, OWN_RUN);
    await openSaveSheet(page);
    await clickButton(page, 'Confirm');
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(page, `save-${scenario}`);
  });
}

test('comparing a kept original with its fixed copy', async ({ page }) => {
  await openWorkout(page, 'sample-year', WATCH_RUN);
  await openSaveSheet(page);
  await page.getByRole('radio', { name: 'Keep original and add new' }).click();
  for (const name of ['Confirm', 'Compare']) await clickButton(page, name);
  await page.getByText('Workout saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'duplicates-fixed');
});

test('a pending job in the list', async ({ page }) => {
  await openWorkout(page, 'fail-read-back', OWN_RUN);
  await openSaveSheet(page);
  for (const name of ['Confirm', 'Back to workouts']) await clickButton(page, name);
  await page.getByText(/isn’t finished yet/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'list-pending-job');
  await clickButton(page, 'Retry');
  await page.getByText(/has now finished it/).waitFor();
});

test('recovery without a whole version', async ({ page }) => {
  await openScenario(page, 'interrupted-save');
  await captureScreen(page, 'save-recovery-restore');
  await clickButton(page, 'Open Restore');
  await captureScreen(page, 'restore-interrupted');
});

test('recovery notice', async ({ page }) => {
  await openWorkout(page, 'fail-delete', OWN_RUN);
  await openSaveSheet(page);
  for (const name of ['Confirm', 'View workout']) await clickButton(page, name);
  // react-native-web reports this event as a return to the foreground.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByText('A change was interrupted').waitFor();
  await captureScreen(page, 'save-recovery');
});

for (const scenario of ['sample-year', 'android-limited', 'android-outdated', 'denied']) {
  test(`access settings in ${scenario}`, async ({ page }) => {
    await openScenario(page, scenario);
    await clickButton(page, 'Settings');
    await page
      .getByRole('heading', { name: /^Access to / })
      .evaluate((heading) => heading.scrollIntoView());
    await captureScreen(page, `settings-access-${scenario}`);
  });
}

test('settings and the empty restore list', async ({ page }) => {
  await openScenario(page, 'sample-year');
  await clickButton(page, 'Settings');
  await captureScreen(page, 'settings');
  await clickButton(page, /^Restore workouts/);
  await captureScreen(page, 'restore-empty');
});
