import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import IconButton from '@/components/common/IconButton';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { PERIOD_LENGTHS, type Period } from '@/history/totals/period';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatPeriod } from '@/presentation/history/periodTexts';

interface PeriodHeadingProps {
  period: Period;
  /** The ends of the history, past which there is no step. */
  firstMonth: Period;
  lastMonth: Period;
  onStep: (direction: -1 | 1) => void;
}

const PeriodHeading: React.FC<PeriodHeadingProps> = ({ period, firstMonth, lastMonth, onStep }) => {
  const { colors } = useTheme();
  const { isLoading } = useWorkoutHistory();
  const format = useDisplayFormat();
  const isAllTime = period.length === PERIOD_LENGTHS.allTime;
  const title = isAllTime
    ? `Since ${formatPeriod(firstMonth, format)}`
    : formatPeriod(period, format);
  const noun = period.length === PERIOD_LENGTHS.year ? 'year' : 'month';
  useAnnouncement(title);

  return (
    <View style={styles.row}>
      <AppText
        role="heading"
        variant="section"
        maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {isLoading && (
        <ActivityIndicator aria-label="Loading older workouts" color={colors.secondary} />
      )}
      {!isAllTime && (
        <>
          <IconButton
            icon={ChevronLeft}
            label={`Previous ${noun}`}
            color="accent"
            isDisabled={firstMonth.startsWith(period)}
            onPress={() => onStep(-1)}
          />
          <IconButton
            icon={ChevronRight}
            label={`Next ${noun}`}
            color="accent"
            isDisabled={lastMonth.startsWith(period)}
            onPress={() => onStep(1)}
            style={styles.lastButton}
          />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
  lastButton: { marginRight: -SPACE_SCALE.sm },
});

export default PeriodHeading;
