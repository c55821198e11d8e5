import fc from 'fast-check';
import type { SampledMetricKind } from '@/workout/model/metric';
import { movePoint } from '@dev/sampleData/idleRecording';
import { createRandomSource } from '@dev/sampleData/random';
import { createRouteShape } from '@dev/sampleData/routeShapes';
import { buildInstantSeries, buildRoute, buildRunAlong } from './repair';
import { buildContent, buildPoint, buildRange, buildSample, buildSeries } from './workouts';

const DURATION_SEC = 200;

/** Sorted, distinct seconds of a workout, so dense that a cut often meets one exactly. */
function createOffsetsArbitrary(minLength: number, maxLength: number) {
  return fc
    .uniqueArray(fc.nat(DURATION_SEC), { minLength, maxLength, size: 'max' })
    .map((offsetsSec) => offsetsSec.sort((first, second) => first - second));
}

function listRanges(offsetsSec: number[]) {
  return offsetsSec.slice(1).map((toSec, index) => buildRange(offsetsSec[index], toSec));
}

function createIntervalSeriesArbitrary(kind: SampledMetricKind) {
  return createOffsetsArbitrary(2, 40).map((offsetsSec) =>
    buildSeries(
      kind,
      listRanges(offsetsSec).map((range, index) => ({
        ...range,
        value: 1 + (offsetsSec[index] % 17),
      })),
    ),
  );
}

const totalArbitrary = fc.integer({ min: 1, max: 2000 });

/** A run with any mix of totals, samples, pauses, laps and route. Totals differ from sample sums. */
export const workoutArbitrary = fc
  .record({
    totals: fc.record(
      { distance: totalArbitrary, energy: totalArbitrary, elevation: totalArbitrary },
      { requiredKeys: [] },
    ),
    series: fc.record(
      {
        distance: createIntervalSeriesArbitrary('distance'),
        energy: createIntervalSeriesArbitrary('energy'),
        heartRate: createOffsetsArbitrary(1, 60).map((offsetsSec) =>
          buildSeries(
            'heartRate',
            offsetsSec.map((sec) => buildSample(sec, sec, 120 + (sec % 40))),
          ),
        ),
      },
      { requiredKeys: [] },
    ),
    pauses: createOffsetsArbitrary(0, 5).map((offsetsSec) =>
      listRanges(offsetsSec).filter((_, index) => index % 2 === 1),
    ),
    laps: createOffsetsArbitrary(0, 5).map((offsetsSec) =>
      listRanges(offsetsSec).map((range) => ({ ...range, distanceM: 100 })),
    ),
    route: createOffsetsArbitrary(0, 60).map((offsetsSec) =>
      offsetsSec.map((sec) => buildPoint(sec, sec ** 1.2, 400 + 20 * Math.sin(sec / 20))),
    ),
  })
  .map((parts) => buildContent({ ...buildRange(0, DURATION_SEC), ...parts }));

function createValuesArbitrary(...values: number[]) {
  return fc.array(fc.constantFrom(...values), { minLength: 1, maxLength: 80, size: 'max' });
}

/** A run with stops, drives and dense faults of every kind, which may touch each other. */
export const faultyWorkoutArbitrary = fc
  .record({
    legs: fc.array(fc.tuple(fc.integer({ min: 20, max: 240 }), fc.constantFrom(3, 0, 0.3, 20)), {
      minLength: 3,
      maxLength: 5,
    }),
    seed: fc.nat(1000),
    heartRates: createValuesArbitrary(140, 145, 165, 215, 70, 0),
    powers: createValuesArbitrary(200, 600, 1100, 2000, 3000, 0),
    cadences: createValuesArbitrary(170, 0),
  })
  .map(({ legs, seed, heartRates, powers, cadences }) => {
    const getRandom = createRandomSource(seed);
    const run = buildRunAlong(
      buildRoute(...legs).map((point) =>
        getRandom(0, 1) < 0.08 ? movePoint(point, getRandom(10, 400), getRandom(0, 7)) : point,
      ),
    );
    const series = {
      ...run.series,
      heartRate: buildInstantSeries('heartRate', heartRates),
      power: buildInstantSeries('power', powers),
      cadence: buildInstantSeries('cadence', cadences),
    };
    return { ...run, series };
  });

const TRACK_POINT_COUNT = 1200;
/** Each spike lies in a block of this many points of its own. */
const SPIKE_BLOCK_SIZE = 40;

const spikeArbitrary = fc.record({
  blockIndex: fc.nat(TRACK_POINT_COUNT / SPIKE_BLOCK_SIZE - 1),
  pointCount: fc.integer({ min: 1, max: 8 }),
  offsetM: fc.integer({ min: 120, max: 3000 }),
  heading: fc.nat(6),
});

/** A winding track with position noise and 3 to 12 spikes, and its length without the spikes. */
export const spikedTrackArbitrary = fc
  .record({
    activity: fc.constantFrom(
      { activityType: 'running', speed: 3.2 } as const,
      { activityType: 'walking', speed: 1.4 } as const,
      { activityType: 'cycling', speed: 7.5 } as const,
      { activityType: 'openWaterSwimming', speed: 0.9 } as const,
    ),
    style: fc.constantFrom('streets', 'park', 'trail'),
    intervalSec: fc.constantFrom(1, 2),
    seed: fc.nat(1000),
    spikes: fc.uniqueArray(spikeArbitrary, {
      minLength: 3,
      maxLength: 12,
      selector: (spike) => spike.blockIndex,
    }),
  })
  .map(({ activity: { activityType, speed }, style, intervalSec, seed, spikes }) => {
    const getRandom = createRandomSource(seed);
    const lengthM = speed * intervalSec * TRACK_POINT_COUNT;
    const getCoordinate = createRouteShape(style, buildPoint(0, 0), lengthM, getRandom);
    const trueRoute = Array.from({ length: TRACK_POINT_COUNT }, (_, index) => {
      const point = {
        ...buildPoint(index * intervalSec, 0),
        ...getCoordinate(index / TRACK_POINT_COUNT),
      };
      return movePoint(point, getRandom(0, 0.3), getRandom(0, 7));
    });
    const route = trueRoute.map((point, index) => {
      const spike = spikes.find(
        ({ blockIndex }) => blockIndex === Math.floor(index / SPIKE_BLOCK_SIZE),
      );
      const isInSpike = spike && index % SPIKE_BLOCK_SIZE < spike.pointCount;
      return isInSpike ? movePoint(point, spike.offsetM, spike.heading) : point;
    });
    return {
      content: { ...buildRunAlong(route), activityType },
      trueDistanceM: buildRunAlong(trueRoute).totals.distance!,
    };
  });
