import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import type { ImportedTrack } from '@/formats/track';
import type { DisplayFormat } from '@/types/settings';
import { parseDecimal } from '@/utils/inputParsing';
import type { Task } from '@/utils/task';
import type { ClockMatch } from '@/workout/detectors/findClockOffset';
import type { CombineError } from '@/workout/edits/combine/alignRecordings';
import {
  hasMergedPart,
  listSelectableParts,
  type CombineSide,
  type RecordingPair,
} from '@/workout/edits/combine/combineSources';
import type { MergedPart } from '@/workout/edits/mergeParts';
import { isLapOrRest, isPoolLength } from '@/workout/model/laps';
import type { MetricKind } from '@/workout/model/metric';
import type { WorkoutContent } from '@/workout/model/workout';
import { isSeriesKind } from '@/workout/model/workoutParts';
import { computeRouteLength } from '@/workout/route/routeLength';
import { areRoutesApart } from '@/workout/route/routeSeparation';
import { computeWorkoutStats } from '@/workout/series/seriesStats';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { formatDateAndClockRange } from '../format/dateFormat';
import { checkInputRange, type ParsedText } from '../format/inputErrors';
import { formatMetricText } from '../format/metricFormat';
import { formatCount, formatPartNames } from '../format/textFormat';
import { METRIC_APPEARANCE } from '../metricAppearance';
import { describeConversionLoss, JOIN_ERROR_TEXTS } from './describeJoin';

const MAX_CLOCK_OFFSET_SEC = 3600;

/** One part, with what each side has of it. A null text means that the side lacks the part. */
export interface CombineRow {
  part: MergedPart;
  label: string;
  texts: Record<CombineSide, string | null>;
}

/** The candidate names of a recording, the most specific first: its device, and its app or file. */
export type RecordingNames = readonly (string | null | undefined)[];

/** Returns the first names that tell the two recordings apart. */
export function getRecordingNames(
  baseNames: RecordingNames,
  otherNames: RecordingNames,
): Record<CombineSide, string> {
  return {
    base: baseNames.find((name) => name && !otherNames.includes(name)) ?? 'This workout',
    other: otherNames.find((name) => name && !baseNames.includes(name)) ?? 'The other',
  };
}

function getPartLabel(part: MergedPart): string {
  if (part === 'route') return 'Route';
  if (part === 'elevation') return 'Elevation';
  return part === 'laps' ? 'Laps' : METRIC_APPEARANCE[part].label;
}

function formatLengthOrLapCount({ laps }: WorkoutContent, format: DisplayFormat): string {
  const lengthCount = laps.filter(isPoolLength).length;
  return lengthCount > 0
    ? formatCount(lengthCount, 'length', format)
    : formatCount(laps.filter(isLapOrRest).length, 'lap', format);
}

/** A series is given by its average, and a route by the distance that comes with it. */
function* listPartTexts(
  content: WorkoutContent,
  parts: readonly MergedPart[],
  format: DisplayFormat,
): Task<(string | null)[]> {
  const { activityType, totals, summaryStats } = content;
  const stats = yield* computeWorkoutStats(content);
  const routeM =
    (!parts.includes('distance') && totals.distance) || (yield* computeRouteLength(content));
  const formatValue = (kind: MetricKind, value?: number | null): string =>
    formatMetricText(kind, value ?? 0, activityType, format);
  return parts.map((part) => {
    if (!hasMergedPart(content, part)) return null;
    if (part === 'laps') return formatLengthOrLapCount(content, format);
    if (part === 'route') return formatValue('distance', routeM);
    return formatValue(
      part,
      isSeriesKind(part) ? (stats[part]?.avg ?? summaryStats[part]?.max) : totals[part],
    );
  });
}

export function* listCombineRows(pair: RecordingPair, format: DisplayFormat): Task<CombineRow[]> {
  const parts = listSelectableParts(pair);
  const baseTexts = yield* listPartTexts(pair.base, parts, format);
  const otherTexts = yield* listPartTexts(pair.other, parts, format);
  return parts.map((part, index) => ({
    part,
    label: getPartLabel(part),
    texts: { base: baseTexts[index], other: otherTexts[index] },
  }));
}

/** "12 s" or "3 min 5 s". */
function formatOffset(offsetMs: number): string {
  const offsetSec = Math.abs(offsetMs) / millisecondsInSecond;
  const [minutes, seconds] = [Math.floor(offsetSec / secondsInMinute), offsetSec % secondsInMinute];
  return [minutes > 0 && `${minutes} min`, seconds > 0 && `${seconds} s`].filter(Boolean).join(' ');
}

/** `offsetMs` is added to the other recording, so it is negative for a clock that was ahead. */
export function describeClocks(
  offsetMs: number,
  match: ClockMatch | null,
  otherName: string,
): { title: string; description: string } {
  const offsetText = `${otherName} was ${formatOffset(offsetMs)} ${offsetMs < 0 ? 'ahead' : 'behind'}`;
  if (offsetMs !== (match?.offsetMs ?? 0)) {
    return {
      title: 'Clocks set by you',
      description: offsetMs === 0 ? 'Both keep their own times' : offsetText,
    };
  }
  if (!match) {
    return {
      title: 'Clocks not checked',
      description: 'Nothing in both recordings lines up, so both keep their own times',
    };
  }
  return {
    title: 'Clocks lined up',
    description: `${offsetMs === 0 ? 'They already agree' : offsetText}, going by the ${formatPartNames(match.parts)}`,
  };
}

export function describeOverlay(summaryName: string): string {
  return `${summaryName} has only totals, so there are no clocks to line up. The workout’s time counts once.`;
}

/** Returns the whole seconds in `text`. */
export function parseClockOffset(text: string, format: DisplayFormat): ParsedText {
  const { value, error } = checkInputRange(
    parseDecimal(text, format),
    { min: 0, max: MAX_CLOCK_OFFSET_SEC },
    `Enter 0 to ${MAX_CLOCK_OFFSET_SEC} seconds.`,
    format,
  );
  return { value: value && Math.round(value), error };
}

export const COMBINE_ERROR_TEXTS: Record<CombineError, string> = {
  noOverlap: 'With the clocks this far apart, the two recordings don’t overlap.',
  tooLong: JOIN_ERROR_TEXTS.tooLong,
};

/** Says why none of the `tracks` of a file can be combined with the workout. */
export function describeUnusableFile(
  tracks: readonly ImportedTrack[],
  format: DisplayFormat,
): { title: string; message: string } {
  const track = tracks.find(({ timing }) => timing === 'real');
  if (!track) {
    return {
      title: 'This file doesn’t say when it was recorded.',
      message:
        'Combine needs a recording of the same time. To use its route, import it in the editor.',
    };
  }
  const timeText = formatDateAndClockRange(track, track.timeZone, format);
  return {
    title: 'This file is from another time.',
    message: `It was recorded on ${timeText}. If this workout’s time is wrong, change its start first.`,
  };
}

/** `aligned` is the `recorded` pair on one clock, and as one activity. */
export function listCombineWarnings(
  recorded: RecordingPair,
  aligned: RecordingPair,
  capabilities: StoreCapabilities,
): string[] {
  const warnings = [recorded.base, recorded.other].flatMap(
    (content) => describeConversionLoss(content, aligned.base.activityType, capabilities) ?? [],
  );
  if (areRoutesApart(aligned.base.route, aligned.other.route)) {
    warnings.push(
      'The two routes are in different places at the same time. Check that this is one workout, and that the clocks are lined up.',
    );
  }
  return warnings;
}
