import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useAccess } from '@/context/AccessContext';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useSuggestions } from '@/context/SuggestionsContext';
import { useShowToast } from '@/context/ToastContext';
import type { StackNavigation } from '@/navigation/routeParams';
import { describeSuccess } from '@/presentation/saving/saveTexts';
import { findDeleteError } from '@/saveJob/jobResults';
import type { SaveSuccess } from '@/saveJob/saveJob';
import type { ActiveJob } from '@/saveJob/SaveJobRunner';
import { isJobRunning } from '@/saveJob/saveProgress';

/**
 * Reacts to the end of the job. A success removes every screen that could show a deleted workout
 * or save the same draft again, and keeps this one only while it has something to explain.
 */
export function useJobCompletion(activeJob: ActiveJob | null): void {
  const navigation = useNavigation<StackNavigation>();
  const { key: resultKey } = useRoute();
  const { haptics } = useServices();
  const { refreshAccess } = useAccess();
  const { dismissSuggestion } = useSuggestions();
  const format = useDisplayFormat();
  const showToast = useShowToast();

  const resetStack = ({ state, savedSummaries }: SaveSuccess): void => {
    // With its key, the list keeps its search, filters and scroll position.
    const listKey = navigation.getState().routes.find(({ name }) => name === 'WorkoutList')?.key;
    const workoutId = savedSummaries.at(0)?.id;
    navigation.reset({
      routes: [
        { name: 'WorkoutList', key: listKey },
        ...(workoutId ? [{ name: 'WorkoutDetail' as const, params: { workoutId } }] : []),
        ...(state === 'done' ? [] : [{ name: 'SaveResult' as const, key: resultKey }]),
      ],
    });
  };

  const handleJobChange = useEffectEvent(({ request, job }: ActiveJob): void => {
    if (isJobRunning(job)) return;
    if (job.state === 'rolledBack' || job.state === 'pending') {
      haptics.playError();
      void refreshAccess();
      return;
    }
    if (findDeleteError(job.keptOriginals)) haptics.playError();
    else haptics.playConfirmation();
    if (job.state === 'done') showToast(describeSuccess(request.action, job, format));
    const [earlier, later] = job.savedSummaries;
    // The athlete has just separated these two, so joining them is not suggested.
    if (later) dismissSuggestion({ kind: 'twoParts', workouts: [earlier, later] });
    resetStack(job);
  });

  useEffect(() => {
    if (activeJob) handleJobChange(activeJob);
  }, [activeJob]);
}
