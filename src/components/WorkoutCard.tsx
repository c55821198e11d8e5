import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useNowMs } from '@/hooks/useNowMs';
import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import { formatRelativeDateTime } from '@/presentation/format/dateFormat';
import { joinMeasurement } from '@/presentation/format/metricFormat';
import { getHeadlineStats } from '@/presentation/format/headlineStats';
import type { WorkoutSummary } from '@/workout/model/workout';
import ActivityIcon from './ActivityIcon';
import AppText from './common/AppText';
import Badge from './common/Badge';
import Card from './common/Card';
import MeasurementText from './common/MeasurementText';
import Touchable from './common/Touchable';
import MarkBadge, { MARK_LABELS, type WorkoutMark } from './MarkBadge';
import MetricIcon from './MetricIcon';

interface WorkoutCardProps {
  summary: WorkoutSummary;
  /** A short warning that replaces the last stat: "Forgot to stop?". */
  badge?: string;
  /** An `original` is dimmed. */
  mark?: WorkoutMark;
  onPress?: () => void;
}

const WorkoutCard: React.FC<WorkoutCardProps> = ({ summary, badge, mark, onPress }) => {
  const { colors } = useTheme();
  const nowMs = useNowMs();
  const format = useDisplayFormat();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const { label } = ACTIVITY_APPEARANCE[summary.activityType];
  const startText = formatRelativeDateTime(summary.startMs, summary.timeZone, format, nowMs);
  const stats = getHeadlineStats(summary, format).slice(0, badge ? 2 : 3);
  const [headline, ...details] = stats;
  const statTexts = stats.map((stat) => joinMeasurement(stat.measurement));
  const markText = mark && MARK_LABELS[mark];
  const spokenLabel = [label, startText, ...statTexts, summary.sourceName, markText, badge]
    .filter(Boolean)
    .join(', ');
  const isMuted = mark === 'original';
  const titleColor = isMuted ? 'secondary' : 'text';
  const statColor = isMuted ? 'secondary' : 'body';

  const headlineText = <MeasurementText measurement={headline.measurement} color={titleColor} />;
  const markBadge = mark && <MarkBadge mark={mark} />;
  const card = (
    <Card style={[styles.card, isMuted && { backgroundColor: colors.page }]}>
      <View style={styles.main}>
        <ActivityIcon activityType={summary.activityType} isMuted={isMuted} />
        <View style={styles.titles}>
          <View style={styles.titleRow}>
            <View style={styles.label}>
              <AppText variant="rowTitle" color={titleColor} style={styles.title}>
                {label}
              </AppText>
              {!isNarrow && markBadge}
            </View>
            {isNarrow && headlineText}
          </View>
          <View style={styles.label}>
            <AppText variant="secondary" color="secondary" style={styles.title}>
              {startText}
            </AppText>
            {isNarrow && markBadge}
          </View>
        </View>
        {!isNarrow && headlineText}
      </View>
      <View style={[styles.footer, { borderColor: colors.track }]}>
        {details.map(({ kind, measurement }) => (
          <View key={kind} style={styles.stat}>
            <MetricIcon kind={kind} size={14} color={statColor} />
            <AppText variant="small" color={statColor}>
              {joinMeasurement(measurement)}
            </AppText>
          </View>
        ))}
        {badge !== undefined && <Badge label={badge} tone="warning" />}
        <AppText
          variant="small"
          color="secondary"
          numberOfLines={1}
          style={isLargeText ? styles.fullWidthSource : styles.source}
        >
          {summary.sourceName}
        </AppText>
      </View>
    </Card>
  );

  return onPress ? (
    <Touchable aria-label={spokenLabel} onPress={() => onPress()}>
      {card}
    </Touchable>
  ) : (
    <View accessible aria-label={spokenLabel}>
      {card}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE_SCALE.md, gap: 10 },
  main: { flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.md },
  titles: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE_SCALE.sm,
  },
  label: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  title: { flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE_SCALE.md,
    paddingTop: SPACE_SCALE.sm,
    borderTopWidth: 1,
  },
  stat: { flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.xs },
  source: { flex: 1, minWidth: 56, textAlign: 'right' },
  fullWidthSource: { width: '100%' },
});

export default React.memo(WorkoutCard);
