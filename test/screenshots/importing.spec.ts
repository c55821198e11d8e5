import { clickButton, openScenario } from '../browser/fixtures';
import { captureScreen, test } from './capture';

async function importSampleFile(page, fileName: string) {
  await clickButton(page, 'Import GPX');
  await clickButton(page, fileName);
}

async function openNewestWorkoutInEditor(page) {
  await page
    .getByRole('button', { name: /^Running/ })
    .first()
    .click();
  await clickButton(page, 'Edit');
}

test.beforeEach(({ page }) => openScenario(page, 'sample-year'));

for (const [fileName, expectedTitle, screenshotName] of [
  ['morning-run.gpx', 'Use from this file', 'import-review'],
  ['planned-walk-no-times.gpx', 'Use from this file', 'import-untimed'],
  ['two-workouts.gpx', 'Choose a workout', 'import-choices'],
  ['cut-short.gpx', 'This file has no usable track.', 'import-refused'],
  ['wrong-checksum.gpx.gz', 'Its checksum doesn’t match', 'import-checksum'],
]) {
  test(`import of ${fileName}`, async ({ page }) => {
    await clickButton(page, 'New workout');
    await importSampleFile(page, fileName);
    await page.getByText(expectedTitle).waitFor();
    await captureScreen(page, screenshotName);
  });
}

test('import progress', async ({ page }) => {
  await openScenario(page, 'slow');
  await clickButton(page, 'New workout');
  await importSampleFile(page, 'long-ride.gpx');
  await page.getByText('Reading your file').waitFor();
  await captureScreen(page, 'import-progress');
});

test('import into a stored workout', async ({ page }) => {
  await openNewestWorkoutInEditor(page);
  await importSampleFile(page, 'morning-run.gpx');
  await page.getByRole('switch').first().waitFor();
  await captureScreen(page, 'import-review-patch');
  await page.getByRole('switch', { name: /^Start and end/ }).click();
  await clickButton(page, 'Add to workout');
  await captureScreen(page, 'import-cut-question');
});

test('route removal', async ({ page }) => {
  await openNewestWorkoutInEditor(page);
  await clickButton(page, 'Remove route');
  await captureScreen(page, 'import-remove-route');
});

test('elevation options', async ({ page }) => {
  await openNewestWorkoutInEditor(page);
  await clickButton(page, 'Get it from the route or a file');
  await captureScreen(page, 'import-elevation');
});
