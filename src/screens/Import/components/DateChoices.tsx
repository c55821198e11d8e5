import type React from 'react';
import ChoiceChip from '@/components/common/ChoiceChip';
import DateTimeButton from '@/components/DateTimeButton';
import { CALENDAR_DATE_ZONE, moveRangeBound, toCalendarDate } from '@/history/search/calendarDate';
import type { DateRange } from '@/history/search/filter';
import ChipGroup from '@/components/ChipGroup';
import RangeRow from '@/components/RangeRow';
import type { FilterProps } from './FilterRows';

/** The years of the workouts in the files, and any first and last day. */
const DateChoices: React.FC<FilterProps> = ({ entries, filter, onChange }) => {
  const dates = entries.map(({ candidate }) => candidate.date).filter((date) => date !== null);
  const years = new Set(dates.map((date) => date.slice(0, 'yyyy'.length)));
  const presets = [
    { label: 'All', from: null, to: null },
    ...Array.from(years, (year) => ({ label: year, from: `${year}-01-01`, to: `${year}-12-31` })),
  ];
  const range = { from: filter.from ?? dates[dates.length - 1], to: filter.to ?? dates[0] };

  const renderDateButton = (boundName: keyof DateRange, label: string): React.ReactNode => (
    <DateTimeButton
      label={label}
      mode="date"
      timeMs={Date.parse(range[boundName])}
      timeZone={CALENDAR_DATE_ZONE}
      onChange={(timeMs) =>
        onChange({
          ...filter,
          ...moveRangeBound(range, boundName, toCalendarDate(new Date(timeMs))),
        })
      }
    />
  );

  return (
    <>
      <ChipGroup>
        {presets.map(({ label, from, to }) => (
          <ChoiceChip
            key={label}
            label={label}
            isSelected={from === filter.from && to === filter.to}
            onPress={() => onChange({ ...filter, from, to })}
          />
        ))}
      </ChipGroup>
      {dates.length > 0 && (
        <RangeRow
          label="Days"
          lowerControl={renderDateButton('from', 'First day')}
          upperControl={renderDateButton('to', 'Last day')}
        />
      )}
    </>
  );
};

export default DateChoices;
