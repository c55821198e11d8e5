import { expect, type Page } from '@playwright/test';
import { clickButton, openScenario, searchWorkouts, test } from '../browser/fixtures';

/** The Watch run of the sample year whose recording includes the drive home. */
const DRIVE_ROW = /^Running, .*17:32, /;

async function readNumber(page: Page, pattern: RegExp) {
  const text = await page.getByText(pattern).first().textContent();
  return Number(pattern.exec(text)[1].replaceAll(',', ''));
}

async function readListNumbers(page: Page) {
  const weeksText = await page.getByLabel(/^See history/).getAttribute('aria-label');
  const [, hours, minutes = 0] = /(\d+) h(?: (\d+) min)?/.exec(weeksText);
  return {
    suggestionCount: await readNumber(page, /^(\d+) (workouts may need a fix|to check)$/),
    totalMinutes: Number(hours) * 60 + Number(minutes),
  };
}

async function readCardMinutes(page: Page, mark: string) {
  const label = await page
    .getByLabel(new RegExp(`, ${mark}$`))
    .last()
    .getAttribute('aria-label');
  return Number(/km, (\d+):\d\d, /.exec(label)[1]);
}

test('follows the fix of a Watch run until one workout is left', async ({ page }) => {
  await openScenario(page, 'sample-year');
  await expect(page.getByLabel('Loading older workouts')).toBeHidden();
  const before = await readListNumbers(page);

  await clickButton(page, /may need a fix$/);
  await page.getByRole('button', { name: 'Trim workout' }).first().click();
  for (const name of ['Cut there', 'Apply', 'Save', 'Confirm']) await clickButton(page, name);
  await expect(page.getByText('Your fixed run is saved')).toBeVisible();
  const cutMinutes =
    (await readCardMinutes(page, 'Original')) - (await readCardMinutes(page, 'Fixed'));
  for (const name of ['View workout', 'Back']) await clickButton(page, name);

  // Suggestions are computed and rendered after the history has changed.
  await expect
    .poll(() => readListNumbers(page))
    .toMatchObject({ suggestionCount: before.suggestionCount - 1 });
  const after = await readListNumbers(page);
  expect(cutMinutes).toBeGreaterThan(5);
  // Each time is read in whole minutes.
  expect(Math.abs(before.totalMinutes - cutMinutes - after.totalMinutes)).toBeLessThanOrEqual(1);

  await clickButton(page, '1 original to remove');
  await clickButton(page, 'Open Health');
  await page.getByRole('searchbox', { name: 'Date or app' }).fill('17:32');
  await page
    .getByRole('button', { name: /^Delete Running.*Apple Watch$/ })
    .first()
    .click();
  await clickButton(page, 'Go back');
  await expect(page.getByRole('heading', { name: 'All removed' })).toBeVisible();
  await clickButton(page, 'Back to workouts');

  expect(await readListNumbers(page)).toEqual(after);
  await searchWorkouts(page, 'run 17:32');
  await expect(page.getByRole('button', { name: DRIVE_ROW })).toHaveAccessibleName(/Fixed$/);
});

test('undoes a save that "Restart app" interrupts', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/?scenario=slow');
  const phone = page.frameLocator('iframe');
  const clickInPhone = (name: string | RegExp) =>
    phone.getByRole('button', { name, exact: true }).last().click();
  for (const name of ['New workout', 'Import GPX', 'morning-run.gpx', 'Add to workout', 'Save']) {
    await clickInPhone(name);
  }
  await phone.getByLabel('Write the metrics: In progress').waitFor();

  await clickButton(page, 'Restart app');

  await expect(phone.getByText(/was interrupted\. Lapwright has undone it/)).toBeVisible();
});
