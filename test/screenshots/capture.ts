import type { Page } from '@playwright/test';
import { test as browserTest } from '../browser/fixtures';

const ANIMATION_DURATION_MS = 700;
const SAFE_AREA_INSETS_BY_WIDTH = { 390: { top: 47, bottom: 34 }, 320: { top: 20, bottom: 0 } };

/** Gives the page the safe areas of a phone of its width. */
export const test = browserTest.extend({
  page: async ({ page, viewport }, runTest) => {
    const session = await page.context().newCDPSession(page);
    const insets = SAFE_AREA_INSETS_BY_WIDTH[viewport.width];
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await runTest(page);
  },
});

/** Writes `screenshots/<name>.<project>.png`. */
export async function captureScreen(page: Page, name: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: `screenshots/${name}.${test.info().project.name}.png`,
    // Hides the dev server's overlays.
    style: '.__expo_fast_refresh, #error-overlay, #error-toast { display: none !important; }',
  });
}
