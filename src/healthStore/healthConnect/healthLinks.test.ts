import { createHealthConnectHarness } from '@test/nativeFakes/healthConnect/harness';
import { createHealthLinks } from './healthLinks';
import { SDK_STATUS } from './library';

function createLinks(sdkStatus: number) {
  const { library } = createHealthConnectHarness();
  library.sdkStatus = sdkStatus;
  const openUrl = jest.fn().mockResolvedValue(true);
  return { library, openUrl, links: createHealthLinks(library, openUrl) };
}

describe.each([
  ['openHealthAccess', 'settings'],
  ['openHealthData', 'dataManagement'],
] as const)('%s', (linkName, screenName) => {
  it(`opens the ${screenName} screen of Health Connect`, async () => {
    const { library, links } = createLinks(SDK_STATUS.available);

    await links[linkName]();

    expect(library.openedScreens).toEqual([screenName]);
  });

  it('opens the Play Store when Health Connect is missing or outdated', async () => {
    const { openUrl, links } = createLinks(SDK_STATUS.updateRequired);

    await links[linkName]();

    expect(openUrl).toHaveBeenCalledWith('market://details?id=com.google.android.apps.healthdata');
  });

  it('rejects on a phone that cannot run Health Connect', async () => {
    const { links } = createLinks(SDK_STATUS.unavailable);

    await expect(links[linkName]()).rejects.toMatchObject({ code: 'unavailable' });
  });
});
