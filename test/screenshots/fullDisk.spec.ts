import type { Page } from '@playwright/test';
import { clickButton, openScenario } from '../browser/fixtures';
import { captureScreen, test } from './capture';

async function pickFile(page: Page, fileName: string) {
  await clickButton(page, 'Choose files');
  await clickButton(page, fileName);
}

/** In these scenarios, the athlete returns to the app after freeing up space. */
function freeUpSpace(page: Page) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test('full disk while a nested ZIP is extracted', async ({ page }) => {
  await openScenario(page, 'full-disk');
  await clickButton(page, 'Import');
  await pickFile(page, 'garmin-export.zip');
  await page.getByText('Your phone is out of space.').waitFor();
  await captureScreen(page, 'full-disk-unpacking');
  await freeUpSpace(page);
  await pickFile(page, 'garmin-export.zip');
  await page.getByText(/^Missing from/).waitFor();
});

test('full disk at the start of an import', async ({ page }) => {
  await openScenario(page, 'full-disk');
  await clickButton(page, 'Import');
  await pickFile(page, 'strava-export.zip');
  await clickButton(page, /^Import \d+ workouts/);
  await page
    .getByText(/^Lapwright couldn’t start/)
    .first()
    .waitFor();
  await captureScreen(page, 'full-disk-start');
});

test('full disk during an import', async ({ page }) => {
  await openScenario(page, 'nearly-full-disk');
  await clickButton(page, 'Import');
  await pickFile(page, 'strava-export.zip');
  const [workoutCount] = (await page.getByText(/^\d+ new$/).innerText()).split(' ');
  await clickButton(page, `Import ${workoutCount} workouts`);
  await page.getByText(/Free up some space/).waitFor();
  await captureScreen(page, 'full-disk-import');
  await freeUpSpace(page);
  await page.getByText(`${workoutCount} workouts imported`).first().waitFor({ state: 'attached' });
  await captureScreen(page, 'full-disk-resumed');
});

test('full disk during a backup', async ({ page }) => {
  await openScenario(page, 'nearly-full-disk');
  await clickButton(page, 'Settings');
  await clickButton(page, /^Back up workouts/);
  await clickButton(page, 'Back up 30 workouts');
  await page.getByText(/Free up some space/).waitFor();
  await captureScreen(page, 'full-disk-backup');
  await freeUpSpace(page);
  await page.getByText('Backup of 30 workouts').first().waitFor({ state: 'attached' });
});

test('full disk while the ZIP file of a backup is written', async ({ page }) => {
  await openScenario(page, 'full-disk-zip');
  await clickButton(page, 'Settings');
  await clickButton(page, /^Back up workouts/);
  await clickButton(page, 'Back up 30 workouts');
  await clickButton(page, 'Save or share');
  await page.getByRole('heading', { name: 'Your phone is out of space.' }).waitFor();
  await captureScreen(page, 'full-disk-zip');
  await freeUpSpace(page);
  await clickButton(page, 'Retry');
  await page
    .getByText(/^lapwright-backup-.*\.zip$/)
    .first()
    .waitFor();
});
