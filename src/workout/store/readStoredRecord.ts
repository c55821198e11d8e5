import type { YieldControl } from '@/types/time';
import { runTask } from '@/utils/task';
import type { SeriesByKind } from '../model/metric';
import { SAMPLED_METRIC_KINDS, TOTAL_METRIC_KINDS } from '../model/metrics';
import type { UnreadableReason, WorkoutPart, WorkoutRecord } from '../model/workout';
import { sumSamples } from '../series/samples';
import type { HealthStore } from './healthStore';
import { createNotFoundError, getStoreErrorCode } from './healthStoreError';

/** Rethrows an error that concerns the whole store or workout, such as a locked phone. */
export function getUnreadableReason(error: unknown): UnreadableReason {
  const code = getStoreErrorCode(error);
  if (code === 'accessDenied' || code === 'consentRequired' || code === 'failed') return code;
  throw error;
}

export type WorkoutReads = Pick<
  HealthStore,
  'capabilities' | 'getWorkout' | 'getSeries' | 'getRoute'
>;

/** Reads a workout exactly as the store holds it. A part whose read fails is marked unreadable. */
export async function readStoredRecord(
  store: WorkoutReads,
  id: string,
  yieldControl: YieldControl,
): Promise<WorkoutRecord> {
  const workout = await store.getWorkout(id);
  if (!workout) throw createNotFoundError(id);
  const { attributes, uncopyableParts } = workout;
  const unreadableParts = { ...workout.unreadableParts };

  const markUnreadable = (part: WorkoutPart, error: unknown): null => {
    unreadableParts[part] = getUnreadableReason(error);
    return null;
  };

  const series: SeriesByKind = {};
  for (const kind of SAMPLED_METRIC_KINDS) {
    if (!store.capabilities.getMetricStorage(attributes.activityType, kind)) continue;
    const result = await store.getSeries(id, kind).catch((error) => markUnreadable(kind, error));
    if (result) series[kind] = result;
  }
  const route = await store.getRoute(id).catch((error) => markUnreadable('route', error));

  const totals = { ...attributes.totals };
  for (const kind of TOTAL_METRIC_KINDS) {
    if (!series[kind] || totals[kind] !== undefined) continue;
    totals[kind] = await runTask(sumSamples(series[kind].samples), yieldControl);
  }

  const content = { ...attributes, totals, series, summaryStats: {}, route: route ?? [] };
  const summary = {
    ...workout.summary,
    distanceM: totals.distance ?? null,
    energyKcal: totals.energy ?? null,
  };
  return { summary, content, unreadableParts, uncopyableParts };
}
