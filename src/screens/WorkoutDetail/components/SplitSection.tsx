import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/context/ThemeContext';
import { describeSegmentStats, type WorkoutSegment } from '@/presentation/detail/segments';
import {
  describeFastestSplit,
  getBarFraction,
  type WorkoutSplits,
} from '@/presentation/detail/splits';
import { getPaceOrSpeedLabel } from '@/presentation/format/metricFormat';
import type { ActivityType } from '@/workout/model/activity';
import SegmentTable, { type SegmentColumn } from './SegmentTable';

interface SplitSectionProps {
  splits: WorkoutSplits;
  activityType: ActivityType;
}

const SplitSection: React.FC<SplitSectionProps> = ({ splits, activityType }) => {
  const { colors } = useTheme();
  const { segments, unitLabel, fastestIndex } = splits;
  const fastestSplit = segments[fastestIndex];

  const renderBar = (split: WorkoutSegment): React.ReactNode => (
    <View
      style={[
        styles.bar,
        { width: `${100 * getBarFraction(split, splits)}%`, backgroundColor: colors.pace },
        split !== fastestSplit && styles.slower,
      ]}
    />
  );
  const describeSplit = (split: WorkoutSegment): string => {
    const name = split === fastestSplit ? 'Fastest split' : 'Split';
    return `${name} to ${split.label} ${unitLabel}: ${describeSegmentStats(split).join(', ')}`;
  };
  const columns: SegmentColumn[] = [
    { heading: unitLabel, width: 52, isLeftAligned: true, getText: (split) => split.label },
    {
      heading: getPaceOrSpeedLabel(activityType),
      width: 54,
      isLeftAligned: true,
      isBold: true,
      getText: (split) => split.pace?.value,
      renderBar,
    },
    { heading: 'Elev', width: 52, getText: (split) => split.elevationChange?.value },
    { heading: 'HR', width: 42, getText: (split) => split.heartRate?.value },
  ];

  return (
    <SegmentTable
      title="Splits"
      segments={segments}
      columns={columns}
      describeSegment={describeSplit}
      footnote={describeFastestSplit(splits)}
    />
  );
};

const styles = StyleSheet.create({
  bar: { height: 14, minWidth: 4, borderRadius: 4 },
  slower: { opacity: 0.4 },
});

export default SplitSection;
