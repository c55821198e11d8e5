import { useMemo, useState } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import { getOffsetSec, getOffsetTimeMs, MIN_PART_SEC } from '@/presentation/repair/cutPoints';
import {
  formatDistanceOffset,
  parseDistanceOffset,
} from '@/presentation/routeRepair/distanceOffsets';
import type { TimeRange } from '@/types/time';
import type { WorkoutContent } from '@/workout/model/workout';
import type { TotalCurve } from '@/workout/series/totalCurve';
import { useCutPoint, type CutPoint } from '../repair/useCutPoint';
import { useTypedText, type TypedText } from './useTypedText';

/** Without a suggestion, the section starts as this part of the workout. */
const INITIAL_FRACTIONS = { from: 0.4, to: 0.6 };

interface Offsets {
  fromSec: number;
  toSec: number;
}

export interface SectionRange extends Offsets {
  range: TimeRange;
  durationSec: number;
  cutPoints: readonly CutPoint[];
  /** From, then to. */
  distanceFields: readonly TypedText[];
  isValid: boolean;
  selectOffsets: (offsets: Offsets) => void;
}

function useDistanceField(
  cutPoint: CutPoint,
  content: WorkoutContent,
  distanceCurve: TotalCurve,
): TypedText {
  const axis = { content, distanceCurve, format: useDisplayFormat() };
  return useTypedText({
    value: cutPoint.offsetSec,
    valueText: formatDistanceOffset(cutPoint.offsetSec, axis),
    parseText: (text) => parseDistanceOffset(text, cutPoint, axis),
    onChange: (offsetSec) => cutPoint.moveTo(offsetSec ?? cutPoint.offsetSec),
  });
}

/** The section's two ends, each of which a handle, a time and a distance control. */
export function useSectionRange(
  content: WorkoutContent,
  distanceCurve: TotalCurve,
  initial?: Offsets,
): SectionRange {
  const durationSec = getOffsetSec(content, content.endMs);
  const [fromSec, setFromSec] = useState(
    initial?.fromSec ?? Math.round(durationSec * INITIAL_FRACTIONS.from),
  );
  const [chosenToSec, setToSec] = useState(
    initial?.toSec ?? Math.round(durationSec * INITIAL_FRACTIONS.to),
  );
  // The start can pass the end, so that a later section can be typed from its start.
  const toSec = Math.min(Math.max(chosenToSec, fromSec + MIN_PART_SEC), durationSec);
  const start = useCutPoint({
    label: 'From',
    handleLabel: 'Start of the section',
    offsetSec: fromSec,
    minSec: 0,
    maxSec: durationSec - MIN_PART_SEC,
    onChange: setFromSec,
  });
  const end = useCutPoint({
    label: 'To',
    handleLabel: 'End of the section',
    offsetSec: toSec,
    minSec: fromSec + MIN_PART_SEC,
    maxSec: durationSec,
    onChange: setToSec,
  });
  const distanceFields = [
    useDistanceField(start, content, distanceCurve),
    useDistanceField(end, content, distanceCurve),
  ];
  const range = useMemo(
    () => ({ startMs: getOffsetTimeMs(content, fromSec), endMs: getOffsetTimeMs(content, toSec) }),
    [content, fromSec, toSec],
  );

  return {
    fromSec,
    toSec,
    range,
    durationSec,
    cutPoints: [start, end],
    distanceFields,
    isValid: [start, end, ...distanceFields].every(({ isValid }) => isValid),
    selectOffsets: (offsets) => {
      start.moveTo(offsets.fromSec);
      // `moveTo` clears typed text, but clamps to the limits of the previous start.
      end.moveTo(offsets.toSec);
      setToSec(offsets.toSec);
    },
  };
}
