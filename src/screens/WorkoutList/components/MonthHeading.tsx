import { format as formatWithPattern } from 'date-fns/format';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import SectionHeading from '@/components/common/SectionHeading';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import type { MonthSection } from '@/history/historyTotals';
import { useNowMs } from '@/hooks/useNowMs';
import { formatCount, formatHoursAndMinutes, joinWithDots } from '@/presentation/format/textFormat';

interface MonthHeadingProps {
  section: MonthSection;
}

const MonthHeading: React.FC<MonthHeadingProps> = ({ section }) => {
  const { colors } = useTheme();
  const nowMs = useNowMs();
  const format = useDisplayFormat();
  const { year, monthIndex, workoutCount, durationSec } = section;
  const isThisYear = year === new Date(nowMs).getFullYear();
  const totalsText = joinWithDots([
    formatCount(workoutCount, 'workout', format),
    formatHoursAndMinutes(durationSec),
  ]);
  return (
    <View style={[styles.heading, { backgroundColor: colors.page }]}>
      <SectionHeading
        title={formatWithPattern(new Date(year, monthIndex), isThisYear ? 'MMMM' : 'MMMM yyyy')}
        trailing={
          <AppText variant="secondary" color="secondary">
            {totalsText}
          </AppText>
        }
      />
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACE_SCALE.sm },
});

export default MonthHeading;
