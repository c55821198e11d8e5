import type { StoreHarness } from './storeHarness';

/** Resolves the name of each native call that `runOperation` makes, in order. */
export async function recordNativeCalls(
  harness: StoreHarness,
  runOperation: () => Promise<unknown>,
): Promise<string[]> {
  const callNames: string[] = [];
  harness.setCallInterceptor((callName, runCall) => {
    callNames.push(callName);
    return runCall();
  });
  await runOperation();
  harness.setCallInterceptor(null);
  return callNames;
}

/** Makes the native call at `failingIndex`, counted from now, reject without taking effect. */
export function failNativeCall(harness: StoreHarness, failingIndex: number): void {
  let callIndex = -1;
  harness.setCallInterceptor((callName, runCall) => {
    callIndex += 1;
    return callIndex === failingIndex ? Promise.reject(new Error(`${callName} failed`)) : runCall();
  });
}
