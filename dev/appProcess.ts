import { createAppServices, type AppServices, type DeviceServices } from '@/context/appServices';
import { interceptCalls } from './fakes/interceptCalls';

export interface AppProcess {
  services: AppServices;
  /** From then on no call of the store or the storage runs or settles, as after a real kill. */
  kill: () => void;
}

/** Stands in for one launch of the app. The store and the storage of `device` outlive it. */
export function launchProcess(device: DeviceServices): AppProcess {
  let isKilled = false;
  const runUnlessKilled = (_callName: string, runCall: () => Promise<unknown>): Promise<unknown> =>
    isKilled ? new Promise(() => undefined) : runCall();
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
  };
}
