import type { TimeRange } from '@/types/time';
import { sumBy } from '@/utils/collections';
import type { Task } from '@/utils/task';
import { getActiveMs } from '@/workout/model/timeline';
import { filterPoints, type Points } from '../points';
import type { RawLap, RawTrack } from '../rawTrack';
import { sumLapEnergy } from './buildLaps';
import { buildRoute } from './buildSeries';
import { createPauseTest, detectPauses } from './detectPauses';
import { measureOdometer, measureRoute } from './measureDistance';

function* measurePoints(points: Points): Task<{ pauses: TimeRange[]; distanceM: number }> {
  const pauses = yield* detectPauses(points, createPauseTest(points));
  const breaks = { pauses, laps: [] };
  const distanceM =
    (yield* measureOdometer(points, breaks)).totalM ||
    (yield* measureRoute(yield* buildRoute(points), breaks)).totalM;
  return { pauses, distanceM };
}

/** Returns the part of `lap` that `trackPoints` cover, or null if they end before it. */
function* shortenLap(lap: RawLap, trackPoints: Points): Task<RawLap | null> {
  const { startMs, distanceM, energyKcal } = lap;
  const points = yield* filterPoints(trackPoints, (index) => trackPoints.timeMs[index] >= startMs);
  const endMs = points.timeMs.at(-1) ?? startMs;
  if (endMs === startMs) return null;
  const { pauses, distanceM: recordedM } = yield* measurePoints(points);
  const activeMs = getActiveMs({ startMs, endMs, pauses });
  const ratio = distanceM && recordedM ? recordedM / distanceM : activeMs / lap.timerMs;
  const fraction = ratio < 1 ? ratio : 1;
  // A fast descent covers much of the distance with little of the energy.
  const energyFraction = Math.min(fraction, (endMs - startMs) / lap.timerMs);
  return {
    ...lap,
    timerMs: Math.min(lap.timerMs, activeMs),
    distanceM: distanceM && distanceM * fraction,
    energyKcal: energyKcal && energyKcal * energyFraction,
  };
}

/** Energy that only the first lap states can include that of any lost laps, as Polar's does. */
function isEnergyPerLap(laps: readonly RawLap[]): boolean {
  return sumLapEnergy(laps.slice(1)) > 0;
}

/**
 * Reduces the summary of a truncated `track` to what its points show. A TCX lap does not state its
 * end, or whether its time includes pauses, so the active time of its lost part is unknown. What the
 * device states is then only an upper bound.
 */
export function* removeLostEnd(track: RawTrack): Task<RawTrack> {
  const truncatedLap = track.laps.at(-1);
  if (!truncatedLap) {
    const { distance } = track.totals;
    const isReached = distance && (yield* measurePoints(track.points)).distanceM >= distance;
    return { ...track, totals: isReached ? { distance } : {} };
  }
  const laps = track.laps
    .slice(0, -1)
    .concat((yield* shortenLap(truncatedLap, track.points)) ?? []);
  const lastLap = laps.at(-1);
  return {
    ...track,
    laps,
    range: lastLap ? { startMs: laps[0].startMs, endMs: lastLap.startMs + lastLap.timerMs } : null,
    timerMs: sumBy(laps, ({ timerMs }) => timerMs),
    totals: {
      ...track.totals,
      distance: sumBy(laps, ({ distanceM }) => distanceM ?? 0),
      energy: isEnergyPerLap(track.laps) ? sumLapEnergy(laps) : 0,
    },
  };
}
