import type { HealthStore } from '@/workout/store/healthStore';
import { HealthStoreError, type HealthStoreErrorCode } from '@/workout/store/healthStoreError';

export type StoreMethod = Exclude<keyof HealthStore, 'capabilities' | 'ownSourceId' | 'groupCalls'>;

function createInjectedError(code: HealthStoreErrorCode, method: StoreMethod): HealthStoreError {
  const text = `Injected failure in ${method}`;
  return new HealthStoreError(code, text, { nativeError: { code: undefined, text } });
}

/** Makes chosen calls of a fake store fail or take time. */
export class FaultInjector {
  private readonly failuresByMethod = new Map<StoreMethod, HealthStoreErrorCode[]>();
  private readonly delaysByMethod = new Map<StoreMethod, number>();
  private remainingCallCount = Infinity;

  /** Makes the next call of `method` reject. Each further injection fails one further call. */
  injectFailure(method: StoreMethod, code: HealthStoreErrorCode = 'failed'): void {
    this.failuresByMethod.set(method, [...(this.failuresByMethod.get(method) ?? []), code]);
  }

  /** Makes every call of `method` take `delayMs`. */
  injectDelay(method: StoreMethod, delayMs: number): void {
    this.delaysByMethod.set(method, delayMs);
  }

  /** After `callCount` more calls, every call rejects with `quotaExceeded`. Infinity ends that. */
  setQuota(callCount: number): void {
    this.remainingCallCount = callCount;
  }

  protected async applyFaults(method: StoreMethod): Promise<void> {
    const delayMs = this.delaysByMethod.get(method);
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    this.remainingCallCount -= 1;
    if (this.remainingCallCount < 0) throw createInjectedError('quotaExceeded', method);
    const code = this.failuresByMethod.get(method)?.shift();
    if (code) throw createInjectedError(code, method);
  }
}
