import type { TimeRange } from '@/types/time';
import { forEachInBatches, forEachIndex } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import { ensureSorted } from '@/utils/ensureSorted';
import type { Task } from '@/utils/task';
import { compareStarts } from '@/utils/timeRanges';
import { EXPORT_CREATOR } from '../extension/extensionFormat';
import { countPoints, selectPoints, type Points } from '../points';
import { createRawTrack, type RawLabels, type RawTrack } from '../rawTrack';
import { fromFitTime, LENGTH_TYPES, type FitMessage } from './fitProfile';
import {
  readActivityName,
  readDevice,
  readLap,
  readLength,
  readSessionTotals,
  readStats,
  readTimerPauses,
  readTimeZone,
} from './fitSummary';
import type { RecordContext } from './recordHandler';

/** A device can write a few more records after the lap or session that ends a workout. */
const MIN_UNFINISHED_MS = 5000;

/** The messages of one file, other than its records. Of a single message, the first counts. */
export interface FitFile extends RecordContext {
  firstPointIndex: number;
  /** The number of its records before its last session. */
  savedPointCount: number;
  fileId?: FitMessage<'fileId'>;
  sport?: FitMessage<'sport'>;
  workout?: FitMessage<'workout'>;
  course?: FitMessage<'course'>;
  activity?: FitMessage<'activity'>;
  sessions: FitMessage<'session'>[];
  laps: FitMessage<'lap'>[];
  lengths: FitMessage<'length'>[];
  timerEvents: FitMessage<'event'>[];
}

/** A session lasts until the next one starts: the end that devices state is unreliable. */
interface Session {
  startMs: number;
  track: RawTrack;
}

export function createFitFile(firstPointIndex: number): FitFile {
  return {
    firstPointIndex,
    savedPointCount: 0,
    powerDescription: null,
    packedDistance: 0,
    sessions: [],
    laps: [],
    lengths: [],
    timerEvents: [],
  };
}

export function isOwnFile({ fileId }: FitFile): boolean {
  return fileId?.productName === EXPORT_CREATOR;
}

function readLabels({ workout, course }: FitFile, sport: FitMessage<'sport'>): RawLabels {
  return {
    activityName: readActivityName(sport),
    title: workout?.name?.trim() || course?.name?.trim() || null,
    notes: workout?.description?.trim() || null,
  };
}

function readSessionTrack(
  file: FitFile,
  session: FitMessage<'session'>,
  startMs: number,
): Partial<RawTrack> {
  const { timerMs = null, elapsedMs = timerMs ?? 0, poolLengthM } = session;
  const labels = readLabels(file, session);
  return {
    labels,
    totals: readSessionTotals(session, labels),
    stats: readStats(session),
    laps: [],
    lengths: [],
    poolLengthM: poolLengthM || null,
    range: { startMs, endMs: startMs + elapsedMs },
    timerMs,
    timerPauses: timerMs ? [] : null,
  };
}

/**
 * A device writes a lap or a session when it ends, so a recording that is cut short lacks its last
 * one. Returns the start of that one, or null if `points` end with `lastInterval`.
 */
function findUnfinishedStart(
  { timeMs }: Points,
  lastInterval: FitMessage<'lap' | 'session'> = {},
): number | null {
  const { startTime = NaN, elapsedMs = NaN } = lastInterval;
  const startMs = fromFitTime(startTime) + elapsedMs;
  return timeMs[timeMs.length - 1] - startMs >= MIN_UNFINISHED_MS ? startMs : null;
}

/** Returns the sessions in time order, without their laps and pauses, or else the whole file. */
function* listSessions(file: FitFile, fileTrack: RawTrack): Task<Session[]> {
  const sessions: Session[] = [];
  for (const [index, session] of file.sessions.entries()) {
    const defaultStartMs = index === 0 ? fileTrack.points.timeMs[0] : NaN;
    const startMs =
      session.startTime === undefined ? defaultStartMs : fromFitTime(session.startTime);
    if (!Number.isFinite(startMs)) continue;
    sessions.push({
      startMs,
      track: { ...fileTrack, ...readSessionTrack(file, session, startMs) },
    });
    yield;
  }
  yield* ensureSorted(sessions, compareStarts);
  if (sessions.length === 0) return [{ startMs: 0, track: fileTrack }];
  const startMs = findUnfinishedStart(fileTrack.points, file.sessions.at(-1));
  const hasLaterRecords = countPoints(fileTrack.points) > file.savedPointCount;
  if (startMs === null || !hasLaterRecords || file.activity) return sessions;
  const track = { ...fileTrack, labels: readLabels(file, {}), isTruncated: true };
  return [...sessions, { startMs, track }];
}

/** A missing time, or one before every session, belongs to the first. */
function findSessionIndex(sessions: readonly Session[], timeMs: number): number {
  if (Number.isNaN(timeMs)) return 0;
  return Math.max(findFirstIndex(sessions, ({ startMs }) => startMs > timeMs) - 1, 0);
}

function* distributePoints(sessions: readonly Session[], points: Points): Task<void> {
  const indexesBySession = sessions.map((): number[] => []);
  yield* forEachIndex(countPoints(points), (index) => {
    indexesBySession[findSessionIndex(sessions, points.timeMs[index])].push(index);
  });
  for (const [index, { track }] of sessions.entries()) {
    track.points = yield* selectPoints(points, indexesBySession[index]);
    yield;
  }
}

function* distributePauses(sessions: readonly Session[], pauses: readonly TimeRange[]): Task<void> {
  for (const { track } of sessions) track.timerPauses = [];
  yield* forEachInBatches(pauses, (pause) => {
    const endIndex = findSessionIndex(sessions, pause.endMs) + 1;
    for (const { track } of sessions.slice(findSessionIndex(sessions, pause.startMs), endIndex)) {
      track.timerPauses?.push(pause);
    }
  });
}

function* distributeLaps(sessions: readonly Session[], { laps, lengths }: FitFile): Task<void> {
  const findTrack = (timeMs: number): RawTrack =>
    sessions[findSessionIndex(sessions, timeMs)].track;
  yield* forEachInBatches(laps, (lap) => {
    if (lap.startTime === undefined) return;
    const startMs = fromFitTime(lap.startTime);
    findTrack(startMs).laps.push(readLap(lap, startMs));
  });
  yield* forEachInBatches(lengths, (length) => {
    if (length.startTime === undefined || length.lengthType === LENGTH_TYPES.idle) return;
    const startMs = fromFitTime(length.startTime);
    findTrack(startMs).lengths.push(readLength(length, startMs));
  });
}

function appendUnfinishedLap({ laps, points, range }: RawTrack, file: FitFile): void {
  const startMs = findUnfinishedStart(points, file.laps.at(-1));
  if (startMs !== null && !range && laps.length > 0) laps.push(readLap({}, startMs));
}

/** Returns one track for each session of `file`, or one for a file without sessions. */
export function* buildFileTracks(
  file: FitFile,
  points: Points,
  hasLostData: boolean,
): Task<RawTrack[]> {
  // A device writes the session when the athlete saves the recording.
  const isUnsaved = file.sessions.length === 0 && !file.course;
  const sessions = yield* listSessions(file, {
    ...createRawTrack(points),
    labels: readLabels(file, file.sport ?? file.course ?? file.laps.at(0) ?? {}),
    timeZone: readTimeZone(file.activity ?? {}),
    device: isOwnFile(file) ? null : readDevice(file.fileId ?? {}),
    hasStandardTimer: true,
    isOwnExport: isOwnFile(file),
    isTruncated: hasLostData || isUnsaved,
  });
  if (sessions.length > 1) yield* distributePoints(sessions, points);
  const pauses = yield* readTimerPauses(file.timerEvents);
  if (pauses) yield* distributePauses(sessions, pauses);
  yield* distributeLaps(sessions, file);
  appendUnfinishedLap(sessions[sessions.length - 1].track, file);
  return sessions.map(({ track }) => track);
}
