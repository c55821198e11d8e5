import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { getDurationMs, getEnclosingRange, getOverlapMs } from '@/utils/timeRanges';
import type { ActivityType } from '@/workout/model/activity';
import { isLeg } from '@/workout/model/laps';
import { MAX_DURATION_MS } from '@/workout/model/metrics';
import type { WorkoutContent } from '@/workout/model/workout';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { convertPart } from '../convertToLeg';
import { extendWorkout } from '../moveEnd';
import { getFullRange } from '../outsideData';
import { shiftWorkout } from '../shiftWorkout';
import type { RecordingPair } from './combineSources';
import { overlayTotals } from './overlayTotals';

export type CombineError = 'noOverlap' | 'tooLong';

/** Returns why the two cannot be combined once `offsetMs` is added to `other`, or null if they can. */
export function getCombineError(
  base: TimeRange,
  other: TimeRange,
  offsetMs: number,
): CombineError | null {
  const shifted = { startMs: other.startMs + offsetMs, endMs: other.endMs + offsetMs };
  if (getOverlapMs(base, shifted) === 0) return 'noOverlap';
  return getDurationMs(getEnclosingRange(base, shifted)) > MAX_DURATION_MS ? 'tooLong' : null;
}

/** Returns those of `recordings` that overlap `base`, the longest overlap first. */
export function listOverlapping<Recording extends TimeRange>(
  recordings: readonly Recording[],
  base: TimeRange,
): Recording[] {
  return recordings
    .filter((recording) => getOverlapMs(base, recording) > 0)
    .sort((first, second) => getOverlapMs(base, second) - getOverlapMs(base, first));
}

function isOutsideDataCovered(content: WorkoutContent, other: TimeRange): boolean {
  return getOverlapMs(getFullRange(content), other) > getOverlapMs(content, other);
}

/** Returns both recordings as `activityType`, with `offsetMs` added to the times of `other`. */
export function* alignRecordings(
  pair: RecordingPair,
  offsetMs: number,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): Task<RecordingPair> {
  const shifted = yield* shiftWorkout(pair.other, offsetMs);
  const { base, other } = yield* overlayTotals({ base: pair.base, other: shifted });
  // What one recorded outside its own times would count twice where the other covers that time.
  const isExtended = isOutsideDataCovered(base, other) || isOutsideDataCovered(other, base);
  function* convertRecording(
    content: WorkoutContent,
    beside: WorkoutContent,
  ): Task<WorkoutContent> {
    const extended = isExtended ? yield* extendWorkout(content, getFullRange(content)) : content;
    const part = yield* convertPart(extended, beside, activityType, capabilities);
    // A triathlon of the same time has marked this leg already.
    return content.laps.some(isLeg)
      ? part
      : { ...part, laps: part.laps.filter((lap) => !isLeg(lap)) };
  }
  return {
    base: yield* convertRecording(base, other),
    other: yield* convertRecording(other, base),
  };
}
