import type { TimeRange } from '@/types/time';
import { filterInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import { isPoolLength, type SwimStroke, type WorkoutLap } from '@/workout/model/laps';
import { getActiveMs } from '@/workout/model/timeline';
import type { WorkoutContent } from '@/workout/model/workout';
import { getPoolUnits } from '@/workout/pool/poolUnits';
import { createTotalCurve } from '@/workout/series/totalCurve';
import { getRoundedAmount, type LapSummary, type RangeSummary } from '../export/summarizeLaps';
import {
  EVENT_TYPES,
  EVENTS,
  FIT_STROKES,
  INTENSITIES,
  LENGTH_TYPES,
  toFitTime,
  type FitMessage,
} from './fitProfile';
import { getFitSport } from './fitSports';

const POOL_UNITS = { metric: 0, imperial: 1 };
/** A shorter time between two lengths is a turn. */
const MIN_IDLE_MS = 1000;

interface SummaryMessages {
  lengths: FitMessage<'length'>[];
  laps: FitMessage<'lap'>[];
  session: FitMessage<'session'>;
}

function getFitStroke(stroke: SwimStroke | null = null): number | undefined {
  return stroke ? FIT_STROKES.indexOf(stroke) : undefined;
}

function buildTimeFields(
  { startMs, endMs }: TimeRange,
  activeMs: number,
): FitMessage<'length'> & FitMessage<'lap'> {
  return {
    timestamp: toFitTime(endMs),
    eventType: EVENT_TYPES.stop,
    startTime: toFitTime(startMs),
    elapsedMs: endMs - startMs,
    timerMs: activeMs,
  };
}

/** A total that the workout lacks is left out, so that no app shows it as 0. */
function buildRangeFields(
  range: RangeSummary,
  workout: RangeSummary,
  restingKcal = 0,
): FitMessage<'lap'> & FitMessage<'session'> {
  const { heartRate, cadence, power, activeMs } = range;
  const distanceM = workout.distanceM > 0 ? range.distanceM : undefined;
  return {
    ...buildTimeFields(range, activeMs),
    distanceM,
    // The calories of FIT include the resting ones.
    energyKcal:
      workout.energyKcal > 0
        ? Math.round(range.energyKcal * (1 + restingKcal / workout.energyKcal))
        : undefined,
    avgSpeed: distanceM && (distanceM * 1000) / activeMs,
    avgHeartRate: heartRate.avg,
    maxHeartRate: heartRate.max,
    avgCadence: cadence.avg,
    maxCadence: cadence.max,
    avgPower: power.avg,
    maxPower: power.max,
  };
}

function buildSessionFields(content: WorkoutContent): FitMessage<'session'> {
  const { activityType, totals, poolLengthM, effortScore } = content;
  const isOnFoot = ACTIVITY_DEFINITIONS[activityType].group === 'foot';
  return {
    ...getFitSport(activityType),
    messageIndex: 0,
    event: EVENTS.session,
    firstLapIndex: 0,
    // A cycle is two steps on foot, and one stroke in the water.
    cycleCount: isOnFoot ? totals.steps && totals.steps / 2 : totals.swimStrokes,
    ascentM: totals.elevation,
    restingKcal: totals.restingEnergy,
    poolLengthM: poolLengthM ?? undefined,
    poolLengthUnit: poolLengthM ? POOL_UNITS[getPoolUnits(poolLengthM)] : undefined,
    effortScore: effortScore ?? undefined,
  };
}

/** In a pool swim, each lap consists of lengths, and an idle length stands for each rest. */
export function* buildSummaryMessages(
  content: WorkoutContent,
  summaries: { workout: RangeSummary; laps: readonly LapSummary[] },
): Task<SummaryMessages> {
  const { pauses, totals } = content;
  const poolLengths = yield* filterInBatches(content.laps, isPoolLength);
  const hasLengths = poolLengths.length > 0;
  const strokes =
    hasLengths && totals.swimStrokes ? yield* createTotalCurve(content, 'swimStrokes') : null;

  const lengths: FitMessage<'length'>[] = [];
  const addLength = (range: TimeRange, poolLength: WorkoutLap | null): void => {
    const activeMs = getActiveMs({ startMs: range.startMs, endMs: range.endMs, pauses });
    if (!poolLength && activeMs < MIN_IDLE_MS) return;
    lengths.push({
      ...buildTimeFields(range, activeMs),
      messageIndex: lengths.length,
      event: EVENTS.length,
      lengthType: poolLength ? LENGTH_TYPES.active : LENGTH_TYPES.idle,
      stroke: getFitStroke(poolLength?.stroke),
      strokeCount: poolLength && strokes ? getRoundedAmount(strokes, range) : undefined,
      avgSpeed: poolLength?.distanceM ? (poolLength.distanceM * 1000) / activeMs : undefined,
    });
  };

  let activeLengthCount = 0;
  const addLapLengths = (lap: TimeRange): FitMessage<'lap'> => {
    const firstLengthIndex = lengths.length;
    const firstActiveIndex = activeLengthCount;
    let coveredMs = lap.startMs;
    for (; poolLengths[activeLengthCount]?.startMs < lap.endMs; activeLengthCount += 1) {
      const poolLength = poolLengths[activeLengthCount];
      addLength({ startMs: coveredMs, endMs: poolLength.startMs }, null);
      addLength(poolLength, poolLength);
      coveredMs = poolLength.endMs;
    }
    addLength({ startMs: coveredMs, endMs: lap.endMs }, null);
    return {
      firstLengthIndex,
      lengthCount: lengths.length - firstLengthIndex,
      activeLengthCount: activeLengthCount - firstActiveIndex,
    };
  };

  const sport = getFitSport(content.activityType);
  const laps: FitMessage<'lap'>[] = [];
  for (const lap of summaries.laps) {
    laps.push({
      ...buildRangeFields(lap, summaries.workout, totals.restingEnergy),
      ...(hasLengths ? addLapLengths(lap) : {}),
      ...sport,
      messageIndex: laps.length,
      event: EVENTS.lap,
      intensity: lap.kind === 'rest' ? INTENSITIES.rest : INTENSITIES.active,
      stroke: getFitStroke(lap.stroke),
    });
    yield;
  }
  const session = {
    ...buildRangeFields(summaries.workout, summaries.workout, totals.restingEnergy),
    ...buildSessionFields(content),
    lapCount: laps.length,
    activeLengthCount: hasLengths ? activeLengthCount : undefined,
  };
  return { lengths, laps, session };
}
