import type { DraftHistory } from '@/editor/draft/draft';
import type { RouteOrigin } from '@/editor/draft/routeEdit';
import type { DisplayFormat } from '@/types/settings';
import type { TimeRange, TimeZoneId } from '@/types/time';
import type { ActivityType } from '@/workout/model/activity';
import type { MetricKind } from '@/workout/model/metric';
import type { UnreadableReason, WorkoutPart, WorkoutRecord } from '@/workout/model/workout';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { listUnstorableKinds } from '@/workout/store/metricAvailability';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';
import { formatCalendarDate, formatClockTime, formatTimeZone } from '../format/dateFormat';
import { joinMeasurement } from '../format/metricFormat';
import { formatPartNames } from '../format/textFormat';
import { STORE_TEXTS } from '../store/storeTexts';
import type { FieldView } from './describeForm';

const NO_VALUE_TEXT = 'empty';
/** The reason that is quickest to resolve comes first. */
const REASON_PRIORITY: readonly UnreadableReason[] = ['consentRequired', 'failed', 'accessDenied'];

type PickerId = 'activity' | 'start' | 'end' | 'timeZone';

/** "9.21 km", or "150 / 178" for two fields of one row. Undefined if none of `fields` changed. */
export function formatPreviousTexts(fields: readonly FieldView[], unit = ''): string | undefined {
  const texts = fields
    .map((field) => field.previousText)
    .filter((text) => text !== null)
    .map((text) => (text === '' ? NO_VALUE_TEXT : joinMeasurement({ value: text, unit })));
  return texts.length > 0 ? texts.join(' / ') : undefined;
}

/** Names the date only when it is not the date of `currentMs`. */
function formatPreviousTime(
  previousMs: number,
  currentMs: number,
  timeZone: TimeZoneId,
  format: DisplayFormat,
): string {
  const dateText = formatCalendarDate(previousMs, timeZone, format);
  const timeText = formatClockTime(previousMs, timeZone, format);
  const isSameDate = dateText === formatCalendarDate(currentMs, timeZone, format);
  return isSameDate ? timeText : `${dateText}, ${timeText}`;
}

/** Returns the baseline's text for each changed picker. An end that moved with the start has none. */
export function formatPreviousPickerValues(
  { baseline, draft }: DraftHistory,
  { startMs, endMs }: TimeRange,
  format: DisplayFormat,
): Partial<Record<PickerId, string>> {
  if (draft.originals.length === 0) return {};
  const { activityType, timeZone } = draft.content;
  const previous = baseline.content;
  const previousEndMs = startMs + previous.endMs - previous.startMs;
  const texts: Partial<Record<PickerId, string>> = {};
  if (activityType !== previous.activityType) {
    texts.activity = ACTIVITY_APPEARANCE[previous.activityType].label;
  }
  if (startMs !== previous.startMs) {
    texts.start = formatPreviousTime(previous.startMs, startMs, timeZone, format);
  }
  if (endMs !== previousEndMs) {
    texts.end = formatPreviousTime(previousEndMs, endMs, timeZone, format);
  }
  if (timeZone !== previous.timeZone) texts.timeZone = formatTimeZone(startMs, previous.timeZone);
  return texts;
}

export function formatPreviousEffort({ baseline, draft }: DraftHistory): string | undefined {
  const { effortScore } = baseline.content;
  if (draft.originals.length === 0 || draft.content.effortScore === effortScore) return undefined;
  return String(effortScore ?? NO_VALUE_TEXT);
}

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
  return `Not shown, because ${storeName} on this phone can’t store ${kinds.length > 1 ? 'them' : 'it'} for this activity: ${formatPartNames(kinds)}.`;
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
