import React from 'react';
import { StyleSheet, View } from 'react-native';
import PagedRowGroup from '@/components/common/PagedRowGroup';
import Touchable from '@/components/common/Touchable';
import IntervalRow from '@/components/IntervalRow';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { joinMeasurement } from '@/presentation/format/metricFormat';
import { joinWithDots } from '@/presentation/format/textFormat';
import type { PreviewedLap } from '@/presentation/repair/lapsPreview';
import { formatElapsedTime } from '@/utils/numberFormat';

interface LapListProps {
  laps: readonly PreviewedLap[];
  /** An `intervalIndex`, or null where no lap can be selected. */
  selectedIndex: number | null;
  onSelect: (index: number) => void;
}

const LapList: React.FC<LapListProps> = ({ laps, selectedIndex, onSelect }) => {
  const { colors } = useTheme();
  const renderLap = (
    { label, isRest, intervalIndex, activeSec, distance, pace, heartRate }: PreviewedLap,
    index: number,
  ): React.ReactElement => {
    const isSelected = intervalIndex === selectedIndex;
    const texts = {
      title: isRest ? label : `Lap ${label}`,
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
        <View key={index} accessible aria-label={accessibilityLabel}>
          <IntervalRow {...texts} />
        </View>
      );
    }
    return (
      <Touchable
        key={index}
        role="radio"
        aria-label={accessibilityLabel}
        aria-checked={isSelected}
        onPress={() => onSelect(intervalIndex)}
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
