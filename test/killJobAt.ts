import type { setUpReplace } from './builders/saveJobs';

/** Starts `request`, and resolves when it has reached a call of `method` that never settles. */
export function killJobAt(
  { store, runner, request }: Awaited<ReturnType<typeof setUpReplace>>,
  method: 'writeRoute' | 'deleteWorkout',
) {
  return new Promise<void>((resolve) => {
    jest.spyOn(store, method).mockImplementationOnce(() => new Promise<never>(() => resolve()));
    void runner.startJob(request);
  });
}
