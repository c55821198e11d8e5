import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import MetricIcon from '@/components/MetricIcon';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { formatRoutePosition } from '@/presentation/charts/chartAxis';
import type { WorkoutAnalysis } from '@/presentation/detail/analyzeWorkout';
import CursorChart from './CursorChart';

interface ElevationProfileProps {
  analysis: WorkoutAnalysis;
  plotHeight: number;
  bottomInset?: number;
}

/** The panel below a map. */
const ElevationProfile: React.FC<ElevationProfileProps> = ({
  analysis: { record, axis, elevationChart },
  plotHeight,
  bottomInset = 0,
}) => {
  const { colors } = useTheme();
  const format = useDisplayFormat();
  const panelStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: bottomInset + SPACE_SCALE.md,
  };

  return (
    <View style={[styles.panel, panelStyle]}>
      {elevationChart ? (
        <CursorChart
          chart={elevationChart}
          axis={axis}
          title={
            <AppText
              variant="caption"
              color="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
            >
              {elevationChart.label}
            </AppText>
          }
          accessibilityLabel="Elevation profile"
          plotHeight={plotHeight}
          formatPosition={(position) => formatRoutePosition(position, record.content, format)}
        />
      ) : (
        <View style={styles.note}>
          <MetricIcon kind="elevation" size={18} color="secondary" />
          <AppText variant="secondary" color="secondary" style={styles.noteText}>
            This route has no elevation data.
          </AppText>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACE_SCALE.lg, paddingTop: SPACE_SCALE.md, borderBottomWidth: 1 },
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.sm },
  noteText: { flex: 1 },
});

export default ElevationProfile;
