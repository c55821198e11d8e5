import { useCallback, useMemo } from 'react';
import { useAccess } from '@/context/AccessContext';
import { useServices } from '@/context/ServicesContext';
import { useSuggestions } from '@/context/SuggestionsContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { findGaps } from '@/history/gaps/findGaps';
import { isHistoryComplete } from '@/history/gaps/isHistoryComplete';
import { toCalendarDate } from '@/history/search/calendarDate';
import type { CalendarDate } from '@/history/search/filter';
import { buildSearchIndex } from '@/history/search/searchIndex';
import { sumByPeriod } from '@/history/totals/periodTotals';
import { useNowMs } from '@/hooks/useNowMs';
import { useTaskResult } from '@/hooks/useTaskResult';
import type { HistoryOverview } from '@/presentation/history/calendarDays';
import type { Task } from '@/utils/task';
import { toWallClockDate } from '@/utils/timeZone';
import type { WorkoutSummary } from '@/workout/model/workout';

function* buildOverview(
  summaries: readonly WorkoutSummary[],
  isComplete: boolean,
  today: CalendarDate,
): Task<HistoryOverview> {
  const workouts = yield* buildSearchIndex(summaries);
  const gaps = isComplete ? yield* findGaps(workouts, today) : [];
  return { ...(yield* sumByPeriod(workouts)), workouts, gaps, today };
}

/** Returns null until the first totals are ready. Replaced originals count nowhere. */
export function useHistoryOverview(): HistoryOverview | null {
  const history = useWorkoutHistory();
  const { summaries } = history;
  const { isDismissed } = useSuggestions();
  const { healthStore } = useServices();
  const isComplete = isHistoryComplete(history, useAccess().accessStatus, healthStore);
  const today = toCalendarDate(toWallClockDate(useNowMs(), null));
  const overview = useTaskResult(
    useCallback(() => buildOverview(summaries, isComplete, today), [summaries, isComplete, today]),
  );
  return useMemo(
    () => overview && { ...overview, gaps: overview.gaps.filter((gap) => !isDismissed(gap)) },
    [overview, isDismissed],
  );
}
