import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { WorkoutContent } from '@/workout/model/workout';
import { readAllRecords } from './builders/saveJobs';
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
  await screen.findByText(/Save to keep (it|them|both parts)\.$/);
  await pressButton('Save');
  await pressButton('Confirm');
  await screen.findByText(/^Workouts? saved$/);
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

/** Runs `operateTool`, saves and restores. Resolves the store's workouts after each step. */
export async function repairAndRestore(
  contents: WorkoutContent[],
  operateTool: () => Promise<void>,
) {
  const { healthStore } = await renderWithPlatformStore(contents);
  const readContents = async () =>
    (await readAllRecords(healthStore)).map(({ content }) => content);
  const originals = await readContents();
  await operateTool();
  await applyAndSave();
  const saved = await readContents();
  await restoreOriginal();
  return { originals, saved, restored: await readContents() };
}
