import type { TimeRange } from '@/types/time';
import { filterInBatches, forEachBatch, forEachInBatches } from '@/utils/batches';
import { sumBy } from '@/utils/collections';
import { ensureSorted } from '@/utils/ensureSorted';
import type { Task } from '@/utils/task';
import { compareRanges, getDurationMs, hasDuration, subtractRanges } from '@/utils/timeRanges';
import type { MetricSample } from '../model/metric';
import { prorateByTime, scaleSamples, sliceSamples, sumSamples } from '../series/samples';

interface SampleLevels {
  /** Samples that contain another one and lie in none. They do not overlap. */
  outerSamples: MetricSample[];
  /** Samples that contain no other one. */
  innerSamples: MetricSample[];
}

function* separateLevels(intervals: MetricSample[]): Task<SampleLevels> {
  yield* ensureSorted(
    intervals,
    (first, second) => first.startMs - second.startMs || second.endMs - first.endMs,
  );
  const containers = new Set<MetricSample>();
  let minLaterEndMs = Infinity;
  yield* forEachInBatches([...intervals].reverse(), (sample) => {
    if (minLaterEndMs <= sample.endMs) containers.add(sample);
    else minLaterEndMs = sample.endMs;
  });

  const levels: SampleLevels = { outerSamples: [], innerSamples: [] };
  yield* forEachInBatches(intervals, (sample) => {
    if (!containers.has(sample)) {
      levels.innerSamples.push(sample);
      return;
    }
    const startMs = Math.max(sample.startMs, levels.outerSamples.at(-1)?.endMs ?? -Infinity);
    const part = { startMs, endMs: sample.endMs };
    if (hasDuration(part))
      levels.outerSamples.push({ ...part, value: prorateByTime(sample, part) });
  });
  return levels;
}

function* listUncoveredRanges(outer: TimeRange, parts: readonly TimeRange[]): Task<TimeRange[]> {
  const gaps: TimeRange[] = [];
  yield* forEachBatch(parts.length, (startIndex, endIndex) => {
    const startMs = startIndex === 0 ? outer.startMs : parts[startIndex].startMs;
    const endMs = parts.at(endIndex)?.startMs ?? outer.endMs;
    gaps.push(...subtractRanges({ startMs, endMs }, parts.slice(startIndex, endIndex)));
  });
  return gaps;
}

/**
 * Returns `parts` scaled to the value of `outer`. The time that they leave uncovered was either idle
 * or not recorded; the reading whose sum is closer to that value is taken.
 */
function* fitParts(outer: MetricSample, parts: MetricSample[]): Task<readonly MetricSample[]> {
  const sum = yield* sumSamples(parts);
  if (sum <= 0) return [outer];
  if (outer.value <= 0) return parts;
  const gaps = yield* listUncoveredRanges(outer, parts);
  const gapMs = sumBy(gaps, getDurationMs);
  const rate = sum / (outer.endMs - outer.startMs - gapMs);
  const areGapsIdle = outer.value - sum < (rate * gapMs) / 2;
  if (areGapsIdle) return yield* scaleSamples(parts, outer.value / sum);
  const gapParts = gaps.map((gap) => ({ ...gap, value: rate * (gap.endMs - gap.startMs) }));
  return yield* scaleSamples(parts.concat(gapParts), outer.value / (sum + rate * gapMs));
}

/**
 * Some apps store the total of a workout or a lap beside finer samples of the same amount. Replaces
 * each sample that contains finer ones with those, scaled to its value, so that the amount counts
 * once and keeps its course over time.
 */
export function* resolveNestedSamples(
  samples: readonly MetricSample[],
): Task<readonly MetricSample[]> {
  const { outerSamples, innerSamples } = yield* separateLevels(
    yield* filterInBatches(samples, hasDuration),
  );
  if (outerSamples.length === 0) return samples;

  const resolved = yield* filterInBatches(samples, (sample) => !hasDuration(sample));
  const addSamples = (added: readonly MetricSample[]): Task<void> =>
    forEachInBatches(added, (sample) => resolved.push(sample));
  const sliceInner = (startMs: number, endMs: number): MetricSample[] =>
    endMs > startMs ? sliceSamples(innerSamples, { startMs, endMs }, prorateByTime) : [];
  let resolvedUntilMs = -Infinity;
  for (const outer of outerSamples) {
    yield* addSamples(sliceInner(resolvedUntilMs, outer.startMs));
    yield* addSamples(yield* fitParts(outer, sliceInner(outer.startMs, outer.endMs)));
    resolvedUntilMs = outer.endMs;
  }
  yield* addSamples(sliceInner(resolvedUntilMs, Infinity));
  yield* ensureSorted(resolved, compareRanges);
  return resolved;
}
