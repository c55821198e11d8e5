import { test as baseTest, expect, type Page } from '@playwright/test';

const SCROLL_END_DELAY_MS = 300;

/** Fails a test whose page logs an error or sends a request that leaves localhost. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') faults.push(message.text());
    });
    page.on('request', (request) => {
      const { protocol, hostname, href } = new URL(request.url());
      if (protocol.startsWith('http') && hostname !== 'localhost') faults.push(`Requested ${href}`);
    });
    await runTest(page);
    expect(faults).toEqual([]);
  },
});

export async function openScenario(page: Page, scenarioName: string) {
  const { fontScale } = baseTest.info().project.metadata;
  await page.goto(`/?scenario=${scenarioName}${fontScale ? `&font-scale=${fontScale}` : ''}`);
  await page.getByRole('heading').first().waitFor();
}

/** Clicks the topmost button named `name`. A string must match the whole name. */
export async function clickButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Clicks Repair, then the row of the tool named `toolName`. */
export async function clickRepairTool(page: Page, toolName: string) {
  await clickButton(page, 'Repair');
  await clickButton(page, new RegExp(`^${toolName}: `));
}

/** Also waits for the list's scroll to its top, which would cancel a press on a row. */
export async function searchWorkouts(page: Page, searchText: string) {
  await page.getByRole('searchbox').fill(searchText);
  await page.getByText(/ of [\d,]+ workouts$/).waitFor();
  await page.waitForTimeout(SCROLL_END_DELAY_MS);
}
