import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { countOutcomes, hasEnded, type BatchState } from '@/batchJob/batch';
import { isExportKind } from '@/batchJob/batchItem';
import { isTemporaryBlocker } from '@/batchJob/batchRun';
import { applyEditToLabel } from '@/batchJob/workoutEdit';
import type { WorkoutLabel } from '@/batchJob/workoutLabel';
import { RESTORE_DAY_COUNT } from '@/saveJob/snapshotRetention';
import type { DisplayFormat } from '@/types/settings';
import { formatDecimal } from '@/utils/numberFormat';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { formatHoursAndMinutes } from '../format/durationFormat';
import { joinMeasurement, type Measurement } from '../format/metricFormat';
import { formatCount } from '../format/textFormat';
import { BATCH_IN_PROGRESS_TEXT, BATCH_TEXTS } from './batchTexts';

const RECENT_WORKOUT_COUNT = 4;

function describeTimeLeft(remainingMs: number | null): string {
  if (remainingMs === null) return 'Working out the time left';
  if (remainingMs < millisecondsInMinute) return 'Under a minute left';
  return `About ${formatHoursAndMinutes(remainingMs / millisecondsInSecond)} left`;
}

function describeEnd(batch: BatchState, format: DisplayFormat): string {
  if (batch.status === 'stopped') {
    return `Stopped, ${formatDecimal(batch.itemCount - countOutcomes(batch), 0, format)} left out`;
  }
  const failedCount = countOutcomes(batch, 'failed');
  if (failedCount > 0) return `Finished, ${formatDecimal(failedCount, 0, format)} failed`;
  return isExportKind(batch.kind) ? 'Ready to save' : 'Finished';
}

/** "About 6 min left", "Paused" or "Finished". */
export function describeStatus(
  batch: BatchState,
  storeName: string,
  format: DisplayFormat,
): string {
  const { status, isRunning, blocker } = batch;
  if (hasEnded(batch)) return describeEnd(batch, format);
  if (status === 'stopped') return 'Stopping';
  if (status === 'paused') return isRunning ? 'Pausing' : 'Paused';
  if (!blocker) return describeTimeLeft(batch.remainingMs);
  return isTemporaryBlocker(blocker) ? `Waiting for ${storeName}` : 'Needs your help';
}

/** "734" "of 1,212", and after the end only what succeeded: "1,207" "imported". */
export function describeCount(batch: BatchState, format: DisplayFormat): Measurement {
  if (!hasEnded(batch)) {
    const unit = `of ${formatDecimal(batch.itemCount, 0, format)}`;
    return { value: formatDecimal(countOutcomes(batch), 0, format), unit };
  }
  const count = countOutcomes(batch, 'done');
  const noun = count === 1 ? 'workout' : 'workouts';
  const unit = isExportKind(batch.kind) ? noun : BATCH_TEXTS[batch.kind].participle;
  return { value: formatDecimal(count, 0, format), unit };
}

/** "Importing 734 of 1,212" or "1,207 workouts imported". */
export function describeHeadline(batch: BatchState, format: DisplayFormat): string {
  const { name, gerund, participle } = BATCH_TEXTS[batch.kind];
  if (!hasEnded(batch)) return `${gerund} ${joinMeasurement(describeCount(batch, format))}`;
  const countText = formatCount(countOutcomes(batch, 'done'), 'workout', format);
  return isExportKind(batch.kind) ? `${name} of ${countText}` : `${countText} ${participle}`;
}

/** Says what `batch` means for the start of another, or returns null. */
export function describePreviousBatch(batch: BatchState): string | null {
  if (!hasEnded(batch)) return BATCH_IN_PROGRESS_TEXT;
  return isExportKind(batch.kind) && batch.status === 'finished'
    ? `This discards the ${batch.kind} below your list. Save that first, if you haven’t.`
    : null;
}

export function describeSafety({ kind }: BatchState): string {
  const text = 'If you leave, it carries on from here next time.';
  if (isExportKind(kind)) return `${text} You choose where the file goes at the end.`;
  if (kind === 'undo') return `${text} You can reverse this too, for ${RESTORE_DAY_COUNT} days.`;
  return `${text} You can undo the whole ${BATCH_TEXTS[kind].name.toLowerCase()} for ${RESTORE_DAY_COUNT} days.`;
}

export function describeStop({ kind }: BatchState): { title: string; message: string } {
  const { gerund, participle } = BATCH_TEXTS[kind];
  return {
    title: `Stop ${gerund.toLowerCase()}?`,
    message: isExportKind(kind)
      ? 'No file is made. Your workouts stay as they are.'
      : `What is ${participle} so far stays that way, and you can reverse it in Restore. The rest is left out.`,
  };
}

/** Returns the last workouts that succeeded, as they are now, by their item's index. Newest first. */
export function listRecentWorkouts(
  { items, outcomes }: BatchState,
  capabilities: StoreCapabilities,
): [number, WorkoutLabel][] {
  const workouts: [number, WorkoutLabel][] = [];
  for (
    let index = items.length - 1;
    index >= 0 && workouts.length < RECENT_WORKOUT_COUNT;
    index -= 1
  ) {
    if (outcomes[index]?.state !== 'done') continue;
    const item = items[index];
    workouts.push([
      index,
      item.kind === 'edit' ? applyEditToLabel(item.workout, item.edit, capabilities) : item.workout,
    ]);
  }
  return workouts;
}
