import type { ImportOptions } from '@/editor/trackImport/importOptions';
import type { ImportKey } from '@/editor/trackImport/trackContent';
import type { ImportedTrack } from '@/formats/track';
import type { DisplayFormat } from '@/types/settings';
import { formatElapsedTime } from '@/utils/numberFormat';
import { isPoolLength } from '@/workout/model/laps';
import { listLapsAndRests } from '@/workout/model/markedLaps';
import type { SampledMetricKind } from '@/workout/model/metric';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { listTextFaults } from '@/workout/model/workoutTexts';
import { describeLongGaps, TEXT_FAULT_MESSAGES } from '../files/trackFileTexts';
import { formatDateAndClockRange } from '../format/dateFormat';
import { formatMetricText } from '../format/metricFormat';
import { formatCount, formatPartNames, formatWordList, joinWithDots } from '../format/textFormat';
import { METRIC_APPEARANCE } from '../metricAppearance';
import { getActivityLabel, getWorkoutKind } from '../workoutName';

type ValuesByKind<Value> = Partial<Record<SampledMetricKind, Value>>;

interface OptionText {
  label: string;
  description: string;
}

function describeReplacement(newText: string, oldText: string | false): string {
  return oldText ? `${newText}, replaces ${oldText}` : newText;
}

function describeMetric(
  kind: SampledMetricKind,
  options: ImportOptions,
  content: WorkoutContent,
  format: DisplayFormat,
): string {
  const formatValue = (value: number): string =>
    formatMetricText(kind, value, options.track.activityType, format);
  const stats: ValuesByKind<{ avg: number }> = options.stats;
  if (stats[kind]) {
    return describeReplacement(
      `Average ${formatValue(stats[kind].avg)}`,
      kind in content.series && (options.isPartial ? 'that part' : 'your recording'),
    );
  }
  const newTotals: ValuesByKind<number> = options.track.totals;
  const oldTotals: ValuesByKind<number> = content.totals;
  const oldTotal = oldTotals[kind];
  return describeReplacement(
    formatValue(newTotals[kind] ?? 0),
    oldTotal !== undefined && (options.isPartial ? 'that part' : formatValue(oldTotal)),
  );
}

function describeActivity({ track, fileActivityType, droppedKinds }: ImportOptions): string {
  const activityType = fileActivityType ?? track.activityType;
  const label = getActivityLabel(getWorkoutKind({ ...track, activityType }));
  if (droppedKinds.length === 0) return label;
  return `${label}, removes your ${formatPartNames(droppedKinds)}`;
}

/** "6 laps", or "4 laps, 3 rests and 102 lengths" for a pool swim. */
export function formatLapCount(content: WorkoutContent, format: DisplayFormat): string {
  const laps = [...listLapsAndRests(content), ...content.laps.filter(isPoolLength)];
  const texts = (['lap', 'rest', 'length'] as const).flatMap((kind) => {
    const count = laps.filter((lap) => lap.kind === kind).length;
    return count > 0 ? formatCount(count, kind, format) : [];
  });
  return formatWordList(texts);
}

export function describeOption(
  key: ImportKey,
  options: ImportOptions,
  content: WorkoutContent,
  format: DisplayFormat,
): OptionText {
  const { track } = options;
  switch (key) {
    case 'route':
      return {
        label: 'Route',
        description: options.isPartial ? 'Replaces that part' : 'Replaces your route',
      };
    case 'laps':
      return {
        label: 'Laps',
        description: describeReplacement(
          formatLapCount(track, format),
          formatLapCount(content, format),
        ),
      };
    case 'activityType':
      return {
        label: 'Activity',
        description: describeActivity(options),
      };
    case 'times':
      return track.timing === 'real'
        ? {
            label: 'Start and end',
            description: formatDateAndClockRange(track, track.timeZone ?? content.timeZone, format),
          }
        : { label: 'Duration', description: formatElapsedTime(getActiveMs(track) / 1000) };
    default:
      return {
        label: METRIC_APPEARANCE[key].label,
        description: describeMetric(key, options, content, format),
      };
  }
}

/** Tells apart the workouts of a file that holds several. */
export function describeTrackChoice(track: ImportedTrack, format: DisplayFormat): OptionText {
  const { activityType, totals, timing } = track;
  const distanceText = totals.distance
    ? formatMetricText('distance', totals.distance, activityType ?? 'other', format)
    : null;
  return {
    label: joinWithDots([
      activityType ? getActivityLabel(getWorkoutKind({ ...track, activityType })) : 'Workout',
      distanceText,
    ]),
    description:
      timing === 'real' ? formatDateAndClockRange(track, track.timeZone, format) : 'No date',
  };
}

/** "GPS route · 1 pause · 2 readings without GPS". */
export function describeTrackContents(track: ImportedTrack, format: DisplayFormat): string {
  const { route, pauses, unpositionedPointCount, droppedSampleCount } = track;
  return joinWithDots([
    route.length > 0 ? 'GPS route' : 'No route',
    pauses.length > 0 && formatCount(pauses.length, 'pause', format),
    route.length > 0 &&
      unpositionedPointCount > 0 &&
      `${formatCount(unpositionedPointCount, 'reading', format)} without GPS`,
    droppedSampleCount > 0 &&
      `${formatCount(droppedSampleCount, 'impossible value', format)} left out`,
  ]);
}

export function describeUnusableKinds(kinds: readonly SampledMetricKind[]): string {
  return `Can’t be saved with this activity on this phone: ${formatPartNames(kinds)}.`;
}

/** Returns what the athlete should know before using the track. */
export function listTrackNotes({
  track,
  isPartial,
  longGapsMs,
  hasSameRoute,
  unusableKinds,
}: ImportOptions): string[] {
  return [
    track.isTruncated &&
      'This file was cut short, as after a dead battery. Here is all that it holds.',
    track.isRoutePartial &&
      'The route covers only part of this workout. The totals are the device’s own.',
    track.timing === 'absent' &&
      'This file has no times. Its route is spread evenly over the duration you enter.',
    longGapsMs > 0 && describeLongGaps(longGapsMs),
    ...listTextFaults(track).map((fault) => TEXT_FAULT_MESSAGES[fault]),
    isPartial && 'This file lacks some of your recording, so it replaces only the time it covers.',
    hasSameRoute && 'This workout already has the route of this file.',
    unusableKinds.length > 0 && describeUnusableKinds(unusableKinds),
  ].filter((note) => note !== false);
}
