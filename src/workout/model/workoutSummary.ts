import { countSports } from './legs';
import { getActiveMs } from './timeline';
import type { WorkoutAttributes, WorkoutSummary } from './workout';

type WorkoutIdentity = Pick<
  WorkoutSummary,
  'id' | 'saveId' | 'sourceName' | 'sourceBundleId' | 'hasRoute'
>;

export function createWorkoutSummary(
  attributes: WorkoutAttributes,
  identity: WorkoutIdentity,
): WorkoutSummary {
  const { activityType, startMs, endMs, timeZone, title, notes, totals, device } = attributes;
  const sportCount = countSports(attributes);
  return {
    ...identity,
    ...(sportCount > 0 && { sportCount }),
    activityType,
    startMs,
    endMs,
    timeZone,
    title,
    notes,
    durationSec: getActiveMs(attributes) / 1000,
    distanceM: totals.distance ?? null,
    energyKcal: totals.energy ?? null,
    deviceName: device?.name ?? null,
    deviceModel: device?.model ?? null,
  };
}
