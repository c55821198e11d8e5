export type UnitSystem = 'metric' | 'imperial';

export type SaveMode = 'replace' | 'keep';

export interface Settings {
  units: UnitSystem;
  defaultSaveMode: SaveMode;
  permissionAsked: boolean;
  /** The basis of the heart rate zones. Absent until the athlete gives it. */
  maxHeartRateBpm?: number;
}

/** The device's regional formats. */
export interface DeviceLocale {
  units: UnitSystem;
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
  /** True for "Jan 8", false for "8 Jan". */
  isMonthFirst: boolean;
  /** 0 is Sunday. */
  firstWeekday: 0 | 1 | 2 | 3 | 4 | 5 | 6;
}

/** The device's formats, with `units` replaced by the athlete's choice. */
export type DisplayFormat = DeviceLocale;
