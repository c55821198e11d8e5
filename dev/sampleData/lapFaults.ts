import { createLap, isPoolLength, type SwimStroke, type WorkoutLap } from '@/workout/model/laps';
import type { WorkoutContent } from '@/workout/model/workout';
import { setSamples } from '@/workout/series/contentSeries';
import { sumTotals } from './idleRecording';

const POOL_LENGTH_M = 25;
const STROKE_INTERVAL_MS = 2400;

interface PlannedSet {
  stroke: SwimStroke;
  lengthsSec: number[];
  restSec: number;
}

/** The watch missed a turn in length 14, and counted one in the middle of lengths 27 and 28. */
const SWIM_SETS: PlannedSet[] = [
  { stroke: 'freestyle', lengthsSec: [27, 30, 28, 29, 29, 30, 30, 29], restSec: 30 },
  { stroke: 'freestyle', lengthsSec: [28, 27, 29, 31, 28, 58, 30], restSec: 45 },
  { stroke: 'backstroke', lengthsSec: [31, 33, 32, 34, 33, 35, 34, 33], restSec: 40 },
  { stroke: 'freestyle', lengthsSec: [28, 29, 30, 13, 17, 30, 31, 29, 30], restSec: 60 },
  { stroke: 'breaststroke', lengthsSec: [36, 38, 37, 39, 38, 40, 39, 38], restSec: 0 },
];

/** The duration that `addMiscountedLengths` needs. */
export const MISCOUNTED_SWIM_SEC = SWIM_SETS.flatMap(({ lengthsSec, restSec }) => [
  ...lengthsSec,
  restSec,
]).reduce((sum, durationSec) => sum + durationSec);

function createSwimLaps(
  startMs: number,
  sets: readonly PlannedSet[],
  poolLengthM: number,
): WorkoutLap[] {
  let timeMs = startMs;
  const createNextLap = (durationSec: number, fields: Partial<WorkoutLap>): WorkoutLap => {
    timeMs += durationSec * 1000;
    return createLap({ startMs: timeMs - durationSec * 1000, endMs: timeMs, ...fields });
  };
  return sets.flatMap(({ stroke, lengthsSec, restSec }) => {
    const lengths = lengthsSec.map((durationSec) =>
      createNextLap(durationSec, { kind: 'length', stroke, distanceM: poolLengthM }),
    );
    const set = createLap({
      startMs: lengths[0].startMs,
      endMs: timeMs,
      stroke,
      distanceM: lengths.length * poolLengthM,
    });
    const rests = restSec > 0 ? [createNextLap(restSec, { kind: 'rest', distanceM: 0 })] : [];
    return [set, ...lengths, ...rests];
  });
}

export function addSwimSets(
  content: WorkoutContent,
  sets: readonly PlannedSet[],
  poolLengthM = POOL_LENGTH_M,
): WorkoutContent {
  const laps = createSwimLaps(content.startMs, sets, poolLengthM);
  const lengths = laps.filter(isPoolLength);
  const distances = lengths.map(({ startMs, endMs }) => ({ startMs, endMs, value: poolLengthM }));
  const strokes = lengths.map(({ startMs, endMs }) => ({
    startMs,
    endMs,
    value: Math.round((endMs - startMs) / STROKE_INTERVAL_MS),
  }));
  const swim = { ...content, laps, poolLengthM };
  return sumTotals(setSamples(setSamples(swim, 'distance', distances), 'swimStrokes', strokes));
}

export function addMiscountedLengths(content: WorkoutContent): WorkoutContent {
  return addSwimSets(content, SWIM_SETS);
}

/** Adds 1,200 m in 24 minutes, which a watch that is set to a 50 m pool counts as 2,400 m. */
export function addDoubledLengths(content: WorkoutContent): WorkoutContent {
  const lengthsSec = [26, 27, 27, 28, 27, 28, 28, 27, 28, 28, 29, 27];
  const set: PlannedSet = { stroke: 'freestyle', lengthsSec, restSec: 30 };
  return addSwimSets(content, Array(4).fill(set), 2 * POOL_LENGTH_M);
}

/** Makes one lap of the third and the fourth, as a missed press of the lap button does. */
export function removeLapMark(content: WorkoutContent): WorkoutContent {
  const [first, second, third, fourth, ...laterLaps] = content.laps;
  const distanceM = (third.distanceM ?? 0) + (fourth.distanceM ?? 0);
  return {
    ...content,
    laps: [first, second, { ...third, endMs: fourth.endMs, distanceM }, ...laterLaps],
  };
}
