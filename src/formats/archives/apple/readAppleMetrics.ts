import type { TimeRange } from '@/types/time';
import { filterInBatches, mapInBatches } from '@/utils/batches';
import { appendToGroup } from '@/utils/collections';
import { runTask, type Task } from '@/utils/task';
import { clipRange, getDurationMs, getEnclosingRange, getOverlapMs } from '@/utils/timeRanges';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type {
  MetricKind,
  MetricSample,
  SampledMetricKind,
  SeriesByKind,
} from '@/workout/model/metric';
import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import type { WorkoutContent, WorkoutTimeline } from '@/workout/model/workout';
import { isSeriesKind } from '@/workout/model/workoutParts';
import { convertStepsToCadence } from '@/workout/series/stepCadence';
import { selectWorkoutRates } from '@/workout/store/matchByTime';
import type { ArchiveReader } from '../ArchiveReader';
import { readSection, type Section } from './recordFile';
import { listRecordKinds } from './recordTypes';
import { selectAmounts } from './selectAmounts';

/** A rating has the times of its workout, to within this fraction. */
const MIN_RATING_OVERLAP = 0.9;

interface ExportedWorkout extends WorkoutTimeline, Pick<WorkoutContent, 'activityType' | 'totals'> {
  sourceIndex: number;
}

type WorkoutMetrics = Pick<WorkoutContent, 'series' | 'totals' | 'effortScore'>;

type SamplesByKind = Map<MetricKind, MetricSample[]>;

/**
 * A phone and a watch record the same steps, so only the workout's own source counts. If that has
 * no heart rate, as a third-party Watch app has none, the source with the most of it gives it.
 */
async function readCandidates(
  section: Section,
  workout: ExportedWorkout,
  reader: ArchiveReader,
): Promise<SamplesByKind> {
  const kindsByType = listRecordKinds(workout.activityType);
  const candidates: SamplesByKind = new Map();
  const heartRatesBySource = new Map<number, MetricSample[]>();
  await readSection(section, reader, ({ startMs, endMs, value, typeIndex, sourceIndex }) => {
    const kind = kindsByType[typeIndex];
    if (!kind || startMs > workout.endMs || endMs < workout.startMs) return;
    const sample = { startMs, endMs, value };
    if (kind === 'heartRate') {
      if (startMs >= workout.startMs) appendToGroup(heartRatesBySource, sourceIndex, sample);
    } else if (sourceIndex === workout.sourceIndex || kind === 'effortScore') {
      appendToGroup(candidates, kind, sample);
    }
  });
  const heartRates =
    heartRatesBySource.get(workout.sourceIndex) ??
    [...heartRatesBySource.values()].sort((first, second) => second.length - first.length).at(0);
  return candidates.set('heartRate', heartRates ?? []);
}

function* selectRates(candidates: MetricSample[], workout: TimeRange): Task<MetricSample[]> {
  return yield* mapInBatches(yield* selectWorkoutRates(candidates, workout), (sample) =>
    sample.endMs > workout.endMs ? { ...sample, ...clipRange(sample, workout) } : sample,
  );
}

/** The athlete can rate a workout in another app than its own, so every source counts. */
function selectEffortScore(ratings: readonly MetricSample[], workout: TimeRange): number | null {
  const isOfWorkout = (rating: TimeRange): boolean =>
    getOverlapMs(rating, workout) >=
    MIN_RATING_OVERLAP * getDurationMs(getEnclosingRange(rating, workout));
  const rating = ratings.filter(isOfWorkout).at(-1);
  return rating ? Math.round(rating.value) : null;
}

function* buildMetrics(candidates: SamplesByKind, workout: ExportedWorkout): Task<WorkoutMetrics> {
  const series: SeriesByKind = {};
  const totals = { ...workout.totals };
  const addSeries = (kind: SampledMetricKind, samples: readonly MetricSample[]): void => {
    if (samples.length > 0) series[kind] = { kind, samples, isManual: false };
  };
  for (const [kind, samples] of candidates) {
    if (kind === 'effortScore') continue;
    if (isSeriesKind(kind)) {
      addSeries(kind, yield* selectRates(samples, workout));
      continue;
    }
    const amounts = yield* selectAmounts(samples, kind, workout);
    if (!amounts) continue;
    addSeries(kind, amounts.samples);
    totals[kind] = amounts.total;
  }

  // Apple Health holds the cadence on foot only as steps.
  if (series.steps && ACTIVITY_DEFINITIONS[workout.activityType].metricKinds.includes('cadence')) {
    const rates = (yield* convertStepsToCadence(series.steps))?.samples ?? [];
    const { max } = METRIC_DEFINITIONS.cadence;
    addSeries('cadence', yield* filterInBatches(rates, ({ value }) => value <= max));
  }
  return {
    series,
    totals,
    effortScore: selectEffortScore(candidates.get('effortScore') ?? [], workout),
  };
}

/** Resolves the series of `workout` among the records of `section`, and all of its totals. */
export async function readAppleMetrics(
  section: Section,
  workout: ExportedWorkout,
  reader: ArchiveReader,
): Promise<WorkoutMetrics> {
  const candidates = await readCandidates(section, workout, reader);
  return runTask(buildMetrics(candidates, workout), reader.yieldControl);
}
