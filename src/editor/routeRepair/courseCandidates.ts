import type { WorkoutContent, WorkoutRecord, WorkoutSummary } from '@/workout/model/workout';

/**
 * Returns those of `summaries` whose route `content` could follow. The same activity comes first, and
 * within it the longer workouts. Otherwise the order stays.
 */
export function listCourseCandidates(
  summaries: readonly WorkoutSummary[],
  { activityType, totals }: WorkoutContent,
  originals: readonly WorkoutRecord[],
): WorkoutSummary[] {
  const minDistanceM = totals.distance ?? 0;
  const originalIds = originals.map(({ summary }) => summary.id);
  const candidates = summaries.filter(
    ({ id, hasRoute, distanceM }) => (hasRoute ?? Boolean(distanceM)) && !originalIds.includes(id),
  );
  const sameActivity = candidates.filter((summary) => summary.activityType === activityType);
  return [
    ...sameActivity.filter(({ distanceM }) => (distanceM ?? 0) >= minDistanceM),
    ...sameActivity.filter(({ distanceM }) => (distanceM ?? 0) < minDistanceM),
    ...candidates.filter((summary) => summary.activityType !== activityType),
  ];
}
