import React from 'react';
import { StyleSheet, View } from 'react-native';
import ChoiceChip from '@/components/common/ChoiceChip';
import DateTimeButton from '@/components/DateTimeButton';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import {
  CALENDAR_DATE_ZONE,
  getRecentDays,
  moveRangeBound,
  toCalendarDate,
} from '@/history/search/calendarDate';
import type { DateRange } from '@/history/search/filter';
import { findDatePreset, listDatePresets } from '@/presentation/history/filterChips';
import ChipGroup from '@/components/ChipGroup';
import RangeRow from '@/components/RangeRow';

const INITIAL_DAY_COUNT = 7;

interface DateFilterProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

const DateFilter: React.FC<DateFilterProps> = ({ range, onChange }) => {
  const nowMs = useServices().getNowMs();
  const selectedPreset = findDatePreset(range, nowMs);
  const initialRange = getRecentDays(INITIAL_DAY_COUNT, nowMs);
  const customRange = { from: range.from ?? initialRange.from, to: range.to ?? initialRange.to };

  const renderDateButton = (boundName: keyof DateRange, label: string): React.ReactNode => (
    <DateTimeButton
      label={label}
      mode="date"
      timeMs={Date.parse(customRange[boundName])}
      timeZone={CALENDAR_DATE_ZONE}
      onChange={(timeMs) =>
        onChange(moveRangeBound(customRange, boundName, toCalendarDate(new Date(timeMs))))
      }
    />
  );

  return (
    <View style={styles.section}>
      <ChipGroup title="Date">
        {listDatePresets(nowMs).map(({ label, from, to }) => (
          <ChoiceChip
            key={label}
            label={label}
            isSelected={label === selectedPreset?.label}
            onPress={() => onChange({ from, to })}
          />
        ))}
        <ChoiceChip
          label="Choose dates"
          isSelected={!selectedPreset}
          onPress={() => onChange(customRange)}
        />
      </ChipGroup>
      {!selectedPreset && (
        <RangeRow
          label="Dates"
          lowerControl={renderDateButton('from', 'First day')}
          upperControl={renderDateButton('to', 'Last day')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: SPACE_SCALE.md, marginBottom: SPACE_SCALE.md },
});

export default DateFilter;
