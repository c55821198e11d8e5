import { expect } from '@playwright/test';
import { clickButton, openScenario, test } from '../browser/fixtures';

async function pickArchive(page) {
  await clickButton(page, 'Import');
  await clickButton(page, 'Choose files');
  await clickButton(page, 'strava-export.zip');
  await clickButton(page, /^Activities/);
  await page.getByText('Pool swim', { exact: true }).last().click();
  await page.getByText('Hiking', { exact: true }).last().click();
  await clickButton(page, 'Done');
}

test('imports part of an archive into the list, and finds nothing new in it afterwards', async ({
  page,
}) => {
  await openScenario(page, 'empty');
  await pickArchive(page);
  await clickButton(page, /^Import \d+ workouts$/);
  await clickButton(page, 'Done');
  await expect(page.getByRole('button', { name: /^Hiking, .*Lapwright$/ }).first()).toBeVisible();

  await pickArchive(page);

  await expect(page.getByRole('button', { name: /^\d+ already there/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nothing selected' })).toBeDisabled();
});

test('finishes the failed items after a double tap on Retry', async ({ page }) => {
  await openScenario(page, 'failed-batch');
  await clickButton(page, /7 failed$/);

  await page.getByRole('button', { name: 'Retry' }).dblclick();

  await expect(page.getByText('Finished', { exact: true }).last()).toBeVisible();
});
