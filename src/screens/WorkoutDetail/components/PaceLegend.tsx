import React from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import AppText from '@/components/common/AppText';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { CORNER_RADII } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { getPaceColor } from '@/presentation/charts/paceScale';
import type { WorkoutAnalysis } from '@/presentation/detail/analyzeWorkout';
import {
  formatMetric,
  formatPaceOrSpeed,
  joinMeasurement,
} from '@/presentation/format/metricFormat';

const COLOR_FRACTIONS = [0, 0.2, 0.4, 0.6, 0.8, 1];

interface PaceLegendProps {
  analysis: WorkoutAnalysis;
  style?: StyleProp<ViewStyle>;
}

/** The paces at the two ends of the route's color scale. */
const PaceLegend: React.FC<PaceLegendProps> = ({ analysis: { record, paceScale }, style }) => {
  const { colors } = useTheme();
  const format = useDisplayFormat();
  if (!paceScale) return null;

  const { activityType } = record.content;
  const [slow, fast] = [paceScale.slowSpeed, paceScale.fastSpeed].map(
    (speed) =>
      formatPaceOrSpeed(speed, 1, activityType, format) ??
      formatMetric('speed', speed, activityType, format),
  );
  const renderText = (text: string): React.ReactNode => (
    <AppText variant="badge" color="body" maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}>
      {text}
    </AppText>
  );
  return (
    <View
      accessible
      aria-label={`Route colors: from ${slow.value} to ${joinMeasurement(fast)}`}
      style={[styles.legend, { backgroundColor: colors.surface }, style]}
    >
      {renderText(slow.value)}
      <View style={styles.scale}>
        {COLOR_FRACTIONS.map((fraction) => (
          <View
            key={fraction}
            style={[styles.step, { backgroundColor: getPaceColor(fraction, colors) }]}
          />
        ))}
      </View>
      {renderText(joinMeasurement(fast))}
    </View>
  );
};

const styles = StyleSheet.create({
  legend: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: CORNER_RADII.pill,
  },
  scale: { flexDirection: 'row', overflow: 'hidden', borderRadius: CORNER_RADII.pill },
  step: { width: 8, height: 5 },
});

export default PaceLegend;
