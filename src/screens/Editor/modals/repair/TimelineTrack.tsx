import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import Skeleton from '@/components/common/Skeleton';
import { MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { TimelineChartData } from '@/presentation/repair/timelineChart';
import type { TimelineScale } from '@/presentation/repair/timelineScale';
import CutHandle from './CutHandle';
import TimelineAxis from './TimelineAxis';
import TimelineBand, { type BandVariant } from './TimelineBand';
import TimelineChart from './TimelineChart';
import TimelineMarks from './TimelineMarks';
import type { CutPoint } from './useCutPoint';

/** Android ignores touches outside a parent, so a handle at either end needs this much room. */
export const HANDLE_OVERHANG = MIN_TOUCH_SIZE / 2;
/** With `HANDLE_OVERHANG`, the room for a label like "12:00". */
const VALUE_AXIS_WIDTH = 32;

export interface TimelineTrackProps {
  /** Undefined while it is being computed. */
  chart: TimelineChartData | null | undefined;
  scale: TimelineScale;
  height: number;
  /** Drawn as lines across the chart. */
  markOffsetsMs?: readonly number[];
  /** At most two. */
  cutPoints: readonly CutPoint[];
  /** The bands before, between and after `cutPoints`. Null draws none. */
  bands: readonly (BandVariant | null)[];
}

/** The chart with its axes, and a handle for each of `cutPoints`. */
const TimelineTrack: React.FC<TimelineTrackProps> = ({
  chart,
  scale,
  height,
  markOffsetsMs,
  cutPoints,
  bands,
}) => {
  const [size, handleLayout] = useLayoutSize();
  const width = size ? size.width - 2 * HANDLE_OVERHANG : 0;
  const [firstFraction = 0, secondFraction = 1] = cutPoints.map(({ offsetSec }) =>
    scale.getFraction(offsetSec),
  );
  const handleFractions = [useSharedValue(firstFraction), useSharedValue(secondFraction)].slice(
    0,
    cutPoints.length,
  );

  return (
    <View style={[styles.container, chart !== null && styles.besideValueAxis]}>
      <View onLayout={handleLayout}>
        <View aria-hidden style={[styles.track, { height }]}>
          {chart === undefined ? (
            <Skeleton height={height} />
          ) : (
            <TimelineChart chart={chart} width={width} height={height} />
          )}
          {chart && <TimelineAxis ticks={chart.valueTicks} isVertical />}
          {markOffsetsMs && (
            <TimelineMarks offsetsMs={markOffsetsMs} scale={scale} width={width} height={height} />
          )}
          {bands.map(
            (variant, index) =>
              variant && (
                <TimelineBand
                  key={index}
                  fromFraction={handleFractions[index - 1]}
                  toFraction={handleFractions[index]}
                  variant={variant}
                />
              ),
          )}
        </View>
        {cutPoints.map((cutPoint, index) => (
          <CutHandle
            key={cutPoint.label}
            cutPoint={cutPoint}
            fraction={handleFractions[index]}
            scale={scale}
            trackWidth={width}
          />
        ))}
      </View>
      <View style={styles.track}>
        <TimelineAxis ticks={scale.ticks} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { marginHorizontal: -HANDLE_OVERHANG, marginTop: SPACE_SCALE.xs, gap: SPACE_SCALE.xs },
  besideValueAxis: { paddingLeft: VALUE_AXIS_WIDTH },
  track: { marginHorizontal: HANDLE_OVERHANG },
});

export default TimelineTrack;
