import { InMemoryHealthStore } from '@dev/fakes/InMemoryHealthStore';
import type { AppServices } from '@/types/services';
import { buildRecordedRun } from './builders/workouts';
import { pressButton, renderApp } from './renderApp';

/** Opens the detail screen of the only workout in the store, and returns the app's services. */
export async function openExportActions(
  content = buildRecordedRun(),
  options: Parameters<typeof renderApp>[0] = {},
  seedOptions?: Parameters<InMemoryHealthStore['seedWorkout']>[1],
) {
  const healthStore = new InMemoryHealthStore();
  healthStore.seedWorkout(content, seedOptions);
  const services = await renderApp({ ...options, healthStore });
  await pressButton(/, Today, /);
  return { ...services, healthStore };
}

/** Returns the files that were given to the share sheet. */
export function listSharedFiles({ exportFiles }: AppServices) {
  return jest.mocked(exportFiles.shareFile).mock.calls.map(([file]) => file);
}
