import { test as uncheckedTest } from '@playwright/test';
import { openScenario } from '../browser/fixtures';
import { captureScreen, test } from './capture';

async function captureNewestWorkout(page, scenarioName: string) {
  await openScenario(page, scenarioName);
  await page
    .getByRole('button', { name: /^Running/ })
    .first()
    .click();
  await captureScreen(page, `error-${scenarioName}`);
}

test('revoked access', ({ page }) => captureNewestWorkout(page, 'revoked'));

test('missing workout', ({ page }) => captureNewestWorkout(page, 'missing-workout'));

// React logs the error that the boundary catches, so this page's console is not checked.
uncheckedTest('error boundary', ({ page }) => captureNewestWorkout(page, 'crash'));
