import type { DisplayFormat } from '@/types/settings';
import type { Task } from '@/utils/task';
import {
  hasMergedPart,
  listSelectableParts,
  type CombineSide,
  type RecordingPair,
} from '@/workout/edits/combine/combineSources';
import type { MergedPart } from '@/workout/edits/mergeParts';
import { isPoolLength } from '@/workout/model/laps';
import { countLaps } from '@/workout/model/markedLaps';
import type { MetricKind } from '@/workout/model/metric';
import type { WorkoutContent } from '@/workout/model/workout';
import { isSeriesKind } from '@/workout/model/workoutParts';
import { computeRouteLength } from '@/workout/route/routeLength';
import { computeWorkoutStats } from '@/workout/series/seriesStats';
import { formatMetricText } from '../format/metricFormat';
import { formatCount } from '../format/textFormat';
import { METRIC_APPEARANCE } from '../metricAppearance';

/** One part, with what each side has of it. A null text means that the side lacks the part. */
export interface CombineRow {
  part: MergedPart;
  label: string;
  texts: Record<CombineSide, string | null>;
}

function getPartLabel(part: MergedPart): string {
  if (part === 'route') return 'Route';
  if (part === 'elevation') return 'Elevation';
  return part === 'laps' ? 'Laps' : METRIC_APPEARANCE[part].label;
}

function formatLengthOrLapCount(content: WorkoutContent, format: DisplayFormat): string {
  const lengthCount = content.laps.filter(isPoolLength).length;
  return lengthCount > 0
    ? formatCount(lengthCount, 'length', format)
    : formatCount(countLaps(content), 'lap', format);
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
