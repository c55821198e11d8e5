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

/** An activity, a transition or a course. */
export interface TcxActivity extends RawLabels {
  firstPointIndex: number;
  /** The time in its `Id`, or NaN. */
  idMs: number;
  timeZone: TimeZoneId;
  deviceName: string | null;
  totals: TotalsByKind;
  /** The laps of a course have no start, which is NaN. */
  laps: RawLap[];
}

export function createActivity(firstPointIndex: number): TcxActivity {
  const details = { idMs: NaN, timeZone: null, deviceName: null, totals: {}, laps: [] };
  return { ...createRawLabels(), ...details, firstPointIndex };
}

export function createTcxLap(startMs: number): RawLap {
  const summary = { timerMs: 0, distanceM: null, energyKcal: null, stats: {} };
  return { ...summary, startMs, isRest: false, stroke: null };
}

export function convertActivity(activity: TcxActivity, points: Points): RawTrack {
  const { timeZone, deviceName: name, totals } = activity;
  const laps = activity.laps.filter(({ startMs }) => !Number.isNaN(startMs));
  const isOwnExport = name === EXPORT_CREATOR;
  const lastLap = laps.at(-1);
  return {
    ...createRawTrack(points),
    labels: activity,
    timeZone,
    isOwnExport,
    device: name && !isOwnExport ? { name, model: null, manufacturer: null } : null,
    totals,
    laps,
    range: lastLap ? { startMs: laps[0].startMs, endMs: lastLap.startMs + lastLap.timerMs } : null,
    timerMs: sumBy(activity.laps, ({ timerMs }) => timerMs),
  };
}
