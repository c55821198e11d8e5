import { millisecondsInDay } from 'date-fns/constants';
import type { BatchServices } from './batchServices';

export const LIMITED_HISTORY_MS = 30 * millisecondsInDay;

/**
 * Resolves the time from which a new workout is known to be readable. The limit lies 30 days before
 * the first grant, whose time no call reports, so an older workout that is listed moves it back.
 */
export async function findReadableStart({
  saveServices,
  getNowMs,
}: BatchServices): Promise<number> {
  const { healthStore } = saveServices;
  if (!healthStore.capabilities.hidesOwnHistory) return -Infinity;
  if (!(await healthStore.getAccessStatus()).isHistoryLimited) return -Infinity;
  const toMs = getNowMs() - LIMITED_HISTORY_MS;
  return (await healthStore.listWorkouts({ toMs })).at(-1)?.startMs ?? toMs;
}
