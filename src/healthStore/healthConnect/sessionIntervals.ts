import type { TimeRange } from '@/types/time';

/**
 * The laps and the segments of a session. Neither may overlap others of its list. A pause, a set
 * and a pool length are all segments: a length is one repetition of its stroke.
 */
export interface SessionIntervals {
  exerciseType: number;
  laps: SessionLap[];
  segments: SessionSegment[];
}

export interface SessionLap extends TimeRange {
  distanceM: number | null;
}

export interface SessionSegment extends TimeRange {
  segmentType: number;
  repetitions: number;
}

/** The `PassthroughFields` of a lap that was read from a segment. */
export type SegmentPassthrough = {
  segmentType?: number;
  repetitions?: number;
  /** The type of the session that `segmentType` is known to suit. */
  exerciseType?: number;
};

/** The largest value of one lap or one interval record. */
export const MAX_INTERVAL_VALUE = 1_000_000;
