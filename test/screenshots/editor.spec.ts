import type { Page } from '@playwright/test';
import { clickButton, clickRepairTool, openScenario } from '../browser/fixtures';
import { captureScreen, test } from './capture';

async function openRunEditor(page: Page, scenarioName: string) {
  await openScenario(page, scenarioName);
  await page
    .getByRole('button', { name: /^Running, / })
    .first()
    .click();
  await clickButton(page, 'Edit');
}

async function enterText(page: Page, label: string, text: string) {
  const input = page.getByRole('textbox', { name: label, exact: true });
  await input.fill(text);
  await input.blur();
}

async function scrollToField(page: Page, label: string) {
  const input = page.getByRole('textbox', { name: label, exact: true });
  await input.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('new workout', async ({ page }) => {
  await openScenario(page, 'sample-year');
  await clickButton(page, 'New workout');
  await captureScreen(page, 'editor-new');

  await enterText(page, 'Distance', '100');
  await enterText(page, 'Average heart rate', '900');
  await scrollToField(page, 'Pace');
  await captureScreen(page, 'editor-errors');

  await clickButton(page, 'Close editor');
  await captureScreen(page, 'editor-discard');
});

test('changed fields', async ({ page }) => {
  await openRunEditor(page, 'sample-year');
  await enterText(page, 'Distance', '10.24');
  await enterText(page, 'Pace', '4:40');
  await captureScreen(page, 'editor-patch');

  await clickButton(page, 'Add more metrics');
  await enterText(page, 'Average power', '250');
  await enterText(page, 'Average heart rate', '25');
  await scrollToField(page, 'Average power');
  await captureScreen(page, 'editor-metrics');

  await page.getByRole('radio', { name: 'Effort 8, Hard' }).click();
  await scrollToField(page, 'Steps');
  await captureScreen(page, 'editor-totals');

  await enterText(page, 'Duration', '20:00');
  await captureScreen(page, 'editor-overrun');
});

test('pickers', async ({ page }) => {
  await openRunEditor(page, 'imperial');
  await clickButton(page, /^Time zone/);
  await captureScreen(page, 'editor-time-zones');
  await clickButton(page, /^Los Angeles/);

  await clickButton(page, /^Activity/);
  await captureScreen(page, 'editor-activities');
  await clickButton(page, 'Cycling');
  await captureScreen(page, 'editor-dropped-values');
  await clickButton(page, 'Change and remove');

  await clickButton(page, /^Start date/);
  await enterText(page, 'New date', '2099-12-24');
  await clickButton(page, 'Set date');
  await scrollToField(page, 'Distance');
  await captureScreen(page, 'editor-picked');
});

test('undoing a split', async ({ page }) => {
  await openRunEditor(page, 'sample-year');
  await clickRepairTool(page, 'Split');
  await clickButton(page, 'Apply');
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await enterText(page, 'Distance', '5');
  await captureScreen(page, 'editor-split');

  await clickButton(page, 'Undo');
  await captureScreen(page, 'editor-undo');
});

test('Health Connect limits', async ({ page }) => {
  await openRunEditor(page, 'android-limited');
  await clickButton(page, 'Don’t allow');
  await captureScreen(page, 'editor-unreadable');
  await clickButton(page, 'Add more metrics');
  await scrollToField(page, 'Steps');
  await captureScreen(page, 'editor-unstorable');
});

test('loading', async ({ page }) => {
  await openRunEditor(page, 'slow');
  await captureScreen(page, 'editor-loading');
});
