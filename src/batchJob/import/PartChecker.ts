import type { HealthStore } from '@/workout/store/healthStore';
import { getStoreErrorCode } from '@/workout/store/healthStoreError';

/** Each costs Health Connect about two of the 1,000 reads that it allows in 15 minutes. */
const MAX_HEALTH_CONNECT_CHECK_COUNT = 150;

export type CheckedPart = 'route' | 'heartRate';

export type PartState = 'present' | 'missing' | 'unchecked';

/** Reads whether stored workouts have a part, each once, and leaves quota for the import itself. */
export class PartChecker {
  /** True when the store has refused a check for its quota. */
  isQuotaSpent = false;
  private checkCount = 0;
  private readonly statesByKey = new Map<string, PartState>();

  constructor(private readonly store: HealthStore) {}

  /** Allows as many checks again. */
  resetLimit(): void {
    this.isQuotaSpent = false;
    this.checkCount = 0;
  }

  async checkPart(workoutId: string, part: CheckedPart): Promise<PartState> {
    const key = `${part}:${workoutId}`;
    const knownState = this.statesByKey.get(key) ?? 'unchecked';
    const isOverLimit =
      this.store.capabilities.platform === 'healthConnect' &&
      this.checkCount >= MAX_HEALTH_CONNECT_CHECK_COUNT;
    if (knownState !== 'unchecked' || isOverLimit || this.isQuotaSpent) return knownState;

    this.checkCount += 1;
    const state = await this.readState(workoutId, part);
    this.statesByKey.set(key, state);
    return state;
  }

  private async readState(workoutId: string, part: CheckedPart): Promise<PartState> {
    try {
      const items =
        part === 'route'
          ? await this.store.getRoute(workoutId)
          : (await this.store.getSeries(workoutId, part))?.samples;
      return items?.length ? 'present' : 'missing';
    } catch (error) {
      const errorCode = getStoreErrorCode(error);
      this.isQuotaSpent = errorCode === 'quotaExceeded';
      // A workout with a part that the app may not read cannot be completed.
      return ['accessDenied', 'consentRequired'].includes(errorCode) ? 'present' : 'unchecked';
    }
  }
}
