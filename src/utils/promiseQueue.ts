/** Starts `runOperation` once every earlier operation has settled, and settles as it does. */
export type PromiseQueue = <Result>(runOperation: () => Promise<Result>) => Promise<Result>;

export function createPromiseQueue(): PromiseQueue {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (runOperation) => {
    const operation = lastOperation.then(() => runOperation());
    lastOperation = operation.catch(() => undefined);
    return operation;
  };
}
