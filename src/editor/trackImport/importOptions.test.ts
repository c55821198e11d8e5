import { createHealthKitCapabilities } from '@/healthStore/healthKit/capabilities';
import { completeTask } from '@/utils/task';
import { buildFit, buildFitSession } from '@test/builders/fitFiles';
import { buildFilePoints, buildGpx, importTrack } from '@test/builders/trackFiles';
import { buildContent, buildRange, buildRecordedRun } from '@test/builders/workouts';
import { createTrackOffers, isAcceptedByDefault } from './importOptions';

async function createRideOffers(iosMajorVersion: number) {
  const track = await importTrack(
    buildGpx(
      buildFilePoints(10, () => ({ heartRate: 120, power: 200 })),
      { type: 'cycling' },
    ),
  );
  return completeTask(
    createTrackOffers(
      track,
      'cycling',
      buildContent(),
      createHealthKitCapabilities(iosMajorVersion),
    ),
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

  it('does not offer a step total that the cadence would override', async () => {
    const points = buildFilePoints(10, () => ({ cadence: 85 }));
    const track = await importTrack(buildFit(points, [buildFitSession({ cycleCount: 14 })]));
    const capabilities = createHealthKitCapabilities(18);

    const offers = completeTask(createTrackOffers(track, 'running', buildContent(), capabilities));

    expect(offers.offerKeys).toEqual(['times', 'distance', 'cadence']);
  });

  it('names a series that the store cannot hold', async () => {
    expect((await createRideOffers(16)).unusableKinds).toEqual(['power']);
  });
});

describe('isAcceptedByDefault on a recorded run', () => {
  const run = buildRecordedRun();

  it.each([
    ['heartRate', false],
    ['energy', false],
    ['laps', false],
    ['activityType', false],
    ['power', true],
    ['distance', true],
    ['times', true],
  ] as const)('for %s of a file of the same time is %s', (key, isExpected) => {
    expect(isAcceptedByDefault(key, run, run, true)).toBe(isExpected);
  });

  it.each([
    ['covers half of the workout', buildRange(0, 1800)],
    ['has a long gap', { pauses: [buildRange(600, 3000)] }],
    ['has no route', { route: [] }],
  ])('declines the distance of a file that %s', (_description, overrides) => {
    expect(isAcceptedByDefault('distance', { ...run, ...overrides }, run, true)).toBe(false);
  });

  it('declines the times of a file that does not overlap the workout', () => {
    const track = { ...run, ...buildRange(9000, 9060) };

    expect(isAcceptedByDefault('times', track, run, true)).toBe(false);
  });
});
