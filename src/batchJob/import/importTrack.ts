import type { DraftCommand } from '@/editor/commands/command';
import { createDraft, createEmptyDraft } from '@/editor/draft/createDraft';
import type { FormContext } from '@/editor/form/draftForm';
import { createReplay, replayCommands, type Replay } from '@/editor/history/replay';
import { getImportActivity } from '@/editor/trackImport/defaultKeys';
import { compareWithDraft } from '@/editor/trackImport/importOptions';
import type { ImportKey } from '@/editor/trackImport/trackContent';
import type { WorkoutSource } from '@/formats/archives/workoutSource';
import type { ImportedTrack } from '@/formats/track';
import type { TimeZoneId } from '@/types/time';
import type { Task } from '@/utils/task';
import { hasDuration } from '@/utils/timeRanges';
import { getDeviceTimeZone } from '@/utils/timeZone';
import { hasMetric } from '@/workout/edits/changeActivity';
import { hasMarkedLaps } from '@/workout/model/markedLaps';
import { METRIC_DEFINITIONS, SAMPLED_METRIC_KINDS } from '@/workout/model/metrics';
import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';
import { isSeriesKind } from '@/workout/model/workoutParts';
import { getRecordedRange } from '@/workout/series/contentSeries';
import { listUnstorableKinds } from '@/workout/store/metricAvailability';
import { applyCommands, createFormContext, type EditResult } from '../applyCommands';
import type { BatchServices } from '../batchServices';
import type { EnteredValues } from './importItem';

const CARRIED_KINDS = SAMPLED_METRIC_KINDS.filter((kind) => METRIC_DEFINITIONS[kind].isCarried);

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

/** Returns the switches of the editor's review sheet, and those of them that start on. */
function listKeys(
  track: ImportedTrack,
  base: Replay,
  { capabilities }: FormContext,
): Task<{ keys: ImportKey[]; defaultKeys: ImportKey[] }> {
  return compareWithDraft(track, getImportActivity(track, base), base, capabilities);
}

function createImportCommand(
  track: ImportedTrack,
  acceptedKeys: readonly ImportKey[],
  startMs = track.startMs,
): DraftCommand {
  return { type: 'import', track, acceptedKeys, startMs, isRecordingKept: true };
}

/** `enteredValues` must have each of `listUnknownFields`. */
export function* importAsNewWorkout(
  fileTrack: ImportedTrack,
  source: WorkoutSource,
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
  const { defaultKeys } = yield* listKeys(track, base, context);
  // A total, and all that Apple Health has held, stays also where the activity has no field for it.
  // What the store cannot hold stays until the save, which reports the loss.
  const unstorableKinds = listUnstorableKinds(track.activityType, capabilities);
  const keptKinds = SAMPLED_METRIC_KINDS.filter(
    (kind) =>
      source.type === 'appleHealth' ||
      (!isSeriesKind(kind) && track.totals[kind]) ||
      unstorableKinds.includes(kind),
  );
  commands.push(createImportCommand(track, [...defaultKeys, ...keptKinds], startMs));
  return yield* applyCommands(draft, commands, context);
}

function isKeyMissing(content: WorkoutContent, key: ImportKey): boolean {
  if (key === 'times' || key === 'activityType') return false;
  if (key === 'laps') return !hasMarkedLaps(content);
  return key === 'route' ? content.route.length === 0 : !hasMetric(content, key);
}

/**
 * Adds what `original` lacks, or returns null if `track` has none of it. Nobody reviews each value,
 * so one is replaced only along with the times of a workout that has no recording.
 */
export function* importIntoWorkout(
  track: ImportedTrack,
  original: WorkoutRecord,

  context: FormContext,
): Task<EditResult | null> {
  const draft = yield* createDraft(original, context.capabilities);
  const base = createReplay(draft, context.capabilities);
  const { defaultKeys } = yield* listKeys(track, base, context);
  const isRetimed = defaultKeys.includes('times') && !getRecordedRange(draft.content);
  const acceptedKeys = defaultKeys.filter((key) => isRetimed || isKeyMissing(draft.content, key));
  if (acceptedKeys.length === 0) return null;
  return yield* applyCommands(draft, [createImportCommand(track, acceptedKeys)], context);
}

/** Gives `original`, whose values cover only a part of the effort, every value and pause of `track`. */
export function* importWholeRecording(
  track: ImportedTrack,
  original: WorkoutRecord,
  context: FormContext,
): Task<EditResult> {
  const content = { ...original.content, pauses: [] };
  const draft = yield* createDraft({ ...original, content }, context.capabilities);
  const { keys } = yield* listKeys(track, createReplay(draft, context.capabilities), context);
  const acceptedKeys = [...keys.filter((key) => key !== 'activityType'), ...CARRIED_KINDS];
  return yield* applyCommands(draft, [createImportCommand(track, acceptedKeys)], context);
}
