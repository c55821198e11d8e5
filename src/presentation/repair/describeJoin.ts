import type { DisplayFormat } from '@/types/settings';
import type { TimeRange } from '@/types/time';
import { formatElapsedTime } from '@/utils/numberFormat';
import { listDroppedKinds } from '@/workout/edits/changeActivity';
import { isJoinedAsLeg, markLeg } from '@/workout/edits/convertToLeg';
import { getGapMs, type JoinError } from '@/workout/edits/joinCandidates';
import { joinPassthrough } from '@/workout/edits/joinDetails';
import { hasTotalOrRate } from '@/workout/edits/joinMetrics';
import type { ActivityType } from '@/workout/model/activity';
import { isMultisport } from '@/workout/model/legs';
import type { MetricKind } from '@/workout/model/metric';
import { METRIC_KINDS, SERIES_METRIC_KINDS, TOTAL_METRIC_KINDS } from '@/workout/model/metrics';
import type {
  WorkoutContent,
  WorkoutPart,
  WorkoutRecord,
  WorkoutSummary,
} from '@/workout/model/workout';
import { hasRecording } from '@/workout/series/contentSeries';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';
import { formatClockRange } from '../format/dateFormat';
import { listHeadlineTexts } from '../format/headlineStats';
import { formatPartNames, joinWithDots } from '../format/textFormat';
import { getActivityLabel } from '../workoutName';

/** The other metrics of a triathlon belong to one sport, so each leg lacks some. */
const KINDS_OF_EVERY_LEG: readonly MetricKind[] = [
  'heartRate',
  'distance',
  'energy',
  'restingEnergy',
  'elevation',
];

/** "Running, 9:51–10:18" and "5.20 km · 27:44 · Apple Watch". */
export function describeJoinCandidate(
  summary: WorkoutSummary,
  format: DisplayFormat,
): { label: string; description: string } {
  const { timeZone, sourceName } = summary;
  const statTexts = listHeadlineTexts(summary, format);
  return {
    label: `${getActivityLabel(summary)}, ${formatClockRange(summary, timeZone, format)}`,
    description: joinWithDots([...statTexts.slice(0, 2), sourceName]),
  };
}

/** Returns whole seconds, which are negative for an overlap. */
export function getGapSec(base: TimeRange, other: TimeRange): number {
  return Math.round(getGapMs(base, other) / 1000);
}

export function describeJoinGap(base: TimeRange, other: TimeRange): string {
  const gapSec = getGapSec(base, other);
  if (gapSec === 0) return 'One starts just as the other ends.';
  return gapSec > 0
    ? `The gap of ${formatElapsedTime(gapSec)} becomes a pause and adds no distance.`
    : `They overlap for ${formatElapsedTime(-gapSec)}. That time counts only once.`;
}

/** Returns null when all of the other workout was read. */
export function describeUnreadableJoinParts({ unreadableParts }: WorkoutRecord): string | null {
  const parts = Object.keys(unreadableParts) as WorkoutPart[];
  if (parts.length === 0) return null;
  return `The other workout’s ${formatPartNames(parts)} couldn’t be read and will be missing.`;
}

/** Names the totals and recordings that only one workout has, apart from `ignoredKinds`. */
function listOneSidedWarnings(
  base: WorkoutContent,
  other: WorkoutContent,
  ignoredKinds: readonly string[],
): string[] {
  const formatKinds = (kinds: readonly MetricKind[]): string =>
    formatPartNames(kinds.filter((kind) => !ignoredKinds.includes(kind)));
  const totalNames = formatKinds(
    TOTAL_METRIC_KINDS.filter(
      (kind) =>
        (base.totals[kind] || other.totals[kind]) &&
        hasTotalOrRate(base, kind) !== hasTotalOrRate(other, kind),
    ),
  );
  const recordingNames = formatKinds(
    SERIES_METRIC_KINDS.filter(
      (kind) =>
        hasRecording(base, kind) !== hasRecording(other, kind) &&
        [base, other].every(({ summaryStats }) => !summaryStats[kind]?.avg),
    ),
  );
  return [
    totalNames && `Only one part has ${totalNames}, so the total counts that part alone.`,
    recordingNames &&
      `Only one part recorded ${recordingNames}, so the figures are that part’s alone.`,
  ].filter(Boolean);
}

/** Returns null when `content` loses nothing as a part of an `activityType` beside `other`. */
export function describeConversionLoss(
  content: WorkoutContent,
  other: WorkoutContent,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): string | null {
  const part = isJoinedAsLeg(other, activityType)
    ? markLeg(content, activityType, capabilities)
    : content;
  const names = formatPartNames(listDroppedKinds(part, activityType, capabilities));
  const { noun } = ACTIVITY_APPEARANCE[content.activityType];
  return names ? `The ${noun}’s ${names} can’t carry over and will be removed.` : null;
}

/** Names everything that a join drops, or that covers only one of its parts. */
export function listJoinWarnings(
  base: WorkoutContent,
  { content: other, unreadableParts }: WorkoutRecord,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): string[] {
  const [keptPart, convertedPart] =
    base.activityType === activityType ? [base, other] : [other, base];
  const ignoredKinds = isMultisport(keptPart)
    ? METRIC_KINDS.filter((kind) => !KINDS_OF_EVERY_LEG.includes(kind))
    : listDroppedKinds(convertedPart, activityType, capabilities);
  const warnings = listOneSidedWarnings(base, other, [
    ...ignoredKinds,
    ...Object.keys(unreadableParts),
  ]);
  const droppedText = describeConversionLoss(convertedPart, keptPart, activityType, capabilities);
  if (droppedText !== null) warnings.unshift(droppedText);
  const passthrough = joinPassthrough(base, other);
  if (Object.entries(other.passthrough).some(([key, value]) => passthrough[key] !== value)) {
    warnings.push('Details such as the weather come from the workout you’re editing.');
  }
  return warnings;
}

export const JOIN_ERROR_TEXTS: Record<JoinError, string> = {
  simultaneous: 'Two recordings of the same time can’t be joined. Combine takes the best of both.',
  tooLong: 'Together they would last more than 48 hours.',
};
