import { useNavigation } from '@react-navigation/native';
import { secondsInHour } from 'date-fns/constants';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Touchable from '@/components/common/Touchable';
import SportBar from '@/components/SportBar';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import type { Period } from '@/history/totals/period';
import type { WorkoutTotals } from '@/history/totals/workoutTotals';
import type { StackNavigation } from '@/navigation/routeParams';
import { DECIMAL_STEPS, listRoundValues } from '@/presentation/charts/chartTicks';
import { describePeriod } from '@/presentation/history/periodTexts';
import { buildSportChart } from '@/presentation/history/sportChart';
import SportLegend from './SportLegend';

const PLOT_HEIGHT = 132;
const AXIS_WIDTH = 38;
const LABEL_HEIGHT = 22;
const MAX_TICK_INTERVAL_COUNT = 4;
const HOUR_STEPS = DECIMAL_STEPS.filter(Number.isInteger);

export interface PeriodBar {
  period: Period;
  label: string;
  totals: WorkoutTotals;
}

interface PeriodChartProps {
  bars: readonly PeriodBar[];
}

/** Hours by sport. A bar opens its workouts. */
const PeriodChart: React.FC<PeriodChartProps> = ({ bars }) => {
  const navigation = useNavigation<StackNavigation>();
  const { colors } = useTheme();
  const format = useDisplayFormat();
  const chart = buildSportChart(bars.map(({ totals }) => totals));
  const maxHours = Math.max(1, ...bars.map(({ totals }) => totals.durationSec)) / secondsInHour;
  const tickHours = listRoundValues(0, maxHours, HOUR_STEPS, MAX_TICK_INTERVAL_COUNT);
  const heightPerHour = PLOT_HEIGHT / Math.max(...tickHours);
  const textProps = { variant: 'axis', color: 'secondary', allowFontScaling: false } as const;

  return (
    <>
      <View style={styles.plot}>
        {tickHours.map((hours) => (
          <View
            key={hours}
            aria-hidden
            style={[styles.tick, { top: PLOT_HEIGHT - hours * heightPerHour }]}
          >
            <View style={[styles.gridLine, { backgroundColor: colors.track }]} />
            <AppText {...textProps} style={styles.tickLabel}>
              {hours > 0 ? `${hours} h` : ''}
            </AppText>
          </View>
        ))}
        {bars.map(({ period, label, totals }, index) => (
          <Touchable
            key={index}
            aria-label={describePeriod(period, totals, format)}
            disabled={totals.workoutCount === 0}
            onPress={() => navigation.navigate('PeriodWorkouts', { period })}
            style={styles.column}
          >
            <View style={styles.barArea}>
              <SportBar segments={chart.bars[index]} chartHeight={maxHours * heightPerHour} />
            </View>
            <AppText {...textProps} style={styles.barLabel}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </View>
      <SportLegend sports={chart.sports} />
    </>
  );
};

const styles = StyleSheet.create({
  plot: { marginTop: SPACE_SCALE.sm, paddingRight: AXIS_WIDTH, flexDirection: 'row' },
  tick: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LABEL_HEIGHT,
    marginTop: -LABEL_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  gridLine: { flex: 1, height: 1 },
  tickLabel: { minWidth: AXIS_WIDTH, textAlign: 'right' },
  column: { flex: 1, alignItems: 'center' },
  barArea: {
    width: '76%',
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  // A label can be wider than its bar, so it must not take the presses of the next one.
  barLabel: {
    width: AXIS_WIDTH,
    lineHeight: LABEL_HEIGHT,
    textAlign: 'center',
    pointerEvents: 'none',
  },
});

export default PeriodChart;
