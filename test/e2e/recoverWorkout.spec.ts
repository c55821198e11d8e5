import { expect } from '@playwright/test';
import { clickButton, clickRepairTool, openScenario, test } from '../browser/fixtures';

test('recovers a workout from a GPX file, starting at the first launch', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Grant access');
  await clickButton(page, 'Allow');

  await clickButton(page, 'New workout');
  await clickButton(page, 'Import GPX');
  await clickButton(page, 'morning-run.gpx');
  await clickButton(page, 'Add to workout');
  await expect(page.getByRole('textbox', { name: 'Distance' })).toHaveValue('10.24');
  await clickButton(page, 'Save');

  await expect(page.getByText('Workout saved')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Route map' })).toBeVisible();
  await expect(page.getByRole('slider', { name: /^Elevation/ })).toBeVisible();

  await clickButton(page, 'Back');
  await expect(
    page.getByRole('button', { name: /^Running, .*7:12, 10.24 km, .*Lapwright$/ }),
  ).toBeVisible();
});

test('does not press Save with the second tap of a double tap on Apply', async ({ page }) => {
  await openScenario(page, 'sample-year');
  await page
    .getByRole('button', { name: /Lake tempo/ })
    .first()
    .click();
  await clickRepairTool(page, 'Split');
  await page.getByRole('button', { name: 'Apply' }).dblclick({ delay: 40 });

  await clickButton(page, 'Undo');

  await expect(page.getByRole('button', { name: 'Redo' })).toBeEnabled();
  await expect(page.getByText('Save changes')).toBeHidden();
});

test('shows the app in a phone-sized frame in a desktop window', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/?scenario=empty');
  await page.waitForURL(/phone\.html/);

  await expect(page.frameLocator('iframe').getByText('No workouts found')).toBeVisible();
});
