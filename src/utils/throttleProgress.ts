const PROGRESS_INTERVAL_MS = 100;

/** Returns `onProgress` limited to one call in `PROGRESS_INTERVAL_MS`. Calls in between are dropped. */
export function throttleProgress<Args extends unknown[]>(
  onProgress: (...args: Args) => void,
): (...args: Args) => void {
  let calledAtMs = -Infinity;
  return (...args) => {
    if (performance.now() - calledAtMs < PROGRESS_INTERVAL_MS) return;
    calledAtMs = performance.now();
    onProgress(...args);
  };
}
