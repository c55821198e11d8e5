import React from 'react';
import { StyleSheet } from 'react-native';
import ScrollBody from '@/components/common/ScrollBody';
import IncompleteHistoryNotice from '@/components/IncompleteHistoryNotice';
import { PERIOD_LENGTHS, type Period } from '@/history/totals/period';
import type { HistoryOverview } from '@/presentation/history/calendarDays';
import ActivityTotalsSection from './ActivityTotalsSection';
import AllTimeView from './AllTimeView';
import MonthView from './MonthView';
import YearView from './YearView';

interface PeriodViewProps {
  period: Period;
  overview: HistoryOverview;
  onOpenMonth: (month: Period) => void;
  onOpenYear: (year: Period) => void;
}

const PeriodView: React.FC<PeriodViewProps> = ({ period, onOpenYear, ...viewProps }) => {
  const isMonth = period.length === PERIOD_LENGTHS.month;
  return (
    // Another kind of period starts scrolled to its top.
    <ScrollBody key={period.length} contentContainerStyle={styles.content}>
      <IncompleteHistoryNotice />
      {isMonth && <MonthView month={period} {...viewProps} />}
      {period.length === PERIOD_LENGTHS.year && <YearView year={period} {...viewProps} />}
      {period.length === PERIOD_LENGTHS.allTime && (
        <AllTimeView onOpenYear={onOpenYear} {...viewProps} />
      )}

      <ActivityTotalsSection
        period={period}
        totals={viewProps.overview.getTotals(period)}
        hasSummary={isMonth}
      />
    </ScrollBody>
  );
};

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
});

// Memoized so that a press renders it only once, with the deferred period.
export default React.memo(PeriodView);
