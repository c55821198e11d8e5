import React from 'react';
import { StyleSheet, View } from 'react-native';
import PagedRowGroup from '@/components/common/PagedRowGroup';
import Touchable from '@/components/common/Touchable';
import IntervalRow from '@/components/IntervalRow';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { WorkoutSegment } from '@/presentation/detail/segments';
import { joinMeasurement } from '@/presentation/format/metricFormat';
import { joinWithDots } from '@/presentation/format/textFormat';
import { formatElapsedTime } from '@/utils/numberFormat';

interface LapListProps {
  laps: readonly WorkoutSegment[];
  /** Null where no lap can be selected. */
  selectedIndex: number | null;
  onSelect: (index: number) => void;
}

const LapList: React.FC<LapListProps> = ({ laps, selectedIndex, onSelect }) => {
  const { colors } = useTheme();
  const renderLap = (
    { label, activeSec, distance, pace, heartRate }: WorkoutSegment,
    index: number,
  ): React.ReactElement => {
    const isSelected = index === selectedIndex;
    const texts = {
      title: `Lap ${label}`,
      time: formatElapsedTime(activeSec),
      pace: pace ? joinMeasurement(pace) : '',
      details: joinWithDots([
        distance && joinMeasurement(distance),
        heartRate && joinMeasurement(heartRate),
      ]),
    };
    const accessibilityLabel = Object.values(texts).filter(Boolean).join(', ');
    if (selectedIndex === null) {
      return (
        <View key={label} accessible aria-label={accessibilityLabel}>
          <IntervalRow {...texts} />
        </View>
      );
    }
    return (
      <Touchable
        key={label}
        role="radio"
        aria-label={accessibilityLabel}
        aria-checked={isSelected}
        onPress={() => onSelect(index)}
        style={[styles.row, isSelected && { backgroundColor: colors.primaryTint }]}
      >
        <IntervalRow {...texts} isSelected={isSelected} />
      </Touchable>
    );
  };
  return <PagedRowGroup items={laps} noun="laps" renderRow={renderLap} />;
};

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACE_SCALE.lg, paddingHorizontal: SPACE_SCALE.lg },
});

export default React.memo(LapList);
