import React from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import { describeSegmentStats, type WorkoutSegment } from '@/presentation/detail/segments';
import { getPaceOrSpeedLabel, joinMeasurement } from '@/presentation/format/metricFormat';
import { formatElapsedTime } from '@/utils/numberFormat';
import type { ActivityType } from '@/workout/model/activity';
import { getDisplayUnit } from '@/workout/model/units';
import SegmentTable, { type SegmentColumn } from './SegmentTable';

interface LapSectionProps {
  laps: readonly WorkoutSegment[];
  activityType: ActivityType;
}

function describeLap(lap: WorkoutSegment): string {
  const texts = [formatElapsedTime(lap.activeSec)];
  if (lap.distance) texts.push(joinMeasurement(lap.distance));
  return `Lap ${lap.label}: ${[...texts, ...describeSegmentStats(lap)].join(', ')}`;
}

const LapSection: React.FC<LapSectionProps> = ({ laps, activityType }) => {
  const distanceUnit = getDisplayUnit('distance', activityType, useDisplayFormat().units);
  const columns: SegmentColumn[] = [
    { heading: 'Lap', width: 32, isLeftAligned: true, getText: (lap) => lap.label },
    {
      heading: 'Time',
      width: 62,
      isBold: true,
      getText: (lap) => formatElapsedTime(lap.activeSec),
    },
    { heading: distanceUnit.label, width: 52, getText: (lap) => lap.distance?.value },
    { heading: getPaceOrSpeedLabel(activityType), width: 54, getText: (lap) => lap.pace?.value },
    { heading: 'HR', width: 42, getText: (lap) => lap.heartRate?.value },
  ];
  return (
    <SegmentTable title="Laps" segments={laps} columns={columns} describeSegment={describeLap} />
  );
};

export default LapSection;
