import { getWorkoutKey } from '@/saveJob/workoutRef';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';
import { applyTexts, type StoredTexts, type WorkoutTextTable } from './WorkoutTextTable';

function delegateToStore(store: HealthStore): HealthStore {
  return {
    capabilities: store.capabilities,
    ownSourceId: store.ownSourceId,
    groupCalls: store.groupCalls,
    getAccessStatus: (...args) => store.getAccessStatus(...args),
    requestAccess: (...args) => store.requestAccess(...args),
    requestRouteConsent: (...args) => store.requestRouteConsent(...args),
    listWorkouts: (...args) => store.listWorkouts(...args),
    getWorkout: (...args) => store.getWorkout(...args),
    getSeries: (...args) => store.getSeries(...args),
    getRoute: (...args) => store.getRoute(...args),
    writeWorkout: (...args) => store.writeWorkout(...args),
    writeSamples: (...args) => store.writeSamples(...args),
    writeRoute: (...args) => store.writeRoute(...args),
    deleteWorkout: (...args) => store.deleteWorkout(...args),
  };
}

/** Returns `store` with the names and notes of `texts` in place of its own, for every reader. */
export function addStoredTexts(
  store: HealthStore,
  texts: WorkoutTextTable,
  loadTables: () => Promise<void>,
): HealthStore {
  const getTexts = (summary: WorkoutSummary): StoredTexts | undefined =>
    texts.getValue(getWorkoutKey(summary));
  const { groupCalls } = store;
  return {
    ...delegateToStore(store),
    groupCalls: groupCalls && {
      ...groupCalls,
      async *readRecords(workouts) {
        await loadTables();
        for await (const { summary, content, ...record } of groupCalls.readRecords(workouts)) {
          yield {
            ...record,
            summary: applyTexts(summary, getTexts(summary)),
            content: applyTexts(content, getTexts(summary)),
          };
        }
      },
    },
    async listWorkouts(query) {
      const [summaries] = await Promise.all([store.listWorkouts(query), loadTables()]);
      return summaries.map((summary) => applyTexts(summary, getTexts(summary)));
    },
    async getWorkout(id) {
      const [workout] = await Promise.all([store.getWorkout(id), loadTables()]);
      if (!workout) return null;
      const { summary, attributes } = workout;
      return {
        ...workout,
        summary: applyTexts(summary, getTexts(summary)),
        attributes: applyTexts(attributes, getTexts(summary)),
      };
    },
  };
}

interface HiddenWorkouts {
  /** A copy that may be incomplete cannot be listed or opened. */
  isUnverified: (workoutKey: string) => boolean;
  /** An original that has a copy can be opened, but no search of the store finds it. */
  isReplaced: (workoutKey: string) => boolean;
}

/** Returns `store` with one version of each workout, so that no edit starts from the wrong one. */
export function hideOtherVersions(
  store: HealthStore,
  { isUnverified, isReplaced }: HiddenWorkouts,
): HealthStore {
  const isListed = (summary: WorkoutSummary): boolean =>
    !isUnverified(getWorkoutKey(summary)) && !isReplaced(getWorkoutKey(summary));
  const listWorkouts: HealthStore['listWorkouts'] = async (query) => {
    const { limit = Infinity } = query;
    const summaries = await store.listWorkouts(query);
    const listedSummaries = summaries.filter(isListed);
    if (summaries.length < limit || listedSummaries.length === limit) return listedSummaries;
    return (await listWorkouts({ ...query, limit: undefined })).slice(0, limit);
  };
  return {
    ...delegateToStore(store),
    listWorkouts,
    async getWorkout(id) {
      const workout = await store.getWorkout(id);
      return workout && isUnverified(getWorkoutKey(workout.summary)) ? null : workout;
    },
  };
}
