import React from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useNowMs } from '@/hooks/useNowMs';
import { joinWithDots } from '@/presentation/format/textFormat';
import { describeWorkoutRow } from '@/presentation/history/describeWorkoutRow';
import type { WorkoutSummary } from '@/workout/model/workout';
import ActivityIcon from './ActivityIcon';
import Badge from './common/Badge';
import CheckMark from './common/CheckMark';
import Touchable from './common/Touchable';
import MarkBadge, { MARK_LABELS, type WorkoutMark } from './MarkBadge';
import RowTexts, { ROW_ICON_SIZE, ROW_STYLE } from './RowTexts';

interface WorkoutRowProps {
  summary: WorkoutSummary;
  /** Under a month's heading the day stands for the start, which leaves room for the pace. */
  isInMonth?: boolean;
  /** An `original` is dimmed. */
  mark?: WorkoutMark;
  /** What may be wrong: "Forgot to stop?". The row shows "Check" in place of `mark`. */
  warning?: string;
  /** Makes the row a checkbox. Omit it outside a selection. */
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One workout, in a `RowGroup` or a `MonthList`. */
const WorkoutRow: React.FC<WorkoutRowProps> = ({
  summary,
  isInMonth = false,
  mark,
  warning,
  isSelected,
  onPress,
  onLongPress,
  style,
}) => {
  const isNarrow = useIsNarrow();
  const texts = describeWorkoutRow(summary, isInMonth, useDisplayFormat(), useNowMs());
  const label = [texts.accessibilityLabel, mark && MARK_LABELS[mark], warning]
    .filter(Boolean)
    .join(', ');
  const isCheckbox = isSelected !== undefined;
  const detailCount = isInMonth && !isNarrow && !isCheckbox ? 2 : 1;
  const isMuted = mark === 'original';

  const content = (
    <>
      {isCheckbox && <CheckMark isChecked={isSelected} isDisabled={!onPress} />}
      {!(isCheckbox && isNarrow) && (
        <ActivityIcon activityType={summary.activityType} size={ROW_ICON_SIZE} isMuted={isMuted} />
      )}
      <RowTexts
        title={texts.title}
        badge={warning ? <Badge label="Check" tone="warning" /> : mark && <MarkBadge mark={mark} />}
        subtitle={texts.subtitle}
        canSubtitleWrap={!isInMonth}
        headline={texts.headline}
        detail={joinWithDots(texts.details.slice(0, detailCount))}
        isMuted={isMuted}
      />
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={label} style={[ROW_STYLE, style]}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[ROW_STYLE, style]}
    >
      {content}
    </Touchable>
  );
};

export default WorkoutRow;
