import type { YieldControl } from '@/types/time';
import { forEachInBatches, mapInBatches } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import { runTask, type Task } from '@/utils/task';
import { createRawTrack, type RawTrack } from '../rawTrack';
import { assertTrackFileSize, TrackFileError } from '../trackFileError';
import { decodeFit, type FitMessage, type FitMessages } from './decodeFit';
import { readFitPoints } from './fitPoints';
import {
  readActivityType,
  readDevice,
  readLaps,
  readSessionTotals,
  readTimerPauses,
  readTimeZone,
} from './fitSummary';
import { readFitDurationMs, readFitTime } from './fitValues';
import { applyStrapHeartRate } from './strapHeartRate';

interface FitSession {
  startMs: number;
  message: FitMessage<'session'>;
}

async function joinBlocks(blocks: AsyncIterable<Uint8Array>): Promise<Uint8Array<ArrayBuffer>> {
  const parts: { block: Uint8Array; offset: number }[] = [];
  let sizeBytes = 0;
  for await (const block of blocks) {
    parts.push({ block, offset: sizeBytes });
    sizeBytes += block.length;
    assertTrackFileSize(sizeBytes, 'fitSize');
  }
  const bytes = new Uint8Array(sizeBytes);
  for (const { block, offset } of parts) bytes.set(block, offset);
  return bytes;
}

function listSessions(messages: FitMessages): FitSession[] {
  const firstRecordMs = readFitTime(messages.record?.at(0)?.timestamp);
  const sessions = (messages.session ?? []).flatMap((message, index) => {
    const startMs = readFitTime(message.start_time) ?? (index === 0 ? firstRecordMs : null);
    return startMs === null ? [] : [{ startMs, message }];
  });
  return sessions.sort((first, second) => first.startMs - second.startMs);
}

function createSessionTrack(fileTrack: RawTrack, { startMs, message }: FitSession): RawTrack {
  const timerMs = readFitDurationMs(message.total_timer_time);
  const elapsedMs = readFitDurationMs(message.total_elapsed_time) ?? timerMs ?? 0;
  return {
    ...fileTrack,
    points: [],
    laps: [],
    activityType: readActivityType(message),
    totals: readSessionTotals(message),
    range: { startMs, endMs: startMs + elapsedMs },
    timerMs,
    timerPauses: fileTrack.timerPauses ?? (timerMs ? [] : null),
  };
}

/** A session lasts until the next one starts: the end that devices state is unreliable. */
function* splitAtSessions(fileTrack: RawTrack, sessions: readonly FitSession[]): Task<RawTrack[]> {
  const createTrack = (session: FitSession): RawTrack => createSessionTrack(fileTrack, session);
  const tracks = yield* mapInBatches(sessions, createTrack);
  const findTrack = (timeMs: number | null): RawTrack => {
    const nextIndex = findFirstIndex(
      sessions,
      ({ startMs }) => timeMs === null || startMs > timeMs,
    );
    return tracks[Math.max(nextIndex - 1, 0)];
  };
  const { points, laps } = fileTrack;
  yield* forEachInBatches(points, (point) => findTrack(point.timeMs).points.push(point));
  yield* forEachInBatches(laps, (lap) => findTrack(lap.startMs).laps.push(lap));
  return tracks;
}

function* readFileTrack(messages: FitMessages): Task<RawTrack> {
  return {
    ...createRawTrack(),
    points: yield* readFitPoints(messages.record ?? []),
    activityType: readActivityType(messages.sport?.at(0) ?? messages.course?.at(0) ?? {}),
    timeZone: readTimeZone(messages),
    device: readDevice(messages),
    laps: readLaps(messages),
    timerPauses: readTimerPauses(messages),
    // A device writes the session when the athlete saves the recording.
    isTruncated: !messages.session && !messages.course,
  };
}

/** Resolves one track for each session, and one for each chained file that has only records. */
export async function readFit(
  blocks: AsyncIterable<Uint8Array>,
  yieldControl: YieldControl,
): Promise<RawTrack[]> {
  const { files, hasLostData } = await decodeFit(await joinBlocks(blocks), yieldControl);
  const recordings = files.filter((messages) => messages.record ?? messages.session);
  if (recordings.length === 0 && hasLostData) throw new TrackFileError('truncated');

  const strapMessages = files.flatMap((messages) => messages.hr ?? []);
  const tracksByFile: RawTrack[][] = [];
  for (const messages of recordings) {
    const track = await runTask(readFileTrack(messages), yieldControl);
    track.isTruncated ||= hasLostData;
    await runTask(applyStrapHeartRate(track.points, strapMessages), yieldControl);
    const sessions = listSessions(messages);
    tracksByFile.push(
      sessions.length > 0 ? await runTask(splitAtSessions(track, sessions), yieldControl) : [track],
    );
  }
  return tracksByFile.flat();
}
