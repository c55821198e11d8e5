import { createAppServices, type AppServices, type DeviceServices } from '@/context/appServices';
import { interceptCalls } from './fakes/interceptCalls';

export interface AppProcess {
  services: AppServices;
  /** From then on no call of the store or the storage runs or settles, as after a real kill. */
  kill: () => void;
  /** Resolves when the writes that had reached the store have ended. */
  waitForWrites: () => Promise<void>;
}

/**
 * Stands in for one launch of the app. The store and the storage of `device` outlive it. As on a
 * phone, it starts only after the last write of the `previous` launch.
 */
export function launchProcess(device: DeviceServices, previous?: AppProcess): AppProcess {
  let isKilled = false;
  const started = previous?.waitForWrites();
  let writesEnded = started;
  const runUnlessKilled = async (
    callName: string,
    runCall: () => Promise<unknown>,
  ): Promise<unknown> => {
    if (started) await started;
    if (isKilled) return new Promise(() => undefined);
    const call = runCall();
    if (/^(write|delete)/.test(callName))
      writesEnded = Promise.allSettled([writesEnded, call]).then(() => undefined);
    return call;
  };
  const services = createAppServices({
    ...device,
    healthStore: interceptCalls(device.healthStore, runUnlessKilled),
    storage: interceptCalls(device.storage, runUnlessKilled),
    snapshotFiles: interceptCalls(device.snapshotFiles, runUnlessKilled),
    batchFiles: interceptCalls(device.batchFiles, runUnlessKilled),
  });
  return {
    services,
    kill: () => {
      isKilled = true;
    },
    waitForWrites: async () => writesEnded,
  };
}
