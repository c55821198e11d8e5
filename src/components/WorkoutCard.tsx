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
import Card from './common/Card';
import MeasurementText from './common/MeasurementText';
import Touchable from './common/Touchable';
import MetricIcon from './MetricIcon';

interface WorkoutCardProps {
  summary: WorkoutSummary;
  /** A short warning that replaces the last figure: "Forgot to stop?". */
  badge?: string;
  isMuted?: boolean;
  onPress?: (summary: WorkoutSummary) => void;
}

const WorkoutCard: React.FC<WorkoutCardProps> = ({ summary, badge, isMuted, onPress }) => {
  const { colors } = useTheme();
  const nowMs = useNowMs();
  const format = useDisplayFormat();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const { label } = ACTIVITY_APPEARANCE[summary.activityType];
  const startText = formatRelativeDateTime(summary.startMs, summary.timeZone, format, nowMs);
  const figures = getHeadlineStats(summary, format).slice(0, badge ? 2 : 3);
  const [headline, ...details] = figures;
  const figureTexts = figures.map((figure) => joinMeasurement(figure.measurement));
  const spokenLabel = [label, startText, ...figureTexts, summary.sourceName, badge]
    .filter(Boolean)
    .join(', ');
  const badgeColors = { backgroundColor: colors.noticeFill, borderColor: colors.noticeBorder };

  const headlineText = <MeasurementText measurement={headline.measurement} />;
  const card = (
    <Card style={styles.card}>
      <View style={styles.main}>
        <ActivityIcon activityType={summary.activityType} isMuted={isMuted} />
        <View style={styles.titles}>
          <View style={styles.titleRow}>
            <AppText variant="rowTitle" style={styles.label}>
              {label}
            </AppText>
            {isNarrow && headlineText}
          </View>
          <AppText variant="secondary" color="secondary">
            {startText}
          </AppText>
        </View>
        {!isNarrow && headlineText}
      </View>
      <View style={[styles.footer, { borderColor: colors.track }]}>
        {details.map(({ kind, measurement }) => (
          <View key={kind} style={styles.figure}>
            <MetricIcon kind={kind} size={14} color="body" />
            <AppText variant="small" color="body">
              {joinMeasurement(measurement)}
            </AppText>
          </View>
        ))}
        {badge !== undefined && (
          <AppText variant="badge" color="noticeText" style={[styles.badge, badgeColors]}>
            {badge}
          </AppText>
        )}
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
    <Touchable aria-label={spokenLabel} onPress={() => onPress(summary)}>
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
  label: { flexShrink: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE_SCALE.md,
    paddingTop: SPACE_SCALE.sm,
    borderTopWidth: 1,
  },
  figure: { flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.xs },
  badge: {
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: 6,
    overflow: 'hidden',
  },
  source: { flex: 1, minWidth: 56, textAlign: 'right' },
  fullWidthSource: { width: '100%' },
});

export default React.memo(WorkoutCard);
