import { millisecondsInSecond } from 'date-fns/constants';
import { useCallback, useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import { areMarksValid, listMarkOffsets, MIN_LAP_MS } from '@/workout/edits/lapMarks';
import type { LapRule } from '@/workout/edits/relapWorkout';
import type { WorkoutContent } from '@/workout/model/workout';
import { useCutPoint, type CutPoint } from '../repair/useCutPoint';

/** The marks between the laps, and the lap that is selected. */
export interface LapMarks {
  offsetsMs: readonly number[];
  lapIndex: number;
  /** The marks of the selected lap. The first lap has no `start`, and the last no `end`. */
  start: CutPoint | null;
  end: CutPoint | null;
  /** Null while the marks are the recorded ones. */
  rule: LapRule | null;
  isValid: boolean;
  selectLap: (lapIndex: number) => void;
  setOffsetsMs: Dispatch<SetStateAction<readonly number[]>>;
}

type MarkPointOptions = Pick<LapMarks, 'offsetsMs' | 'setOffsetsMs'> &
  Pick<CutPoint, 'label' | 'handleLabel'> & { markIndex: number; elapsedMs: number };

/** Returns the control of one mark, which stays between its neighbors; null if there is no such mark. */
function useMarkPoint({
  offsetsMs,
  setOffsetsMs,
  markIndex,
  elapsedMs,
  ...labels
}: MarkPointOptions): CutPoint | null {
  const moveMark = useCallback(
    (offsetSec: number) =>
      setOffsetsMs((current) =>
        current.map((offsetMs, index) =>
          index === markIndex ? offsetSec * millisecondsInSecond : offsetMs,
        ),
      ),
    [markIndex, setOffsetsMs],
  );
  const cutPoint = useCutPoint({
    ...labels,
    momentKey: `${markIndex} of ${offsetsMs.length}`,
    offsetSec: Math.round((offsetsMs[markIndex] ?? 0) / millisecondsInSecond),
    minSec: Math.ceil(((offsetsMs[markIndex - 1] ?? 0) + MIN_LAP_MS) / millisecondsInSecond),
    maxSec: Math.floor(
      ((offsetsMs[markIndex + 1] ?? elapsedMs) - MIN_LAP_MS) / millisecondsInSecond,
    ),
    onChange: moveMark,
  });
  return markIndex in offsetsMs ? cutPoint : null;
}

export function useLapMarks(content: WorkoutContent): LapMarks {
  const recordedOffsetsMs = useMemo(() => listMarkOffsets(content), [content]);
  const [offsetsMs, setOffsetsMs] = useState<readonly number[]>(recordedOffsetsMs);
  const [lapIndex, selectLap] = useState(0);
  const rule = useMemo(
    (): LapRule | null =>
      offsetsMs.join() === recordedOffsetsMs.join() ? null : { by: 'marks', offsetsMs },
    [offsetsMs, recordedOffsetsMs],
  );

  const options = { offsetsMs, setOffsetsMs, elapsedMs: content.endMs - content.startMs };
  const start = useMarkPoint({
    ...options,
    markIndex: lapIndex - 1,
    label: 'From',
    handleLabel: 'Start of the lap',
  });
  const end = useMarkPoint({
    ...options,
    markIndex: lapIndex,
    label: 'To',
    handleLabel: 'End of the lap',
  });
  const isValid =
    areMarksValid(offsetsMs, content) &&
    [start, end].every((cutPoint) => cutPoint?.isValid ?? true);
  return { offsetsMs, lapIndex, start, end, rule, isValid, selectLap, setOffsetsMs };
}
