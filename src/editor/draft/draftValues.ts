import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { SERIES_METRIC_KINDS, TOTAL_METRIC_KINDS } from '@/workout/model/metrics';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { isCadenceStoredAsSteps } from '@/workout/store/metricAvailability';
import { getImpliedAverage } from '@/workout/store/summarySeries';
import type { FieldValues } from '../form/draftForm';
import type { DraftWorkout } from './draft';

/** All that the editor's fields show of a draft. It holds no samples, so each step can keep one. */
export interface DraftValues
  extends
    FieldValues,
    Pick<WorkoutContent, 'activityType' | 'startMs' | 'timeZone' | 'effortScore'> {
  elapsedMs: number;
}

/** Returns the value of every field, hidden ones included. */
export function getDraftValues(
  { content, recordedStats, unscalableStats }: DraftWorkout,
  capabilities: StoreCapabilities,
): DraftValues {
  const { activityType, startMs, endMs, timeZone, effortScore, summaryStats } = content;
  const duration = getActiveMs(content) / millisecondsInSecond;
  const pace = getImpliedAverage(content, 'speed', capabilities);
  const values = {
    activityType,
    startMs,
    elapsedMs: endMs - startMs,
    timeZone,
    effortScore,
    duration,
    pace,
  } as DraftValues;
  for (const kind of TOTAL_METRIC_KINDS) values[kind] = content.totals[kind] ?? null;
  for (const kind of SERIES_METRIC_KINDS) {
    const recorded = recordedStats[kind] && { ...recordedStats[kind], ...unscalableStats[kind] };
    values[`${kind}.avg`] =
      recorded?.avg ??
      getImpliedAverage(content, kind, capabilities) ??
      summaryStats[kind]?.avg ??
      null;
    values[`${kind}.max`] = (recorded ?? summaryStats[kind])?.max ?? null;
  }
  const typedCadence = summaryStats.cadence?.avg;
  if (typedCadence && isCadenceStoredAsSteps(activityType, capabilities)) {
    values.steps ??= (typedCadence * duration) / secondsInMinute;
  }
  return { ...values, 'speed.avg': pace ?? values['speed.avg'] };
}
