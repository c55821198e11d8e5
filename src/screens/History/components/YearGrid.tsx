import React from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import Touchable from '@/components/common/Touchable';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { isGapInPeriod } from '@/history/gaps/findGaps';
import { listMonths, type Period } from '@/history/totals/period';
import type { HistoryOverview } from '@/presentation/history/calendarDays';
import { formatShortMonth } from '@/presentation/history/periodTexts';

const CELL_HEIGHT = 30;
const MIN_BAR_HEIGHT = 3;
const YEAR_WIDTH = 50;

interface YearGridProps {
  years: readonly Period[];
  overview: HistoryOverview;
  onOpenYear: (year: Period) => void;
}

/** One row for each year, with the time of its months on one scale. A month with a gap is amber. */
const YearGrid: React.FC<YearGridProps> = ({ years, overview, onOpenYear }) => {
  const { colors } = useTheme();
  const { getTotals, months, gaps } = overview;
  const maxDurationSec = Math.max(1, ...months.map((month) => getTotals(month).durationSec));
  const hasGap = (period: Period): boolean => gaps.some((gap) => isGapInPeriod(gap, period));

  const getBarStyle = (month: Period): ViewStyle => {
    const { workoutCount, durationSec } = getTotals(month);
    const color = workoutCount > 0 ? colors.accent : colors.border;
    return {
      height: Math.max(MIN_BAR_HEIGHT, (CELL_HEIGHT * durationSec) / maxDurationSec),
      backgroundColor: hasGap(month) ? colors.gapMark : color,
    };
  };

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.row}>
        <View style={styles.year} />
        {listMonths(years[0]).map((month) => (
          <AppText
            key={month}
            variant="axis"
            color="secondary"
            allowFontScaling={false}
            style={styles.month}
          >
            {formatShortMonth(month)[0]}
          </AppText>
        ))}
      </View>
      {years.map((year) => (
        <Touchable
          key={year}
          aria-label={`Months of ${year}${hasGap(year) ? ', with a gap' : ''}`}
          onPress={() => onOpenYear(year)}
          style={[styles.row, styles.yearRow]}
        >
          <AppText
            variant="action"
            maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
            style={styles.year}
          >
            {year}
          </AppText>
          {listMonths(year).map((month) => (
            <View key={month} style={[styles.bar, getBarStyle(month)]} />
          ))}
        </Touchable>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE_SCALE.md },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE_SCALE.xs },
  yearRow: { height: MIN_TOUCH_SIZE, paddingBottom: SPACE_SCALE.xs },
  year: { width: YEAR_WIDTH },
  month: { flex: 1, textAlign: 'center' },
  bar: { flex: 1, borderRadius: 3 },
});

export default YearGrid;
