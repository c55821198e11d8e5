import type { RouteOrigin } from '@/editor/draft/draft';
import type { FieldId } from '@/editor/form/draftForm';
import { getFieldKind } from '@/editor/form/fields';
import type { DisplayFormat } from '@/types/settings';
import { formatElapsedTime } from '@/utils/numberFormat';
import { getOutsideDataMs } from '@/workout/edits/outsideData';
import type { ActivityType } from '@/workout/model/activity';
import type { MetricKind, TotalMetricKind } from '@/workout/model/metric';
import { getActiveMs } from '@/workout/model/timeline';
import type {
  UnreadableReason,
  WorkoutContent,
  WorkoutPart,
  WorkoutRecord,
} from '@/workout/model/workout';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { listUnstorableKinds } from '@/workout/store/metricAvailability';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';
import { formatMetric, getPaceOrSpeedLabel } from '../format/metricFormat';
import { formatPartNames, formatWordList, getPartName } from '../format/textFormat';
import { METRIC_APPEARANCE } from '../metricAppearance';
import { STORE_TEXTS } from '../store/storeTexts';
/** The reason that is quickest to resolve comes first. */
const REASON_PRIORITY: readonly UnreadableReason[] = ['consentRequired', 'failed', 'accessDenied'];

export function describeDroppedKinds(droppedKinds: readonly MetricKind[]): string {
  return `Your ${formatPartNames(droppedKinds)} can’t carry over and will be removed.`;
}

export function describeUnstorableKinds(
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): string | null {
  const kinds = listUnstorableKinds(activityType, capabilities);
  if (kinds.length === 0) return null;
  const { storeName } = STORE_TEXTS[capabilities.platform];
  // The average speed follows from the distance, and has a field in any store.
  const names = kinds.map((kind) => (kind === 'speed' ? 'maximum speed' : getPartName(kind)));
  return `Not shown, because ${storeName} on this phone can’t store ${kinds.length > 1 ? 'them' : 'it'} for this activity: ${formatWordList(names)}.`;
}

/** Returns null if nothing is missing. A route that a file replaced is not missing. */
export function describeUnreadableParts(
  { unreadableParts }: WorkoutRecord,
  routeOrigin: RouteOrigin,
  storeName: string,
): { message: string; reason: UnreadableReason } | null {
  const parts = (Object.keys(unreadableParts) as WorkoutPart[]).filter(
    (part) => part !== 'route' || routeOrigin !== 'gpx',
  );
  const reasons = parts.map((part) => unreadableParts[part]);
  const reason = REASON_PRIORITY.find((candidate) => reasons.includes(candidate));
  if (!reason) return null;
  const cause = reasons.includes('failed')
    ? `The ${formatPartNames(parts)} couldn’t be read`
    : `${storeName} isn’t sharing the ${formatPartNames(parts)}`;
  return {
    message: `${cause}, so your copy won’t have ${parts.length > 1 ? 'them' : 'it'}.`,
    reason,
  };
}

export function getFieldLabel(fieldId: FieldId, activityType: ActivityType): string {
  if (fieldId === 'duration') return 'Duration';
  if (fieldId === 'pace') return getPaceOrSpeedLabel(activityType);
  const kind = getFieldKind(fieldId);
  if (kind === fieldId) return METRIC_APPEARANCE[kind].label;
  return `${fieldId.endsWith('.avg') ? 'Average' : 'Maximum'} ${getPartName(kind)}`;
}

/** "50.00 km and 45,000 kcal in 30:00 would beat the world’s best." */
export function describeImplausibleTotals(
  workout: WorkoutContent,
  kinds: readonly TotalMetricKind[],
  format: DisplayFormat,
): string {
  const texts = kinds.map((kind) => {
    const { value, unit } = formatMetric(
      kind,
      workout.totals[kind] ?? 0,
      workout.activityType,
      format,
    );
    return `${value} ${unit || getPartName(kind)}${kind === 'elevation' ? ' of climbing' : ''}`;
  });
  const timeText = formatElapsedTime(getActiveMs(workout) / 1000);
  const { noun } = ACTIVITY_APPEARANCE[workout.activityType];
  return `${formatWordList(texts)} in ${timeText} is more than anyone manages in a ${noun}. Check the numbers and the duration.`;
}

/** Returns null unless a part of the recording lies outside the workout's times. */
export function describeOutsideData(content: WorkoutContent): string | null {
  const outsideMs = getOutsideDataMs(content);
  if (outsideMs === 0) return null;
  return `${formatElapsedTime(outsideMs / 1000)} of the recording lies outside this workout’s start and end.`;
}
