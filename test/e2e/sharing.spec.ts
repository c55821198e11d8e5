import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { clickButton, openScenario, searchWorkouts, test } from '../browser/fixtures';

/** Byte offsets in a PNG file's header. */
const PNG_WIDTH_OFFSET = 16;
const PNG_HEIGHT_OFFSET = 20;

async function openMarathon(page: Page) {
  await openScenario(page, 'sample-year');
  await searchWorkouts(page, 'run > 40 km');
  await clickButton(page, /^Running, .*42\.20 km/);
}

async function downloadSharedFile(page: Page) {
  const downloadPromise = page.waitForEvent('download');
  await clickButton(page, 'Download');
  return readFile(await (await downloadPromise).path());
}

test('downloads a GPX file with every point of the route', async ({ page }) => {
  await openMarathon(page);

  await clickButton(page, 'Export');
  await clickButton(page, 'Export GPX');
  const gpxText = String(await downloadSharedFile(page));

  expect(gpxText.match(/<trkpt /g)).toHaveLength(4390);
});

test('downloads a marathon summary that prints on two pages', async ({ page }) => {
  await openMarathon(page);

  await clickButton(page, 'Export');
  await clickButton(page, 'PDF summary');
  await clickButton(page, 'Create PDF');
  const summaryHtml = String(await downloadSharedFile(page));

  const summaryPage = await page.context().newPage();
  await summaryPage.setContent(summaryHtml);
  const pdf = await summaryPage.pdf({ preferCSSPageSize: true });
  expect(String(pdf).match(/\/Type \/Page\b/g)).toHaveLength(2);
});

for (const [shape, heightPx, width] of [
  ['Post', 1350, 320],
  ['Story', 1920, 430],
] as const) {
  test(`downloads a card of 1080 by ${heightPx} pixels on a screen ${width} wide`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height: 2 * width });
    await openMarathon(page);

    await clickButton(page, 'Share card');
    await page.getByRole('radio', { name: shape }).click();
    await clickButton(page, 'Share');
    const png = await downloadSharedFile(page);

    expect(png.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
    expect(png.readUInt32BE(PNG_HEIGHT_OFFSET)).toBe(heightPx);
  });
}
