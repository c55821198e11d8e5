import { clickButton, openScenario } from '../browser/fixtures';
import { captureScreen, test } from './capture';

test('privacy policy', async ({ page }) => {
  await openScenario(page, 'first-launch');
  await clickButton(page, 'Privacy policy');
  await captureScreen(page, 'privacy');
  await page.getByText(/^For questions/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-end');
});

test('store check', async ({ page }) => {
  await page.goto('/?store-check');
  await page.getByRole('heading').waitFor();
  await captureScreen(page, 'store-check');
  await clickButton(page, 'Run check');
  await captureScreen(page, 'store-check-running');
  await page.getByText(/The test workouts are deleted/).waitFor();
  await captureScreen(page, 'store-check-done');
  await page.getByText('Check by hand').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'store-check-end');
});
