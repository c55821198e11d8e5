import type { LocationForSaving } from '@kingstinct/react-native-healthkit';
import type { RoutePoint } from '@/workout/model/route';
import { buildContent, buildPoint, buildRange, START_MS } from '@test/builders/workouts';
import { createTestStore } from '@test/nativeFakes/healthKit/testStore';
import {
  addWatchRoute,
  addWatchWorkout,
  buildLocation,
} from '@test/nativeFakes/healthKit/watchData';

function readWatchRoutes(...routes: LocationForSaving[][]): Promise<readonly RoutePoint[]> {
  const { healthKit, store } = createTestStore();
  const workoutId = addWatchWorkout(healthKit);
  for (const locations of routes) addWatchRoute(healthKit, workoutId, locations);
  return store.getRoute(workoutId);
}

function buildLocations(offsetsSec: number[]): LocationForSaving[] {
  return offsetsSec.map((offsetSec) => buildLocation(offsetSec));
}

function getOffsetsSec(route: readonly RoutePoint[]): number[] {
  return route.map(({ timeMs }) => (timeMs - START_MS) / 1000);
}

describe('HealthKitStore.getRoute', () => {
  it.each([
    ['joins consecutive routes in order', [0, 1], [5, 6], [0, 1, 5, 6]],
    ['merges overlapping routes by time', [0, 2], [1, 3], [0, 1, 2, 3]],
    ['reads a route that was saved twice once', [0, 1], [0, 1], [0, 1]],
    ['keeps points outside the workout', [-1, 0], [3000, 3001], [-1, 0, 3000, 3001]],
  ])('%s', async (_title, firstSec, secondSec, expectedSec) => {
    const route = await readWatchRoutes(buildLocations(firstSec), buildLocations(secondSec));

    expect(getOffsetsSec(route)).toEqual(expectedSec);
  });

  it('omits a location that is marked invalid', async () => {
    const invalidLocation = buildLocation(1, { horizontalAccuracy: -1 });

    expect(getOffsetsSec(await readWatchRoutes([buildLocation(0), invalidLocation]))).toEqual([0]);
  });

  it('keeps a route in which no location has an accuracy', async () => {
    const route = await readWatchRoutes([buildLocation(0, { horizontalAccuracy: -1 })]);

    expect(route).toMatchObject([{ lat: 47, hAcc: null }]);
  });

  it.each([
    [400, 2, 400],
    [0, 2, 0],
    [400, 0, 400],
    [0, 0, null],
    [400, -1, null],
  ])('reads altitude %d with accuracy %d as %p', async (altitude, verticalAccuracy, altM) => {
    const route = await readWatchRoutes([buildLocation(0, { altitude, verticalAccuracy })]);

    expect(route).toMatchObject([{ altM }]);
  });
});

describe('HealthKitStore.writeRoute', () => {
  it('reads an unknown accuracy and altitude back as null', async () => {
    const { store, writeContent } = createTestStore();
    const route = [{ ...buildPoint(0, 0), altM: null, hAcc: null }];

    expect(await store.getRoute(await writeContent(buildContent({ route })))).toEqual(route);
  });

  it('saves 50,001 points as two native routes', async () => {
    const { healthKit, writeContent } = createTestStore();
    const route = Array.from({ length: 50_001 }, (_, index) => buildPoint(index, index));

    await writeContent(buildContent({ ...buildRange(0, 50_000), route }));

    expect([...healthKit.routes].map(({ locations }) => locations.length)).toEqual([50_000, 1]);
  });
});
