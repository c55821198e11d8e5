import type { EditorField } from '@/editor/commands/command';
import type {
  DraftForm,
  FieldId,
  FieldValues,
  FormContext,
  FormErrorCode,
} from '@/editor/form/draftForm';
import { FIELD_IDS, getEditorField, getFieldUnitLabel, isFieldVisible } from '@/editor/form/fields';
import { formatFieldValue, getAppliedText, isTimeField } from '@/editor/form/fieldText';
import { previewForm } from '@/editor/form/previewForm';
import { findFirstInvalidField, validateDraft } from '@/editor/form/validateDraft';
import { getCurrentValues } from '@/editor/history/replay';
import { getFieldReset, type FieldReset } from '@/editor/history/resetField';
import type { DisplayFormat } from '@/types/settings';
import type { TimeRange } from '@/types/time';
import type { ActivityType } from '@/workout/model/activity';
import { listHeadlineTexts } from '../format/headlineStats';
import { joinWithDots } from '../format/textFormat';
import { getFieldLabel } from './editorTexts';
import { describeFormError } from './formErrorTexts';
import { formatResetText, type ResetText } from './resetTexts';

const RECORDING_ERROR_CODES: readonly FormErrorCode[] = [
  'emptyRecording',
  'unscalableRecording',
  'pushedAboveRange',
  'pushedBelowRange',
];

export interface FieldView {
  id: FieldId;
  label: string;
  unit: string;
  isTime: boolean;
  text: string;
  error: string | undefined;
  /** True when removing the recorded series resolves `error`. */
  isRecordingError: boolean;
  isChanged: boolean;
  /** The text that a reset gives; see `ResetText`. */
  resetText: ResetText;
  resetField: EditorField;
}

/** What the editor shows for a form. */
export interface FormView {
  /** The visible fields. */
  fields: Partial<Record<FieldId, FieldView>>;
  range: TimeRange;
  errors: Partial<Record<FieldId | 'end', string>>;
  /** The field to focus when Save is blocked; null when it is not. */
  firstInvalidFieldId: FieldId | null;
  /** "10.24 km · 52:18 · 5:06 /km". */
  summary: string;
  shortSummary: string;
}

/** A pace has a reset of its own only while it differs by the duration alone. */
function getInputReset(
  id: FieldId,
  values: FieldValues,
  { history, pendingTexts }: DraftForm,
): FieldReset | null {
  if (history.draft.originals.length === 0 || (id === 'speed.avg' && values.pace !== null))
    return null;
  const pendingReset =
    id in pendingTexts ? { isAvailable: true, previousValues: getCurrentValues(history) } : null;
  const reset = getFieldReset(history, getEditorField(id)) ?? pendingReset;
  return id === 'pace' && reset?.previousValues?.distance !== values.distance ? null : reset;
}

function describeField(
  id: FieldId,
  values: FieldValues,
  form: DraftForm,
  format: DisplayFormat,
): Omit<FieldView, 'error' | 'isRecordingError'> {
  const { activityType } = form.history.draft.content;
  const text = form.pendingTexts[id] ?? getAppliedText(id, values[id], form, format);
  const reset = getInputReset(id, values, form);
  const formatValue = (fieldValues: FieldValues): string =>
    formatFieldValue(id, fieldValues[id], activityType, format);
  const isChanged =
    reset !== null && (!reset.previousValues || formatValue(reset.previousValues) !== text);
  return {
    id,
    label: getFieldLabel(id, activityType),
    unit: getFieldUnitLabel(id, activityType, format.units),
    isTime: isTimeField(id, form, format),
    text,
    isChanged,
    resetText: formatResetText(isChanged ? reset : null, formatValue),
    resetField: getEditorField(id),
  };
}

function listSummaryTexts(
  values: FieldValues,
  activityType: ActivityType,
  format: DisplayFormat,
): string[] {
  const summary = {
    activityType,
    distanceM: values.distance,
    durationSec: values.duration ?? 0,
    energyKcal: values.energy,
  };
  return listHeadlineTexts(summary, format);
}

export function describeForm(form: DraftForm, context: FormContext): FormView {
  const { capabilities, format } = context;
  const { activityType } = form.history.draft.content;
  const preview = previewForm(form, context);
  const { values, range } = preview;
  const errorCodes = validateDraft(form, preview, context);

  const errors: FormView['errors'] = {};
  if (errorCodes.end)
    errors.end = describeFormError(errorCodes.end, 'duration', activityType, format);
  const fields: FormView['fields'] = {};
  for (const id of FIELD_IDS) {
    if (!isFieldVisible(id, values, activityType, capabilities)) continue;
    const code = errorCodes[id];
    if (code) errors[id] = describeFormError(code, id, activityType, format);
    const isRecordingError = code !== undefined && RECORDING_ERROR_CODES.includes(code);
    fields[id] = {
      ...describeField(id, values, form, format),
      error: errors[id],
      isRecordingError,
    };
  }
  const summaryTexts = listSummaryTexts(values, activityType, format);
  return {
    fields,
    range,
    errors,
    firstInvalidFieldId: findFirstInvalidField(errorCodes),
    summary: joinWithDots(summaryTexts.slice(0, 3)),
    shortSummary: joinWithDots(summaryTexts.slice(0, 2)),
  };
}
