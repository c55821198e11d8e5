import fc from 'fast-check';
import { interpolateValue } from '@/utils/math';
import { completeTask } from '@/utils/task';
import { IOS_CAPABILITIES } from '@test/builders/capabilities';
import {
  faultyWorkoutArbitrary,
  spikedTrackArbitrary,
  workoutArbitrary,
} from '@test/builders/repairArbitraries';
import type { MetricSample } from '../model/metric';
import { TOTAL_METRIC_KINDS } from '../model/metrics';
import { getActiveMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';
import { sumSampleValues } from '../series/samples';
import { CLEAN_UP_KINDS, cleanUpWorkout } from './cleanUpWorkout';
import { joinWorkouts } from './joinWorkouts';
import { getSplitRanges, splitWorkout } from './splitWorkout';
import { trimWorkout } from './trimWorkout';

const RUN_OPTIONS = { seed: 7, numRuns: 100 };
const percentArbitrary = fc.integer({ min: 1, max: 99 });

function getTimeAtPercent({ startMs, endMs }: WorkoutContent, percent: number) {
  return Math.round(interpolateValue(startMs, endMs, percent / 100) / 1000) * 1000;
}

function splitRun(content: WorkoutContent, splitMs: number) {
  return completeTask(splitWorkout(content, splitMs, ['running', 'running'], IOS_CAPABILITIES));
}

function hasEdgePause({ startMs, endMs, pauses }: WorkoutContent) {
  return [startMs, endMs].some((timeMs) =>
    pauses.some((pause) => pause.startMs <= timeMs && timeMs <= pause.endMs),
  );
}

/** Rejoins the two halves of the one sample of `originals` that `splitMs` cuts, if there is one. */
function rejoinCutSample(
  samples: readonly MetricSample[],
  originals: readonly MetricSample[],
  splitMs: number,
) {
  const index = originals.findIndex(({ startMs, endMs }) => startMs < splitMs && endMs > splitMs);
  if (index < 0) return samples;
  const [first, second] = samples.slice(index);
  const whole = { startMs: first.startMs, endMs: second.endMs, value: first.value + second.value };
  return [...samples.slice(0, index), whole, ...samples.slice(index + 2)];
}

describe('properties of the repair tools', () => {
  it('the totals of two parts add up to the whole', async () => {
    const property = fc.asyncProperty(
      workoutArbitrary,
      percentArbitrary,
      async (content, percent) => {
        const [first, second] = splitRun(content, getTimeAtPercent(content, percent));

        for (const kind of TOTAL_METRIC_KINDS) {
          const sum = (first.totals[kind] ?? 0) + (second.totals[kind] ?? 0);
          expect(sum).toBeCloseTo(content.totals[kind] ?? 0, 6);
        }
      },
    );

    await fc.assert(property, RUN_OPTIONS);
  });

  it('a split outside a pause and a join restore the totals, samples, pauses and route', async () => {
    const property = fc.asyncProperty(
      workoutArbitrary,
      percentArbitrary,
      async (content, percent) => {
        const splitMs = getTimeAtPercent(content, percent);
        fc.pre(
          !getSplitRanges(content, splitMs).some((range) => hasEdgePause({ ...content, ...range })),
        );
        const [first, second] = splitRun(content, splitMs);

        const joined = completeTask(joinWorkouts(first, second, 'running', IOS_CAPABILITIES));

        expect(joined.pauses).toEqual(content.pauses);
        expect(joined.route).toEqual(content.route);
        expect(joined.series.heartRate).toEqual(content.series.heartRate);
        for (const kind of TOTAL_METRIC_KINDS) {
          const originals = content.series[kind]?.samples ?? [];
          expect(joined.totals[kind] ?? 0).toBeCloseTo(content.totals[kind] ?? 0, 6);
          // A total above its samples has a part outside them, which gets a sample of its own.
          if (sumSampleValues(originals) < (content.totals[kind] ?? 0)) continue;
          expect(rejoinCutSample(joined.series[kind]?.samples ?? [], originals, splitMs)).toEqual(
            originals.map((sample) => ({ ...sample, value: expect.closeTo(sample.value, 6) })),
          );
        }
      },
    );

    await fc.assert(property, RUN_OPTIONS);
  });

  it('no part of a split begins or ends with a pause', () => {
    const property = fc.property(workoutArbitrary, percentArbitrary, (content, percent) => {
      const parts = splitRun(content, getTimeAtPercent(content, percent));

      expect(parts.filter((part) => getActiveMs(part) > 0).some(hasEdgePause)).toBe(false);
    });

    fc.assert(property, RUN_OPTIONS);
  });

  it('a trim leaves nothing outside its range', async () => {
    const percentsArbitrary = fc.uniqueArray(percentArbitrary, { minLength: 2, maxLength: 2 });
    const property = fc.asyncProperty(
      workoutArbitrary,
      percentsArbitrary,
      async (content, percents) => {
        const startMs = getTimeAtPercent(content, Math.min(...percents));
        const endMs = getTimeAtPercent(content, Math.max(...percents));

        const trimmed = completeTask(trimWorkout(content, { startMs, endMs }));

        const ranges = [
          trimmed,
          ...trimmed.pauses,
          ...trimmed.laps,
          ...Object.values(trimmed.series).flatMap((series) => series.samples),
          ...trimmed.route.map(({ timeMs }) => ({ startMs: timeMs, endMs: timeMs })),
        ];
        expect(ranges.filter((range) => range.startMs < startMs || range.endMs > endMs)).toEqual(
          [],
        );
      },
    );

    await fc.assert(property, RUN_OPTIONS);
  });

  it('cleaning twice equals cleaning once', async () => {
    const property = fc.asyncProperty(faultyWorkoutArbitrary, async (content) => {
      const cleaned = completeTask(cleanUpWorkout(content, CLEAN_UP_KINDS));

      expect(completeTask(cleanUpWorkout(cleaned, CLEAN_UP_KINDS))).toBe(cleaned);
    });

    await fc.assert(property, RUN_OPTIONS);
  });

  it('cleaning brings the distance of a track with spikes within 1% of the true value', async () => {
    const property = fc.asyncProperty(spikedTrackArbitrary, async ({ content, trueDistanceM }) => {
      const { totals } = completeTask(cleanUpWorkout(content, CLEAN_UP_KINDS));

      expect(content.totals.distance).toBeGreaterThan(trueDistanceM * 1.01);
      expect(Math.abs(totals.distance! / trueDistanceM - 1)).toBeLessThan(0.01);
    });

    await fc.assert(property, RUN_OPTIONS);
  });
});
