import type { TimeRange } from '@/types/time';
import { filterInBatches, forEachInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import { appendToGroup } from '@/utils/collections';
import type { Task } from '@/utils/task';
import { containsRange } from '@/utils/timeRanges';
import type { MetricSample, MetricSeries, SampleOrigin, SeriesOrigins } from '../model/metric';
import { SERIES_METRIC_KINDS } from '../model/metrics';
import { addPassthrough } from '../model/passthrough';
import type { WorkoutContent } from '../model/workout';
import { setSamples } from './contentSeries';

/** The origin of a sample that only restates a total. */
const MANUAL_ORIGIN: SampleOrigin = { isManual: true };

interface OriginGroup {
  origin: SampleOrigin;
  ranges: TimeRange[];
  sampleCount: number;
}

function copyOrigin({ isManual, passthrough }: SampleOrigin): SampleOrigin {
  return addPassthrough({ isManual }, passthrough);
}

/** A native dictionary has no key order. */
function getOriginKey({ isManual, passthrough = {} }: SampleOrigin): string {
  return JSON.stringify([isManual, Object.entries(passthrough).sort()]);
}

/** Puts recorded samples before entered ones, and then the larger group first. */
function compareGroups(first: OriginGroup, second: OriginGroup): number {
  return (
    Number(first.origin.isManual) - Number(second.origin.isManual) ||
    second.sampleCount - first.sampleCount
  );
}

export function getSampleOrigin(origins: SeriesOrigins, sample: TimeRange): SampleOrigin {
  const otherOrigin = origins.otherOrigins?.find(({ ranges }) => {
    const range = ranges.at(findFirstIndex(ranges, ({ endMs }) => endMs >= sample.endMs));
    return range !== undefined && containsRange(range, sample);
  });
  return otherOrigin ?? origins;
}

/**
 * Returns the origins of the sorted `samples`, of which there must be one. It is fastest when
 * `getOrigin` returns the same object for consecutive samples of one origin.
 */
export function* collectOrigins<Sample extends TimeRange>(
  samples: readonly Sample[],
  getOrigin: (sample: Sample, index: number) => SampleOrigin,
): Task<SeriesOrigins> {
  const groups = new Map<string, OriginGroup>();
  const findGroup = (origin: SampleOrigin): OriginGroup => {
    const key = getOriginKey(origin);
    const group = groups.get(key) ?? { origin: copyOrigin(origin), ranges: [], sampleCount: 0 };
    groups.set(key, group);
    return group;
  };

  let previousOrigin: SampleOrigin | undefined;
  let previousGroup: OriginGroup | undefined;
  yield* forEachInBatches(samples, (sample, index) => {
    const origin = getOrigin(sample, index);
    const group = previousGroup && origin === previousOrigin ? previousGroup : findGroup(origin);
    if (group !== previousGroup) group.ranges.push({ startMs: sample.startMs, endMs: -Infinity });
    const range = group.ranges[group.ranges.length - 1];
    if (sample.endMs > range.endMs) range.endMs = sample.endMs;
    group.sampleCount += 1;
    previousOrigin = origin;
    previousGroup = group;
  });

  const [mainGroup, ...otherGroups] = [...groups.values()].sort(compareGroups);
  if (otherGroups.length === 0) return mainGroup.origin;
  const otherOrigins = otherGroups.map(({ origin, ranges }) => ({ ...origin, ranges }));
  return { ...mainGroup.origin, otherOrigins };
}

/** Returns a series of `samples`, each with the origin that it has in the series of `getSource`. */
export function* createMixedSeries(
  { kind, samples }: Pick<MetricSeries, 'kind' | 'samples'>,
  getSource: (sample: MetricSample, index: number) => SeriesOrigins | undefined,
): Task<MetricSeries> {
  const origins = yield* collectOrigins(samples, (sample, index) =>
    getSampleOrigin(getSource(sample, index) ?? MANUAL_ORIGIN, sample),
  );
  return { kind, samples, ...origins };
}

/** Returns the samples of each origin as a series of their own. */
export function* groupByOrigin(series: MetricSeries): Task<MetricSeries[]> {
  if (!series.otherOrigins) return [series];
  const groups = new Map<SampleOrigin, MetricSample[]>();
  yield* forEachInBatches(series.samples, (sample) =>
    appendToGroup(groups, getSampleOrigin(series, sample), sample),
  );
  return [...groups].map(([origin, samples]) => ({
    kind: series.kind,
    samples,
    ...copyOrigin(origin),
  }));
}

/** Removes the entered samples that stand for a typed average beside a recorded rate. */
export function* omitEnteredRates(content: WorkoutContent): Task<WorkoutContent> {
  let recorded = content;
  for (const kind of SERIES_METRIC_KINDS) {
    const series = content.series[kind];
    if (!series?.otherOrigins || series.isManual) continue;
    const isRecorded = (sample: TimeRange): boolean => !getSampleOrigin(series, sample).isManual;
    recorded = setSamples(recorded, kind, yield* filterInBatches(series.samples, isRecorded));
  }
  return recorded;
}
