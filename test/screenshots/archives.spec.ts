import { clickButton, openScenario } from '../browser/fixtures';
import { captureScreen, test } from './capture';

async function chooseFiles(page, choice: string) {
  await clickButton(page, 'Import');
  await clickButton(page, 'Choose files');
  await clickButton(page, choice);
}

async function pickFiles(page, choice: string, scenarioName = 'sample-year') {
  await openScenario(page, scenarioName);
  await chooseFiles(page, choice);
}

async function captureWhenShown(page, text: string | RegExp, name: string) {
  await page.getByText(text).first().waitFor();
  await captureScreen(page, name);
}

test('import start', async ({ page }) => {
  await openScenario(page, 'sample-year');
  await clickButton(page, 'Import');
  await captureScreen(page, 'archive-start');
  await clickButton(page, /^Strava, /);
  await captureScreen(page, 'archive-guide');
});

test('import review', async ({ page }) => {
  await openScenario(page, 'open-archive');
  await captureWhenShown(page, /^Missing from/, 'archive-review');
  for (const [name, buttonName] of [
    ['new', /^\d+ new/],
    ['details', /^\d+ needs? details/],
    ['completable', /^\d+ could be completed/],
    ['present', /^\d+ already there/],
    ['unreadable', /^\d+ couldn’t be read/],
    ['dates', /^Dates/],
    ['activities', /^Activities/],
  ]) {
    await clickButton(page, buttonName);
    await captureScreen(page, `archive-review-${name}`);
    await clickButton(page, 'Done');
  }
  await clickButton(page, 'Close');
  await captureScreen(page, 'archive-leave');
});

test('import of several files', async ({ page }) => {
  await pickFiles(page, 'All the GPX files', 'empty');
  await captureWhenShown(page, /^Missing from/, 'archive-files');
  await clickButton(page, /^2 need details/);
  await clickButton(page, 'Add activity, date and duration');
  await captureScreen(page, 'archive-values');
});

test('import of a file with a wrong checksum', async ({ page }) => {
  await pickFiles(page, 'wrong-checksum.gpx.gz', 'empty');
  await captureWhenShown(page, '1 can be recovered', 'archive-recoverable');
  await clickButton(page, /^1 couldn’t be read/);
  await page.getByRole('checkbox', { name: /checksum/ }).click();
  await captureScreen(page, 'archive-recoverable-selected');
});

test('import of the intact file after a recovery', async ({ page }) => {
  await pickFiles(page, 'cut-short.gpx', 'empty');
  await clickButton(page, /^1 couldn’t be read/);
  await page.getByRole('checkbox').click();
  await clickButton(page, 'Done');
  await clickButton(page, 'Import 1 workout');
  await clickButton(page, 'Done');
  for (const [name, fileName, buttonName] of [
    ['longer', 'wrong-checksum.gpx.gz', /^1 longer recording/],
    ['rest', 'morning-run.gpx', /^1 could be completed/],
  ]) {
    await chooseFiles(page, fileName);
    await captureWhenShown(page, /^Incomplete in/, `archive-${name}`);
    await clickButton(page, buttonName);
    await captureScreen(page, `archive-${name}-list`);
    await clickButton(page, 'Done');
    await clickButton(page, 'Close');
  }
});

test('import with a limited history', async ({ page }) => {
  await pickFiles(page, 'strava-export.zip', 'android-limited');
  await captureWhenShown(page, /can’t be checked/, 'archive-limited');
});

test('import with unchecked workouts', async ({ page }) => {
  await pickFiles(page, 'strava-export.zip', 'android-spent-reads');
  await page.getByText(/hasn’t checked yet/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'archive-unchecked');
  await clickButton(page, 'Check more workouts');
  await page.getByText(/hasn’t checked yet|^Checking what/).waitFor({ state: 'hidden' });
});

test('import reading', async ({ page }) => {
  await pickFiles(page, 'strava-export.zip', 'slow');
  await captureWhenShown(page, 'Reading your files', 'archive-reading');
});

test('import of an unsupported export', async ({ page }) => {
  await pickFiles(page, 'polar-export.zip');
  await captureWhenShown(page, /Polar Flow/, 'archive-unsupported');
});

test('import without access', async ({ page }) => {
  await pickFiles(page, 'morning-run.gpx', 'denied');
  await captureWhenShown(page, 'Couldn’t check for duplicates', 'archive-denied');
});
