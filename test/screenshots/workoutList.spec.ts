import { openScenario } from '../browser/fixtures';
import { captureScreen, test } from './capture';

test('list', async ({ page }) => {
  await openScenario(page, 'sample-year');
  await captureScreen(page, 'list');
});

test('denied list', async ({ page }) => {
  await openScenario(page, 'denied');
  await captureScreen(page, 'list-denied');
});
