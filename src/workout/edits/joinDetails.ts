import type { PassthroughFields } from '../model/passthrough';
import type { WorkoutContent } from '../model/workout';
import { isEffortEstimated } from '../model/workoutParts';
import { averageParts } from './joinMetrics';
import { hasOnlyTotalEnergy } from './totalEnergy';

type Effort = Pick<WorkoutContent, 'effortScore' | 'estimatedEffortScore'>;

/** Returns the effort of `preferred`, or that of `other` if it has none. */
export function selectEffort(preferred: Effort, other: Effort): Effort {
  const { effortScore, estimatedEffortScore } = preferred.effortScore === null ? other : preferred;
  return { effortScore, estimatedEffortScore };
}

/** The mean of the two scores is an estimate if either is. */
export function joinEfforts(parts: [WorkoutContent, WorkoutContent]): Effort {
  const meanScore = averageParts(parts, (part) => part.effortScore);
  if (meanScore === null) return { effortScore: null };
  const effortScore = Math.round(meanScore);
  return parts.some(isEffortEstimated)
    ? { effortScore, estimatedEffortScore: effortScore }
    : { effortScore };
}

/** The fields of `base` win. Those of another activity, such as its indoor flag, do not apply. */
export function joinPassthrough(base: WorkoutContent, other: WorkoutContent): PassthroughFields {
  const isSameActivity = base.activityType === other.activityType;
  return isSameActivity ? { ...other.passthrough, ...base.passthrough } : base.passthrough;
}

/**
 * Returns the details that were not measured. Those of `base` win, and both notes are kept.
 * `isTotalEnergy` describes the energy, so it follows `energySources`.
 */
export function joinDetails(
  base: WorkoutContent,
  other: WorkoutContent,
  energySources: readonly WorkoutContent[],
): Pick<WorkoutContent, 'title' | 'notes' | 'device' | 'passthrough'> {
  const notes =
    other.startMs < base.startMs ? [other.notes, base.notes] : [base.notes, other.notes];
  const { isTotalEnergy, ...passthrough } = joinPassthrough(base, other);
  return {
    title: base.title ?? other.title,
    notes: [...new Set(notes)].filter(Boolean).join('\n\n') || null,
    device: base.device ?? other.device,
    passthrough: hasOnlyTotalEnergy(energySources)
      ? { ...passthrough, isTotalEnergy: true }
      : passthrough,
  };
}
