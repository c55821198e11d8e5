import { buildFilePoints, buildGpx, importTrack } from '@test/builders/trackFiles';
import { buildContent, buildRange, buildRecordedRun } from '@test/builders/workouts';
import { createHealthKitCapabilities } from '@/healthStore/healthKit/capabilities';
import { skipYield } from '@/utils/batches';
import { createTrackOffers, isAcceptedByDefault } from './trackOffers';

async function createRideOffers(iosMajorVersion: number) {
  const track = await importTrack(
    buildGpx(
      buildFilePoints(10, () => ({ heartRate: 120, power: 200 })),
      { type: 'cycling' },
    ),
  );
  return createTrackOffers(
    track,
    'cycling',
    buildContent(),
    createHealthKitCapabilities(iosMajorVersion),
    skipYield,
  );
}

describe('createTrackOffers', () => {
  it('offers each value of the file', async () => {
    expect((await createRideOffers(18)).offerKeys).toEqual([
      'activityType',
      'times',
      'distance',
      'heartRate',
      'power',
    ]);
  });

  it('names a series that the store cannot hold', async () => {
    expect((await createRideOffers(16)).unusableKinds).toEqual(['power']);
  });
});

describe('isAcceptedByDefault', () => {
  it.each([
    ['heartRate', false],
    ['energy', false],
    ['laps', false],
    ['activityType', false],
    ['power', true],
    ['distance', true],
    ['times', true],
  ] as const)('on a recorded run, for %s is %s', (key, isExpected) => {
    expect(isAcceptedByDefault(key, buildRange(0, 60), buildRecordedRun(), true)).toBe(isExpected);
  });

  it('declines the times of a file that does not overlap the workout', () => {
    expect(isAcceptedByDefault('times', buildRange(9000, 9060), buildRecordedRun(), true)).toBe(
      false,
    );
  });
});
