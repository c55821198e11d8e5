import { METRIC_DEFINITIONS } from '@/constants/metrics';
import type { MetricSample } from '@/types/metric';
import type { CleanUpResult } from '@/types/repair';
import type { YieldControl } from '@/types/time';
import type { WorkoutContent } from '@/types/workout';
import { filterInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import { listRemovedRuns, removeOutliers, type OutlierCounter } from './removeOutliers';
import { replaceSamples } from './replaceSamples';

type Samples = readonly MetricSample[];

/** Describes a fault that begins with an abrupt change and ends with the opposite one. */
interface FaultRule {
  /** True when the change from a `valid` sample to its `faulty` neighbor is not physiological. */
  isAbrupt: (valid: MetricSample, faulty: MetricSample) => boolean;
  /** The longest time between the valid samples on both sides. */
  maxDurationMs: number;
}

const MAX_FAULT_SAMPLE_COUNT = 60;
const MIN_HEART_RATE_JUMP_BPM = 30;
const MAX_HEART_RATE_CHANGE_BPM_PER_SEC = 5;
const MIN_POWER_JUMP_W = 800;
const MIN_POWER_BEFORE_DROPOUT_W = 100;
const MAX_CADENCE_AGE_MS = 5000;

function isHeartRateJump(lower: MetricSample, higher: MetricSample): boolean {
  const durationSec = Math.abs(higher.startMs - lower.startMs) / 1000;
  const maxChange = MAX_HEART_RATE_CHANGE_BPM_PER_SEC * durationSec;
  return higher.value - lower.value >= Math.max(MIN_HEART_RATE_JUMP_BPM, maxChange);
}

function hasCadenceAt(cadenceSamples: Samples, timeMs: number): boolean {
  const index = findFirstIndex(cadenceSamples, (sample) => sample.startMs > timeMs) - 1;
  if (index < 0) return false;
  const { value, endMs } = cadenceSamples[index];
  return value > 0 && timeMs - endMs <= MAX_CADENCE_AGE_MS;
}

const HEART_RATE_RULES: readonly FaultRule[] = [
  { isAbrupt: isHeartRateJump, maxDurationMs: 60_000 },
  { isAbrupt: (valid, faulty) => isHeartRateJump(faulty, valid), maxDurationMs: 60_000 },
];

/** A sprint takes longer than a spike. Zero power is coasting, unless the pedals were turning. */
function createPowerRules(cadenceSamples: Samples): FaultRule[] {
  const isSpike: FaultRule['isAbrupt'] = (valid, faulty) =>
    faulty.value - valid.value >= MIN_POWER_JUMP_W;
  const isDropout: FaultRule['isAbrupt'] = (valid, faulty) =>
    faulty.value === 0 &&
    valid.value >= MIN_POWER_BEFORE_DROPOUT_W &&
    hasCadenceAt(cadenceSamples, faulty.startMs);
  return [
    { isAbrupt: isSpike, maxDurationMs: 6000 },
    { isAbrupt: isDropout, maxDurationMs: 15_000 },
  ];
}

function countFaultySamples(samples: Samples, index: number, rule: FaultRule): number {
  if (index === 0 || !rule.isAbrupt(samples[index - 1], samples[index])) return 0;
  const lastIndex = Math.min(index + MAX_FAULT_SAMPLE_COUNT, samples.length - 1);
  for (let endIndex = index + 1; endIndex <= lastIndex; endIndex += 1) {
    if (samples[endIndex].startMs - samples[index - 1].startMs > rule.maxDurationMs) break;
    if (rule.isAbrupt(samples[endIndex], samples[endIndex - 1])) return endIndex - index;
  }
  return 0;
}

/** Removes the spikes and dropouts of a recorded series. No value is invented to replace them. */
export async function removeSensorFaults(
  content: WorkoutContent,
  kind: 'heartRate' | 'power',
  yieldControl: YieldControl,
): Promise<CleanUpResult> {
  const { [kind]: series, cadence } = content.series;
  if (!series || series.isManual) return { content, faults: [] };
  const { min, max } = METRIC_DEFINITIONS[kind];
  const cadenceSamples = cadence && !cadence.isManual ? cadence.samples : [];
  const [spikeRule, dropoutRule] =
    kind === 'heartRate' ? HEART_RATE_RULES : createPowerRules(cadenceSamples);
  const countOutliers: OutlierCounter<MetricSample> = (samples, index) =>
    countFaultySamples(samples, index, spikeRule) ||
    countFaultySamples(samples, index, dropoutRule);

  const isInRange = ({ value }: MetricSample): boolean => value >= min && value <= max;
  const samplesInRange = await filterInBatches(series.samples, isInRange, yieldControl);
  const validSamples = await removeOutliers(samplesInRange, countOutliers, yieldControl);
  const runs = await listRemovedRuns(series.samples, validSamples, yieldControl);
  if (runs.length === 0) return { content, faults: [] };
  return {
    content: { ...content, series: replaceSamples(content.series, kind, validSamples) },
    faults: runs.map(({ startIndex, endIndex }) => ({
      startMs: series.samples[startIndex].startMs,
      endMs: series.samples[endIndex - 1].endMs,
    })),
  };
}
