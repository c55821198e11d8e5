import { millisecondsInMinute } from 'date-fns/constants';
import type { ImportedTrack } from '@/formats/track';
import type { Task } from '@/utils/task';
import { clipRange, getOverlapMs, mergeRanges } from '@/utils/timeRanges';
import { hasMetric } from '@/workout/edits/changeActivity';
import type { ActivityType } from '@/workout/model/activity';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { getRecordedRange, hasRecording } from '@/workout/series/contentSeries';
import { getCommandField, type DraftCommand } from '../commands/command';
import type { Replay } from '../history/replay';
import { hasOtherDistance, isSameEffort } from './compareTrack';
import { isRecordingKey, type ImportKey, type TrackContent } from './trackContent';

/** Two devices start and stop within this time of each other. */
const TIME_TOLERANCE_MS = millisecondsInMinute;
/** A track that covers less than this fraction of a workout's active time lacks a part of it. */
const MIN_COVERED_FRACTION = 0.95;

/** True when the athlete has set what `key` would replace. */
function isKeyTyped(key: ImportKey, commands: readonly DraftCommand[]): boolean {
  const fields: (string | null)[] = commands.map(getCommandField);
  if (key === 'times') return fields.includes('start') || fields.includes('duration');
  return fields.includes(key === 'activityType' ? 'activity' : key);
}

/** The times of a file help a workout that has no recording, or one whose device stopped early. */
function areTimesBetter(content: WorkoutContent, track: TrackContent): boolean {
  if (track.timing !== 'real' || getOverlapMs(content, track) === 0) return false;
  const [earlierMs, laterMs] = [content.startMs - track.startMs, track.endMs - content.endMs];
  if (getRecordedRange(content) === null)
    return Math.max(Math.abs(earlierMs), Math.abs(laterMs)) > TIME_TOLERANCE_MS;
  const isFarther =
    hasOtherDistance(content, track) &&
    (track.totals.distance ?? 0) > (content.totals.distance ?? 0);
  return (
    Math.max(earlierMs, laterMs) > TIME_TOLERANCE_MS && (isFarther || !content.totals.distance)
  );
}

function coversWorkout(track: TrackContent, content: WorkoutContent): boolean {
  const overlap = clipRange(track, content);
  const pauses = mergeRanges([...content.pauses, ...track.pauses]);
  return getActiveMs({ ...overlap, pauses }) >= getActiveMs(content) * MIN_COVERED_FRACTION;
}

/**
 * Returns those of `keys` that start accepted. Nothing typed is replaced, and on a patch a value
 * starts accepted only if it adds or corrects something.
 */
export function* listDefaultKeys(
  keys: readonly ImportKey[],
  track: TrackContent,
  { draft, commands }: Replay,
): Task<ImportKey[]> {
  const { content, originals } = draft;
  const untypedKeys = keys.filter((key) => !isKeyTyped(key, commands));
  if (originals.length === 0) return untypedKeys;

  const areTimesTaken = untypedKeys.includes('times') && areTimesBetter(content, track);
  const isOwnRecording = areTimesTaken || (yield* isSameEffort(content, track));
  const isDistanceCorrected =
    isOwnRecording &&
    keys.includes('route') &&
    (areTimesTaken || (hasOtherDistance(content, track) && coversWorkout(track, content))) &&
    (coversWorkout(track, content) || !hasRecording(content, 'distance')) &&
    !commands.some((command) => getCommandField(command) === 'duration');

  return untypedKeys.filter((key) => {
    if (key === 'route') return true;
    if (key === 'activityType') return false;
    if (key === 'times') return areTimesTaken;
    if (key === 'laps') return isOwnRecording && content.laps.length === 0;
    if (isRecordingKey(key)) return isOwnRecording && !hasMetric(content, key);
    return isDistanceCorrected || !hasMetric(content, key);
  });
}

/** True for a new workout whose activity is still the editor's default. */
export function hasDefaultActivity({ draft, commands }: Replay): boolean {
  const isImported = commands.some(
    (command) => command.type === 'import' && command.track.activityType !== null,
  );
  return draft.originals.length === 0 && !isImported && !isKeyTyped('activityType', commands);
}

/** Returns the activity as which `track` is read. `isAccepted` is the athlete's choice, if any. */
export function getImportActivity(
  track: ImportedTrack,
  base: Replay,
  isAccepted?: boolean,
): ActivityType {
  const isDefault = base.draft.originals.length === 0 && !isKeyTyped('activityType', base.commands);
  return ((isAccepted ?? isDefault) && track.activityType) || base.draft.content.activityType;
}
