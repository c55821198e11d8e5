import { setEntry } from '@/utils/setEntry';
import type { Task } from '@/utils/task';
import type { ActivityType } from '../model/activity';
import { addLeg, isMultisport } from '../model/legs';
import { isSportDistanceKind, listSportKindPairs, type SportKindPair } from '../model/sportKinds';
import type { WorkoutContent } from '../model/workout';
import { listAmounts } from '../series/amountPatches';
import { hasSportDistances, setSportSamples } from '../series/sportDistances';
import type { StoreCapabilities } from '../store/healthStore';
import { changeActivity } from './changeActivity';

/** True when a workout that is joined to `other` as an `activityType` becomes one of its legs. */
export function isJoinedAsLeg(other: WorkoutContent, activityType: ActivityType): boolean {
  return activityType === other.activityType && (isMultisport(other) || hasSportDistances(other));
}

/** Returns the kinds of the sport of `content` that the store holds within an `activityType`. */
function listStorablePairs(
  content: WorkoutContent,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): SportKindPair[] {
  return listSportKindPairs(content.activityType).filter(([sportKind]) =>
    capabilities.getMetricStorage(activityType, sportKind),
  );
}

/** Marks a workout as a leg, and makes its speed, power and cadence those of its sport. */
export function markLeg(
  content: WorkoutContent,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): WorkoutContent {
  let { series } = content;
  for (const [sportKind, kind] of listStorablePairs(content, activityType, capabilities)) {
    const rates = !isSportDistanceKind(sportKind) && content.series[kind];
    if (rates)
      series = setEntry(setEntry(series, kind, null), sportKind, { ...rates, kind: sportKind });
  }
  return { ...addLeg(content), series };
}

/** Returns `content` as one leg of an `activityType`. */
export function* convertToLeg(
  content: WorkoutContent,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): Task<WorkoutContent> {
  const distanceKind = listStorablePairs(content, activityType, capabilities)
    .map(([sportKind]) => sportKind)
    .find(isSportDistanceKind);
  let leg = markLeg(content, activityType, capabilities);
  if (distanceKind) leg = yield* setSportSamples(leg, distanceKind, listAmounts(leg, 'distance'));
  return yield* changeActivity(leg, activityType, capabilities);
}

/** Returns `part` as a part of an `activityType` beside `other`: as a leg if that is a triathlon. */
export function convertPart(
  part: WorkoutContent,
  other: WorkoutContent,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): Task<WorkoutContent> {
  const convertContent = isJoinedAsLeg(other, activityType) ? convertToLeg : changeActivity;
  return convertContent(part, activityType, capabilities);
}
