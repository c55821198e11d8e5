import { getMedian } from '@/utils/math';
import { compareRanges } from '@/utils/timeRanges';
import {
  createLap,
  LEG_SPORTS,
  markRests,
  selectLengths,
  SWIM_STROKES,
  type SwimStroke,
  type WorkoutLap,
} from '@/workout/model/laps';
import type { WorkoutAttributes } from '@/workout/model/workout';
import { toActivityType } from './exerciseTypes';
import {
  isMultisportType,
  LEG_SEGMENT_TYPES,
  SEGMENT_TYPE,
  STROKE_SEGMENT_TYPES,
} from './segmentTypes';
import type { SessionIntervals, SessionLap, SessionSegment } from './sessionIntervals';

/** Health Connect subtracts both from a session's duration. */
export function isPauseOrRest({ segmentType }: Pick<SessionSegment, 'segmentType'>): boolean {
  return segmentType === SEGMENT_TYPE.pause || segmentType === SEGMENT_TYPE.rest;
}

function getStroke({ segmentType }: SessionSegment): SwimStroke | null {
  return SWIM_STROKES.find((stroke) => STROKE_SEGMENT_TYPES[stroke] === segmentType) ?? null;
}

/** The lengths in one lap share its distance. */
function parseLengths(
  segments: readonly SessionSegment[],
  laps: readonly SessionLap[],
): WorkoutLap[] {
  const lengths = segments.map((segment) => {
    const { startMs, endMs } = segment;
    return createLap({ kind: 'length', startMs, endMs, stroke: getStroke(segment) });
  });
  for (const lap of laps) {
    const lapLengths = selectLengths(lengths, lap);
    const distanceM = lap.distanceM && Number((lap.distanceM / lapLengths.length).toFixed(6));
    for (const length of lapLengths) length.distanceM = distanceM;
  }
  return lengths;
}

function parseSegment(segment: SessionSegment, exerciseType: number): WorkoutLap {
  const { startMs, endMs, segmentType, repetitions } = segment;
  const lap = createLap({ kind: 'segment', startMs, endMs, stroke: getStroke(segment) });
  const sport = LEG_SPORTS.find((candidate) => LEG_SEGMENT_TYPES[candidate] === segmentType);
  if (sport && isMultisportType(exerciseType)) lap.sport = sport;
  const isPlain = segmentType === SEGMENT_TYPE.unknown && repetitions === 0;
  return isPlain ? lap : { ...lap, passthrough: { segmentType, repetitions, exerciseType } };
}

/** Both lists of `intervals` must be sorted. */
export function parseIntervals({
  exerciseType,
  laps,
  segments,
}: SessionIntervals): Pick<WorkoutAttributes, 'laps' | 'poolLengthM'> {
  const isPoolSwim = toActivityType(exerciseType) === 'poolSwimming';
  const isLength = (segment: SessionSegment): boolean =>
    isPoolSwim &&
    segment.repetitions === 1 &&
    (getStroke(segment) !== null || segment.segmentType === SEGMENT_TYPE.poolSwimming);
  const lengths = parseLengths(segments.filter(isLength), laps);
  const others = segments
    .filter((segment) => segment.segmentType !== SEGMENT_TYPE.pause && !isLength(segment))
    .map((segment) => parseSegment(segment, exerciseType));
  return {
    laps: [...markRests(laps.map(createLap)), ...lengths, ...others].sort(compareRanges),
    poolLengthM: getMedian(lengths.flatMap(({ distanceM }) => distanceM || [])),
  };
}
