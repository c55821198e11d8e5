import type { ActivityType } from '@/workout/model/activity';

/** A day without a zone: "2027-01-08". Such strings sort in date order. */
export type CalendarDate = string;

/** Includes both end days. Null leaves that end open. */
export interface DateRange {
  from: CalendarDate | null;
  to: CalendarDate | null;
}

/** All bounds are inclusive. An empty list or a null bound excludes nothing. */
export interface FilterSet extends DateRange {
  activityTypes: readonly ActivityType[];
  minDurSec: number | null;
  maxDurSec: number | null;
  minDistM: number | null;
  maxDistM: number | null;
  /** Values of `WorkoutSummary.sourceName`. */
  sources: readonly string[];
}
