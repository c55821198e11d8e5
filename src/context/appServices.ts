import type { ComponentType } from 'react';
import { createHistoryServices, type HistoryServices } from '@/history/createHistoryServices';
import type { StoreServices } from '@/saveJob/saveServices';
import type { RouteMapProps } from '@/types/routeMap';
import type {
  DateTimePickerProps,
  ExportFiles,
  Haptics,
  SystemLinks,
  TrackFileSource,
} from '@/types/services';
import type { DeviceLocale } from '@/types/settings';

/** Everything that the app takes from the device. Each entry point builds its own set. */
export interface DeviceServices extends StoreServices {
  trackFiles: TrackFileSource;
  exportFiles: ExportFiles;
  haptics: Haptics;
  links: SystemLinks;
  copyToClipboard: (text: string) => Promise<unknown>;
  RouteMap: ComponentType<RouteMapProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  locale: DeviceLocale;
  appVersion: string;
}

export interface AppServices extends DeviceServices, HistoryServices {}

/** Adds the services of which a JavaScript runtime must have only one. */
export function createAppServices(deviceServices: DeviceServices): AppServices {
  return { ...deviceServices, ...createHistoryServices(deviceServices) };
}
