import type { DisplayFormat } from '@/types/settings';
import { mapInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import { formatDecimal, formatElapsedTime } from '@/utils/numberFormat';
import type { Task } from '@/utils/task';
import { listMarkOffsets } from '@/workout/edits/lapMarks';
import { relapWorkout, type LapRule } from '@/workout/edits/relapWorkout';
import { countLaps, listLapsAndRests } from '@/workout/model/markedLaps';
import type { WorkoutContent } from '@/workout/model/workout';
import { createTotalCurve } from '@/workout/series/totalCurve';
import { measureLaps } from '../detail/laps';
import type { WorkoutSegment } from '../detail/segments';
import type { StatChange } from '../format/statChange';
import { compareStatRows, type StatRow } from './repairStats';

export interface PreviewedLap extends WorkoutSegment {
  /** The number of marks before it. Time that no lap covers has an index too. */
  intervalIndex: number;
}

export interface LapsPreview {
  offsetsMs: readonly number[];
  /** With the rests. */
  laps: readonly PreviewedLap[];
  lapCount: number;
}

/** Returns the laps that `rule` gives, or without it the recorded ones. */
export function* previewLaps(
  content: WorkoutContent,
  rule: LapRule | null,
  format: DisplayFormat,
): Task<LapsPreview> {
  const relapped = (rule && (yield* relapWorkout(content, rule))) ?? content;
  const offsetsMs = listMarkOffsets(relapped);
  const laps = listLapsAndRests(relapped);
  const curve = yield* createTotalCurve(relapped, 'distance');
  const segments = yield* measureLaps(laps, relapped, curve, format);
  return {
    offsetsMs,
    lapCount: countLaps(relapped),
    laps: yield* mapInBatches(laps, ({ startMs, endMs }, index) => {
      const middleOffsetMs = (startMs + endMs) / 2 - relapped.startMs;
      const intervalIndex = findFirstIndex(offsetsMs, (offsetMs) => offsetMs > middleOffsetMs);
      return { ...segments[index], intervalIndex };
    }),
  };
}

/** "Lap 3 of 7", or the name of an interval between two marks that is no lap. */
export function getIntervalTitle({ laps, lapCount }: LapsPreview, intervalIndex: number): string {
  const lap = laps.find((candidate) => candidate.intervalIndex === intervalIndex);
  if (!lap) return laps.length > 0 ? 'Outside the laps' : 'Whole workout';
  return lap.isRest ? lap.label : `Lap ${lap.label} of ${lapCount}`;
}

function listLapRows({ laps, lapCount }: LapsPreview, format: DisplayFormat): StatRow[] {
  const durationsSec = laps.filter(({ isRest }) => !isRest).map(({ activeSec }) => activeSec);
  const createRow = (label: string, formatValue: () => string): StatRow => ({
    label,
    measurement: lapCount > 0 ? { value: formatValue(), unit: '' } : null,
  });
  return [
    createRow('Laps', () => formatDecimal(lapCount, 0, format)),
    createRow('Shortest lap', () => formatElapsedTime(Math.min(...durationsSec))),
    createRow('Longest lap', () => formatElapsedTime(Math.max(...durationsSec))),
  ];
}

export function listLapChanges(
  before: LapsPreview,
  after: LapsPreview,
  format: DisplayFormat,
): StatChange[] {
  return compareStatRows(listLapRows(before, format), listLapRows(after, format));
}
