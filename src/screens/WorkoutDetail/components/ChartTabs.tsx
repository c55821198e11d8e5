import React from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '@/components/common/AppText';
import Touchable from '@/components/common/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/fontScale';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { WorkoutChart } from '@/presentation/charts/workoutCharts';

interface ChartTabsProps {
  charts: readonly WorkoutChart[];
  selectedKind: WorkoutChart['kind'];
  onSelect: (kind: WorkoutChart['kind']) => void;
}

/** A row of chips that scrolls. The selected one has its metric's color. */
const ChartTabs: React.FC<ChartTabsProps> = ({ charts, selectedKind, onSelect }) => {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      role="tablist"
      aria-label="Chart"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.tabs}
    >
      {charts.map(({ kind, label, color }) => {
        const isSelected = kind === selectedKind;
        return (
          <Touchable
            key={kind}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            hitSlop={SPACE_SCALE.xs}
            style={[styles.tab, { backgroundColor: colors[isSelected ? color : 'track'] }]}
            onPress={() => onSelect(kind)}
          >
            <AppText
              variant="action"
              color={isSelected ? 'surface' : 'body'}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACE_SCALE.lg, paddingVertical: SPACE_SCALE.md, gap: 6 },
  tab: {
    minHeight: 36,
    paddingHorizontal: SPACE_SCALE.md,
    justifyContent: 'center',
    borderRadius: CORNER_RADII.pill,
  },
});

export default React.memo(ChartTabs);
