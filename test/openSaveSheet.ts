import { screen } from '@testing-library/react-native';
import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import { buildRecordedRun } from './builders/workouts';
import { enterText, pressButton, renderApp } from './renderApp';

/** Changes the distance of the only run in the store to 12 km, and presses Save. */
export async function openSaveSheet(options: Parameters<typeof renderApp>[0]) {
  const services = await renderApp(options);
  await pressButton(/^Running, Today/);
  await pressButton('Edit');
  await enterText('Distance', '12');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Confirm' });
  return services;
}

export function createStoreWithRun(seedOptions = {}, content = buildRecordedRun()) {
  const healthStore = new InMemoryHealthStore();
  healthStore.seedWorkout(content, seedOptions);
  return healthStore;
}
