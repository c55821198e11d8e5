import type { DraftCommand } from '@/editor/commands/command';
import { createDraft, createEmptyDraft } from '@/editor/draft/createDraft';
import type { FormContext } from '@/editor/form/draftForm';
import { createReplay, replayCommands, type Replay } from '@/editor/history/replay';
import type { TrackSelection } from '@/editor/trackImport/applyTrack';
import { getImportActivity } from '@/editor/trackImport/defaultKeys';
import { compareWithDraft } from '@/editor/trackImport/importOptions';
import type { ImportKey } from '@/editor/trackImport/trackContent';
import type { ImportedTrack } from '@/formats/track';
import type { TimeZoneId } from '@/types/time';
import type { Task } from '@/utils/task';
import { hasDuration } from '@/utils/timeRanges';
import { getDeviceTimeZone } from '@/utils/timeZone';
import { hasMetric } from '@/workout/edits/changeActivity';
import { hasMarkedLaps } from '@/workout/model/markedLaps';
import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';
import { getRecordedRange } from '@/workout/series/contentSeries';
import { applyCommands, createFormContext, type EditResult } from '../applyCommands';
import type { BatchServices } from '../batchServices';
import type { EnteredValues } from './importItem';

export interface ImportContext extends FormContext {
  /** For a file that states no zone. */
  deviceTimeZone: TimeZoneId;
}

export function createImportContext(services: BatchServices): ImportContext {
  return { ...createFormContext(services), deviceTimeZone: getDeviceTimeZone() };
}

/** Returns the values that the athlete must enter before `track` can become a workout. */
export function listUnknownFields(track: ImportedTrack): (keyof EnteredValues)[] {
  const fields: (keyof EnteredValues)[] = [];
  if (track.activityType === null) fields.push('activityType');
  if (track.timing !== 'real') fields.push('startMs');
  if (track.timing === 'absent' || !hasDuration(track)) fields.push('durationMs');
  return fields;
}

/** Returns what the editor's review sheet applies when the athlete changes no switch. */
function* selectDefaults(
  track: ImportedTrack,
  base: Replay,
  { capabilities }: FormContext,
): Task<TrackSelection> {
  const activityType = getImportActivity(track, base);
  const { defaultKeys } = yield* compareWithDraft(track, activityType, base, capabilities);
  return { track, acceptedKeys: defaultKeys, startMs: track.startMs, isRecordingKept: true };
}

/** `enteredValues` must have each of `listUnknownFields`. */
export function* importAsNewWorkout(
  fileTrack: ImportedTrack,
  { activityType, startMs = fileTrack.startMs, durationMs = 0 }: EnteredValues,
  context: ImportContext,
): Task<EditResult> {
  const { capabilities, deviceTimeZone, getNowMs } = context;
  const track = {
    ...fileTrack,
    activityType: fileTrack.activityType ?? activityType ?? 'other',
    endMs: hasDuration(fileTrack) ? fileTrack.endMs : fileTrack.startMs + durationMs,
  };
  const draft = createEmptyDraft(getNowMs(), deviceTimeZone);
  const commands: DraftCommand[] = [];
  if (track.timing === 'absent') {
    commands.push(
      { type: 'start', startMs },
      { type: 'duration', activeMs: durationMs, mode: 'keep' },
    );
  }
  const base = yield* replayCommands([createReplay(draft, capabilities)], commands, capabilities);
  const selection = { ...(yield* selectDefaults(track, base, context)), startMs };
  return yield* applyCommands(draft, [...commands, { type: 'import', ...selection }], context);
}

function isKeyMissing(content: WorkoutContent, key: ImportKey): boolean {
  if (key === 'times' || key === 'activityType') return false;
  if (key === 'laps') return !hasMarkedLaps(content);
  return key === 'route' ? content.route.length === 0 : !hasMetric(content, key);
}

/**
 * Adds what `original` lacks, or returns null if `track` has none of it. Nobody reviews each value,
 * so one is replaced only along with the times of a workout that `isCutShort` or has no recording.
 */
export function* importIntoWorkout(
  track: ImportedTrack,
  original: WorkoutRecord,
  isCutShort: boolean,
  context: FormContext,
): Task<EditResult | null> {
  const draft = yield* createDraft(original, context.capabilities);
  const defaults = yield* selectDefaults(track, createReplay(draft, context.capabilities), context);
  const isRetimed =
    defaults.acceptedKeys.includes('times') && (isCutShort || !getRecordedRange(draft.content));
  const acceptedKeys = defaults.acceptedKeys.filter(
    (key) => isRetimed || isKeyMissing(draft.content, key),
  );
  if (acceptedKeys.length === 0) return null;
  return yield* applyCommands(draft, [{ type: 'import', ...defaults, acceptedKeys }], context);
}
