import type { DraftWorkout, ResetTarget } from '@/editor/draft/draft';
import type {
  DraftForm,
  FieldId,
  FieldValues,
  FormContext,
  FormErrors,
} from '@/editor/form/draftForm';
import {
  FIELD_IDS,
  getFieldKind,
  getFieldLabel,
  getFieldPaceUnit,
  getFieldUnitLabel,
  isFieldVisible,
} from '@/editor/form/fields';
import { formatFieldValue } from '@/editor/form/fieldText';
import { getFieldValues } from '@/editor/form/fieldValues';
import { previewForm } from '@/editor/form/previewForm';
import { validateDraft } from '@/editor/form/validateDraft';
import type { DisplayFormat } from '@/types/settings';
import type { TimeRange } from '@/types/time';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import { joinMeasurement } from '../format/metricFormat';
import { getHeadlineStats } from '../format/headlineStats';
import { joinWithDots } from '../format/textFormat';

export interface FieldView {
  id: FieldId;
  label: string;
  unit: string;
  isTime: boolean;
  text: string;
  error: string | undefined;
  /** The baseline's text, which is empty if it had no value. Null when the field is unchanged. */
  previousText: string | null;
  resetTarget: ResetTarget;
}

/** What the editor shows for a form. */
export interface FormView {
  /** The visible fields. */
  fields: Partial<Record<FieldId, FieldView>>;
  range: TimeRange;
  errors: FormErrors;
  /** The field to focus when Save is blocked; null when it is not. */
  firstInvalidFieldId: FieldId | null;
  /** "10.24 km · 52:18 · 5:06 /km". */
  summary: string;
}

function isTimeField(fieldId: FieldId, { history }: DraftForm, format: DisplayFormat): boolean {
  const { activityType } = history.draft.content;
  return fieldId === 'duration' || getFieldPaceUnit(fieldId, activityType, format.units) !== null;
}

/** A number stays as it was typed. A time is reformatted, which shows how it was understood. */
export function getAppliedText(
  fieldId: FieldId,
  value: number | null,
  form: DraftForm,
  format: DisplayFormat,
): string {
  const applied = form.appliedTexts[fieldId];
  if (applied?.value === value && !isTimeField(fieldId, form, format)) return applied.text;
  return formatFieldValue(fieldId, value, form.history.draft.content.activityType, format);
}

function hasCadenceAverage({ recordedStats, manualStats }: DraftWorkout): boolean {
  return typeof (recordedStats.cadence ?? manualStats.cadence)?.avg === 'number';
}

/** False when the baseline has no comparable value, or when another field shows the same change. */
function isComparable(
  fieldId: FieldId,
  values: FieldValues,
  baselineValues: FieldValues,
  { history: { baseline, draft }, pendingTexts }: DraftForm,
): boolean {
  if (draft.originals.length === 0) return false;
  if (fieldId === 'speed.avg') return values.pace === null && baselineValues.pace === null;
  if (fieldId === 'pace') {
    return baselineValues.pace !== null && values.duration !== baselineValues.duration;
  }
  if (fieldId === 'cadence.avg' && !(fieldId in pendingTexts)) {
    // Without a recording or a typed figure, it only follows the steps and the duration.
    if (![baseline, draft].some(hasCadenceAverage)) return false;
  }
  const [baselineBasis, basis] = [baseline, draft].map(
    ({ content }) => ACTIVITY_DEFINITIONS[content.activityType].cadenceBasis,
  );
  return !fieldId.startsWith('cadence') || basis === baselineBasis;
}

function describeField(
  id: FieldId,
  values: FieldValues,
  baselineValues: FieldValues,
  form: DraftForm,
  format: DisplayFormat,
): Omit<FieldView, 'error'> {
  const { activityType } = form.history.draft.content;
  const text = form.pendingTexts[id] ?? getAppliedText(id, values[id], form, format);
  const baselineText = formatFieldValue(id, baselineValues[id], activityType, format);
  const isChanged = text !== baselineText && isComparable(id, values, baselineValues, form);
  return {
    id,
    label: getFieldLabel(id, activityType),
    unit: getFieldUnitLabel(id, activityType, format.units),
    isTime: isTimeField(id, form, format),
    text,
    previousText: isChanged ? baselineText : null,
    resetTarget: id === 'duration' || id === 'pace' ? id : getFieldKind(id),
  };
}

function formatSummary(values: FieldValues, { history }: DraftForm, format: DisplayFormat): string {
  const summary = {
    activityType: history.draft.content.activityType,
    distanceM: values.distance,
    durationSec: values.duration ?? 0,
    energyKcal: values.energy,
  };
  const figures = getHeadlineStats(summary, format).slice(0, 3);
  return joinWithDots(figures.map(({ measurement }) => joinMeasurement(measurement)));
}

export function describeForm(form: DraftForm, context: FormContext): FormView {
  const { capabilities, format } = context;
  const { baseline, draft } = form.history;
  const preview = previewForm(form, context);
  const { values, range } = preview;
  const baselineValues = getFieldValues(baseline, capabilities);
  const errors = validateDraft(form, preview, context);

  const fields: FormView['fields'] = {};
  for (const id of FIELD_IDS) {
    if (!isFieldVisible(id, values, draft.content.activityType, capabilities)) continue;
    fields[id] = { ...describeField(id, values, baselineValues, form, format), error: errors[id] };
  }
  // The end takes no focus, and the duration is next to it.
  const firstInvalidFieldId = errors.end
    ? 'duration'
    : (FIELD_IDS.find((id) => errors[id]) ?? null);
  return {
    fields,
    range,
    errors,
    firstInvalidFieldId,
    summary: formatSummary(values, form, format),
  };
}
