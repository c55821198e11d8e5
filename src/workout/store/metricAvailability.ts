import { ACTIVITY_DEFINITIONS } from '../model/activities';
import type { ActivityType } from '../model/activity';
import { isMultisport } from '../model/legs';
import type { MetricKind, TotalMetricKind } from '../model/metric';
import { METRIC_KINDS, TOTAL_METRIC_KINDS } from '../model/metrics';
import type { WorkoutContent } from '../model/workout';
import type { StoreCapabilities } from './healthStore';

function isKindAllowed(kind: MetricKind, activityType: ActivityType): boolean {
  return ACTIVITY_DEFINITIONS[activityType].metricKinds.includes(kind);
}

/** True when the activity has this metric and the store can hold it. */
export function isKindEditable(
  kind: MetricKind,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): boolean {
  return (
    isKindAllowed(kind, activityType) && capabilities.getMetricStorage(activityType, kind) !== null
  );
}

/** A triathlon takes the metrics of its sports too, although it has no fields for them. */
export function isKindImportable(
  kind: MetricKind,
  content: WorkoutContent,
  capabilities: StoreCapabilities,
): boolean {
  return isMultisport(content)
    ? capabilities.getMetricStorage(content.activityType, kind) !== null
    : isKindEditable(kind, content.activityType, capabilities);
}

/** Returns the metrics of the activity that have no field because the store would drop them. */
export function listUnstorableKinds(
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): MetricKind[] {
  return METRIC_KINDS.filter(
    (kind) =>
      isKindAllowed(kind, activityType) && !isKindEditable(kind, activityType, capabilities),
  );
}

/** Returns the totals of 0 that the store drops, because it holds only positive counts of them. */
export function listUnstorableZeros(
  { activityType, totals }: WorkoutContent,
  capabilities: StoreCapabilities,
): TotalMetricKind[] {
  return TOTAL_METRIC_KINDS.filter(
    (kind) =>
      totals[kind] === 0 &&
      capabilities.integerKinds.includes(kind) &&
      isKindEditable(kind, activityType, capabilities),
  );
}

/** True when the store holds `kind` for `toType`, with the meaning that it has for `fromType`. */
export function isKindCompatible(
  kind: MetricKind,
  fromType: ActivityType,
  toType: ActivityType,
  capabilities: StoreCapabilities,
): boolean {
  if (capabilities.getMetricStorage(toType, kind) === null) return false;
  const hasSameCadenceBasis =
    ACTIVITY_DEFINITIONS[fromType].cadenceBasis === ACTIVITY_DEFINITIONS[toType].cadenceBasis;
  return kind !== 'cadence' || hasSameCadenceBasis;
}

/** True when a value of `kind` survives a change of type. So does data that never had a field. */
export function isKindTransferable(
  kind: MetricKind,
  fromType: ActivityType,
  toType: ActivityType,
  capabilities: StoreCapabilities,
): boolean {
  if (fromType === toType) return true;
  if (!isKindCompatible(kind, fromType, toType, capabilities)) return false;
  return isKindAllowed(kind, toType) || !isKindAllowed(kind, fromType);
}

export function isCadenceStoredAsSteps(
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): boolean {
  return capabilities.getMetricStorage(activityType, 'cadence') === 'steps';
}
