import { millisecondsInSecond } from 'date-fns/constants';
import { SERIES_METRIC_KINDS, TOTAL_METRIC_KINDS } from '@/workout/model/metrics';
import { getActiveMs } from '@/workout/model/timeline';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import type { DraftWorkout } from '../draft/draft';
import { getImpliedAverage } from '../draft/manualStats';
import type { FieldValues } from './draftForm';

/** Returns the value of every field, hidden ones included. */
export function getFieldValues(
  { content, recordedStats, manualStats }: DraftWorkout,
  capabilities: StoreCapabilities,
): FieldValues {
  const values = {
    duration: getActiveMs(content) / millisecondsInSecond,
    pace: getImpliedAverage(content, 'speed', capabilities),
  } as FieldValues;
  for (const kind of TOTAL_METRIC_KINDS) values[kind] = content.totals[kind] ?? null;
  for (const kind of SERIES_METRIC_KINDS) {
    const stats = recordedStats[kind] ?? manualStats[kind];
    values[`${kind}.avg`] = stats?.avg ?? getImpliedAverage(content, kind, capabilities);
    values[`${kind}.max`] = stats?.max ?? null;
  }
  return { ...values, 'speed.avg': values.pace ?? values['speed.avg'] };
}
