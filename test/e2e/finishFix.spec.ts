import { expect, type Page } from '@playwright/test';
import { clickButton, openScenario, searchWorkouts, test } from '../browser/fixtures';

/** The Watch run of the sample year whose recording includes the drive home. */
const DRIVE_ROW = /^Running, .*17:32, /;

async function readTotalMinutes(page: Page) {
  const weeksText = await page.getByLabel(/^See history/).getAttribute('aria-label');
  const [, hours, minutes = 0] = /(\d+) h(?: (\d+) min)?/.exec(weeksText);
  return Number(hours) * 60 + Number(minutes);
}

async function readCardMinutes(page: Page, mark: string) {
  const label = await page
    .getByLabel(new RegExp(`, ${mark}$`))
    .last()
    .getAttribute('aria-label');
  return Number(/km, (\d+):\d\d, /.exec(label)[1]);
}

/** Records each other total that the list renders from now on, however briefly. */
async function recordTotals(page: Page) {
  return page.getByLabel(/^See history/).evaluateHandle((element) => {
    const totals = [];
    new MutationObserver(() => totals.push(element.ariaLabel)).observe(element, {
      attributeFilter: ['aria-label'],
    });
    return totals;
  });
}

test('follows the fix of a Watch run until one workout is left', async ({ page }) => {
  await openScenario(page, 'sample-year');
  await expect(page.getByText('9 workouts may need a fix')).toBeVisible();
  await expect(page.getByLabel('Loading older workouts')).toBeHidden();

  await clickButton(page, /may need a fix$/);
  await page.getByRole('button', { name: 'Trim workout' }).first().click();
  for (const name of ['Cut there', 'Apply', 'Save']) await clickButton(page, name);
  const initialMinutes = await readTotalMinutes(page);
  await clickButton(page, 'Confirm');
  await expect(page.getByText('Your fixed run is saved')).toBeVisible();
  const cutMinutes =
    (await readCardMinutes(page, 'Original')) - (await readCardMinutes(page, 'Fixed'));
  for (const name of ['View workout', 'Back']) await clickButton(page, name);

  await expect(page.getByText('8 to check')).toBeVisible();
  // Each time is read in whole minutes.
  await expect
    .poll(async () => Math.abs(initialMinutes - cutMinutes - (await readTotalMinutes(page))))
    .toBeLessThanOrEqual(1);

  const laterTotals = await recordTotals(page);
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

  await expect(page.getByText('8 workouts may need a fix')).toBeVisible();
  await searchWorkouts(page, 'run 17:32');
  await expect(page.getByRole('button', { name: DRIVE_ROW })).toHaveAccessibleName(/Fixed$/);
  expect(await laterTotals.jsonValue()).toEqual([]);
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
