import { getUtcOffsetMs } from '@/utils/timeZone';
import { ACTIVITY_TYPES } from '@/workout/model/activities';
import type { WorkoutContent } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';
import { createFullWorkout } from '@dev/storeCheck/checkWorkouts';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildRecordedRun,
  buildSample,
  buildSeries,
  START_MS,
} from '../builders/workouts';
import { saveContent } from '../nativeFakes/saveContent';
import type { StoreHarness } from '../nativeFakes/storeHarness';
import { CONTRACT_HARNESSES, readRecord } from './contractSetup';

describe.each(CONTRACT_HARNESSES)('%s: reading a written workout', (_name, createHarness) => {
  let harness: StoreHarness;
  let store: HealthStore;

  beforeEach(() => {
    harness = createHarness();
    store = harness.createStore();
  });

  /** Reads through a second adapter, so that nothing comes from the memory of the first. */
  async function saveAndRead(content: WorkoutContent) {
    const { id, written } = await saveContent(store, content);
    return { written, ...(await readRecord(harness.createStore(), id)) };
  }

  it.each(ACTIVITY_TYPES)('returns %s with every metric as written', async (activityType) => {
    const { content, written } = await saveAndRead(createFullWorkout(activityType));

    expect(content).toEqual(written);
  });

  it('returns a copy of a stored workout unchanged', async () => {
    const original = await saveAndRead(buildRecordedRun());

    const copy = await saveAndRead(original.content);

    expect(copy.content).toEqual(original.content);
  });

  it('reports no part of its own workout as unreadable or uncopyable', async () => {
    const { unreadableParts, uncopyableParts } = await saveAndRead(buildRecordedRun());

    expect([unreadableParts, uncopyableParts]).toEqual([{}, []]);
  });

  it('returns no totals, series or route for a workout that has none', async () => {
    const { content } = await saveAndRead(buildContent());

    expect([content.totals, content.series, content.route]).toEqual([{}, {}, []]);
  });

  it('returns totals that were written without samples', async () => {
    const totals = { distance: 80.4672, energy: 512, elevation: 73, steps: 9001 };

    const { content } = await saveAndRead(buildContent({ totals }));

    expect(content.totals).toEqual(totals);
  });

  it('returns a distance above 1,000 km', async () => {
    const { content } = await saveAndRead(
      buildContent({
        ...buildRange(-44 * 3600, 0),
        activityType: 'cycling',
        totals: { distance: 1_219_000 },
      }),
    );

    expect(content.totals.distance).toBe(1_219_000);
  });

  it.each([
    ['Asia/Tokyo', 9],
    ['America/St_Johns', -2.5],
    ['+05:45', 5.75],
    ['UTC', 0],
  ])('returns a time zone with the offset of %s', async (timeZone, offsetHours) => {
    const { content } = await saveAndRead(buildContent({ timeZone }));

    expect(getUtcOffsetMs(START_MS, content.timeZone)).toBe(offsetHours * 3_600_000);
  });

  it('returns every point of a route with equal times and a point at the end time', async () => {
    const route = [buildPoint(0, 0), buildPoint(10, 30), buildPoint(10, 33), buildPoint(3000, 90)];

    const { content } = await saveAndRead(buildContent({ route }));

    expect(content.route.map((point) => point.lat)).toEqual(route.map((point) => point.lat));
  });

  it('returns a 12-hour recording at 1 Hz as written', async () => {
    const seconds = Array.from({ length: 12 * 3600 }, (_, index) => index);
    const heartRates = seconds.map((second) => buildSample(second, second, 120 + (second % 40)));
    const distances = seconds.map((second) => buildSample(second, second + 1, 2.5));

    const { content, written } = await saveAndRead(
      buildContent({
        ...buildRange(0, seconds.length),
        route: seconds.map((second) => buildPoint(second, second * 2.5, 400)),
        series: {
          heartRate: buildSeries('heartRate', heartRates),
          distance: buildSeries('distance', distances),
        },
      }),
    );

    expect(content.route.length).toBeGreaterThanOrEqual(5000);
    expect(content).toEqual(written);
  });
});
