import type { SeriesMetricKind } from '@/workout/model/metric';
import { canGenerateSeries } from '@/workout/series/generateManualSeries';
import { hasStoredSamples } from '../draft/manualStats';
import type { DraftForm, FormErrors } from './draftForm';
import { getDurationFieldIds } from './fields';
import { exceedsLimit } from './fieldText';
import type { FormPreview } from './previewForm';

const EMPTY_RECORDING_ERROR = 'This was recorded, so it needs a value.';
const UNSCALABLE_RECORDING_ERROR = 'The recording can’t be adjusted to these values.';

/** True for an error that removing the recorded series resolves. */
export function isRecordingError(error: string | undefined): boolean {
  return error === EMPTY_RECORDING_ERROR || error === UNSCALABLE_RECORDING_ERROR;
}

/** Checks the average and the maximum of `kind` against each other and against the recording. */
export function validateStats(
  kind: SeriesMetricKind,
  { history: { draft }, unscalableKinds }: DraftForm,
  { values, typedFieldIds, textErrors }: FormPreview,
): FormErrors {
  const avgId = `${kind}.avg` as const;
  const maxId = `${kind}.max` as const;
  if (textErrors[avgId] || textErrors[maxId]) return {};
  const avg = values[avgId];
  const max = values[maxId];
  const isAvgTyped = typedFieldIds.includes(avgId) && !getDurationFieldIds(values).includes(avgId);
  const isMaxTyped = typedFieldIds.includes(maxId);
  const isRecorded = kind in draft.recordedStats;
  const hasSamples = isRecorded || hasStoredSamples(draft.manualStats[kind], draft.content);
  if (hasSamples && !isAvgTyped && !isMaxTyped) return {};

  if (avg === null || max === null) {
    if (isRecorded) return { [avg === null ? avgId : maxId]: EMPTY_RECORDING_ERROR };
    return max === null ? {} : { [avgId]: 'A maximum needs an average too.' };
  }
  const invalidFieldId = isAvgTyped ? avgId : maxId;
  if (exceedsLimit(avg, max))
    return { [invalidFieldId]: 'The average can’t be above the maximum.' };
  if (unscalableKinds.includes(kind)) return { [invalidFieldId]: UNSCALABLE_RECORDING_ERROR };
  if (isRecorded || canGenerateSeries(kind, { avg, max })) return {};
  return { [invalidFieldId]: 'The maximum is too far above the average.' };
}
