import type { TimeRange } from '@/types/time';
import { forEachInBatches } from '@/utils/batches';
import { sumBy } from '@/utils/collections';
import type { Task } from '@/utils/task';
import { createLap, type WorkoutLap } from '@/workout/model/laps';
import type { TotalsByKind } from '@/workout/model/metric';
import type { RawLap } from '../rawTrack';

/** Devices round each lap's energy to whole kilocalories. */
const ENERGY_TOLERANCE_KCAL_PER_LAP = 1;

function addOptional(first: number | null, second: number | null): number | null {
  return first === null ? second : first + (second ?? 0);
}

/**
 * Returns laps that cover `range`, each until the next one starts. One that starts out of order or
 * after `range` is added to the lap before it.
 */
export function* buildLaps(rawLaps: readonly RawLap[], range: TimeRange): Task<WorkoutLap[]> {
  const laps: WorkoutLap[] = [];
  yield* forEachInBatches(rawLaps, ({ startMs, distanceM, energyKcal, isRest, stroke }) => {
    const previous = laps.at(-1);
    if (previous && (startMs <= previous.startMs || startMs >= range.endMs)) {
      previous.distanceM = addOptional(previous.distanceM, distanceM);
      previous.energyKcal = addOptional(previous.energyKcal, energyKcal);
      return;
    }
    if (previous) previous.endMs = startMs;
    const lapRange = { startMs: previous ? startMs : range.startMs, endMs: range.endMs };
    laps.push(
      createLap({ ...lapRange, kind: isRest ? 'rest' : 'lap', distanceM, energyKcal, stroke }),
    );
  });
  return laps;
}

export function sumLapEnergy(laps: readonly Pick<RawLap, 'energyKcal'>[]): number {
  return sumBy(laps, ({ energyKcal }) => energyKcal ?? 0);
}

/** Polar writes the whole workout's energy into the first lap. */
function isEnergyInOneLap(laps: readonly WorkoutLap[]): boolean {
  const sumKcal = sumLapEnergy(laps);
  return (
    laps.some(({ energyKcal }) => energyKcal === sumKcal) &&
    laps.some(({ energyKcal, kind }) => !energyKcal && kind === 'lap')
  );
}

/** Gives each lap its part of the active energy, or none unless `laps` divide the stated total. */
export function normalizeLapEnergy(
  laps: readonly WorkoutLap[],
  { energy = 0, restingEnergy = 0 }: TotalsByKind,
): void {
  const totalKcal = energy + restingEnergy;
  const sumKcal = sumLapEnergy(laps);
  const isNearTotal = Math.abs(sumKcal - totalKcal) <= laps.length * ENERGY_TOLERANCE_KCAL_PER_LAP;
  const isReliable = sumKcal > 0 && isNearTotal && !isEnergyInOneLap(laps);
  const activeFraction = energy / totalKcal;
  for (const lap of laps) {
    lap.energyKcal = isReliable && lap.energyKcal !== null ? lap.energyKcal * activeFraction : null;
  }
}
