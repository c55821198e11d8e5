import { getUtcOffsetMs } from '@/utils/timeZone';
import { ACTIVITY_DEFINITIONS, ACTIVITY_TYPES } from '@/workout/model/activities';
import type { ActivityType } from '@/workout/model/activity';
import type { MetricSeries, SeriesMetricKind, TotalMetricKind } from '@/workout/model/metric';
import type { WorkoutContent } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';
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

function buildRates(kind: SeriesMetricKind, first: number, second: number): MetricSeries {
  return buildSeries(kind, [buildSample(0, 0, first), buildSample(1500, 1500, second)]);
}

function buildAmounts(kind: TotalMetricKind, first: number, second: number): MetricSeries {
  return buildSeries(kind, [buildSample(0, 1500, first), buildSample(1500, 3000, second)]);
}

const EVERY_SERIES = [
  buildRates('heartRate', 131, 167),
  buildRates('cadence', 84, 91.5),
  buildRates('power', 212, 287.5),
  buildRates('speed', 3.25, 4.5),
  buildRates('strideLength', 1.125, 1.25),
  buildRates('verticalOscillation', 0.0625, 0.09375),
  buildRates('groundContactTime', 0.25, 0.21875),
  buildAmounts('distance', 4875.5, 5124.25),
  buildAmounts('energy', 310.5, 402.25),
  buildAmounts('elevation', 42.5, 61),
  buildAmounts('steps', 4100, 4300),
  buildAmounts('flightsClimbed', 12, 19),
  buildAmounts('swimStrokes', 610, 655),
];

function buildWorkoutWithEveryMetric(activityType: ActivityType): WorkoutContent {
  const { metricKinds } = ACTIVITY_DEFINITIONS[activityType];
  const series = EVERY_SERIES.filter(({ kind }) => metricKinds.includes(kind));
  return buildContent({
    activityType,
    effortScore: 7,
    series: Object.fromEntries(series.map((entry) => [entry.kind, entry])),
  });
}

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
    const { content, written } = await saveAndRead(buildWorkoutWithEveryMetric(activityType));

    expect(content).toEqual(written);
  });

  it('returns a recorded run as written', async () => {
    const { content, written } = await saveAndRead(buildRecordedRun());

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

  it('counts an amount that was recorded at one instant', async () => {
    const distance = buildSeries('distance', [buildSample(0, 0, 5), buildSample(3000, 3000, 7)]);

    const { content } = await saveAndRead(buildContent({ series: { distance } }));

    expect(content.totals.distance).toBe(12);
  });

  it.each([true, false])('returns a series with isManual %s', async (isManual) => {
    const heartRate = { ...buildRates('heartRate', 140, 160), isManual };

    const { content } = await saveAndRead(buildContent({ series: { heartRate } }));

    expect(content.series.heartRate?.isManual).toBe(isManual);
  });

  it('returns samples at the first and the last instant of the workout', async () => {
    const samples = [buildSample(0, 0, 95), buildSample(3000, 3000, 171)];
    const heartRate = buildSeries('heartRate', samples);

    const { content } = await saveAndRead(buildContent({ series: { heartRate } }));

    expect(content.series.heartRate?.samples).toEqual(samples);
  });

  it('returns pauses', async () => {
    const pauses = [buildRange(600, 660), buildRange(1500, 2100)];

    const { content } = await saveAndRead(buildContent({ pauses }));

    expect(content.pauses).toEqual(pauses);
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

  it('returns the device model', async () => {
    const device = { name: null, model: 'Forerunner 265', manufacturer: 'Garmin' };

    const { content } = await saveAndRead(buildContent({ device }));

    expect(content.device).toEqual(device);
  });

  it('returns a route without inventing a missing altitude', async () => {
    const route = [buildPoint(0, 0, 412.5), buildPoint(1.25, 4, null), buildPoint(3, 9, -3)];

    const { content } = await saveAndRead(buildContent({ route }));

    expect(content.route).toEqual(route);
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
