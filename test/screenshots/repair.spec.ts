import { expect, type Page } from '@playwright/test';
import { clickButton, clickRepairTool, openScenario } from '../browser/fixtures';
import { captureScreen, test } from './capture';

/** Opens `tool` on the sample workout whose row has `rowText`. */
async function openTool(page: Page, rowText: string, tool: string, scenario = 'sample-year') {
  await openScenario(page, scenario);
  const row = page.getByRole('button', { name: rowText }).first();
  await page
    .getByRole('button', { name: /, \d+:\d\d, / })
    .first()
    .hover();
  // The list renders only the rows near the screen.
  await expect(async () => {
    if (await row.isVisible()) return;
    await page.mouse.wheel(0, 400);
    await expect(row).toBeVisible({ timeout: 1000 });
  }).toPass({ timeout: 60_000 });
  await row.click();
  await clickRepairTool(page, tool);
}

test('trim', async ({ page }) => {
  await openTool(page, '46:49', 'Trim');
  await page.getByRole('button', { name: 'Cut there' }).waitFor();
  await captureScreen(page, 'trim-suggestion');
  await clickButton(page, 'Cut there');
  await captureScreen(page, 'trim');

  const handle = page.getByRole('slider', { name: 'Start of the kept part' });
  await handle.hover();
  const { x, y } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 80, y + 48, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByLabel('From', { exact: true })).not.toHaveValue('0:00:00');
  await page.getByLabel('To', { exact: true }).fill('2:00:00');
  await captureScreen(page, 'trim-dragged-with-error');
});

test('trim without a route', async ({ page }) => {
  await openTool(page, 'Strength training,', 'Trim');
  await page.getByLabel('To', { exact: true }).fill('35:00');
  await captureScreen(page, 'trim-no-route');
});

test('split', async ({ page }) => {
  await openTool(page, 'Running,', 'Split');
  await captureScreen(page, 'split');
  await clickButton(page, /^Second part activity/);
  await clickButton(page, 'Walking');
  await page.getByText(/can’t carry over/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'split-two-activities');
  await clickButton(page, 'Apply');
  await captureScreen(page, 'split-applied');
});

test('join', async ({ page }) => {
  await openTool(page, ', 9:20, ', 'Join');
  await captureScreen(page, 'join');
});

test('join with a duplicate', async ({ page }) => {
  await openTool(page, '7.42 km', 'Join');
  await captureScreen(page, 'join-duplicate');
  await clickButton(page, /^Combine with/);
  await page.getByText('The best of both', { exact: true }).waitFor();
});

test('join with an unreadable route', async ({ page }) => {
  await openTool(page, ', 9:20, ', 'Join', 'android');
  await clickButton(page, 'Allow');
  await page.getByText('Join with').waitFor();
  await clickButton(page, 'Don’t allow');
  await captureScreen(page, 'join-unreadable');
});

test('join with nothing nearby', async ({ page }) => {
  await openTool(page, 'Running,', 'Join');
  await captureScreen(page, 'join-empty');
});

for (const [name, rowText] of [
  ['gps', '42:56'],
  ['sensors', '31.60 km'],
  ['stop', '38.20 km'],
  ['nothing', 'Running,'],
]) {
  test(`clean up: ${name}`, async ({ page }) => {
    await openTool(page, rowText, 'Clean up');
    await page.getByText('Spikes and long stops').waitFor();
    await captureScreen(page, `clean-up-${name}`);
  });
}

test('clean up with an unreadable heart rate', async ({ page }) => {
  await openTool(page, '42:56', 'Clean up', 'android-limited');
  await page.getByText('Spikes and long stops').waitFor();
  await captureScreen(page, 'clean-up-unreadable');
});

test('clean up after a split', async ({ page }) => {
  await openTool(page, 'Running,', 'Split');
  await clickButton(page, 'Apply');
  await clickRepairTool(page, 'Clean up');
  await page.getByText('Spikes and long stops').waitFor();
  await captureScreen(page, 'clean-up-split');
});

test('repair sheet', async ({ page }) => {
  await openScenario(page, 'sample-year');
  await page.getByRole('button', { name: 'Running,' }).first().click();
  await clickButton(page, 'Repair');
  await captureScreen(page, 'repair-sheet');
});
