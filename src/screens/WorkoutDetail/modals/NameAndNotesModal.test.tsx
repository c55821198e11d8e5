import { screen } from '@testing-library/react-native';
import { buildContent, GARMIN_SOURCE } from '@test/builders/workouts';
import { openWorkoutDetail } from '@test/openWorkoutDetail';
import { pressButton, typeText } from '@test/renderApp';

async function typeName(name: string) {
  const services = await openWorkoutDetail(buildContent(), {
    seedOptions: { source: GARMIN_SOURCE },
  });
  await pressButton(/^Name: Running/);
  await typeText('Name', name);
  return services;
}

describe('NameAndNotesModal', () => {
  it('gives another app’s workout a name and notes without making a copy', async () => {
    const { healthStore } = await typeName('Lake tempo');
    await typeText('Notes', 'New shoes');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Name: Lake tempo, Running · / })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Notes: New shoes' })).toBeOnTheScreen();
    expect(healthStore.listExternally()).toMatchObject([{ sourceName: 'Garmin Connect' }]);
  });

  it('asks before it discards typed text', async () => {
    await typeName('Lake tempo');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lake tempo');
  });

  it('keeps the typed text for another try when the storage fails', async () => {
    const { storage } = await typeName('Lake tempo');
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    await pressButton('Save');
    expect(screen.getByText(/^This couldn’t be saved/)).toBeOnTheScreen();

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Name: Lake tempo/ })).toBeOnTheScreen();
  });
});
