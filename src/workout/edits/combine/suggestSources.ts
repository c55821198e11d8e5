import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { mergeRanges } from '@/utils/timeRanges';
import type { CleanUpKind } from '@/workout/detectors/findings';
import { isLapOrRest, isPoolLength } from '@/workout/model/laps';
import type { MetricSample } from '@/workout/model/metric';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { isSeriesKind } from '@/workout/model/workoutParts';
import { hasGeneratedTimes } from '@/workout/route/generatedTimes';
import { listPointInstants } from '@/workout/route/routeSamples';
import { getSamples, hasRecording } from '@/workout/series/contentSeries';
import { MIN_DROPOUT_MS } from '@/workout/series/sampleGaps';
import { createSpanEndGetter } from '@/workout/series/sampleSpans';
import { findRecordingFaults } from '../cleanUpWorkout';
import type { MergedPart } from '../mergeParts';
import {
  getSourceSide,
  hasMergedPart,
  listSelectableParts,
  type CombineSide,
  type CombineSources,
  type RecordingPair,
} from './combineSources';

/** A criterion decides only if one side has this multiple of the other's value. */
const MIN_DECISIVE_RATIO = 1.1;

/** The values of the criteria for one part, the most important first. Higher is better. */
type Score = number[];

/**
 * Scores by the active time of which `samples` show the detail, which is little for sparse ones;
 * then by their faults; then by their number.
 */
function* scoreSamples(
  content: WorkoutContent,
  samples: readonly MetricSample[],
  faultKinds: readonly CleanUpKind[],
  pauses: readonly TimeRange[],
): Task<Score> {
  const getSpanEndMs = createSpanEndGetter(samples);
  let detailMs = 0;
  let activeCount = 0;
  yield* forEachInBatches(samples, ({ startMs }, index) => {
    const endMs = Math.min(getSpanEndMs(index), startMs + MIN_DROPOUT_MS);
    const activeMs = getActiveMs({ startMs, endMs, pauses });
    detailMs += activeMs;
    if (activeMs > 0) activeCount += 1;
  });
  const faultCount = (yield* findRecordingFaults(content, faultKinds)).at(0)?.faults.length ?? 0;
  return [detailMs, 1 / (1 + faultCount), activeCount];
}

/** `pauses` are those of both sides, so that a device that pauses by itself loses no coverage. */
function* scorePart(
  content: WorkoutContent,
  part: MergedPart,
  pauses: readonly TimeRange[],
): Task<Score> {
  if (part === 'laps') {
    return [content.laps.filter(isPoolLength).length, content.laps.filter(isLapOrRest).length];
  }
  if (part === 'route') {
    const instants = yield* listPointInstants(hasGeneratedTimes(content) ? [] : content.route);
    // The speed comes with the route, and is scaled to fit another device's distance.
    return [
      ...(yield* scoreSamples(content, instants, ['gps'], pauses)),
      Number(hasRecording(content, 'speed')),
    ];
  }
  if (isSeriesKind(part)) {
    const faultKinds = part === 'heartRate' || part === 'power' ? [part] : [];
    return yield* scoreSamples(content, getSamples(content, part), faultKinds, pauses);
  }
  // A device estimates energy from the heart rate, and measures the other totals along a route.
  const hasSensor =
    part === 'energy' ? hasRecording(content, 'heartRate') : hasMergedPart(content, 'route');
  return [
    getActiveMs({ ...content, pauses }),
    Number(hasSensor),
    Number(hasRecording(content, part)),
  ];
}

function compareScores(baseScore: Score, otherScore: Score): CombineSide | null {
  for (const [index, baseValue] of baseScore.entries()) {
    if (baseValue > otherScore[index] * MIN_DECISIVE_RATIO) return 'base';
    if (otherScore[index] > baseValue * MIN_DECISIVE_RATIO) return 'other';
  }
  return null;
}

/** Returns the better side for each part that both have. A tie goes to the source of the route. */
export function* suggestSources(pair: RecordingPair): Task<CombineSources> {
  const { base, other } = pair;
  const pauses = mergeRanges([...base.pauses, ...other.pauses]);
  const sources: CombineSources = {};
  for (const part of listSelectableParts(pair)) {
    if (!hasMergedPart(base, part) || !hasMergedPart(other, part)) continue;
    sources[part] =
      compareScores(yield* scorePart(base, part, pauses), yield* scorePart(other, part, pauses)) ??
      getSourceSide(pair, sources, 'route');
  }
  return sources;
}
