import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '@/types/settings';

/** 22 November, so that the day and the month differ. */
const PROBE_DATE = new Date(2000, 10, 22);

export function readDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode, measurementSystem, decimalSeparator, digitGroupingSeparator }] =
    getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  const usesMiles =
    measurementSystem === null ? regionCode === 'US' : measurementSystem !== 'metric';
  const dateText = PROBE_DATE.toLocaleDateString(languageTag);
  return {
    units: usesMiles ? 'imperial' : 'metric',
    decimalSeparator: decimalSeparator ?? '.',
    groupingSeparator: digitGroupingSeparator ?? ',',
    uses24HourClock: uses24hourClock ?? regionCode !== 'US',
    isMonthFirst: dateText.indexOf('11') < dateText.indexOf('22'),
    // expo-localization counts from 1 for Sunday.
    firstWeekday: ((firstWeekday ?? 2) - 1) as DeviceLocale['firstWeekday'],
  };
}
