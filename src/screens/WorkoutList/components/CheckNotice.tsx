import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CopyMinus from 'lucide-react-native/icons/copy-minus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import Touchable from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useSuggestions } from '@/context/SuggestionsContext';
import { useTheme } from '@/context/ThemeContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import type { StackNavigation } from '@/navigation/routeParams';
import { formatCount } from '@/presentation/format/textFormat';
import { countOriginalsToRemove } from '@/presentation/history/describeOriginals';

/** Counts the workouts that may need a fix and the originals to remove, and leads to each list. */
const CheckNotice: React.FC = () => {
  const navigation = useNavigation<StackNavigation>();
  const { colors } = useTheme();
  const format = useDisplayFormat();
  const workoutCount = useSuggestions().badgesById.size;
  const originalCount = countOriginalsToRemove(useWorkoutHistory().replacedOriginals);
  if (workoutCount === 0 && originalCount === 0) return null;

  const renderRow = (
    Icon: LucideIcon,
    label: string,
    screenName: 'Suggestions' | 'Originals',
  ): React.ReactNode => (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate(screenName)}
      style={styles.row}
    >
      <Icon size={18} color={colors.noticeText} />
      <AppText variant="action" color="noticeText" style={styles.label}>
        {label}
      </AppText>
      <ChevronRight size={18} color={colors.noticeText} />
    </Touchable>
  );
  const workoutsText = `${formatCount(workoutCount, 'workout', format)} may need a fix`;
  const originalsText = `${formatCount(originalCount, 'original', format)} to remove`;
  const borderStyle = { borderColor: colors.noticeBorder };

  return (
    <Card isPadded={false} style={[borderStyle, { backgroundColor: colors.noticeFill }]}>
      {workoutCount > 0 && renderRow(WandSparkles, workoutsText, 'Suggestions')}
      {workoutCount > 0 && originalCount > 0 && <View style={[styles.divider, borderStyle]} />}
      {originalCount > 0 && renderRow(CopyMinus, originalsText, 'Originals')}
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACE_SCALE.md,
    paddingHorizontal: SPACE_SCALE.lg,
  },
  label: { flex: 1 },
  divider: { borderTopWidth: 1 },
});

export default CheckNotice;
