import type { DisplayFormat } from '@/types/settings';
import type { TimeRange } from '@/types/time';
import { excludeEdgePauses } from '@/workout/edits/edgePauses';
import { getSplitRanges } from '@/workout/edits/splitWorkout';
import type { MetricKind, TotalsByKind } from '@/workout/model/metric';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { listRecordings } from '@/workout/series/contentSeries';
import { keepValue, sliceSamples } from '@/workout/series/samples';
import type { WorkoutStat } from '../detail/workoutStats';
import { describeDroppedKinds } from '../editor/editorTexts';
import { formatClockRange, formatClockTime } from '../format/dateFormat';
import { getHeadlineStats } from '../format/headlineStats';
import { getPaceOrSpeedLabel, joinMeasurement } from '../format/metricFormat';
import { joinWithDots } from '../format/textFormat';
import { getActivityLabel, getWorkoutKind } from '../workoutName';
import type { RepairStats } from './repairStats';

const MAX_STAT_COUNT = 3;

/** Returns the main stats of one part of a split, without those that its activity drops. */
export function listPartStats(
  { activityType, activeSec, totals }: RepairStats,
  droppedKinds: readonly MetricKind[],
  format: DisplayFormat,
): WorkoutStat[] {
  const getTotal = (kind: 'distance' | 'energy'): number | null =>
    droppedKinds.includes(kind) ? null : (totals[kind] ?? null);
  const summary = {
    activityType,
    durationSec: activeSec,
    distanceM: getTotal('distance'),
    energyKcal: getTotal('energy'),
  };
  const pace = getPaceOrSpeedLabel(activityType);
  const labels = { distance: 'Distance', time: 'Time', pace, energy: 'Energy' };
  return getHeadlineStats(summary, format)
    .slice(0, MAX_STAT_COUNT)
    .map((stat) => ({ ...stat, label: labels[stat.kind] }));
}

/** Warns of `droppedKinds`, except those that were recorded only outside the part's `range`. */
export function describePartLoss(
  content: WorkoutContent,
  range: TimeRange,
  partTotals: TotalsByKind,
  droppedKinds: readonly MetricKind[],
): string | null {
  const outsideKinds: MetricKind[] = listRecordings(content)
    .filter(({ kind }) => droppedKinds.includes(kind))
    .filter(({ samples }) => sliceSamples(samples, range, keepValue).length === 0)
    .map(({ kind }) => kind);
  const isInPart = (kind: MetricKind): boolean =>
    kind in content.totals ? kind in partTotals : !outsideKinds.includes(kind);
  const lostKinds = droppedKinds.filter(isInPart);
  return lostKinds.length > 0 ? describeDroppedKinds(lostKinds) : null;
}

/** "10.00 km · 50:00". */
export function formatMainStats(stats: RepairStats, format: DisplayFormat): string {
  const mainStats = listPartStats(stats, [], format).slice(0, 2);
  return joinWithDots(mainStats.map((stat) => joinMeasurement(stat.measurement)));
}

/** Returns null unless `splitMs` lies in a pause. */
export function describeSplitPause(
  content: WorkoutContent,
  splitMs: number,
  format: DisplayFormat,
): string | null {
  const [first, second] = getSplitRanges(content, splitMs).map((range) =>
    excludeEdgePauses(range, content.pauses),
  );
  if (first.endMs >= second.startMs) return null;
  const [endText, startText] = [first.endMs, second.startMs].map((timeMs) =>
    formatClockTime(timeMs, content.timeZone, format),
  );
  return `The pause here is left out: the first part ends at ${endText}, and the second starts at ${startText}.`;
}

/** "First part · Running" and "7:30–7:55 · 5.00 km · 25:00". */
export function describeSplitPart(
  title: string,
  part: WorkoutContent,
  format: DisplayFormat,
): { label: string; description: string } {
  const { activityType, totals, timeZone } = part;
  const stats = { activityType, totals, activeSec: getActiveMs(part) / 1000, stats: {} };
  return {
    label: joinWithDots([title, getActivityLabel(getWorkoutKind(part))]),
    description: joinWithDots([
      formatClockRange(part, timeZone, format),
      formatMainStats(stats, format),
    ]),
  };
}
