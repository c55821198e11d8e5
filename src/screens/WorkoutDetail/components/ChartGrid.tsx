import React from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import AppText from '@/components/common/AppText';
import { useTheme } from '@/context/ThemeContext';
import type { ChartTick } from '@/presentation/charts/chartTicks';
import { PLOT_INSETS } from './ChartCurve';

/** The space for labels to the right of the plot. */
export const VALUE_LABEL_WIDTH = 42;
/** The space for labels below the plot. */
export const AXIS_LABEL_HEIGHT = 22;

const AXIS_LABEL_WIDTH = 64;
const TICK_TEXT_HEIGHT = 16;
/** A lower plot has room for only the first and last value tick. */
const MIN_HEIGHT_FOR_ALL_TICKS = 80;

interface ChartGridProps {
  axisTicks: readonly ChartTick[];
  valueTicks: readonly ChartTick[];
  plotWidth: number;
  plotHeight: number;
}

/** The grid lines and tick labels. LineChart's own ticks cannot be set to round clock values. */
const ChartGrid: React.FC<ChartGridProps> = ({ axisTicks, valueTicks, plotWidth, plotHeight }) => {
  const { colors } = useTheme();
  const visibleTicks =
    plotHeight >= MIN_HEIGHT_FOR_ALL_TICKS
      ? valueTicks
      : [valueTicks[0], valueTicks[valueTicks.length - 1]];

  const renderLabel = (label: string, position: TextStyle): React.ReactNode => (
    <AppText
      key={label}
      color="secondary"
      allowFontScaling={false}
      style={[styles.label, position]}
    >
      {label}
    </AppText>
  );

  return (
    <View style={styles.grid}>
      {visibleTicks.map(({ fraction, label }) => {
        const top = (1 - fraction) * plotHeight;
        return (
          <React.Fragment key={label}>
            <View
              style={[styles.line, { top, width: plotWidth, backgroundColor: colors.border }]}
            />
            {renderLabel(label, { top: top - TICK_TEXT_HEIGHT / 2, right: 0 })}
          </React.Fragment>
        );
      })}
      {axisTicks.map(({ fraction, label }) => {
        const left = fraction * plotWidth - AXIS_LABEL_WIDTH / 2;
        return renderLabel(label, fraction === 0 ? styles.origin : { ...styles.centered, left });
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flex: 1, marginTop: PLOT_INSETS.top },
  line: { position: 'absolute', height: 1 },
  label: { position: 'absolute', fontSize: 12, fontWeight: '400', lineHeight: TICK_TEXT_HEIGHT },
  origin: { bottom: 0, left: 0 },
  centered: { bottom: 0, width: AXIS_LABEL_WIDTH, textAlign: 'center' },
});

export default React.memo(ChartGrid);
