import type { SeriesMetricKind } from '@/workout/model/metric';
import { canGenerateSeries } from '@/workout/store/generateSeries';
import { getCurrentValues } from '../history/replay';
import type { DraftForm, FormErrors } from './draftForm';
import { getDurationFieldIds } from './fields';
import { exceedsLimit } from './fieldText';
import type { FormPreview } from './previewForm';

/** Checks the average and the maximum of `kind` against each other and against the recording. */
export function validateStats(
  kind: SeriesMetricKind,
  { history: { draft, base } }: DraftForm,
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
  const storedValues = getCurrentValues(base);
  const isAsStored = avg === storedValues[avgId] && max === storedValues[maxId];
  const unscalableStats = isRecorded ? draft.unscalableStats[kind] : undefined;
  if ((isRecorded || isAsStored) && !isAvgTyped && !isMaxTyped && !unscalableStats) return {};

  if (avg === null || max === null) {
    if (isRecorded) return { [avg === null ? avgId : maxId]: 'emptyRecording' };
    return max === null ? {} : { [avgId]: 'maxWithoutAvg' };
  }
  const invalidFieldId = isAvgTyped || unscalableStats?.avg ? avgId : maxId;
  if (exceedsLimit(avg, max)) return { [invalidFieldId]: 'avgAboveMax' };
  if (unscalableStats && !isAvgTyped && !isMaxTyped)
    return { [invalidFieldId]: 'unscalableRecording' };
  if (isRecorded || canGenerateSeries(kind, { avg, max })) return {};
  return { [invalidFieldId]: 'maxTooHigh' };
}
