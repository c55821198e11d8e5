import type { ComponentType } from 'react';
import { BatchRunner } from '@/batchJob/BatchRunner';
import { createHistoryServices, type HistoryServices } from '@/history/createHistoryServices';
import type { StoreServices } from '@/saveJob/saveServices';
import type { RouteMapProps } from '@/types/routeMap';
import type {
  BatchFiles,
  DateTimePickerProps,
  ExportFiles,
  Haptics,
  PickPhoto,
  SystemLinks,
  TrackFileSource,
} from '@/types/services';
import type { DeviceLocale } from '@/types/settings';

/** Everything that the app takes from the device. Each entry point builds its own set. */
export interface DeviceServices extends StoreServices {
  batchFiles: BatchFiles;
  trackFiles: TrackFileSource;
  exportFiles: ExportFiles;
  pickPhoto: PickPhoto;
  haptics: Haptics;
  links: SystemLinks;
  copyToClipboard: (text: string) => Promise<unknown>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => () => void;
  RouteMap: ComponentType<RouteMapProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  locale: DeviceLocale;
  appVersion: string;
}

export interface AppServices extends DeviceServices, HistoryServices {
  batchRunner: BatchRunner;
}

/** Adds the services of which a JavaScript runtime must have only one. */
export function createAppServices(deviceServices: DeviceServices): AppServices {
  const services = { ...deviceServices, ...createHistoryServices(deviceServices) };
  return { ...services, batchRunner: new BatchRunner(services) };
}
