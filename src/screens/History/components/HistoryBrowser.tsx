import { monthsInYear } from 'date-fns/constants';
import React, { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import SegmentedControl from '@/components/common/SegmentedControl';
import { SPACE_SCALE } from '@/constants/theme';
import { clampPeriod, getPeriod, shiftMonth, type Period } from '@/history/totals/period';
import type { HistoryOverview } from '@/presentation/history/calendarDays';
import PeriodHeading from './PeriodHeading';
import PeriodView from './PeriodView';

const SCOPE_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'allTime', label: 'All time' },
] as const;

interface HistoryBrowserProps {
  overview: HistoryOverview;
}

/** The controls that choose a period, above that period. */
const HistoryBrowser: React.FC<HistoryBrowserProps> = ({ overview }) => {
  const thisMonth = getPeriod(overview.today, 'month');
  const [scope, setScope] = useState<(typeof SCOPE_OPTIONS)[number]['value']>('month');
  const [chosenMonth, setChosenMonth] = useState(thisMonth);
  const months = [...overview.months, thisMonth].sort();
  const [firstMonth, lastMonth] = [months[0], months[months.length - 1]];
  const month = clampPeriod(chosenMonth, firstMonth, lastMonth);
  const period = getPeriod(month, scope);
  // The controls answer at once, and React renders the new period in short slices.
  const deferredPeriod = useDeferredValue(period);

  const handleOpenMonth = useCallback((nextMonth: Period) => {
    setChosenMonth(nextMonth);
    setScope('month');
  }, []);

  const handleOpenYear = useCallback((year: Period) => {
    setChosenMonth(`${year}-12`);
    setScope('year');
  }, []);

  const handleStep = (direction: -1 | 1): void =>
    setChosenMonth(shiftMonth(month, scope === 'year' ? monthsInYear * direction : direction));

  return (
    <>
      <View style={styles.controls}>
        <SegmentedControl
          label="Period"
          options={SCOPE_OPTIONS}
          selectedValue={scope}
          onSelect={setScope}
        />
        <PeriodHeading
          period={period}
          firstMonth={firstMonth}
          lastMonth={lastMonth}
          onStep={handleStep}
        />
      </View>
      <PeriodView
        period={deferredPeriod}
        overview={overview}
        onOpenMonth={handleOpenMonth}
        onOpenYear={handleOpenYear}
      />
    </>
  );
};

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE_SCALE.lg, paddingTop: SPACE_SCALE.md, gap: SPACE_SCALE.sm },
});

export default HistoryBrowser;
