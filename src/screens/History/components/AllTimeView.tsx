import React from 'react';
import type { Period } from '@/history/totals/period';
import { listYears } from '@/history/totals/periodTotals';
import type { HistoryOverview } from '@/presentation/history/calendarDays';
import ChartCard from './ChartCard';
import YearGrid from './YearGrid';

/** The most years whose labels fit below the chart on a small phone. */
const MAX_LABEL_COUNT = 6;

interface AllTimeViewProps {
  overview: HistoryOverview;
  onOpenYear: (year: Period) => void;
  onOpenMonth: (month: Period) => void;
}

const AllTimeView: React.FC<AllTimeViewProps> = ({ overview, onOpenYear, onOpenMonth }) => {
  const years = listYears(overview.months);
  const labelStride = Math.ceil(years.length / MAX_LABEL_COUNT);
  const bars = years.map((year, index) => ({
    period: year,
    label: (years.length - 1 - index) % labelStride === 0 ? year : '',
    totals: overview.getTotals(year),
  }));
  return (
    <>
      <ChartCard period="" bars={bars} overview={overview} onOpenMonth={onOpenMonth} />
      <YearGrid years={[...years].reverse()} overview={overview} onOpenYear={onOpenYear} />
    </>
  );
};

export default AllTimeView;
