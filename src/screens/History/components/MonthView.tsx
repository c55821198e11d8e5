import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { isGapInPeriod } from '@/history/gaps/findGaps';
import type { CalendarDate } from '@/history/search/filter';
import type { Period } from '@/history/totals/period';
import type { StackNavigation } from '@/navigation/routeParams';
import { listCalendarDays, type HistoryOverview } from '@/presentation/history/calendarDays';
import DayCell from './DayCell';
import GapLinks from './GapLinks';
import GapNotice from './GapNotice';

/** From Sunday. */
const WEEKDAY_LETTERS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

interface MonthViewProps {
  month: Period;
  overview: HistoryOverview;
  onOpenMonth: (month: Period) => void;
}

/** A calendar with its gaps. A month without a gap links to the latest one. */
const MonthView: React.FC<MonthViewProps> = ({ month, overview, onOpenMonth }) => {
  const navigation = useNavigation<StackNavigation>();
  const { firstWeekday } = useDisplayFormat();
  const monthGaps = overview.gaps.filter((gap) => isGapInPeriod(gap, month)).reverse();

  const handleOpenDay = (date: CalendarDate): void => {
    const workouts = overview.workouts.filter((workout) => workout.date === date);
    if (workouts.length > 1) navigation.navigate('PeriodWorkouts', { period: date });
    else navigation.navigate('WorkoutDetail', { workoutId: workouts[0].summary.id });
  };

  return (
    <Card isPadded={false}>
      <View style={styles.calendar}>
        <View aria-hidden style={styles.week}>
          {WEEKDAY_LETTERS.map((_, column) => (
            <AppText
              key={column}
              variant="caption"
              color="secondary"
              maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
              style={styles.weekday}
            >
              {WEEKDAY_LETTERS[(firstWeekday + column) % WEEKDAY_LETTERS.length]}
            </AppText>
          ))}
        </View>
        {listCalendarDays(month, overview, firstWeekday).map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((day, column) =>
              day ? (
                <DayCell
                  key={column}
                  day={day}
                  isToday={day.date === overview.today}
                  startsBand={!week[column - 1]?.isInGap}
                  endsBand={!week[column + 1]?.isInGap}
                  onOpen={handleOpenDay}
                />
              ) : (
                <View key={column} style={styles.blankCell} />
              ),
            )}
          </View>
        ))}
      </View>
      {monthGaps.map((gap) => (
        <GapNotice key={gap.from} gap={gap} />
      ))}
      {monthGaps.length === 0 && (
        <GapLinks gaps={overview.gaps.slice(0, 1)} onOpenMonth={onOpenMonth} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  calendar: { padding: SPACE_SCALE.sm, gap: 2 },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: SPACE_SCALE.xs, textAlign: 'center' },
  blankCell: { flex: 1 },
});

export default MonthView;
