import type { Page } from '@playwright/test';
import { clickButton, openScenario } from '../browser/fixtures';
import { captureScreen, test } from './capture';

/** Deletes the run at `index`, newest first, among those of other apps. */
async function deleteRun(page: Page, index = 0) {
  await page
    .getByRole('button', { name: /^Delete Running(?!.*Lapwright)/ })
    .nth(index)
    .click();
}

test('originals in Apple Health', async ({ page }) => {
  await openScenario(page, 'originals');
  await page.getByText('3 originals to remove').waitFor();
  await captureScreen(page, 'list-fixed');
  await page
    .getByRole('button', { name: /, Original$/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Show steps' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-fixed');
  await clickButton(page, 'Show steps');
  await captureScreen(page, 'originals-several');
  await clickButton(page, 'Keep both');
  await captureScreen(page, 'originals-keep-both');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Open Health');
  await captureScreen(page, 'health-app-stand-in');
  await deleteRun(page, 1);
  await deleteRun(page, 1);
  await clickButton(page, 'Go back');
  await page.getByText('1 of 3 left').waitFor();
  await captureScreen(page, 'originals');

  await clickButton(page, 'Open Health');
  await deleteRun(page);
  await clickButton(page, 'Go back');
  await captureScreen(page, 'originals-removed');
});

test('originals in Health Connect', async ({ page }) => {
  await openScenario(page, 'android-originals');
  await clickButton(page, '3 originals to remove');
  for (const countText of ['2 of 2 left', '1 of 1 left']) {
    for (const name of ['Keep both', 'Keep both']) await clickButton(page, name);
    await page.getByText(countText).waitFor();
  }
  await captureScreen(page, 'originals-android');
  for (const name of ['Keep both', 'Keep both']) await clickButton(page, name);
  await captureScreen(page, 'originals-empty');
});

test('originals that the store hides', async ({ page }) => {
  await openScenario(page, 'originals-hidden');
  await clickButton(page, '3 originals to remove');
  await clickButton(page, 'I removed it');
  await captureScreen(page, 'originals-hidden');
});
