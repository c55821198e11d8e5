import type { CleanUpKind, TrimSuggestion } from '@/workout/detectors/findings';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { HistoryGap } from '../gaps/findGaps';

/** Found from summaries alone. A pair holds the earlier workout first. */
export type HistorySuggestion =
  | { kind: 'duplicates' | 'twoParts'; workouts: [WorkoutSummary, WorkoutSummary] }
  | {
      kind: 'unusualPace';
      workouts: [WorkoutSummary];
      /** The athlete's median for the activity, in meters per second. */
      usualSpeed: number;
    };

/** Found from the samples and route of one workout. */
export type RecordingSuggestion = { workouts: [WorkoutSummary] } & (
  | { kind: 'idleEdges'; cuts: readonly TrimSuggestion[] }
  | { kind: 'spikes'; faultCounts: readonly { kind: CleanUpKind; count: number }[] }
  | { kind: 'missingElevation'; hasAltitudes: boolean }
);

export type Suggestion = HistorySuggestion | RecordingSuggestion;

export type SuspectedFault = Suggestion['kind'] | 'poolLength';

/** A watch that is left running cannot make a pool swim faster, but too long a pool does. */
export function getSuspectedFault(suggestion: Suggestion): SuspectedFault {
  if (suggestion.kind !== 'unusualPace') return suggestion.kind;
  const [{ activityType, distanceM, durationSec }] = suggestion.workouts;
  const isFaster = (distanceM ?? 0) > suggestion.usualSpeed * durationSec;
  return activityType === 'poolSwimming' && isFaster ? 'poolLength' : suggestion.kind;
}

export type Dismissible = Suggestion | HistoryGap;
