import { screen } from '@testing-library/react-native';
import { readSettings } from '@/utils/settingsStorage';
import type { AccessStatus } from '@/workout/store/healthStore';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { US_FORMAT } from '@test/builders/formats';
import { buildRecordedRun } from '@test/builders/workouts';
import { pressButton, pressControl, renderApp } from '@test/renderApp';

async function openSettings(accessStatus: Partial<AccessStatus> = {}, isPromptAllowed = true) {
  const healthStore = new InMemoryHealthStore({ answerPrompt: async () => isPromptAllowed });
  healthStore.seedWorkout(buildRecordedRun());
  healthStore.setAccessStatus(accessStatus);
  const services = await renderApp({ healthStore });
  await pressButton('Settings');
  return services;
}

describe('SettingsScreen', () => {
  it('starts with the units of the device', async () => {
    await renderApp({ settings: null, locale: US_FORMAT });
    await pressButton('Grant access');

    await pressButton('Settings');

    expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  });

  it('applies new units to the list', async () => {
    await openSettings();

    await pressControl('radio', 'Imperial');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /^Running, .* 6.21 mi/ })).toBeOnTheScreen();
  });

  it('stores the default save mode', async () => {
    const { storage } = await openSettings();

    await pressControl('radio', 'Keep original and add new');

    expect(await readSettings(storage, 'metric')).toMatchObject({ defaultSaveMode: 'keep' });
  });

  it('collapses the troubleshooting while access is complete', async () => {
    await openSettings();
    expect(screen.queryByRole('button', { name: 'Request access' })).toBeNull();

    await pressButton('Missing a workout or a metric?');

    expect(screen.getByRole('button', { name: 'Request access' })).toBeOnTheScreen();
  });

  it('names the parts of access that are off', async () => {
    await openSettings({
      deniedReads: ['heartRate'],
      deniedWrites: ['route'],
      isHistoryLimited: true,
    });

    expect(
      screen.getByText('Can’t read: heart rate. Can’t save: route. Older workouts are hidden.'),
    ).toBeOnTheScreen();
  });

  it('shows the new status after a request is allowed', async () => {
    await openSettings({ state: 'denied' });

    await pressButton('Request access');

    expect(await screen.findByText('Allowed')).toBeOnTheScreen();
  });

  it('points to the written steps when a request changes nothing', async () => {
    await openSettings({ state: 'denied' }, false);

    await pressButton('Request access');

    expect(
      await screen.findByText('Some access is still off. Follow the steps to turn it on.'),
    ).toBeOnTheScreen();
  });

  it('says that the system map loads its own tiles', async () => {
    await openSettings();

    expect(screen.getByText(/^The system map loads its own tiles/)).toBeOnTheScreen();
  });

  it('shows the version', async () => {
    await openSettings();

    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  });
});
