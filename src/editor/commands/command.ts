import type { TimeRange, TimeZoneId } from '@/types/time';
import type { CleanUpKind } from '@/workout/detectors/findings';
import type { RouteFinish } from '@/workout/edits/finishRoute';
import type { SectionFix } from '@/workout/edits/fixSection';
import type { LengthChanges } from '@/workout/edits/lengths/editLengths';
import type { LapRule } from '@/workout/edits/relapWorkout';
import type { ActivityType } from '@/workout/model/activity';
import type {
  MetricKind,
  SeriesMetricKind,
  SummaryStats,
  TotalMetricKind,
  TotalsByKind,
} from '@/workout/model/metric';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutRecord } from '@/workout/model/workout';
import type { TrackSelection } from '../trackImport/applyTrack';
import type { CombineSelection } from './applyCombineCommand';

/**
 * What happens to the recording when the end moves.
 * - `keep`: it stays where it is, unless it would pass the new end; then it is fitted.
 * - `cut`: it stays where it is, and the part after the new end is removed.
 * - `fit`: it is stretched or compressed with the workout.
 */
export type ResizeMode = 'keep' | 'cut' | 'fit';

/** A pace is a speed in meters per second, and always fits the recording. */
export type ResizeCommand =
  | { type: 'end'; elapsedMs: number; mode: ResizeMode }
  | { type: 'duration'; activeMs: number; mode: ResizeMode }
  | { type: 'pace'; speed: number; mode: 'fit' };

export interface StatsCommand {
  type: 'stats';
  kind: SeriesMetricKind;
  stats: Partial<SummaryStats>;
  isRecordingRemoved?: boolean;
}

/** `activityType` is the one for which the value was typed, and decides what it means. */
export type MetricCommand = { activityType: ActivityType } & (
  { type: 'total'; kind: TotalMetricKind; total: number | null } | StatsCommand
);

/** Sets one field. */
export type FieldCommand =
  | ResizeCommand
  | MetricCommand
  | { type: 'activity'; activityType: ActivityType }
  | { type: 'start'; startMs: number }
  | { type: 'timeZone'; timeZone: TimeZoneId }
  | { type: 'effort'; effortScore: number | null };

/**
 * Names moments by their offsets from the start, so it can be replayed on a draft with another
 * start, but only on one that is `elapsedMs` long.
 */
interface TimelineCommand {
  elapsedMs: number;
}

export type RepairCommand =
  | (TimelineCommand & { type: 'trim'; fromMs: number; toMs: number; totals: TotalsByKind })
  | (TimelineCommand & {
      type: 'split';
      offsetMs: number;
      activityTypes: readonly ActivityType[];
      firstTotals: TotalsByKind;
    })
  | (TimelineCommand & { type: 'fixSection'; fromMs: number; toMs: number } & SectionFix)
  | (TimelineCommand & { type: 'finishRoute' } & RouteFinish)
  | { type: 'join'; record: WorkoutRecord; activityType: ActivityType }
  | ({ type: 'combine' } & CombineSelection)
  | (TimelineCommand & { type: 'laps'; rule: LapRule })
  | (TimelineCommand & { type: 'lengths' } & LengthChanges)
  | { type: 'cleanUp'; kinds: readonly CleanUpKind[] };

export type RepairTool = RepairCommand['type'];

/** Changes the recording. */
export type ToolCommand =
  | RepairCommand
  | ({ type: 'import' } & TrackSelection)
  | { type: 'altitudes'; route: readonly RoutePoint[] }
  | { type: 'removeRoute' }
  | { type: 'extend' };

export type DraftCommand = FieldCommand | ToolCommand;

/** What one Reset restores. End, duration and pace are the field `duration`. */
export type EditorField = MetricKind | 'activity' | 'start' | 'duration' | 'timeZone';

/** Returns the field that `command` sets, or null for a tool. */
export function getCommandField(command: DraftCommand): EditorField | null {
  switch (command.type) {
    case 'activity':
    case 'start':
    case 'timeZone':
      return command.type;
    case 'end':
    case 'duration':
    case 'pace':
      return 'duration';
    case 'effort':
      return 'effortScore';
    case 'total':
    case 'stats':
      return command.kind;
    default:
      return null;
  }
}

export function isFieldCommand(command: DraftCommand): command is FieldCommand {
  return getCommandField(command) !== null;
}

/** Returns the command that trims `workout` to `range`, with the `totals` that the athlete typed. */
export function createTrimCommand(
  { startMs, endMs }: TimeRange,
  range: TimeRange,
  totals: TotalsByKind = {},
): RepairCommand {
  return {
    type: 'trim',
    elapsedMs: endMs - startMs,
    fromMs: range.startMs - startMs,
    toMs: range.endMs - startMs,
    totals,
  };
}
