import { clampValue, getMedian, getQuantile, selectEvenly } from '@/utils/math';
import type { Task } from '@/utils/task';
import type { MetricSample } from '../model/metric';
import { findExcursions, type FaultPredicate } from './findExcursions';
import type { IndexRange } from './removeOutliers';

const TOLERANCE_BPM = 25;
const SAFE_CHANGE_BPM_PER_SEC = 1;
const MAX_CHANGE_BPM_PER_SEC = 3;
/** Few hearts pass this rate, and those approach it slowly. That shows a spike in sparse samples. */
const EXTREME_BPM = 215;
const MAX_EXTREME_CHANGE_BPM_PER_SEC = 0.3;
/** Any fit athlete can hold this rate for minutes, however easy the rest of the workout was. */
const SUSTAINABLE_BPM = 200;

const PROBE_COUNT = 500;
const HARD_EFFORT_QUANTILE = 0.8;
/** A sprint ends less than this far above the hard parts of its workout. */
const MAX_SPRINT_RISE_BPM = 50;
const MAX_BRIEF_FAULT_MS = 60_000;
/** Two heart rates that differ by less than this count as the same level. */
const LEVEL_TOLERANCE_BPM = 20;
const RECENT_SAMPLE_COUNT = 240;

function getMaxChange(durationSec: number, from: MetricSample, to: MetricSample): number {
  const isExtreme = from.value > EXTREME_BPM || to.value > EXTREME_BPM;
  return durationSec * (isExtreme ? MAX_EXTREME_CHANGE_BPM_PER_SEC : MAX_CHANGE_BPM_PER_SEC);
}

function isRecentLevel(samples: readonly MetricSample[], index: number, bpm: number): boolean {
  const recentSamples = samples.slice(Math.max(index - RECENT_SAMPLE_COUNT, 0), index);
  const recentBpm = getMedian(recentSamples.map(({ value }) => value)) ?? bpm;
  return Math.abs(bpm - recentBpm) < LEVEL_TOLERANCE_BPM;
}

/** One side of a jump is wrong. The more extreme `innerValue` is, the more shapes are faults. */
function createFaultPredicate(samples: readonly MetricSample[]): FaultPredicate {
  const values = selectEvenly(samples, PROBE_COUNT).map(({ value }) => value);
  const sprintBpm = (getQuantile(values, HARD_EFFORT_QUANTILE) ?? 0) + MAX_SPRINT_RISE_BPM;
  const maxBriefBpm = Math.min(sprintBpm, EXTREME_BPM);
  const maxSustainedBpm = clampValue(sprintBpm, SUSTAINABLE_BPM, EXTREME_BPM);

  return ({ shape, startIndex, outerValue, innerValue }, durationMs) => {
    if (outerValue > maxBriefBpm) return false;
    // A gradual rise and a sudden fall is also what a real effort and then a dropout give.
    if (shape === 'gradualStart') return innerValue > EXTREME_BPM;
    if (durationMs > MAX_BRIEF_FAULT_MS) return innerValue > maxSustainedBpm;
    if (innerValue > maxBriefBpm) return true;
    const isDropout = shape === 'gradualEnd' && innerValue < outerValue;
    // A jump back to the recent level ends a long fault; it does not begin one.
    return (shape === 'abrupt' || isDropout) && !isRecentLevel(samples, startIndex, innerValue);
  };
}

export function findHeartRateOutliers(samples: readonly MetricSample[]): Task<IndexRange[]> {
  const signal = {
    readings: samples,
    getMaxChange,
    safeRate: SAFE_CHANGE_BPM_PER_SEC,
    tolerance: TOLERANCE_BPM,
  };
  return findExcursions(signal, createFaultPredicate(samples));
}
