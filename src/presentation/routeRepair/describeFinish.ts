import { MIN_REMAINDER_M } from '@/editor/routeRepair/course';
import type { FinishError } from '@/editor/routeRepair/planFinish';
import type { DisplayFormat } from '@/types/settings';
import { parseElapsedTime } from '@/utils/inputParsing';
import { formatElapsedTime } from '@/utils/numberFormat';
import { getFullRange } from '@/workout/edits/outsideData';
import type { RedrawnSection } from '@/workout/edits/section/redrawSection';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import type { CourseRemainder, RouteEdge } from '@/workout/route/courseRemainders';
import { getSamples } from '@/workout/series/contentSeries';
import { createValueReader } from '@/workout/series/valueAtTime';
import { getInputErrorTexts, type ParsedText } from '../format/inputErrors';
import {
  formatMetric,
  formatMetricText,
  formatPaceOrSpeed,
  joinMeasurement,
  type Measurement,
} from '../format/metricFormat';
import { joinWithDots } from '../format/textFormat';

export interface FinishPart {
  label: string;
  description: string;
  distance: Measurement;
  /** "37:30 · 6:09 /km". */
  timeAndPace: string;
}

export function describeFinishError(error: FinishError, content: WorkoutContent): string {
  switch (error) {
    case 'noActiveTime': {
      const recordedMs = getActiveMs({ ...content, ...getFullRange(content) });
      return `Enter your time for the whole route, more than the ${formatElapsedTime(recordedMs / 1000)} recorded.`;
    }
    case 'tooFast':
      return 'That leaves too little time for the added part.';
    case 'tooLong':
      return 'A workout can last up to 48 hours.';
    case 'endInFuture':
      return 'That would end the workout in the future.';
  }
}

/** Returns why a course whose likeliest part is `remainder` adds nothing, or null if it does. */
export function describeCourseProblem(
  remainder: CourseRemainder | undefined,
  edge: RouteEdge,
): string | null {
  if (!remainder)
    return `That route doesn’t pass the ${edge} of your recording. Choose another, or draw the missing part.`;
  return remainder.lengthM < MIN_REMAINDER_M
    ? `Your recording already reaches the ${edge} of that route.`
    : null;
}

/** Returns the recorded part and the added one. `totalM` is the distance of both. */
export function listFinishParts(
  { content, range, lengthM, isPaceRecorded }: RedrawnSection,
  totalM: number,
  format: DisplayFormat,
): [FinishPart, FinishPart] {
  const { activityType, pauses } = content;
  const createPart = (
    label: string,
    description: string,
    distanceM: number,
    activeMs: number,
  ): FinishPart => {
    const pace = formatPaceOrSpeed(distanceM, activeMs / 1000, activityType, format);
    return {
      label,
      description,
      distance: formatMetric('distance', distanceM, activityType, format),
      timeAndPace: joinWithDots([
        formatElapsedTime(activeMs / 1000),
        pace && joinMeasurement(pace),
      ]),
    };
  };
  const addedMs = getActiveMs({ ...range, pauses });
  const getHeartRate = createValueReader(getSamples(content, 'heartRate'), 0);
  const lacksHeartRate =
    content.series.heartRate && getHeartRate((range.startMs + range.endMs) / 2) === null;
  const paceText = isPaceRecorded ? 'Recorded pace' : 'Even pace';
  return [
    createPart(
      'Recorded',
      'Stays exactly as it is',
      totalM - lengthM,
      getActiveMs(content) - addedMs,
    ),
    createPart('Added', lacksHeartRate ? `${paceText}, no heart rate` : paceText, lengthM, addedMs),
  ];
}

export function describeRemainder(
  { lengthM, meetingDistanceM }: CourseRemainder,
  { activityType }: WorkoutContent,
  format: DisplayFormat,
): { label: string; description: string } {
  const formatDistance = (distanceM: number): string =>
    formatMetricText('distance', distanceM, activityType, format);
  return {
    label: `Add ${formatDistance(lengthM)}`,
    description: `Meets your route at ${formatDistance(meetingDistanceM)}`,
  };
}

/** Returns milliseconds. Empty text is valid, and has no value. */
export function parseFinishTime(text: string, format: DisplayFormat): ParsedText {
  const { value, error } = parseElapsedTime(text);
  return {
    value: value === null ? null : value * 1000,
    error: error && getInputErrorTexts(format)[error],
  };
}
