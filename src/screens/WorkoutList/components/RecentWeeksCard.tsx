import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { RECENT_WEEK_COUNT, sumRecentWeeks } from '@/history/historyTotals';
import type { IndexedWorkout } from '@/history/search/searchIndex';
import { useNowMs } from '@/hooks/useNowMs';
import { formatCount, formatHoursAndMinutes, joinWithDots } from '@/presentation/format/textFormat';
import { formatDecimal } from '@/utils/numberFormat';
import { LONG_DISTANCE_UNITS } from '@/workout/model/units';

const CHART_HEIGHT = 58;
const MIN_BAR_HEIGHT = 4;

interface RecentWeeksCardProps {
  workouts: readonly IndexedWorkout[];
}

const RecentWeeksCard: React.FC<RecentWeeksCardProps> = ({ workouts }) => {
  const { colors } = useTheme();
  const nowMs = useNowMs();
  const format = useDisplayFormat();
  const { copiesByOriginalId } = useWorkoutHistory();
  const totals = sumRecentWeeks(workouts, format, nowMs, copiesByOriginalId);
  if (totals.workoutCount === 0) return null;

  const { weeklyDurationsSec, distanceM } = totals;
  const heightPerSec = CHART_HEIGHT / Math.max(1, ...weeklyDurationsSec);
  const unit = LONG_DISTANCE_UNITS[format.units];
  const detailText = joinWithDots([
    formatCount(totals.workoutCount, 'workout', format),
    distanceM > 0 && `${formatDecimal(distanceM / unit.factor, 0, format)} ${unit.label}`,
  ]);

  return (
    <View accessible style={[styles.card, { backgroundColor: colors.primary }]}>
      <View style={styles.texts}>
        <AppText variant="caption" color="onPrimary">
          Last {RECENT_WEEK_COUNT} weeks
        </AppText>
        <AppText variant="title" color="onPrimary" style={styles.duration}>
          {formatHoursAndMinutes(totals.durationSec)}
        </AppText>
        <AppText variant="small" color="onPrimary">
          {detailText}
        </AppText>
      </View>
      <View style={styles.chart}>
        {weeklyDurationsSec.map((durationSec, weekIndex) => (
          <View
            key={weekIndex}
            style={[
              styles.bar,
              { height: durationSec * heightPerSec, backgroundColor: colors.onPrimary },
              weekIndex < RECENT_WEEK_COUNT - 1 && styles.pastBar,
            ]}
          />
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACE_SCALE.md,
    padding: SPACE_SCALE.lg,
    borderRadius: CORNER_RADII.card,
  },
  texts: { flexShrink: 1, gap: 1 },
  duration: { fontSize: 28, fontWeight: '700' },
  chart: {
    flexGrow: 1,
    flexBasis: 76,
    maxWidth: 140,
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  bar: { width: '5.8%', minHeight: MIN_BAR_HEIGHT, borderRadius: 3 },
  pastBar: { opacity: 0.45 },
});

export default React.memo(RecentWeeksCard);
