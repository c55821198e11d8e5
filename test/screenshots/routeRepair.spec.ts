import { expect, type Page } from '@playwright/test';
import { clickButton, clickRepairTool, openScenario, searchWorkouts } from '../browser/fixtures';
import { captureScreen, test } from './capture';

const DRIFTED_RUN = '54:47';
const UNFINISHED_RUN = '1:07:30';

async function openRun(page: Page, durationText: string, scenario = 'sample-year') {
  await openScenario(page, scenario);
  await searchWorkouts(page, durationText);
  await clickButton(page, new RegExp(`^Running, .*${durationText}`));
}

function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

async function enterText(page: Page, label: string, text: string) {
  await page.getByLabel(label, { exact: true }).fill(text);
  await page.getByLabel(label, { exact: true }).blur();
}

/** Returns the page's coordinates at the given fractions of the open tool's map. */
async function locateOnMap(page: Page, xFraction: number, yFraction: number) {
  const { x, y, width, height } = (await page.getByLabel('Route map').last().boundingBox())!;
  return [x + width * xFraction, y + height * yFraction] as const;
}

test('fix a section', async ({ page }) => {
  await openRun(page, DRIFTED_RUN);
  await clickRepairTool(page, 'Fix a section');
  await page.getByText('This section').waitFor();
  await captureScreen(page, 'section-straight');
  await selectOption(page, 'Time');
  await captureScreen(page, 'section-by-time');
  await selectOption(page, 'Distance');

  await selectOption(page, 'Draw');
  await page.mouse.click(...(await locateOnMap(page, 0.55, 0.3)));
  await page.getByText('Point 1 of 1').waitFor();
  await page.mouse.click(...(await locateOnMap(page, 0.4, 0.6)));
  await page.getByText('Point 2 of 2').waitFor();
  await page.mouse.move(...(await locateOnMap(page, 0.4, 0.6)));
  await page.mouse.down();
  await page.mouse.move(...(await locateOnMap(page, 0.53, 0.62)), { steps: 15 });
  await page.mouse.up();
  await expect(page.getByText(/ south of point 1$/)).toBeVisible();
  await captureScreen(page, 'section-drawn');

  await selectOption(page, 'From a file');
  await clickButton(page, 'One of your workouts');
  await captureScreen(page, 'section-workouts');
  await page.getByRole('searchbox').last().fill('skating');
  await captureScreen(page, 'section-no-workouts');
  await page.getByRole('searchbox').last().fill('');
  await page
    .getByRole('button', { name: /^Running, / })
    .first()
    .click();
  await page.getByText(/^That route doesn’t pass/).waitFor();
  await captureScreen(page, 'section-off-course');

  await selectOption(page, 'Pause');
  await enterText(page, 'To distance', '99');
  await page.getByText(/^A pause adds no/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'section-pause-with-error');
});

test('fix a section around a pause', async ({ page }) => {
  await openRun(page, '54:43');
  await clickRepairTool(page, 'Fix a section');
  await page.getByText('This section').waitFor();
  await captureScreen(page, 'section-with-pause');

  await selectOption(page, 'Distance');
  await page.getByRole('slider', { name: 'End of the section' }).hover();
  await page.mouse.down();
  const { x, y } = (await page.getByRole('slider', { name: 'End of the section' }).boundingBox())!;
  await page.mouse.move(x + 70, y + 48, { steps: 12 });
  await page.mouse.up();
  const fromText = await page.getByLabel('From distance').inputValue();
  await expect(page.getByLabel('To distance')).not.toHaveValue(fromText);
  await captureScreen(page, 'section-with-pause-by-distance');
});

test('fix a section of an unreadable route', async ({ page }) => {
  await openRun(page, DRIFTED_RUN, 'android');
  await clickRepairTool(page, 'Fix a section');
  await clickButton(page, /^Don.t allow$/i);
  await page.getByText('This tool needs the route').waitFor();
  await captureScreen(page, 'section-no-route');
});

test('finish the route', async ({ page }) => {
  await openRun(page, UNFINISHED_RUN);
  await clickButton(page, 'Edit');
  await clickButton(page, 'Import GPX');
  await clickButton(page, 'half-marathon.gpx');
  await page.getByText(/^This route is much longer/).waitFor();
  await captureScreen(page, 'finish-offer');

  await clickButton(page, 'Finish the route');
  await enterText(page, 'Finish time', '37:30');
  await page.getByText(/^Enter your time for the whole route/).waitFor();
  await captureScreen(page, 'finish-error');
  await enterText(page, 'Finish time', '1:45:00');
  await page.getByLabel(/^Added: 6.10 km, 37:30/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'finish');
  await selectOption(page, 'Started late');
  await captureScreen(page, 'finish-nothing-missing');
  await clickButton(page, 'Change');
  await captureScreen(page, 'finish-sources');
});
