import type { DisplayFormat } from '@/types/settings';

export const METRIC_FORMAT: DisplayFormat = {
  units: 'metric',
  decimalSeparator: '.',
  groupingSeparator: ',',
  uses24HourClock: true,
  isMonthFirst: false,
  firstWeekday: 1,
};

export const US_FORMAT: DisplayFormat = {
  ...METRIC_FORMAT,
  units: 'imperial',
  uses24HourClock: false,
  isMonthFirst: true,
  firstWeekday: 0,
};

export const GERMAN_FORMAT: DisplayFormat = {
  ...METRIC_FORMAT,
  decimalSeparator: ',',
  groupingSeparator: '.',
};
