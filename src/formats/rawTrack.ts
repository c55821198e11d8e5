import type { TimeRange, TimeZoneId } from '@/types/time';
import type { Task } from '@/utils/task';
import type { SwimStroke } from '@/workout/model/laps';
import type { SummaryStatsByKind, TotalsByKind } from '@/workout/model/metric';
import type { DeviceInfo } from '@/workout/model/workout';
import type { ExtensionLists } from './extension/ExtensionParser';
import type { Points } from './points';

export interface RawLabels {
  /** A name for `findActivityType`. Null when the file has none that it knows. */
  activityName: string | null;
  title: string | null;
  notes: string | null;
}

/** The labels of the element that starts at `firstSegmentIndex`. */
export interface SegmentLabels extends RawLabels {
  firstSegmentIndex: number;
}

export interface RawLap {
  startMs: number;
  /** The active time that the device states, or 0. */
  timerMs: number;
  distanceM: number | null;
  energyKcal: number | null;
  isRest: boolean;
  stroke: SwimStroke | null;
  stats: SummaryStatsByKind;
}

/** One length of a pool that was swum. */
export interface RawLength extends TimeRange {
  stroke: SwimStroke | null;
  strokeCount: number;
}

/** What the reader of each format passes to `normalizeTrack`: the values as the file states them. */
export interface RawTrack {
  /** In file order. */
  points: Points;
  labels: RawLabels;
  /** Sorted. They override `labels` for a workout that starts in their element. */
  segmentLabels: SegmentLabels[];
  timeZone: TimeZoneId;
  device: DeviceInfo | null;
  totals: TotalsByKind;
  stats: SummaryStatsByKind;
  laps: RawLap[];
  lengths: RawLength[];
  poolLengthM: number | null;
  /** The start and end that the device states. */
  range: TimeRange | null;
  /** The active time that the device states. */
  timerMs: number | null;
  /** Sorted. Null when the file does not say when the timer stopped. */
  timerPauses: TimeRange[] | null;
  /** True for FIT, which states the active time apart from the elapsed time. */
  hasStandardTimer: boolean;
  /** False for GPX, where no schema fixes the unit or the meaning of a distance. */
  hasStandardDistance: boolean;
  /** True for a file that this app exported. */
  isOwnExport: boolean;
  /** The lists of an export's extension. Empty for any other file, and for exports of version 1. */
  extension: ExtensionLists;
  isTruncated: boolean;
}

/** Reads one format from the blocks of a file. */
export interface TrackReader {
  readBlock(block: Uint8Array): Task<void>;
  /** Called after the last block. Throws a `TrackFileError` if the file is incomplete or damaged. */
  finish(): Task<void>;
  /** Returns what was read, also after another method has thrown. Called once. */
  takeTracks(): Task<RawTrack[]>;
}

export function createRawTrack(points: Points): RawTrack {
  return {
    points,
    labels: createRawLabels(),
    segmentLabels: [],
    timeZone: null,
    device: null,
    totals: {},
    stats: {},
    laps: [],
    lengths: [],
    poolLengthM: null,
    range: null,
    timerMs: null,
    timerPauses: null,
    hasStandardTimer: false,
    hasStandardDistance: true,
    isOwnExport: false,
    extension: new Map(),
    isTruncated: false,
  };
}

export function createRawLabels(): RawLabels {
  return { activityName: null, title: null, notes: null };
}
