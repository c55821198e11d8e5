import type { TimeZoneId } from '@/types/time';
import { sumBy } from '@/utils/collections';
import type { TotalsByKind } from '@/workout/model/metric';
import { EXPORT_CREATOR } from '../extension/extensionFormat';
import type { Points } from '../points';
import {
  createRawLabels,
  createRawTrack,
  type RawLabels,
  type RawLap,
  type RawTrack,
} from '../rawTrack';

/** A lap's last point can be this much later than the start of the next lap. */
const MAX_LAP_OVERLAP_MS = 10_000;

interface TcxLap extends RawLap {
  /** Counted from the first point of its activity. */
  firstPointIndex: number;
  hasPoints: boolean;
}

/** An activity, a transition or a course. */
export interface TcxActivity extends RawLabels {
  firstPointIndex: number;
  /** The time in its `Id`, or NaN. */
  idMs: number;
  timeZone: TimeZoneId;
  deviceName: string | null;
  totals: TotalsByKind;
  /** The laps of a course have no start, which is NaN. */
  laps: TcxLap[];
  /** True once an element has been read that follows the last lap. */
  hasAllLaps: boolean;
}

export function createActivity(firstPointIndex: number): TcxActivity {
  const details = { idMs: NaN, timeZone: null, deviceName: null, totals: {}, laps: [] };
  return { ...createRawLabels(), ...details, firstPointIndex, hasAllLaps: false };
}

export function createTcxLap(startMs: number, firstPointIndex: number): TcxLap {
  const summary = { timerMs: 0, distanceM: null, energyKcal: null, stats: {} };
  return { ...summary, startMs, isRest: false, stroke: null, firstPointIndex, hasPoints: false };
}

/** Starts `lap` after the points of the lap before it: Polar's `StartTime` can leave out pauses. */
function correctLapStart(lap: TcxLap, { timeMs }: Points): RawLap {
  const previousMs = timeMs[lap.firstPointIndex - 1];
  const isOutOfOrder = previousMs > timeMs[lap.firstPointIndex];
  const isEarly = previousMs - lap.startMs > MAX_LAP_OVERLAP_MS;
  return isEarly && !isOutOfOrder ? { ...lap, startMs: previousMs } : lap;
}

export function convertActivity(
  activity: TcxActivity,
  points: Points,
  isTruncated: boolean,
): RawTrack {
  const { timeZone, deviceName: name, totals } = activity;
  const truncatedLap = isTruncated ? activity.laps.at(-1) : undefined;
  const laps = activity.laps
    .filter(({ startMs }) => !Number.isNaN(startMs))
    // The points of a finished lap without any can be in an earlier lap's `Track`.
    .map((lap) => (lap.hasPoints || lap === truncatedLap ? correctLapStart(lap, points) : lap));
  const isOwnExport = name === EXPORT_CREATOR;
  const lastLap = laps.at(-1);
  return {
    ...createRawTrack(points),
    labels: activity,
    timeZone,
    isOwnExport,
    isTruncated,
    device: name && !isOwnExport ? { name, model: null, manufacturer: null } : null,
    totals,
    laps,
    range: lastLap ? { startMs: laps[0].startMs, endMs: lastLap.startMs + lastLap.timerMs } : null,
    timerMs: sumBy(activity.laps, ({ timerMs }) => timerMs),
  };
}
