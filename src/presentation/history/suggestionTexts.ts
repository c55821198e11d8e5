import {
  getSuspectedFault,
  type Suggestion,
  type SuspectedFault,
} from '@/history/suggestions/suggestion';
import type { DisplayFormat } from '@/types/settings';
import type { TrimSuggestion } from '@/workout/detectors/findings';
import type { WorkoutSummary } from '@/workout/model/workout';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';
import { formatHoursAndMinutes } from '../format/durationFormat';
import { formatPaceOrSpeed, joinMeasurement } from '../format/metricFormat';
import { formatWordList } from '../format/textFormat';
import { formatFaultCount } from '../repair/describeFinding';

/** A `title` is short enough to serve as the badge of a list row. */
export const SUGGESTION_LABELS: Record<SuspectedFault, { title: string; action: string }> = {
  duplicates: { title: 'Duplicate?', action: 'Compare' },
  twoParts: { title: 'Two parts?', action: 'Join parts' },
  unusualPace: { title: 'Forgot to stop?', action: 'Trim workout' },
  poolLength: { title: 'Wrong pool length?', action: 'Set the pool' },
  idleEdges: { title: 'Watch left running?', action: 'Trim workout' },
  spikes: { title: 'Glitches in the recording', action: 'Clean up workout' },
  missingElevation: { title: 'Elevation is missing', action: 'Add elevation' },
};

function describeDuplicates([first, second]: WorkoutSummary[], noun: string): string {
  return first.sourceName === second.sourceName
    ? `${first.sourceName} seems to have saved this ${noun} twice.`
    : `${first.sourceName} and ${second.sourceName} seem to have saved the same ${noun}.`;
}

function describeTwoParts([earlier, later]: WorkoutSummary[], noun: string): string {
  const gapSec = (later.startMs - earlier.endMs) / 1000;
  const gapText = gapSec < 60 ? 'less than a minute' : formatHoursAndMinutes(gapSec);
  return `One ${noun} starts ${gapText} after another ends. They may belong together.`;
}

function describePace(workout: WorkoutSummary, usualSpeed: number, format: DisplayFormat): string {
  const { activityType, distanceM, durationSec } = workout;
  const [actualText, usualText] = [distanceM, usualSpeed * durationSec]
    .flatMap((meters) => formatPaceOrSpeed(meters, durationSec, activityType, format) ?? [])
    .map(joinMeasurement);
  return `It averages ${actualText}, and your usual is ${usualText}.`;
}

function describeCut({ edge, reason, timeMs }: TrimSuggestion, workout: WorkoutSummary): string {
  const cutMs = edge === 'start' ? timeMs - workout.startMs : workout.endMs - timeMs;
  const spanText = `${edge === 'start' ? 'first' : 'last'} ${formatHoursAndMinutes(cutMs / 1000)}`;
  return reason === 'drive'
    ? `You seem to be driving in the ${spanText}.`
    : `You seem to be at rest for the ${spanText}.`;
}

/** Returns the reason for `suggestion`, in the athlete's words. */
export function describeSuggestion(suggestion: Suggestion, format: DisplayFormat): string {
  const [workout] = suggestion.workouts;
  const { noun } = ACTIVITY_APPEARANCE[workout.activityType];
  switch (suggestion.kind) {
    case 'duplicates':
      return describeDuplicates(suggestion.workouts, noun);
    case 'twoParts':
      return describeTwoParts(suggestion.workouts, noun);
    case 'unusualPace':
      return describePace(workout, suggestion.usualSpeed, format);
    case 'idleEdges':
      return suggestion.cuts.map((cut) => describeCut(cut, workout)).join(' ');
    case 'spikes': {
      const countTexts = suggestion.faultCounts.map(({ kind, count }) =>
        formatFaultCount(kind, count, format),
      );
      return `This ${noun} has ${formatWordList(countTexts)}.`;
    }
    case 'missingElevation':
      return suggestion.hasAltitudes
        ? `This ${noun} has no elevation gain, but its route shows a climb.`
        : 'The route has no altitudes. A file from another device can add them.';
  }
}

/** Returns the badge text of each workout that `suggestions` concern, by workout id. */
export function getBadgesById(suggestions: readonly Suggestion[]): Map<string, string> {
  return new Map(
    suggestions.flatMap((suggestion) => {
      const { title } = SUGGESTION_LABELS[getSuspectedFault(suggestion)];
      return suggestion.workouts.map(({ id }) => [id, title] as const);
    }),
  );
}
