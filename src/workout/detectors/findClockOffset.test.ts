import { completeTask } from '@/utils/task';
import { addDeviceErrors } from '@dev/sampleData/deviceErrors';
import { planRun } from '@dev/sampleData/planTemplates';
import { createRandomSource } from '@dev/sampleData/random';
import { addGpsSpikes } from '@dev/sampleData/recordingFaults';
import { createSeedContent, createWorkoutSeed } from '@dev/sampleData/workoutSeed';
import { buildInstantSeries } from '@test/builders/repair';
import { buildContent, START_MS } from '@test/builders/workouts';
import { shiftWorkout } from '../edits/shiftWorkout';
import type { WorkoutContent } from '../model/workout';
import { findClockOffset } from './findClockOffset';

function buildRun(seed: number) {
  return createSeedContent(createWorkoutSeed({ ...planRun(6, 300, 20), seed, startMs: START_MS }));
}

/** Returns `content` with no other part than `part`. */
function keepPart({ startMs, endMs, route, series, totals }: WorkoutContent, part: string) {
  if (part === 'route') return buildContent({ startMs, endMs, route });
  return buildContent({
    startMs,
    endMs,
    series: { [part]: series[part] },
    totals: { [part]: totals[part] },
  });
}

/** Returns one run on two noisy devices. The clock of the second is `aheadMs` ahead. */
function buildPair(seed: number, aheadMs: number, basePart: string, otherPart = basePart) {
  // With the run's own seed, the noise would correlate with the signal.
  const [run, getRandom] = [buildRun(seed), createRandomSource(seed + 5000)];
  return {
    base: addDeviceErrors(keepPart(run, basePart), getRandom),
    other: completeTask(
      shiftWorkout(addDeviceErrors(keepPart(run, otherPart), getRandom), aheadMs),
    ),
  };
}

describe('findClockOffset', () => {
  describe.each(['route', 'heartRate', 'power', 'cadence', 'distance'])('from %s alone', (part) => {
    it.each([-300, -47.5, 0, 12, 300])(
      'finds a clock that is %d s ahead within 2 s',
      (aheadSec) => {
        const pair = buildPair(Math.round(aheadSec) + 300, aheadSec * 1000, part);

        const { offsetMs } = completeTask(findClockOffset(pair));

        expect(Math.abs(offsetMs + aheadSec * 1000)).toBeLessThanOrEqual(2000);
      },
    );
  });

  it('finds no offset between a workout and itself', () => {
    const run = buildRun(1);

    expect(completeTask(findClockOffset({ base: run, other: run }))).toEqual({
      offsetMs: 0,
      parts: ['route'],
    });
  });

  it('does not take the noise of a route beside a distance sensor for an offset', () => {
    expect(completeTask(findClockOffset(buildPair(7, 0, 'route', 'distance')))?.offsetMs).toBe(0);
  });

  it('is not misled by GPS spikes', () => {
    const other = completeTask(shiftWorkout(addGpsSpikes(buildRun(1)), 90_000));

    expect(completeTask(findClockOffset({ base: buildRun(1), other }))?.offsetMs).toBe(-90_000);
  });

  it('finds nothing when the devices recorded different things', () => {
    expect(completeTask(findClockOffset(buildPair(1, 30_000, 'route', 'heartRate')))).toBeNull();
  });

  it('finds nothing in the routes of two different runs', () => {
    const pair = { base: keepPart(buildRun(0), 'route'), other: keepPart(buildRun(3), 'route') };

    expect(completeTask(findClockOffset(pair))).toBeNull();
  });

  it('finds nothing in a constant signal', () => {
    const content = buildContent({
      series: { power: buildInstantSeries('power', Array(3000).fill(200)) },
    });

    expect(completeTask(findClockOffset({ base: content, other: content }))).toBeNull();
  });

  it('finds nothing when the clocks are 10 minutes apart', () => {
    expect(completeTask(findClockOffset(buildPair(1, 600_000, 'route')))).toBeNull();
  });
});
