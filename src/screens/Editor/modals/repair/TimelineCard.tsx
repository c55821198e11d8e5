import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Card from '@/components/common/Card';
import FieldError from '@/components/common/FieldError';
import Skeleton from '@/components/common/Skeleton';
import ValueInput from '@/components/common/ValueInput';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/fontScale';
import { MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { METRIC_APPEARANCE } from '@/presentation/metricAppearance';
import type { RangePreview } from '@/presentation/repair/rangePreview';
import { formatElapsedTime } from '@/utils/numberFormat';
import CutHandle from './CutHandle';
import TimelineAxis from './TimelineAxis';
import TimelineBand from './TimelineBand';
import TimelineChart from './TimelineChart';
import TimelineMarks from './TimelineMarks';
import type { CutPoint } from './useCutPoint';

const CHART_HEIGHTS = { belowMap: 96, alone: 200 };
/** With the field's padding. Two fields that do not fit side by side wrap. */
const INPUT_WIDTH_PER_CHARACTER = 12;
const LABEL_WIDTH_PER_CHARACTER = 9;
/** Android ignores touches outside a parent, so a handle at either end needs this much room. */
const HANDLE_OVERHANG = MIN_TOUCH_SIZE / 2;

interface TimelineCardProps {
  /** Null while it is being computed. */
  preview: RangePreview | null;
  hasMap: boolean;
  durationSec: number;
  /** Drawn as lines across the chart. */
  markOffsetsMs?: readonly number[];
  cutPoints: readonly CutPoint[];
  /** The bands before, between and after `cutPoints` that stay, by index. */
  keptBandIndexes: readonly number[];
  /** Why the cut as a whole is invalid. A field's own error comes first. */
  error: string | null;
  /** Further fields, below those of `cutPoints`. */
  children?: React.ReactNode;
}

/** A chart of the workout with a handle and a text field for each of `cutPoints`. */
const TimelineCard: React.FC<TimelineCardProps> = ({
  preview,
  hasMap,
  durationSec,
  markOffsetsMs,
  cutPoints,
  keptBandIndexes,
  error,
  children,
}) => {
  const [size, handleLayout] = useLayoutSize();
  const { fontScale } = useWindowDimensions();
  const inputWidth =
    formatElapsedTime(durationSec, true).length *
    INPUT_WIDTH_PER_CHARACTER *
    Math.min(fontScale, MAX_CONTROL_FONT_SCALE);
  // Without a basis, Yoga gives each field the full width, and two fields never share a row.
  const getFieldWidth = ({ label }: CutPoint): number =>
    label.length * LABEL_WIDTH_PER_CHARACTER * fontScale + SPACE_SCALE.xs + inputWidth;
  const height = hasMap ? CHART_HEIGHTS.belowMap : CHART_HEIGHTS.alone;
  const trackWidth = size ? size.width - 2 * HANDLE_OVERHANG : 0;
  const boundsSec = [undefined, ...cutPoints.map((cutPoint) => cutPoint.handleOffsetSec)];
  const message = cutPoints.find((cutPoint) => cutPoint.error)?.error ?? error;

  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="secondary">
        {preview?.chart ? METRIC_APPEARANCE[preview.chart.kind].label : 'Timeline'}
      </AppText>
      <View onLayout={handleLayout} style={styles.handleArea}>
        <View aria-hidden style={[styles.track, { height }]}>
          {preview ? (
            <TimelineChart chart={preview.chart} width={trackWidth} height={height} />
          ) : (
            <Skeleton height={height} />
          )}
          {markOffsetsMs && (
            <TimelineMarks
              offsetsMs={markOffsetsMs}
              durationSec={durationSec}
              width={trackWidth}
              height={height}
            />
          )}
          {boundsSec.map((fromSec, index) => (
            <TimelineBand
              key={index}
              fromSec={fromSec}
              toSec={boundsSec[index + 1]}
              durationSec={durationSec}
              isKept={keptBandIndexes.includes(index)}
            />
          ))}
        </View>
        {cutPoints.map((cutPoint) => (
          <CutHandle
            key={cutPoint.label}
            cutPoint={cutPoint}
            durationSec={durationSec}
            trackWidth={trackWidth}
          />
        ))}
      </View>
      <TimelineAxis durationSec={durationSec} />
      <View style={styles.fields}>
        {cutPoints.map((cutPoint) => (
          <View key={cutPoint.label} style={[styles.field, { flexBasis: getFieldWidth(cutPoint) }]}>
            <AppText aria-hidden variant="secondary" color="secondary">
              {cutPoint.label}
            </AppText>
            <ValueInput
              label={cutPoint.label}
              text={cutPoint.text}
              keyboard="time"
              isChanged={cutPoint.offsetSec > 0 && cutPoint.offsetSec < durationSec}
              hasError={cutPoint.error !== null}
              onChangeText={cutPoint.changeText}
              onBlur={cutPoint.commitText}
              style={styles.input}
            />
          </View>
        ))}
      </View>
      {message !== null && <FieldError message={message} />}
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: HANDLE_OVERHANG, gap: 6 },
  handleArea: { marginHorizontal: -HANDLE_OVERHANG, marginTop: SPACE_SCALE.xs },
  track: { marginHorizontal: HANDLE_OVERHANG },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE_SCALE.sm },
  field: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.xs,
  },
  input: { flex: 1 },
});

export default TimelineCard;
