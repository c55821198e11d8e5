import type { TimeRange } from '@/types/time';
import type { WorkoutContent } from './workout';

/** The fields of a workout that holds nothing but its activity and its times. */
export const EMPTY_CONTENT: Omit<WorkoutContent, 'activityType' | keyof TimeRange> = {
  timeZone: null,
  title: null,
  notes: null,
  totals: {},
  effortScore: null,
  pauses: [],
  laps: [],
  poolLengthM: null,
  device: null,
  passthrough: {},
  series: {},
  summaryStats: {},
  route: [],
};
