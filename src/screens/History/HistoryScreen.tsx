import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Screen from '@/components/common/Screen';
import ScreenHeader from '@/components/common/ScreenHeader';
import ScrollBody from '@/components/common/ScrollBody';
import SegmentedControl from '@/components/common/SegmentedControl';
import IncompleteHistoryNotice from '@/components/IncompleteHistoryNotice';
import { SPACE_SCALE } from '@/constants/theme';
import { clampPeriod, getPeriod, shiftMonth, type Period } from '@/history/totals/period';
import type { ScreenProps } from '@/navigation/routeParams';
import ActivityTotalsSection from './components/ActivityTotalsSection';
import AllTimeView from './components/AllTimeView';
import EmptyCalendar from './components/EmptyCalendar';
import MonthView from './components/MonthView';
import PeriodHeading from './components/PeriodHeading';
import YearView from './components/YearView';
import { useHistoryOverview } from './hooks/useHistoryOverview';

const SCOPE_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'allTime', label: 'All time' },
] as const;

const HistoryScreen: React.FC<ScreenProps<'History'>> = ({ navigation }) => {
  const overview = useHistoryOverview();
  const [scope, setScope] = useState<(typeof SCOPE_OPTIONS)[number]['value']>('month');
  const [chosenMonth, setChosenMonth] = useState<Period | null>(null);
  const header = <ScreenHeader title="History" onLeave={navigation.goBack} />;

  if (!overview || overview.months.length === 0) {
    return (
      <Screen>
        {header}
        <ScrollBody>
          <EmptyCalendar />
        </ScrollBody>
      </Screen>
    );
  }

  const thisMonth = getPeriod(overview.today, 'month');
  const months = [...overview.months, thisMonth].sort();
  const [firstMonth, lastMonth] = [months[0], months[months.length - 1]];
  const month = clampPeriod(chosenMonth ?? thisMonth, firstMonth, lastMonth);
  const period = getPeriod(month, scope);

  const handleOpenMonth = (nextMonth: Period): void => {
    setChosenMonth(nextMonth);
    setScope('month');
  };

  const handleOpenYear = (year: Period): void => {
    setChosenMonth(`${year}-12`);
    setScope('year');
  };

  const handleStep = (direction: -1 | 1): void =>
    setChosenMonth(shiftMonth(month, scope === 'year' ? 12 * direction : direction));

  return (
    <Screen>
      {header}
      <View style={styles.scopes}>
        <SegmentedControl
          label="Period"
          options={SCOPE_OPTIONS}
          selectedValue={scope}
          onSelect={setScope}
        />
      </View>
      {/* Each scope starts scrolled to its top. */}
      <ScrollBody key={scope} contentContainerStyle={styles.content}>
        <IncompleteHistoryNotice />
        <PeriodHeading
          period={period}
          firstMonth={firstMonth}
          lastMonth={lastMonth}
          onStep={handleStep}
        />
        {scope === 'month' && (
          <MonthView month={month} overview={overview} onOpenMonth={handleOpenMonth} />
        )}
        {scope === 'year' && (
          <YearView year={period} overview={overview} onOpenMonth={handleOpenMonth} />
        )}
        {scope === 'allTime' && (
          <AllTimeView
            overview={overview}
            onOpenYear={handleOpenYear}
            onOpenMonth={handleOpenMonth}
          />
        )}
        <ActivityTotalsSection
          period={period}
          totals={overview.getTotals(period)}
          hasSummary={scope === 'month'}
        />
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  scopes: {
    paddingHorizontal: SPACE_SCALE.lg,
    paddingTop: SPACE_SCALE.md,
    paddingBottom: SPACE_SCALE.xs,
  },
  content: { paddingTop: SPACE_SCALE.xs },
});

export default HistoryScreen;
