import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import MeasurementText from '@/components/common/MeasurementText';
import Touchable from '@/components/common/Touchable';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import type { ReplacedOriginal } from '@/history/links/replacedOriginals';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useNowMs } from '@/hooks/useNowMs';
import { formatRelativeDateTime } from '@/presentation/format/dateFormat';
import { getHeadlineStats } from '@/presentation/format/headlineStats';
import { joinMeasurement } from '@/presentation/format/metricFormat';
import { joinWithDots } from '@/presentation/format/textFormat';
import { describeCopies } from '@/presentation/history/describeOriginals';
import { getActivityLabel } from '@/presentation/workoutName';
import { useOriginalSummary } from '../hooks/useOriginalSummary';

const ICON_SIZE = 26;
const STATE_TEXTS = { hidden: 'No longer visible', removed: 'Removed' };

interface OriginalRowProps {
  original: ReplacedOriginal;
  isSelected: boolean;
  /** Omitted when there is no other row to choose. */
  onSelect?: () => void;
}

const OriginalRow: React.FC<OriginalRowProps> = ({ original, isSelected, onSelect }) => {
  const { colors } = useTheme();
  const format = useDisplayFormat();
  const isLargeText = useIsLargeText();
  const summary = useOriginalSummary(original);
  const { link, state, copies } = original;
  const isRemoved = state === 'removed';
  const color = isRemoved ? 'secondary' : 'text';
  const { timeZone, sourceName } = summary ?? copies[0];
  const startText = formatRelativeDateTime(link.original.startMs, timeZone, format, useNowMs());
  const detailText =
    state === 'listed'
      ? joinWithDots([getActivityLabel(summary ?? copies[0]), sourceName])
      : STATE_TEXTS[state];
  const measurement = summary && getHeadlineStats(summary, format)[0].measurement;
  const copiesText = !isRemoved && describeCopies(copies, format);
  const label = [startText, detailText, measurement && joinMeasurement(measurement), copiesText]
    .filter(Boolean)
    .join(', ');

  const renderIcon = (): React.ReactNode => {
    if (isRemoved) return <CircleCheck size={ICON_SIZE} color={colors.success} />;
    if (onSelect && isSelected) return <CircleDot size={ICON_SIZE} color={colors.accent} />;
    return <Circle size={ICON_SIZE} color={colors.muted} />;
  };
  const content = (
    <>
      {renderIcon()}
      <View style={[styles.texts, !isLargeText && styles.columns]}>
        <View style={styles.titles}>
          <AppText variant="rowTitle" color={color}>
            {startText}
          </AppText>
          <AppText variant="small" color="secondary">
            {detailText}
          </AppText>
        </View>
        <View style={[styles.values, !isLargeText && styles.endAligned]}>
          {measurement && (
            <MeasurementText measurement={measurement} variant="section" color={color} />
          )}
          {copiesText && (
            <AppText variant="small" color="secondary">
              {copiesText}
            </AppText>
          )}
        </View>
      </View>
    </>
  );

  return onSelect ? (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onSelect}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.md,
    paddingVertical: SPACE_SCALE.md,
  },
  texts: { flex: 1, gap: SPACE_SCALE.xs },
  columns: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  titles: { flexShrink: 1, gap: 1 },
  values: { gap: 1 },
  endAligned: { alignItems: 'flex-end' },
});

export default OriginalRow;
