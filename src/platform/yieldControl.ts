import type { YieldControl } from '@/types/time';

/** As in React's scheduler. The rest of a frame is for the last step, a collection and input. */
export const WORK_SLICE_MS = 5;
/** In a browser, an animation can leave no idle time. React Native waits only for queued tasks. */
const IDLE_TIMEOUT_MS = 32;

/**
 * Returns a `YieldControl` that yields the thread after each slice of work. In React Native,
 * `setImmediate` does not yield and `setTimeout` waits a whole frame.
 */
export function createYieldControl(): YieldControl {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs < WORK_SLICE_MS) return;
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS }));
    sliceStartMs = performance.now();
  };
}
