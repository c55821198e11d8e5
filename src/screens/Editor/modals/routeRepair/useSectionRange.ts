import { useMemo, useState } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import { getOffsetSec, getOffsetTimeMs, MIN_PART_SEC } from '@/presentation/repair/cutPoints';
import {
  createDistanceScale,
  createTimeScale,
  type TimelineScale,
} from '@/presentation/repair/timelineScale';
import {
  formatDistanceOffset,
  parseDistanceOffset,
} from '@/presentation/routeRepair/distanceOffsets';
import { isGap, type SectionSuggestion } from '@/presentation/routeRepair/sectionSuggestions';
import type { TimeRange } from '@/types/time';
import { getActiveMs, getTimeAtActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import type { TotalCurve } from '@/workout/series/totalCurve';
import { useCutPoint, type CutPoint } from '../repair/useCutPoint';
import { useTypedText, type TypedText } from './useTypedText';

/** Without a suggestion, the section starts as this part of the active time. */
const INITIAL_FRACTIONS = { from: 0.4, to: 0.6 };

export interface SectionRange {
  fromSec: number;
  toSec: number;
  range: TimeRange;
  durationSec: number;
  cutPoints: readonly CutPoint[];
  /** From, then to. */
  distanceFields: readonly TypedText[];
  isValid: boolean;
  scale: TimelineScale;
  /** False when the section can only be chosen by time. */
  hasDistance: boolean;
  selectScale: (kind: TimelineScale['kind']) => void;
  selectSuggestion: (suggestion: SectionSuggestion) => void;
}

function getActiveOffsetSec(content: WorkoutContent, activeFraction: number): number {
  return getOffsetSec(content, getTimeAtActiveMs(content, getActiveMs(content) * activeFraction));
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

/** The section's two ends, each of which a handle and either a time or a distance control. */
export function useSectionRange(
  content: WorkoutContent,
  distanceCurve: TotalCurve,
  initial?: SectionSuggestion,
): SectionRange {
  const format = useDisplayFormat();
  const durationSec = getOffsetSec(content, content.endMs);
  const hasDistance = distanceCurve.total > 0;
  const [isByDistance, setIsByDistance] = useState(hasDistance && !(initial && isGap(initial)));
  const scale = useMemo(
    () =>
      isByDistance
        ? createDistanceScale(content, distanceCurve, format)
        : createTimeScale(durationSec),
    [isByDistance, content, distanceCurve, format, durationSec],
  );

  const [fromSec, setFromSec] = useState(
    initial?.fromSec ?? getActiveOffsetSec(content, INITIAL_FRACTIONS.from),
  );
  const [chosenToSec, setToSec] = useState(
    initial?.toSec ?? getActiveOffsetSec(content, INITIAL_FRACTIONS.to),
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
    isValid: (isByDistance ? distanceFields : [start, end]).every(({ isValid }) => isValid),
    scale,
    hasDistance,
    selectScale: (kind) => {
      setIsByDistance(kind === 'distance');
      // Discards invalid text, which a later move of the other end could make valid unseen.
      for (const cutPoint of [start, end]) cutPoint.moveTo(cutPoint.offsetSec);
    },
    selectSuggestion: (suggestion) => {
      if (isGap(suggestion)) setIsByDistance(false);
      start.moveTo(suggestion.fromSec);
      // `moveTo` clears typed text, but clamps to the limits of the previous start.
      end.moveTo(suggestion.toSec);
      setToSec(suggestion.toSec);
    },
  };
}
