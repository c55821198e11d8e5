import { expect } from '@playwright/test';
import { openScenario, test } from '../browser/fixtures';

const KEYSTROKE_INTERVALS_MS = [20, 50, 80, 110, 140, 170, 200, 260, 320, 400];

test('keeps the list intact when the search changes while rows render', async ({ page }) => {
  await openScenario(page, '5000-workouts');
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 3 });

  for (const intervalMs of KEYSTROKE_INTERVALS_MS) {
    for (const searchText of ['', 'swim', 'run', 'hiking']) {
      await page.getByRole('searchbox').fill(searchText);
      await page.waitForTimeout(intervalMs);
    }
  }

  await expect(page.getByRole('button', { name: /Apple Watch$/ }).first()).toHaveAccessibleName(
    /^Hiking/,
  );
});
