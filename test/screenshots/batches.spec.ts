import type { Page } from '@playwright/test';
import { clickButton, openScenario } from '../browser/fixtures';
import { captureScreen, test } from './capture';

async function selectRows(page: Page, scenarioName: string) {
  await openScenario(page, scenarioName);
  await page.getByRole('button', { name: 'Select', exact: true }).first().click();
  for (const index of [0, 1, 2]) await page.getByRole('checkbox').nth(index).click();
}

test('batch progress', async ({ page }) => {
  await openScenario(page, 'interrupted-batch');
  await page.getByText(/min left$/).waitFor();
  await captureScreen(page, 'batch-bar');
  await clickButton(page, /^Importing/);
  await captureScreen(page, 'batch-progress');
  await clickButton(page, 'Pause');
  await page.getByText('Paused').last().waitFor();
  await captureScreen(page, 'batch-paused');
  await clickButton(page, 'Stop');
  await captureScreen(page, 'batch-stop');
  await clickButton(page, 'Stop now');
  await captureScreen(page, 'batch-stopped');
});

test('batch blockers', async ({ page }) => {
  await openScenario(page, 'android-spent-quota');
  await clickButton(page, /Waiting for Health Connect$/);
  await captureScreen(page, 'batch-quota');
  await openScenario(page, 'android-13-import');
  await clickButton(page, /Needs your help$/);
  await captureScreen(page, 'batch-history-access');
});

test('batch failures', async ({ page }) => {
  await openScenario(page, 'failed-batch');
  await clickButton(page, /7 failed$/);
  await captureScreen(page, 'batch-failures');
  await clickButton(page, 'Retry');
  await page.getByText('Just saved').waitFor();
  await captureScreen(page, 'batch-finished');
});

test('selection', async ({ page }) => {
  await selectRows(page, 'originals');
  await captureScreen(page, 'select');
  await clickButton(page, 'Delete');
  await captureScreen(page, 'select-delete');
  await clickButton(page, 'Close');
  await clickButton(page, 'Activity');
  await clickButton(page, /^New activity/);
  await clickButton(page, /^Walking/);
  await captureScreen(page, 'select-activity');
});

test('undo of a time shift', async ({ page }) => {
  await selectRows(page, 'originals');
  await clickButton(page, 'Time');
  await page.getByLabel('Hours').fill('2');
  await captureScreen(page, 'select-time');
  await clickButton(page, 'Change 3 workouts');
  await page.getByText('Changed your mind?').waitFor();
  await captureScreen(page, 'batch-changed');
  await clickButton(page, 'Done');

  await page.getByRole('button', { name: 'Select', exact: true }).first().click();
  await page
    .getByRole('checkbox', { name: /Lake tempo.*Lapwright/ })
    .first()
    .click();
  await clickButton(page, 'Delete');
  await clickButton(page, 'Delete 1 workout');
  await clickButton(page, /^Changed your mind/);
  await captureScreen(page, 'restore-batches');
  await clickButton(page, 'Undo');
  await captureScreen(page, 'restore-undo');
});

test('backup', async ({ page }) => {
  await openScenario(page, 'android-limited');
  await clickButton(page, 'Settings');
  await clickButton(page, /^Back up workouts/);
  await captureScreen(page, 'backup-review');
  await selectRows(page, 'android');
  await clickButton(page, 'Export');
  await page.getByRole('radio', { name: /^Backup/ }).click();
  await captureScreen(page, 'select-export');
  await clickButton(page, 'Back up 3 workouts');
  await page.getByText('Save or share').waitFor();
  await captureScreen(page, 'backup-result');
});
