import Pencil from 'lucide-react-native/icons/pencil';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import ActivityIcon from '@/components/ActivityIcon';
import AppText from '@/components/common/AppText';
import Touchable from '@/components/common/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { describeWorkoutHeading } from '@/presentation/detail/workoutHeading';
import type { WorkoutSummary } from '@/workout/model/workout';

interface WorkoutTitleProps {
  summary: WorkoutSummary;
  /** Omitted while the workout loads. */
  onPress?: () => void;
}

/** The name, the activity and the date. */
const WorkoutTitle: React.FC<WorkoutTitleProps> = ({ summary, onPress }) => {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { name, details } = describeWorkoutHeading(summary, useDisplayFormat());
  return (
    <Touchable
      aria-label={`Name: ${name}, ${details}`}
      accessibilityHint="Edits the name and notes"
      disabled={!onPress}
      style={styles.row}
      onPress={onPress}
    >
      {!isLargeText && <ActivityIcon activityType={summary.activityType} />}
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <AppText
            variant="section"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            style={styles.name}
          >
            {name}
          </AppText>
          <View>
            <Pencil size={14} color={colors.secondary} />
          </View>
        </View>
        <AppText variant="small" color="secondary">
          {details}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE_SCALE.md },
  texts: { flex: 1, gap: 2 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.sm },
  name: { flexShrink: 1, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
});

export default WorkoutTitle;
