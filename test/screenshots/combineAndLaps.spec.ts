import type { Page } from '@playwright/test';
import { clickButton, clickRepairTool, openScenario, searchWorkouts } from '../browser/fixtures';
import { captureScreen, test } from './capture';

async function openWorkout(
  page: Page,
  searchText: string,
  rowText: string,
  scenario = 'sample-year',
) {
  await openScenario(page, scenario);
  await searchWorkouts(page, searchText);
  await page.getByRole('button', { name: rowText }).first().click();
}

async function scrollToText(page: Page, text: string | RegExp) {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('combine', async ({ page }) => {
  await openWorkout(page, 'ride 30 km', '30.37 km');
  await clickRepairTool(page, 'Combine');
  await page.getByText('Clocks lined up').waitFor();
  await captureScreen(page, 'combine');

  await clickButton(page, 'Adjust the clocks');
  await scrollToText(page, 'Was behind');
  await captureScreen(page, 'combine-clocks');
  await page.getByLabel('Seconds between the clocks').fill('600');
  await scrollToText(page, /^The two routes/);
  await captureScreen(page, 'combine-routes-apart');

  await clickButton(page, 'Change the other recording');
  await captureScreen(page, 'combine-choices');
  await clickButton(page, 'Choose a file');
  await clickButton(page, 'morning-run.gpx');
  await page.getByText('This file is from another time.').waitFor();
  await captureScreen(page, 'combine-file-refused');
});

test('combine with nothing from the same time', async ({ page }) => {
  await openWorkout(page, 'run 7 km', '7.00 km');
  await clickRepairTool(page, 'Combine');
  await captureScreen(page, 'combine-empty');
});

test('combine with typed totals', async ({ page }) => {
  const addRun = async (distanceText: string) => {
    await clickButton(page, 'New workout');
    await page.getByRole('textbox', { name: 'Distance' }).fill(distanceText);
    await clickButton(page, 'Save');
  };
  await openScenario(page, 'empty');
  await addRun('5');
  await clickButton(page, 'Back');
  await addRun('5.2');
  await clickButton(page, 'Save as new');
  await clickRepairTool(page, 'Combine');
  await page.getByText(/no clocks to line up/).waitFor();
  await captureScreen(page, 'combine-totals');
});

test('laps', async ({ page }) => {
  await openWorkout(page, 'run 7 km', '7.00 km');
  await clickRepairTool(page, 'Laps');
  await clickButton(page, 'Next lap');
  await clickButton(page, 'Next lap');
  await captureScreen(page, 'laps');
  await clickButton(page, /^Add mark/);
  await scrollToText(page, 'Longest lap');
  await captureScreen(page, 'laps-mark-added');

  await page.getByRole('radio', { name: 'By distance' }).click();
  await page.getByRole('textbox', { name: 'New lap every' }).fill('0.4');
  await captureScreen(page, 'laps-by-distance');
  await page.getByRole('textbox', { name: 'New lap every' }).fill('400');
  await captureScreen(page, 'laps-error');
});

test('lengths', async ({ page }) => {
  await openWorkout(page, 'swim', '1,000 m');
  await scrollToText(page, '175 m freestyle');
  await captureScreen(page, 'detail-swim-sets');
  await clickButton(page, 'Repair');
  await captureScreen(page, 'repair-sheet-swim');
  await clickButton(page, /^Lengths: /);
  await page.getByText('Length 14 of 40').waitFor();
  await captureScreen(page, 'lengths');

  await clickButton(page, 'Split length 14');
  await page.getByRole('radio', { name: '25 yd' }).click();
  await scrollToText(page, 'Without rests');
  await captureScreen(page, 'lengths-edited');
  await clickButton(page, /^Stroke of/);
  await captureScreen(page, 'lengths-stroke');
  await clickButton(page, 'Butterfly');
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('textbox', { name: 'Pool length' }).fill('2');
  await captureScreen(page, 'lengths-other-pool');
});

test('the save sheet after a repaired swim', async ({ page }) => {
  await openWorkout(page, 'swim', '1,000 m');
  await clickRepairTool(page, 'Lengths');
  await clickButton(page, 'Split length 14');
  await page.getByRole('radio', { name: '50 m' }).click();
  await clickButton(page, 'Apply');
  await captureScreen(page, 'lengths-applied');
  await clickButton(page, 'Save');
  await page.getByText('Save changes').waitFor();
  await captureScreen(page, 'lengths-save');
});

test('combine while the other workout loads', async ({ page }) => {
  await openWorkout(page, 'run 7.42 km', '7.42 km', 'slow');
  await clickRepairTool(page, 'Combine');
  await page.getByText('With Lapwright').waitFor();
  await captureScreen(page, 'combine-loading');
});

test('a wrong pool length, from the suggestion to the saved swim', async ({ page }) => {
  await openScenario(page, 'sample-year');
  await clickButton(page, /may need a fix$|to check$/);
  await scrollToText(page, 'Wrong pool length?');
  await captureScreen(page, 'pool-length-suggestion');

  await clickButton(page, 'Set the pool');
  await page.getByRole('radio', { name: '25 m' }).click();
  await captureScreen(page, 'pool-length-chosen');
  await clickButton(page, 'Apply');
  await clickButton(page, 'Save');
  await page.getByText('Save changes').waitFor();
  await captureScreen(page, 'pool-length-save');
  await clickButton(page, /^Confirm/);
  await page.getByText('300 m freestyle').first().waitFor();
  await captureScreen(page, 'pool-length-saved');
});
