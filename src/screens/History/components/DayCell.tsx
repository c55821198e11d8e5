import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Touchable from '@/components/common/Touchable';
import { CORNER_RADII, MIN_TOUCH_SIZE, type ColorToken } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import type { CalendarDate } from '@/history/search/filter';
import { ACTIVITY_APPEARANCE, ACTIVITY_GROUPS } from '@/presentation/activityAppearance';
import type { CalendarDay } from '@/presentation/history/calendarDays';
import { describePeriod } from '@/presentation/history/periodTexts';
import { interpolateTable } from '@/utils/math';

const CIRCLE_SIZES = { durationsSec: [1200, 3600, 9000], diameters: [25, 30, 37] };
/** Two digits still fit in the smallest circle. */
const MAX_NUMERAL_SCALE = 1.2;

interface DayCellProps {
  day: CalendarDay;
  isToday: boolean;
  /** Round the ends of the band that marks a gap in this week. */
  startsBand: boolean;
  endsBand: boolean;
  onOpen: (date: CalendarDate) => void;
}

/** A circle in the color of the day's main sport, sized by its time. A dot is a second workout. */
const DayCell: React.FC<DayCellProps> = ({ day, isToday, startsBand, endsBand, onOpen }) => {
  const { colors } = useTheme();
  const { date, totals, groups, isInGap } = day;
  const label = [
    describePeriod(date, totals, useDisplayFormat()),
    ...totals.activities.map(({ activityType }) => ACTIVITY_APPEARANCE[activityType].label),
  ].join(', ');
  const cellStyle = [
    styles.cell,
    isToday && [styles.today, { backgroundColor: colors.border }],
    isInGap && [
      { backgroundColor: colors.gapFill },
      startsBand && styles.bandStart,
      endsBand && styles.bandEnd,
    ],
  ];
  const renderNumeral = (color: ColorToken): React.ReactNode => (
    <AppText
      variant="small"
      color={color}
      maxFontSizeMultiplier={MAX_NUMERAL_SCALE}
      style={(isToday || groups.length > 0) && styles.bold}
    >
      {Number(date.slice(-2))}
    </AppText>
  );

  if (groups.length === 0) {
    const restColor = isToday ? 'text' : 'secondary';
    return (
      <View accessible aria-label={label} style={cellStyle}>
        {renderNumeral(isInGap ? 'noticeText' : restColor)}
      </View>
    );
  }

  const [mainColor, dotColor = mainColor] = groups.map(
    (group) => colors[ACTIVITY_GROUPS[group].color],
  );
  const size = Math.round(
    interpolateTable(CIRCLE_SIZES.durationsSec, CIRCLE_SIZES.diameters, totals.durationSec),
  );
  return (
    <Touchable aria-label={label} onPress={() => onOpen(date)} style={cellStyle}>
      <View style={[styles.circle, { width: size, height: size, backgroundColor: mainColor }]}>
        {renderNumeral('surface')}
        {totals.workoutCount > 1 && (
          <View style={[styles.dot, { backgroundColor: dotColor, borderColor: colors.surface }]} />
        )}
      </View>
    </Touchable>
  );
};

const { card: CELL_RADIUS, pill: CIRCLE_RADIUS } = CORNER_RADII;

const styles = StyleSheet.create({
  cell: { flex: 1, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  today: { borderRadius: CELL_RADIUS },
  bandStart: { borderTopLeftRadius: CELL_RADIUS, borderBottomLeftRadius: CELL_RADIUS },
  bandEnd: { borderTopRightRadius: CELL_RADIUS, borderBottomRightRadius: CELL_RADIUS },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: CIRCLE_RADIUS },
  dot: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: CIRCLE_RADIUS,
  },
  bold: { fontWeight: '700' },
});

export default DayCell;
