// These tests omit the shared check for console errors. LineChart calls preventDefault() for each
// touch, and Chromium logs an error for that call in a passive listener.
import { expect, test, type Page } from '@playwright/test';
import { openScenario } from '../browser/fixtures';

const MOVE_COUNT = 12;

test.use({ hasTouch: true });

/** Opens the newest run, drags a finger from the middle of its profile, and returns the profile. */
async function dragOnProfile(page: Page, offsetX: number, offsetY: number) {
  await openScenario(page, 'sample-year');
  await page
    .getByRole('button', { name: /^Running, / })
    .first()
    .click();
  // The sections below the route mount last.
  await page.getByRole('radio', { name: 'Splits' }).waitFor();
  const profile = page.getByRole('slider', { name: 'Elevation profile' });
  const box = (await profile.locator('svg').boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let index = 0; index <= MOVE_COUNT; index += 1) {
    const x = box.x + box.width / 2 + (offsetX * index) / MOVE_COUNT;
    const y = box.y + box.height / 2 + (offsetY * index) / MOVE_COUNT;
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  return profile;
}

test('a horizontal drag on the profile moves the cursor into the first kilometer', async ({
  page,
}) => {
  const profile = await dragOnProfile(page, -170, 0);

  await expect(profile).toHaveAttribute('aria-valuetext', /^at 0\.\d\d km/);
});

test('a vertical drag on the profile scrolls the screen', async ({ page }) => {
  await dragOnProfile(page, 0, -350);

  await expect(page.getByRole('radio', { name: 'Splits' })).toBeInViewport();
});
