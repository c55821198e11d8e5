import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useSuggestions } from '@/context/SuggestionsContext';
import { useTheme } from '@/context/ThemeContext';
import { useShowToast } from '@/context/ToastContext';
import type { HistoryGap } from '@/history/gaps/findGaps';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { StackNavigation } from '@/navigation/routeParams';
import { formatCount } from '@/presentation/format/textFormat';
import { describeUsualTraining, formatGapDates } from '@/presentation/history/gapTexts';

interface GapNoticeProps {
  gap: HistoryGap;
}

/** Explains a gap at the foot of its calendar, and offers Import and Dismiss. */
const GapNotice: React.FC<GapNoticeProps> = ({ gap }) => {
  const navigation = useNavigation<StackNavigation>();
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { dismissSuggestion, restoreSuggestion } = useSuggestions();
  const showToast = useShowToast();
  const format = useDisplayFormat();
  const isLargeText = useIsLargeText();
  const datesText = formatGapDates(gap, format);

  const handleDismiss = (): void => {
    haptics.playSelection();
    dismissSuggestion(gap);
    showToast('Gap dismissed', { label: 'Undo', onPress: () => restoreSuggestion(gap) });
  };

  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: colors.noticeFill, borderColor: colors.noticeBorder },
      ]}
    >
      <View style={styles.message}>
        {!isLargeText && <CalendarX size={18} color={colors.noticeText} />}
        <View accessible style={styles.texts}>
          <AppText variant="action" color="noticeText">
            {`Nothing for ${formatCount(gap.dayCount, 'day', format)}`}
          </AppText>
          <AppText variant="small" color="noticeText">
            {`${datesText}. ${describeUsualTraining(gap.usualIntervalDays)} If workouts are missing, import them.`}
          </AppText>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          label="Dismiss"
          accessibilityLabel={`Dismiss the gap of ${datesText}`}
          variant="link"
          onPress={handleDismiss}
        />
        <Button label="Import" isCompact onPress={() => navigation.navigate('Import')} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    padding: SPACE_SCALE.md,
    paddingBottom: SPACE_SCALE.sm,
    gap: SPACE_SCALE.xs,
    borderTopWidth: 1,
  },
  message: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE_SCALE.xl,
  },
});

export default GapNotice;
