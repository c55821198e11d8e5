import { CALENDAR_DATE_ZONE, getRecentDays } from '@/history/search/calendarDate';
import type { CalendarDate, DateRange, FilterSet } from '@/history/search/filter';
import type { DisplayFormat } from '@/types/settings';
import { LONG_DISTANCE_UNITS, type DisplayUnit } from '@/workout/model/units';
import { ACTIVITY_APPEARANCE } from '../activityAppearance';
import { formatCalendarDate } from '../format/dateFormat';
import { DURATION_UNIT, formatBoundTexts } from './filterBounds';

const CHIP_FRACTION_DIGITS = 2;

interface DatePreset extends DateRange {
  label: string;
}

export interface FilterChip {
  label: string;
  /** The changes that take this chip out of the filter. */
  removal: Partial<FilterSet>;
}

export function listDatePresets(nowMs: number): DatePreset[] {
  return [
    { label: 'Any time', from: null, to: null },
    { label: 'Last 30 days', from: getRecentDays(30, nowMs).from, to: null },
    { label: 'This year', from: `${new Date(nowMs).getFullYear()}-01-01`, to: null },
  ];
}

export function findDatePreset({ from, to }: DateRange, nowMs: number): DatePreset | undefined {
  return listDatePresets(nowMs).find((preset) => preset.from === from && preset.to === to);
}

/** Returns "" for a range without bounds. */
export function formatDateRange(range: DateRange, format: DisplayFormat, nowMs: number): string {
  const formatDay = (date: CalendarDate): string =>
    formatCalendarDate(Date.parse(date), CALENDAR_DATE_ZONE, format);
  const { from, to } = range;
  if (from && to) return from === to ? formatDay(from) : `${formatDay(from)} – ${formatDay(to)}`;
  if (from) return findDatePreset(range, nowMs)?.label ?? `Since ${formatDay(from)}`;
  return to ? `Until ${formatDay(to)}` : '';
}

/** Returns "" when both bounds are null. */
function formatBounds(
  min: number | null,
  max: number | null,
  unit: DisplayUnit,
  format: DisplayFormat,
): string {
  const { minText, maxText } = formatBoundTexts(min, max, unit, format, CHIP_FRACTION_DIGITS);
  if (minText && maxText) return `${minText}–${maxText} ${unit.label}`;
  if (minText) return `${minText} ${unit.label} or more`;
  return maxText && `Up to ${maxText} ${unit.label}`;
}

/** Returns one chip for each active part of `filter`. */
export function listFilterChips(
  filter: FilterSet,
  format: DisplayFormat,
  nowMs: number,
): FilterChip[] {
  const { activityTypes, sources, minDurSec, maxDurSec, minDistM, maxDistM } = filter;
  const chips: FilterChip[] = [
    ...activityTypes.map((type) => ({
      label: ACTIVITY_APPEARANCE[type].label,
      removal: { activityTypes: activityTypes.filter((other) => other !== type) },
    })),
    { label: formatDateRange(filter, format, nowMs), removal: { from: null, to: null } },
    {
      label: formatBounds(minDurSec, maxDurSec, DURATION_UNIT, format),
      removal: { minDurSec: null, maxDurSec: null },
    },
    {
      label: formatBounds(minDistM, maxDistM, LONG_DISTANCE_UNITS[format.units], format),
      removal: { minDistM: null, maxDistM: null },
    },
    ...sources.map((source) => ({
      label: source,
      removal: { sources: sources.filter((other) => other !== source) },
    })),
  ];
  return chips.filter(({ label }) => label !== '');
}
