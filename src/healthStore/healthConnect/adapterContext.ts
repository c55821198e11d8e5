import type { YieldControl } from '@/types/time';
import type { HealthConnectClient } from './HealthConnectClient';

/** The dependencies that the parts of the adapter share. */
export interface AdapterContext {
  client: HealthConnectClient;
  /** This app's package name, which is the `dataOrigin` of its records. */
  packageName: string;
  getNowMs: () => number;
  yieldControl: YieldControl;
}
