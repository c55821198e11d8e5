import type { OfferKey, TrackOffers } from '@/editor/trackImport/importOptions';
import type { ImportedTrack } from '@/formats/track';
import type { DisplayFormat } from '@/types/settings';
import { formatElapsedTime } from '@/utils/numberFormat';
import type { SampledMetricKind } from '@/workout/model/metric';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';
import { formatCalendarDate, formatClockRange } from '../format/dateFormat';
import { formatMetric, joinMeasurement } from '../format/metricFormat';
import { formatCount, formatPartNames, joinWithDots } from '../format/textFormat';
import { METRIC_APPEARANCE } from '../metricAppearance';

type ValuesByKind<Value> = Partial<Record<SampledMetricKind, Value>>;

interface OfferText {
  label: string;
  description: string;
}

function describeReplacement(newText: string, oldText: string | false): string {
  return oldText ? `${newText}, replaces ${oldText}` : newText;
}

function describeMetric(
  kind: SampledMetricKind,
  offers: TrackOffers,
  content: WorkoutContent,
  format: DisplayFormat,
): string {
  const formatValue = (value: number): string =>
    joinMeasurement(formatMetric(kind, value, offers.track.activityType, format));
  const stats: ValuesByKind<{ avg: number }> = offers.stats;
  if (stats[kind]) {
    return describeReplacement(
      `Average ${formatValue(stats[kind].avg)}`,
      kind in content.series && 'your recording',
    );
  }
  const newTotals: ValuesByKind<number> = offers.track.totals;
  const oldTotals: ValuesByKind<number> = content.totals;
  const oldTotal = oldTotals[kind];
  return describeReplacement(
    formatValue(newTotals[kind] ?? 0),
    oldTotal !== undefined && formatValue(oldTotal),
  );
}

function describeTimes(track: ImportedTrack, format: DisplayFormat): string {
  const dateText = formatCalendarDate(track.startMs, track.timeZone, format, 'full');
  return `${dateText}, ${formatClockRange(track, track.timeZone, format)}`;
}

function describeActivity({ track, fileActivityType, droppedKinds }: TrackOffers): string {
  const { label } = ACTIVITY_APPEARANCE[fileActivityType ?? track.activityType];
  if (droppedKinds.length === 0) return label;
  return `${label}, removes your ${formatPartNames(droppedKinds)}`;
}

export function describeOffer(
  key: OfferKey,
  offers: TrackOffers,
  content: WorkoutContent,
  format: DisplayFormat,
): OfferText {
  const { track } = offers;
  const describeCounts = (newCount: number, oldCount: number, noun: string): string =>
    describeReplacement(
      formatCount(newCount, noun, format),
      oldCount > 0 && formatCount(oldCount, noun, format),
    );

  switch (key) {
    case 'route':
      return {
        label: 'Route',
        description: describeCounts(track.route.length, content.route.length, 'point'),
      };
    case 'laps':
      return {
        label: 'Laps',
        description: describeCounts(track.laps.length, content.laps.length, 'lap'),
      };
    case 'activityType':
      return {
        label: 'Activity',
        description: describeActivity(offers),
      };
    case 'times':
      return track.timing === 'real'
        ? {
            label: 'Start and end',
            description: describeTimes(
              { ...track, timeZone: track.timeZone ?? content.timeZone },
              format,
            ),
          }
        : { label: 'Duration', description: formatElapsedTime(getActiveMs(track) / 1000) };
    default:
      return {
        label: METRIC_APPEARANCE[key].label,
        description: describeMetric(key, offers, content, format),
      };
  }
}

/** Tells apart the workouts of a file that holds several. */
export function describeTrackChoice(track: ImportedTrack, format: DisplayFormat): OfferText {
  const { activityType, totals, timing } = track;
  const distance = totals.distance
    ? formatMetric('distance', totals.distance, activityType ?? 'other', format)
    : null;
  return {
    label: joinWithDots([
      activityType ? ACTIVITY_APPEARANCE[activityType].label : 'Workout',
      distance && joinMeasurement(distance),
    ]),
    description: timing === 'real' ? describeTimes(track, format) : 'No date',
  };
}

/** "3,138 points · 1 pause · 2 points had no position". */
export function describeTrackContents(track: ImportedTrack, format: DisplayFormat): string {
  const { route, pauses, unpositionedPointCount, droppedSampleCount } = track;
  return joinWithDots([
    route.length > 0 ? formatCount(route.length, 'point', format) : 'No route',
    pauses.length > 0 && formatCount(pauses.length, 'pause', format),
    route.length > 0 &&
      unpositionedPointCount > 0 &&
      `${formatCount(unpositionedPointCount, 'point', format)} had no position`,
    droppedSampleCount > 0 &&
      `${formatCount(droppedSampleCount, 'impossible value', format)} left out`,
  ]);
}

/** Returns what the athlete should know before using the track. */
export function listTrackNotes({ track, fileActivityType, unusableKinds }: TrackOffers): string[] {
  const { label } = ACTIVITY_APPEARANCE[track.activityType];
  const unusableText = formatPartNames(unusableKinds);
  return [
    track.isTruncated &&
      'This file was cut short, as after a dead battery. Here is all that it holds.',
    track.isRoutePartial &&
      'The route covers only part of this workout. The totals are the device’s own.',
    track.timing === 'absent' &&
      'This file has no times. Its route is spread evenly over the duration you enter.',
    fileActivityType === null &&
      'cadence' in track.series &&
      `This file names no activity, so it’s read as “${label}”. If that’s wrong, choose the activity first, then import it again.`,
    unusableKinds.length > 0 && `Can’t be saved with this activity on this phone: ${unusableText}.`,
  ].filter((note) => note !== false);
}

/** "Use route and 3 values". */
export function describeSelection(
  hasRoute: boolean,
  acceptedKeys: readonly OfferKey[],
  format: DisplayFormat,
): string {
  const valueCount = acceptedKeys.filter((key) => key !== 'route').length;
  const valuesText = formatCount(valueCount, 'value', format);
  if (!hasRoute) return valueCount > 0 ? `Use ${valuesText}` : 'Nothing selected';
  return valueCount > 0 ? `Use route and ${valuesText}` : 'Use route';
}
