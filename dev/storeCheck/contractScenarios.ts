import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import { getUtcOffsetMs } from '@/utils/timeZone';
import type { WorkoutContent } from '@/workout/model/workout';
import type { WorkoutQuery } from '@/workout/store/healthStore';
import { getStoreErrorCode } from '@/workout/store/healthStoreError';
import {
  CHECK_START_MS,
  createFullWorkout,
  createPoolSwim,
  createRange,
  createRoute,
  createRun,
  createSeries,
} from './checkWorkouts';
import type { Observation, ScenarioContext, StoreScenario } from './storeScenario';

export async function observeRoundTrip(
  { saveWorkout, readContent }: ScenarioContext,
  content: WorkoutContent,
): Promise<Observation> {
  const { id, written } = await saveWorkout(content);
  return { actual: await readContent(id), expected: written };
}

/** What `HealthStore` promises about this app's own workouts, on both stores. */
export const CONTRACT_SCENARIOS: readonly StoreScenario[] = [
  ...(['running', 'cycling', 'indoorRowing', 'other'] as const).map(
    (activityType): StoreScenario => ({
      assumption: `Every metric of “${ACTIVITY_APPEARANCE[activityType].label}” reads back as written`,
      run: (context) => observeRoundTrip(context, createFullWorkout(activityType)),
    }),
  ),
  {
    assumption: 'A pool swim keeps its sets, rests, lengths, strokes and pool length',
    run: async ({ saveWorkout, readContent }) => {
      const { laps, poolLengthM } = await readContent((await saveWorkout(createPoolSwim())).id);
      const describeLaps = (described: typeof laps): string[] =>
        described.map(({ kind, distanceM, stroke }) => `${kind} ${distanceM} ${stroke}`);
      return {
        actual: { poolLengthM, laps: describeLaps(laps) },
        expected: { poolLengthM: 25, laps: describeLaps(createPoolSwim().laps) },
      };
    },
  },
  {
    assumption: 'Entered values, and amounts of one instant, read back as written',
    run: (context) => {
      const heartRate = { ...createSeries('heartRate', [[0, 0, 140]]), isManual: true };
      const series = { heartRate, distance: createSeries('distance', [[600, 600, 7]]) };
      return observeRoundTrip(
        context,
        createRun({ series, totals: { energy: 51.25, elevation: 73 } }),
      );
    },
  },
  {
    assumption: 'A distance, an energy, a climb and a floor count of 0 read back as 0',
    run: async ({ saveWorkout, readContent }) => {
      const totals = { distance: 0, energy: 0, elevation: 0, flightsClimbed: 0 };
      const { id } = await saveWorkout(createRun({ totals }));
      return { actual: (await readContent(id)).totals, expected: totals };
    },
  },
  {
    assumption: 'A time zone can be a fixed offset',
    run: async ({ saveWorkout, readContent }) => {
      const { timeZone } = await readContent(
        (await saveWorkout(createRun({ timeZone: '+05:45' }))).id,
      );
      return { actual: getUtcOffsetMs(CHECK_START_MS, timeZone) / 60_000, expected: 345 };
    },
  },
  {
    assumption: 'A route of 15,000 points, or of the store’s limit, reads back whole',
    run: (context) => {
      const pointCount = Math.min(context.store.capabilities.maxRoutePointCount, 15_000);
      return observeRoundTrip(context, createRun({ route: createRoute(pointCount) }));
    },
  },
  {
    assumption: 'A workout with a route is listed once, with its save id, active time and distance',
    run: async ({ saveWorkout, createStore }) => {
      const saved = await saveWorkout(createFullWorkout('walking'));
      const summaries = await createStore().listWorkouts({
        fromMs: CHECK_START_MS - 1000,
        toMs: CHECK_START_MS + 1000,
      });
      return {
        actual: summaries
          .filter(({ saveId }) => saveId === saved.saveId)
          .map(({ id, durationSec, distanceM }) => ({ id, durationSec, distanceM })),
        expected: [{ id: saved.id, durationSec: 540, distanceM: 31.5 }],
      };
    },
  },
  {
    assumption: 'A query selects by start time, includes both bounds and lists the newest first',
    run: async ({ store, saveWorkout }) => {
      const ids: string[] = [];
      for (const startSec of [0, 1, 2, 3]) {
        ids.push((await saveWorkout(createRun(createRange(startSec, 600)))).id);
      }
      const query: WorkoutQuery = { fromMs: CHECK_START_MS + 1000, toMs: CHECK_START_MS + 2000 };
      const indexes = (await store.listWorkouts(query)).map(({ id }) => ids.indexOf(id));
      return { actual: indexes.filter((index) => index >= 0), expected: [2, 1] };
    },
  },
  {
    assumption: 'Two workouts with the same times keep their data apart',
    run: async (context) => {
      await context.saveWorkout(createFullWorkout('running'));
      return observeRoundTrip(context, createRun({ effortScore: 3, route: createRoute(2) }));
    },
  },
  {
    assumption: 'A copy with the same times stays whole when its original is deleted',
    run: async ({ store, saveWorkout, readContent }) => {
      const original = await saveWorkout(createFullWorkout('running'));
      const copy = await saveWorkout(original.written);
      await store.deleteWorkout(original.id);
      return { actual: await readContent(copy.id), expected: original.written };
    },
  },
  {
    assumption: 'A deleted workout is reported as missing, and deleting it again succeeds',
    run: async ({ store, saveWorkout }) => {
      const { id } = await saveWorkout(createRun());
      await store.getWorkout(id);
      await store.deleteWorkout(id);
      await store.deleteWorkout(id);
      const series = await store.getSeries(id, 'heartRate').catch(getStoreErrorCode);
      return {
        actual: { series, workout: await store.getWorkout(id) },
        expected: { series: 'notFound', workout: null },
      };
    },
  },
];
