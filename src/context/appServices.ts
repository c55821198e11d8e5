import type { ComponentType } from 'react';
import type { SaveServices } from '@/saveJob/saveJob';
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
export interface AppServices extends SaveServices {
  trackFiles: TrackFileSource;
  exportFiles: ExportFiles;
  haptics: Haptics;
  links: SystemLinks;
  RouteMap: ComponentType<RouteMapProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  locale: DeviceLocale;
  appVersion: string;
}
