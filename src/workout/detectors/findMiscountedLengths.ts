import { mapInBatches } from '@/utils/batches';
import { getMedian } from '@/utils/math';
import type { Task } from '@/utils/task';
import type { LengthEdit } from '../edits/lengths/lengthEdit';
import type { SwimStroke } from '../model/laps';
import { getActiveMs } from '../model/timeline';
import type { WorkoutContent } from '../model/workout';
import { listLengthsBySet } from '../pool/poolLengths';
import { hasRecording } from '../series/contentSeries';
import { getAmountInRange } from '../series/curve';
import { createTotalCurve } from '../series/totalCurve';

/** Fewer lengths of one stroke do not show what is usual. */
const MIN_REFERENCE_COUNT = 5;
/** The next three are multiples of the usual length. */
const MIN_MISSED_TURN_TIME_RATIO = 1.7;
/** A slow length without more strokes is a rest at the wall, or a length with a kickboard. */
const MIN_MISSED_TURN_STROKE_RATIO = 1.5;
const MAX_FALSE_TURN_TIME_RATIO = 1.25;

export type LengthSuggestion = Extract<LengthEdit, { action: 'split' | 'merge' }>;

interface LengthStats {
  activeMs: number;
  /** 0 where the device counted none. */
  strokeCount: number;
}

interface MeasuredLength extends LengthStats {
  stroke: SwimStroke | null;
}

/** Returns the medians of each stroke that has enough lengths. Drills have no usual pace. */
function getUsualStats(lengths: readonly MeasuredLength[]): Map<SwimStroke | null, LengthStats> {
  const statsByStroke = new Map<SwimStroke | null, LengthStats>();
  for (const stroke of new Set(lengths.map((length) => length.stroke))) {
    const group = lengths.filter((length) => length.stroke === stroke);
    if (stroke === 'drill' || group.length < MIN_REFERENCE_COUNT) continue;
    statsByStroke.set(stroke, {
      activeMs: getMedian(group.map(({ activeMs }) => activeMs)) ?? 0,
      strokeCount: getMedian(group.map(({ strokeCount }) => strokeCount)) ?? 0,
    });
  }
  return statsByStroke;
}

function hasMissedTurn(length: LengthStats, usual: LengthStats): boolean {
  return (
    length.activeMs >= usual.activeMs * MIN_MISSED_TURN_TIME_RATIO &&
    length.strokeCount >= usual.strokeCount * MIN_MISSED_TURN_STROKE_RATIO
  );
}

function hasFalseTurn(first: LengthStats, second: LengthStats, usual: LengthStats): boolean {
  return first.activeMs + second.activeMs <= usual.activeMs * MAX_FALSE_TURN_TIME_RATIO;
}

function* measureSets(content: WorkoutContent): Task<MeasuredLength[][]> {
  const strokeCurve = hasRecording(content, 'swimStrokes')
    ? yield* createTotalCurve(content, 'swimStrokes')
    : null;
  const sets: MeasuredLength[][] = [];
  for (const lengths of yield* listLengthsBySet(content)) {
    sets.push(
      yield* mapInBatches(lengths, (length) => ({
        stroke: length.stroke,
        activeMs: getActiveMs({ ...length, pauses: content.pauses }),
        strokeCount: strokeCurve ? getAmountInRange(strokeCurve, length) : 0,
      })),
    );
  }
  return sets;
}

/**
 * Finds turns that the watch missed, and those that it counted in the middle of the pool. A length
 * is compared with those of its stroke in its set, or in the whole swim if the set has too few.
 */
export function* findMiscountedLengths(content: WorkoutContent): Task<LengthSuggestion[]> {
  const sets = yield* measureSets(content);
  const swimStats = getUsualStats(sets.flat());
  const suggestions: LengthSuggestion[] = [];
  let firstIndex = 0;
  for (const lengths of sets) {
    yield;
    const setStats = getUsualStats(lengths);
    for (let offset = 0; offset < lengths.length; offset += 1) {
      const [length, next] = [lengths[offset], lengths.at(offset + 1)];
      const usual = setStats.get(length.stroke) ?? swimStats.get(length.stroke);
      const index = firstIndex + offset;
      if (!usual?.activeMs) continue;
      if (hasMissedTurn(length, usual)) {
        suggestions.push({
          action: 'split',
          index,
          partCount: Math.round(length.activeMs / usual.activeMs),
        });
      } else if (next && hasFalseTurn(length, next, usual)) {
        suggestions.push({ action: 'merge', index });
        offset += 1;
      }
    }
    firstIndex += lengths.length;
  }
  return suggestions;
}
