import { secondsInMinute } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import { getOverlapMs, hasDuration } from '@/utils/timeRanges';
import { findImplausibleTotals } from '@/workout/detectors/findImplausibleTotals';
import type { TotalMetricKind } from '@/workout/model/metric';
import { MAX_DURATION_MS, METRIC_DEFINITIONS, SERIES_METRIC_KINDS } from '@/workout/model/metrics';
import type { WorkoutContent, WorkoutRecord } from '@/workout/model/workout';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { isCadenceStoredAsSteps, isKindEditable } from '@/workout/store/metricAvailability';
import type { DraftCommand } from '../commands/command';
import type { DraftHistory } from '../history/draftHistory';
import type {
  DraftForm,
  FieldId,
  FieldValues,
  FormContext,
  FormErrorCode,
  FormErrors,
} from './draftForm';
import { FIELD_IDS, getStatFieldIds, isFieldVisible } from './fields';
import { exceedsLimit } from './fieldText';
import type { FormPreview } from './previewForm';
import { validateStats } from './validateStats';

/** Returns the error of a new start and end, or null if they are valid. */
export function validateRange({ startMs, endMs }: TimeRange): FormErrorCode | null {
  if (endMs <= startMs) return 'endBeforeStart';
  return endMs - startMs > MAX_DURATION_MS ? 'tooLong' : null;
}

function validateEnd(range: TimeRange, { base, draft }: DraftHistory, nowMs: number): FormErrors {
  const stored = base.draft.content;
  const isElapsedTimeChanged = range.endMs - range.startMs !== stored.endMs - stored.startMs;
  // Another app can store a workout of zero length, but its copy cannot be written.
  const rangeError = isElapsedTimeChanged || !hasDuration(range) ? validateRange(range) : null;
  if (rangeError) return { end: rangeError };
  if (range.endMs !== stored.endMs && range.endMs > nowMs) return { end: 'endInFuture' };
  const isOverlapping = draft.secondPart && getOverlapMs(range, draft.secondPart) > 0;
  return isOverlapping ? { end: 'overlapsSecondPart' } : {};
}

/** True for a command that brings in another stored workout, or the app's export of one at its times. */
function addsStoredValues(command: DraftCommand): boolean {
  if (command.type !== 'import') return 'record' in command;
  return command.track.isAsStored === true && command.acceptedKeys.includes('times');
}

/**
 * True when `values` are invalid through a command or pending text. What a store held already does
 * not block a save, and another stored workout only brings in more of that.
 */
function isNewlyInvalid(
  values: FieldValues,
  history: DraftHistory,
  isInvalid: (values: FieldValues) => boolean,
): boolean {
  const lastValidIndex = history.values.map(isInvalid).lastIndexOf(false);
  const command = history.commands.at(lastValidIndex);
  const isFromStore = command !== undefined && addsStoredValues(command);
  return isInvalid(values) && lastValidIndex >= 0 && !isFromStore;
}

/** Checks the rates that follow from the distance, the steps and the duration. */
function validateDerivedRates(
  { values }: FormPreview,
  history: DraftHistory,
  capabilities: StoreCapabilities,
): FormErrors {
  const { activityType } = history.draft.content;
  const errors: FormErrors = {};
  const checkField = (
    fieldId: FieldId,
    code: FormErrorCode,
    isInvalid: (values: FieldValues) => boolean,
  ): void => {
    const isVisible = isFieldVisible(fieldId, values, activityType, capabilities);
    if (isVisible && isNewlyInvalid(values, history, isInvalid)) errors[fieldId] = code;
  };

  const { speed, cadence } = METRIC_DEFINITIONS;
  const paceFieldId = isFieldVisible('pace', values, activityType, capabilities)
    ? 'pace'
    : 'duration';
  checkField(paceFieldId, 'tooFast', ({ pace }) => exceedsLimit(pace, speed.max));
  if (isCadenceStoredAsSteps(activityType, capabilities)) {
    checkField('steps', 'tooManySteps', ({ steps, duration }) =>
      exceedsLimit(steps, (cadence.max * (duration ?? 0)) / secondsInMinute),
    );
  }
  if (Object.keys(errors).length > 0) return errors;
  for (const kind of SERIES_METRIC_KINDS) {
    const { min, max } = METRIC_DEFINITIONS[kind];
    const [avgId, maxId] = getStatFieldIds(kind);
    checkField(avgId, 'pushedBelowRange', (checked) => exceedsLimit(min, checked[avgId] ?? min));
    checkField(maxId, 'pushedAboveRange', (checked) => exceedsLimit(checked[maxId], max));
  }
  return errors;
}

/** Returns the errors that block Save. A value that is unchanged from the store has none. */
export function validateDraft(
  form: DraftForm,
  preview: FormPreview,
  { capabilities, getNowMs }: FormContext,
): FormErrors {
  const { activityType } = form.history.draft.content;
  const errors = {
    ...validateEnd(preview.range, form.history, getNowMs()),
    ...validateDerivedRates(preview, form.history, capabilities),
  };
  for (const kind of SERIES_METRIC_KINDS) {
    if (isKindEditable(kind, activityType, capabilities))
      Object.assign(errors, validateStats(kind, form, preview));
  }
  return { ...errors, ...preview.textErrors };
}

/** Returns the field to focus when Save is blocked. The end takes no focus; the duration is next to it. */
export function findFirstInvalidField(errors: FormErrors): FieldId | null {
  return errors.end ? 'duration' : (FIELD_IDS.find((id) => errors[id]) ?? null);
}

/** Returns the totals to confirm before a save: implausible ones that no original had already. */
export function listTotalsToConfirm(
  output: WorkoutContent,
  originals: readonly WorkoutRecord[],
): TotalMetricKind[] {
  const storedKinds = originals.flatMap(({ content }) => findImplausibleTotals(content));
  return findImplausibleTotals(output).filter((kind) => !storedKinds.includes(kind));
}
