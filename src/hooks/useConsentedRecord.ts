import { useEffect, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useWorkoutRecord } from './useWorkoutRecord';
import type { WorkoutRecord } from '@/workout/model/workout';

/**
 * `useWorkoutRecord` for a workout that is about to be copied or shared. If its route needs consent,
 * this asks once, and has no record until the athlete has answered.
 */
export function useConsentedRecord(workoutId: string): ReturnType<typeof useWorkoutRecord> {
  const { healthStore } = useServices();
  const state = useWorkoutRecord(workoutId);
  const { record, reloadRecord } = state;
  const [answer, setAnswer] = useState<{ record: WorkoutRecord; isGranted: boolean } | null>(null);
  const needsAnswer =
    record?.unreadableParts.route === 'consentRequired' && answer?.record.summary.id !== workoutId;

  useEffect(() => {
    if (!needsAnswer) return;
    const handleAnswer = (isGranted: boolean): void => {
      setAnswer({ record, isGranted });
      if (isGranted) reloadRecord();
    };
    healthStore
      .requestRouteConsent(record.summary.id)
      .then(handleAnswer, () => handleAnswer(false));
  }, [healthStore, needsAnswer, record, reloadRecord]);

  const isReloading = answer?.isGranted && answer.record === record;
  return needsAnswer || isReloading ? { ...state, record: null } : state;
}
