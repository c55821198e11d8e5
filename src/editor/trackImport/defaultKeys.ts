import type { ImportedTrack } from '@/formats/track';
import type { Task } from '@/utils/task';
import { getOverlapMs } from '@/utils/timeRanges';
import { hasMetric } from '@/workout/edits/changeActivity';
import { isMuchShorter } from '@/workout/edits/combine/completeRecording';
import type { ActivityType } from '@/workout/model/activity';
import { isPoolLength } from '@/workout/model/laps';
import { hasMarkedLaps } from '@/workout/model/markedLaps';
import type { MetricKind } from '@/workout/model/metric';
import { MAX_DEVICE_OFFSET_MS } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { getRecordedRange } from '@/workout/series/contentSeries';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { isCadenceStoredAsSteps } from '@/workout/store/metricAvailability';
import { getCommandField, type EditorField } from '../commands/command';
import type { Replay } from '../history/replay';
import { addsDistance, coversWorkout, hasOtherDistance, isSameEffort } from './compareTrack';
import { listContinuedKeys } from './continuedKeys';
import { isRecordingKey, type ImportKey, type TrackContent } from './trackContent';

function hasFieldCommand({ commands }: Replay, field: EditorField): boolean {
  return commands.some((command) => getCommandField(command) === field);
}

/** True when `key` would replace a value that the athlete has set. A cleared field has none. */
function isKeyTyped(key: ImportKey, base: Replay, capabilities: StoreCapabilities): boolean {
  if (key === 'route' || key === 'laps') return false;
  if (key === 'activityType') return hasFieldCommand(base, 'activity');
  if (key === 'times') return hasFieldCommand(base, 'start') || hasFieldCommand(base, 'duration');
  const { content } = base.draft;
  const setsCadence = key === 'steps' && isCadenceStoredAsSteps(content.activityType, capabilities);
  const kinds: MetricKind[] = setsCadence ? [key, 'cadence'] : [key];
  return kinds.some((kind) => hasFieldCommand(base, kind) && hasMetric(content, kind));
}

/** The times of a file help a workout that has no recording, or one whose device stopped early. */
function* areTimesBetter(content: WorkoutContent, track: TrackContent): Task<boolean> {
  if (track.timing !== 'real' || getOverlapMs(content, track) === 0) return false;
  const [earlierMs, laterMs] = [content.startMs - track.startMs, track.endMs - content.endMs];
  if (getRecordedRange(content) === null) {
    const hasOtherTimes = Math.max(Math.abs(earlierMs), Math.abs(laterMs)) > MAX_DEVICE_OFFSET_MS;
    return hasOtherTimes && !isMuchShorter(track, content);
  }
  // More distance over the same lengths would change the pool.
  if (content.laps.some(isPoolLength) && !track.laps.some(isPoolLength)) return false;
  const isFarther = coversWorkout(track, content)
    ? hasOtherDistance(content, track) &&
      (track.totals.distance ?? 0) > (content.totals.distance ?? 0)
    : yield* addsDistance(content, track);
  return (
    Math.max(earlierMs, laterMs) > MAX_DEVICE_OFFSET_MS &&
    (isFarther || !content.totals.distance) &&
    (yield* isSameEffort(content, track))
  );
}

/**
 * Returns those of `keys` that start accepted. Nothing typed is replaced, and on a patch a value
 * starts accepted only if it adds or corrects something.
 */
export function* listDefaultKeys(
  keys: readonly ImportKey[],
  track: TrackContent,
  base: Replay,
  capabilities: StoreCapabilities,
): Task<ImportKey[]> {
  const { content, originals } = base.draft;
  const untypedKeys = keys.filter((key) => !isKeyTyped(key, base, capabilities));
  if (originals.length === 0) return untypedKeys;

  const areTimesTaken = untypedKeys.includes('times') && (yield* areTimesBetter(content, track));
  const isOwnRecording = areTimesTaken || (yield* isSameEffort(content, track));
  const isContinued = areTimesTaken && getRecordedRange(content) !== null;
  const continuedKeys = isContinued ? yield* listContinuedKeys(content, track) : [];
  const isRemeasured =
    isOwnRecording &&
    keys.includes('route') &&
    hasOtherDistance(content, track) &&
    coversWorkout(track, content);
  const isDistanceCorrected = areTimesTaken || (isRemeasured && !hasFieldCommand(base, 'duration'));

  return untypedKeys.filter((key) => {
    if (key === 'route') return true;
    if (key === 'activityType') return false;
    if (key === 'times') return areTimesTaken;
    if (continuedKeys.includes(key)) return true;
    if (key === 'laps') return isOwnRecording && !hasMarkedLaps(content);
    if (isRecordingKey(key)) return isOwnRecording && !hasMetric(content, key);
    return isDistanceCorrected || !hasMetric(content, key);
  });
}

/** True for a new workout whose activity is still the editor's default. */
export function hasDefaultActivity(base: Replay): boolean {
  const isImported = base.commands.some(
    (command) => command.type === 'import' && command.track.activityType !== null,
  );
  return base.draft.originals.length === 0 && !isImported && !hasFieldCommand(base, 'activity');
}

/** Returns the activity as which `track` is read. `isAccepted` is the athlete's choice, if any. */
export function getImportActivity(
  track: ImportedTrack,
  base: Replay,
  isAccepted?: boolean,
): ActivityType {
  const isDefault = base.draft.originals.length === 0 && !hasFieldCommand(base, 'activity');
  return ((isAccepted ?? isDefault) && track.activityType) || base.draft.content.activityType;
}
