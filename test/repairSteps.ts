import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { WorkoutContent } from '@/workout/model/workout';
import { createHealthConnectHarness } from './nativeFakes/healthConnect/harness';
import { createHealthKitHarness } from './nativeFakes/healthKit/harness';
import { saveContent } from './nativeFakes/saveContent';
import { pressButton, renderApp } from './renderApp';

/** Renders the app with `contents` in the store of the platform under test. */
export async function renderWithPlatformStore(contents: WorkoutContent[]) {
  const harness = Platform.OS === 'ios' ? createHealthKitHarness() : createHealthConnectHarness();
  const healthStore = harness.createStore();
  for (const content of contents) await saveContent(healthStore, content);
  return renderApp({ healthStore });
}

export async function applyAndSave() {
  await screen.findByRole('button', { name: 'Apply', disabled: false });
  await pressButton('Apply');
  await screen.findByText(/Save to keep (it|them)\.$/);
  await pressButton('Save');
  await pressButton('Confirm');
  await screen.findByText('Workout saved');
}

/** Starts on the screen of the saved workout. */
export async function restoreOriginal() {
  await pressButton('Back');
  await pressButton('Settings');
  await pressButton(/^Restore workouts/);
  await pressButton('Restore');
  await pressButton('Restore now');
  await screen.findByText(/^Workouts? restored$/);
}
