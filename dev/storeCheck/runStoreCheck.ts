import { millisecondsInDay } from 'date-fns/constants';
import { completeTask, skipYield } from '@/utils/task';
import type { HealthPlatform, HealthStore, WorkoutQuery } from '@/workout/store/healthStore';
import {
  getNativeDescription,
  getStoreErrorCode,
  type HealthStoreErrorCode,
} from '@/workout/store/healthStoreError';
import { normalizeForStore } from '@/workout/store/normalizeForStore';
import { readStoredRecord } from '@/workout/store/readStoredRecord';
import { writeWorkoutContent } from '../writeWorkoutContent';
import { CHECK_START_MS } from './checkWorkouts';
import { CONTRACT_SCENARIOS } from './contractScenarios';
import { findDifference } from './findDifference';
import {
  HEALTH_CONNECT_SCENARIOS,
  HEALTH_KIT_SCENARIOS,
  OLD_WORKOUT_AGE_DAYS,
} from './platformScenarios';
import type { CheckTarget, ScenarioContext, ScenarioResult, StoreScenario } from './storeScenario';

/** The check deletes only workouts whose save id starts with this. */
const SAVE_ID_PREFIX = 'store-check-';
/** Covers every workout of a run that was killed up to a month ago. */
const LEFTOVER_QUERY = { fromMs: CHECK_START_MS - (OLD_WORKOUT_AGE_DAYS + 30) * millisecondsInDay };
const INCONCLUSIVE_CODES: readonly HealthStoreErrorCode[] = [
  'accessDenied',
  'locked',
  'quotaExceeded',
  'unavailable',
];

let savedCount = 0;

export const SCENARIOS_BY_PLATFORM: Record<HealthPlatform, readonly StoreScenario[]> = {
  healthKit: [...CONTRACT_SCENARIOS, ...HEALTH_KIT_SCENARIOS],
  healthConnect: [...CONTRACT_SCENARIOS, ...HEALTH_CONNECT_SCENARIOS],
};

export function describeError(error: unknown): string {
  return getNativeDescription(error) ?? String(error);
}

async function deleteCheckWorkouts(store: HealthStore, query: WorkoutQuery): Promise<void> {
  for (const { id, saveId } of await store.listWorkouts(query)) {
    if (saveId?.startsWith(SAVE_ID_PREFIX)) await store.deleteWorkout(id);
  }
}

function createContext(target: CheckTarget): ScenarioContext {
  const store = target.createStore();
  return {
    ...target,
    store,
    saveWorkout: async (content, saveId = `${SAVE_ID_PREFIX}${Date.now()}-${savedCount}`) => {
      savedCount += 1;
      const { content: written } = completeTask(normalizeForStore(content, store.capabilities));
      return { id: await writeWorkoutContent(store, saveId, written), saveId, written };
    },
    readContent: async (id) =>
      (await readStoredRecord(target.createStore(), id, skipYield)).content,
  };
}

/** Never rejects, and leaves the scenario's workouts in the store. */
export async function runScenario(
  target: CheckTarget,
  scenario: StoreScenario,
): Promise<ScenarioResult> {
  if (!scenario.run) return { outcome: 'manual' };
  try {
    const { actual, expected } = await scenario.run(createContext(target));
    const detail = findDifference(actual, expected);
    return detail ? { outcome: 'notHeld', detail } : { outcome: 'held' };
  } catch (error) {
    const outcome = INCONCLUSIVE_CODES.includes(getStoreErrorCode(error)) ? 'notRun' : 'notHeld';
    return { outcome, detail: describeError(error) };
  }
}

/**
 * Runs every scenario of the target's platform, each on a store without earlier test workouts.
 * Rejects when those cannot be listed or deleted; the next run deletes them.
 */
export async function runStoreCheck(
  target: CheckTarget,
  onResult: (result: ScenarioResult) => void,
): Promise<void> {
  const store = target.createStore();
  await store.requestAccess();
  await deleteCheckWorkouts(store, LEFTOVER_QUERY);
  for (const scenario of SCENARIOS_BY_PLATFORM[store.capabilities.platform]) {
    onResult(await runScenario(target, scenario));
    await deleteCheckWorkouts(store, { fromMs: CHECK_START_MS - millisecondsInDay });
  }
  await deleteCheckWorkouts(store, LEFTOVER_QUERY);
}
