import { createHealthKitCapabilities } from '@/healthStore/healthKit/capabilities';
import { completeTask } from '@/utils/task';
import { openRecord } from '@test/builders/drafts';
import { buildFilePoints, buildGpx, importTrack } from '@test/builders/trackFiles';
import { buildContent, buildRecord } from '@test/builders/workouts';
import { createImportOptions } from './importOptions';

async function createRideOptions(iosMajorVersion: number) {
  const track = await importTrack(
    buildGpx(
      buildFilePoints(10, () => ({ heartRate: 120, power: 200 })),
      { type: 'cycling' },
    ),
  );
  return completeTask(
    createImportOptions(
      track,
      'cycling',
      openRecord(buildRecord(buildContent())).getState().history,
      createHealthKitCapabilities(iosMajorVersion),
    ),
  );
}

describe('createImportOptions', () => {
  it('offers each value of the file', async () => {
    expect((await createRideOptions(18)).keys).toEqual([
      'route',
      'activityType',
      'times',
      'distance',
      'heartRate',
      'power',
    ]);
  });

  it('names a series that the store cannot hold', async () => {
    expect((await createRideOptions(16)).unusableKinds).toEqual(['power']);
  });
});
