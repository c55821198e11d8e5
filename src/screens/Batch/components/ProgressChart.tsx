import React, { useMemo } from 'react';
import { countOutcomes, type Batch } from '@/batchJob/batch';
import ProgressBar from '@/components/common/ProgressBar';
import MonthBarChart, { hasEnoughBars } from '@/components/MonthBarChart';
import { buildMonthBars } from '@/presentation/batch/monthBars';

interface ProgressChartProps {
  batch: Batch;
}

/** The workouts of `batch` by month, filled in as far as it has come. */
const ProgressChart: React.FC<ProgressChartProps> = ({ batch }) => {
  const { items, outcomes, itemCount } = batch;
  const bars = useMemo(() => buildMonthBars(items.map(({ workout }) => workout.startMs)), [items]);
  const fraction = countOutcomes(batch) / itemCount;
  if (!hasEnoughBars(bars)) return <ProgressBar label="Progress" fraction={fraction} />;

  return (
    <MonthBarChart
      bars={bars}
      filledFlags={outcomes}
      accessible
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * fraction)}
    />
  );
};

export default ProgressChart;
