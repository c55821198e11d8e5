import type { DisplayFormat } from '@/types/settings';
import { formatDecimal } from '@/utils/numberFormat';
import type { Task } from '@/utils/task';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { PaceStyle } from '@/workout/model/activity';
import type { DisplayUnit } from '@/workout/model/units';
import type { WorkoutContent } from '@/workout/model/workout';
import { getTimeAtAmount } from '@/workout/series/curve';
import type { TotalCurve } from '@/workout/series/totalCurve';
import { countFractionDigits } from '../charts/chartTicks';
import { joinMeasurement } from '../format/metricFormat';
import { joinWithDots } from '../format/textFormat';
import {
  getSegmentUnit,
  measureSegments,
  type SegmentBounds,
  type WorkoutSegment,
} from './segments';

/** A remainder below this fraction of a split is added to the last split. */
const MIN_REMAINDER_RATIO = 0.01;

interface SplitRule {
  /** In the split's unit. The first that gives at most `maxCount` splits is used. */
  lengths: readonly number[];
  maxCount: number;
}

const SPLIT_RULES: Record<Exclude<PaceStyle, 'none'>, SplitRule> = {
  perDistance: { lengths: [1, 5, 50], maxCount: 110 },
  speed: { lengths: [1, 5, 10, 20, 50], maxCount: 25 },
  per100: { lengths: [100, 500, 1000], maxCount: 40 },
  per500: { lengths: [500, 1000, 5000], maxCount: 40 },
};

export interface WorkoutSplits {
  unitLabel: string;
  /** Each is labelled with the distance at its end, in the unit of `unitLabel`. */
  segments: readonly WorkoutSegment[];
  /** A shorter last split is never the fastest. */
  fastestIndex: number;
}

function listSplitBounds(
  content: WorkoutContent,
  distanceCurve: TotalCurve,
  lengthM: number,
  unit: DisplayUnit,
  format: DisplayFormat,
): SegmentBounds[] {
  const splitCount = Math.ceil(distanceCurve.total / lengthM - MIN_REMAINDER_RATIO);
  const { startMs, endMs } = content;
  return Array.from({ length: splitCount }, (_, index) => {
    const isLast = index === splitCount - 1;
    const fromM = index * lengthM;
    const toM = isLast ? distanceCurve.total : (index + 1) * lengthM;
    const endDistance = Number((toM / unit.factor).toFixed(unit.fractionDigits));
    return {
      label: formatDecimal(endDistance, countFractionDigits([endDistance]), format),
      startMs: index === 0 ? startMs : getTimeAtAmount(distanceCurve, fromM),
      endMs: isLast ? endMs : getTimeAtAmount(distanceCurve, toM),
      distanceM: toM - fromM,
      isRemainder: toM - fromM < lengthM * (1 - MIN_REMAINDER_RATIO),
    };
  });
}

/** Returns null without a pace, without a recording of it, and for a workout of only one split. */
export function* computeSplits(
  content: WorkoutContent,
  distanceCurve: TotalCurve,
  format: DisplayFormat,
): Task<WorkoutSplits | null> {
  const { paceStyle } = ACTIVITY_DEFINITIONS[content.activityType];
  if (paceStyle === 'none' || distanceCurve.resolution !== 'fine') return null;
  const rule = SPLIT_RULES[paceStyle];
  const unit = getSegmentUnit(content.activityType, format.units);
  const lengthsM = rule.lengths.map((length) => length * unit.factor);
  const lengthM =
    lengthsM.find(
      (candidateM) => distanceCurve.total / candidateM <= rule.maxCount + MIN_REMAINDER_RATIO,
    ) ?? lengthsM[lengthsM.length - 1];

  const boundsList = listSplitBounds(content, distanceCurve, lengthM, unit, format);
  if (boundsList.length < 2) return null;
  const segments = yield* measureSegments(boundsList, content, format);
  const speeds = segments.filter(({ isRemainder }) => !isRemainder).map(({ speed }) => speed);
  return { unitLabel: unit.label, segments, fastestIndex: speeds.indexOf(Math.max(...speeds)) };
}

/** "Fastest: 2–3 km · 4:49 /km". */
export function describeFastestSplit({ segments, fastestIndex, unitLabel }: WorkoutSplits): string {
  const { label, pace } = segments[fastestIndex];
  const startLabel = fastestIndex === 0 ? '0' : segments[fastestIndex - 1].label;
  return joinWithDots([
    `Fastest: ${startLabel}–${label} ${unitLabel}`,
    pace && joinMeasurement(pace),
  ]);
}
