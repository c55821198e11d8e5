import React, { useCallback, useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import { SPACE_SCALE } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useTaskResult } from '@/hooks/useTaskResult';
import { getOffsetSec } from '@/presentation/repair/cutPoints';
import type { RangePreview } from '@/presentation/repair/rangePreview';
import { buildTimelineChart } from '@/presentation/repair/timelineChart';
import { createTimeScale, type TimelineScale } from '@/presentation/repair/timelineScale';
import type { WorkoutContent } from '@/workout/model/workout';
import TimeFields from './TimeFields';
import TimelineTrack, { HANDLE_OVERHANG, type TimelineTrackProps } from './TimelineTrack';

const CHART_HEIGHTS = { belowMap: 96, alone: 200 };

interface TimelineCardProps extends Pick<
  TimelineTrackProps,
  'markOffsetsMs' | 'cutPoints' | 'bands'
> {
  content: WorkoutContent;
  /** Null while it is being computed. */
  preview: RangePreview | null;
  /** Why the cut as a whole is invalid. */
  error?: string | null;
  /** Elapsed time by default. Must be memoized. */
  scale?: TimelineScale;
  /** Shown beside the title. */
  scaleSelector?: React.ReactNode;
  /** Replaces the time fields of `cutPoints`. */
  fields?: React.ReactNode;
}

/** A chart of the workout with a handle and a text field for each of `cutPoints`. */
const TimelineCard: React.FC<TimelineCardProps> = ({
  content,
  preview,
  error,
  scale: givenScale,
  scaleSelector,
  fields,
  ...trackProps
}) => {
  const format = useDisplayFormat();
  const durationSec = getOffsetSec(content, content.endMs);
  const scale = useMemo(
    () => givenScale ?? createTimeScale(durationSec),
    [givenScale, durationSec],
  );
  const chart = useTaskResult(
    useCallback(
      function* () {
        return preview && { chart: yield* buildTimelineChart(content, preview, scale, format) };
      },
      [content, preview, scale, format],
    ),
  )?.chart;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="caption" color="secondary">
          {chart?.label ?? 'Timeline'}
          {chart && <Text style={styles.unit}> {chart.unitLabel}</Text>}
        </AppText>
        {scaleSelector}
      </View>
      <TimelineTrack
        {...trackProps}
        chart={chart}
        scale={scale}
        height={content.route.length > 0 ? CHART_HEIGHTS.belowMap : CHART_HEIGHTS.alone}
      />
      {fields || (
        <TimeFields cutPoints={trackProps.cutPoints} durationSec={durationSec} error={error} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: HANDLE_OVERHANG, gap: 6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE_SCALE.xs,
  },
  unit: { textTransform: 'none' },
});

export default TimelineCard;
