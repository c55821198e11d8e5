import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { containsRange, getEnclosingRange } from '@/utils/timeRanges';
import type { MetricSeries } from '../model/metric';
import type { WorkoutContent } from '../model/workout';
import { isSeriesKind } from '../model/workoutParts';
import { sliceRoute } from '../route/routeSlices';
import { getRecordedRange, isTotalSample, setSamples } from '../series/contentSeries';
import { keepValue, prorateByTime, sliceSamples } from '../series/samples';

/** Sensors start and stop a few seconds apart from the workout. That much is no data of its own. */
const OVERHANG_TOLERANCE_MS = 10_000;

/** Returns the range of `content` widened to all of its samples and points. */
export function getFullRange(content: WorkoutContent): TimeRange {
  return getEnclosingRange(content, getRecordedRange(content) ?? content);
}

/** Returns `range` widened to the data beyond each of its bounds that is also a bound of `content`. */
export function widenUnmovedBounds(range: TimeRange, content: WorkoutContent): TimeRange {
  const { startMs, endMs } = getFullRange(content);
  return {
    startMs: range.startMs === content.startMs ? startMs : range.startMs,
    endMs: range.endMs === content.endMs ? endMs : range.endMs,
  };
}

/** Returns for how long the recording runs outside the workout's own times, or 0. */
export function getOutsideDataMs(content: WorkoutContent): number {
  const { startMs, endMs } = getFullRange(content);
  const overhangsMs = [content.startMs - startMs, endMs - content.endMs];
  return Math.max(...overhangsMs) > OVERHANG_TOLERANCE_MS ? overhangsMs[0] + overhangsMs[1] : 0;
}

/** Removes the samples and points outside the workout's own times. Its totals stay. */
export function* clipOutsideData(content: WorkoutContent): Task<WorkoutContent> {
  const isInside = ({ samples }: MetricSeries): boolean =>
    containsRange(content, {
      startMs: samples[0].startMs,
      endMs: samples[samples.length - 1].endMs,
    });
  const route = sliceRoute(content.route, content);
  let clipped = route.length < content.route.length ? { ...content, route } : content;
  for (const series of Object.values(content.series).filter((candidate) => !isInside(candidate))) {
    yield;
    const getPartValue =
      isSeriesKind(series.kind) || isTotalSample(series, content) ? keepValue : prorateByTime;
    clipped = setSamples(
      clipped,
      series.kind,
      sliceSamples(series.samples, content, getPartValue, true),
    );
  }
  return clipped;
}
