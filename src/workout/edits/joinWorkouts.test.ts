import { completeTask } from '@/utils/task';
import { IOS_CAPABILITIES } from '@test/builders/capabilities';
import { buildInstantSeries } from '@test/builders/repair';
import {
  buildContent,
  buildPoint,
  buildRange,
  buildSample,
  buildSeries,
  START_MS,
} from '@test/builders/workouts';
import type { WorkoutContent } from '../model/workout';
import { computeCumulativeDistances } from '../route/routeLength';
import { getAmountAtTime } from '../series/curve';
import { omitEnteredRates } from '../series/sampleOrigins';
import { computeWorkoutStats } from '../series/seriesStats';
import { createTotalCurve } from '../series/totalCurve';
import { joinWorkouts } from './joinWorkouts';

const EARLIER = buildContent(buildRange(0, 600));
const LATER = buildContent(buildRange(900, 1200));
const EARLIER_DISTANCE = {
  totals: { distance: 2000 },
  series: { distance: buildSeries('distance', [buildSample(0, 600, 2000)]) },
};

function joinRuns(base: Partial<WorkoutContent>, other: Partial<WorkoutContent>) {
  return completeTask(
    joinWorkouts({ ...EARLIER, ...base }, { ...LATER, ...other }, 'running', IOS_CAPABILITIES),
  );
}

describe('joinWorkouts', () => {
  it.each([
    { name: 'a later', base: EARLIER, other: LATER },
    { name: 'an earlier', base: LATER, other: EARLIER },
  ])('turns the gap to $name workout into a pause', ({ base, other }) => {
    expect(joinRuns(base, other)).toMatchObject({
      ...buildRange(0, 1200),
      pauses: [buildRange(600, 900)],
    });
  });

  it('adds no route distance for the gap', () => {
    const { route, pauses } = joinRuns(
      { route: [buildPoint(0, 0), buildPoint(600, 2000)] },
      { route: [buildPoint(900, 5000), buildPoint(1200, 6000)] },
    );

    expect(completeTask(computeCumulativeDistances(route, pauses)).at(-1)).toBeCloseTo(3000);
  });

  it('adds the totals, also those that only one part has', () => {
    const joined = joinRuns(EARLIER_DISTANCE, { totals: { distance: 900, energy: 70 } });

    expect(joined.totals).toEqual({ distance: 2900, energy: 70 });
  });

  it('takes overlapping time from the base alone', () => {
    const joined = joinRuns(EARLIER_DISTANCE, {
      ...buildRange(300, 900),
      totals: { distance: 1800 },
    });

    expect(joined).toMatchObject({ ...buildRange(0, 900), pauses: [], totals: { distance: 2900 } });
  });

  it('takes overlapping time from the other workout if the base was left paused', () => {
    const joined = joinRuns(
      { totals: { distance: 1000 }, pauses: [buildRange(200, 600)] },
      { ...buildRange(300, 900), totals: { distance: 1800 } },
    );

    expect(joined).toMatchObject({ pauses: [buildRange(200, 300)], totals: { distance: 2800 } });
  });

  it('cuts an earlier workout where the base starts', () => {
    const joined = joinRuns(EARLIER_DISTANCE, {
      ...buildRange(-300, 300),
      totals: { distance: 1800 },
    });

    expect(joined).toMatchObject({ ...buildRange(-300, 600), totals: { distance: 2900 } });
  });

  it('rejects a workout that lies inside the base', () => {
    expect(() => joinRuns({}, buildRange(100, 200))).toThrow(RangeError);
  });

  it('adds one sample for a part that has only a total', () => {
    const joined = joinRuns(EARLIER_DISTANCE, { totals: { distance: 900 } });

    expect(joined.series.distance?.samples).toEqual([
      buildSample(0, 600, 2000),
      buildSample(900, 1200, 900),
    ]);
  });

  it('spreads a total without samples along its route', () => {
    const joined = joinRuns(EARLIER_DISTANCE, {
      ...buildRange(900, 960),
      totals: { distance: 200 },
      route: [buildPoint(900, 0), buildPoint(930, 50), buildPoint(960, 200)],
    });

    const curve = completeTask(createTotalCurve(joined, 'distance'));
    expect(getAmountAtTime(curve, START_MS + 930_000)).toBeCloseTo(2050);
  });

  it('does not mix revolutions per minute into steps per minute', () => {
    const cadence = buildInstantSeries('cadence', [170]);

    const joined = joinRuns(
      { series: { cadence } },
      {
        activityType: 'cycling',
        series: { cadence: buildSeries('cadence', [buildSample(900, 900, 85)]) },
      },
    );

    expect(joined.series).toEqual({ cadence });
  });

  it('counts a typed average and maximum beside a recording', () => {
    const joined = joinRuns(
      { series: { heartRate: buildInstantSeries('heartRate', Array(600).fill(150)) } },
      { summaryStats: { heartRate: { avg: 120, max: 160 } } },
    );

    expect(completeTask(computeWorkoutStats(joined))).toEqual({
      heartRate: { avg: expect.closeTo(140), max: 160 },
    });
  });

  it('leaves a typed average out of what is charted', () => {
    const heartRate = buildInstantSeries('heartRate', [140, 150]);
    const joined = joinRuns(
      { series: { heartRate } },
      { summaryStats: { heartRate: { avg: 120, max: 160 } } },
    );

    expect(completeTask(omitEnteredRates(joined)).series.heartRate.samples).toEqual(
      heartRate.samples,
    );
  });

  it('counts the route of a part without a distance', () => {
    const joined = joinRuns(EARLIER_DISTANCE, {
      route: [buildPoint(900, 0), buildPoint(1200, 1000)],
    });

    expect(joined.totals.distance).toBeCloseTo(3000, 0);
  });

  it('weights two typed averages by active time and keeps the higher maximum', () => {
    const joined = joinRuns(
      { summaryStats: { heartRate: { avg: 150, max: 170 } } },
      { summaryStats: { heartRate: { avg: 120, max: 180 } } },
    );

    expect(completeTask(computeWorkoutStats(joined))).toEqual({
      heartRate: { avg: expect.closeTo(140), max: 180 },
    });
  });

  it('weights the effort scores by active time', () => {
    expect(joinRuns({ effortScore: 8 }, { effortScore: 2 }).effortScore).toBe(6);
  });

  it('keeps the store fields of both, and those of the base where they differ', () => {
    const joined = joinRuns(
      { passthrough: { title: 'Tempo' } },
      { passthrough: { title: 'Run', notes: 'Windy' } },
    );

    expect(joined.passthrough).toEqual({ title: 'Tempo', notes: 'Windy' });
  });
});

describe('joining a workout whose recording runs into the next one', () => {
  it('counts the shared distance once', () => {
    const samples = [buildSample(0, 600, 2000), buildSample(600, 720, 400)];

    const joined = joinRuns(
      { totals: { distance: 2400 }, series: { distance: buildSeries('distance', samples) } },
      { ...buildRange(600, 900), totals: { distance: 1000 } },
    );

    expect(joined.totals.distance).toBeCloseTo(3000);
  });
});
