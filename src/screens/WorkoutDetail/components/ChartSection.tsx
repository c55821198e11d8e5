import React, { useDeferredValue, useState } from 'react';
import Card from '@/components/common/Card';
import type { WorkoutChart } from '@/presentation/charts/workoutCharts';
import type { WorkoutAnalysis } from '@/presentation/detail/analyzeWorkout';
import ChartTabs from './ChartTabs';
import HeartRateZones from './HeartRateZones';
import MetricChart from './MetricChart';

interface ChartSectionProps {
  /** Must have a metric chart. */
  analysis: WorkoutAnalysis;
}

const ChartSection: React.FC<ChartSectionProps> = ({ analysis }) => {
  const { record, metricCharts } = analysis;
  // The route and the splits already show the pace.
  const [selectedKind, setSelectedKind] = useState<WorkoutChart['kind']>('heartRate');
  const selectedChart = metricCharts.find(({ kind }) => kind === selectedKind) ?? metricCharts[0];
  const chart = useDeferredValue(selectedChart);

  return (
    <Card isPadded={false}>
      <ChartTabs
        charts={metricCharts}
        selectedKind={selectedChart.kind}
        onSelect={setSelectedKind}
      />
      <MetricChart analysis={analysis} chart={chart} />
      {chart.kind === 'heartRate' && <HeartRateZones content={record.content} />}
    </Card>
  );
};

export default ChartSection;
