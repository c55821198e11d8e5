import { millisecondsInHour } from 'date-fns/constants';
import type { TimeRange } from '@/types/time';
import type { HealthConnectClient, ReadPaging } from './HealthConnectClient';
import type { SessionResult } from './library';
import { isValidationError } from './nativeErrors';

/** A range this short is not halved again. A session between two invalid ones in it stays hidden. */
const MIN_RANGE_MS = 2 * millisecondsInHour;

/** Yields sessions, and ends with `invalid` at a page that holds an invalid one. */
async function* readUntilInvalid(
  client: HealthConnectClient,
  range: TimeRange,
  paging?: ReadPaging,
): AsyncGenerator<SessionResult | 'invalid'> {
  try {
    for await (const page of client.readPages('ExerciseSession', range, undefined, paging)) {
      yield* page.records;
    }
  } catch (error) {
    if (!isValidationError(error)) throw error;
    yield 'invalid';
  }
}

/** Reads one session at a time from each end of `range` up to the invalid one, newest first. */
async function readFromBothEnds(
  client: HealthConnectClient,
  range: TimeRange,
): Promise<SessionResult[]> {
  const sessions: SessionResult[] = [];
  for (const ascendingOrder of [false, true]) {
    for await (const session of readUntilInvalid(client, range, { ascendingOrder, pageSize: 1 })) {
      if (session !== 'invalid') sessions.push(session);
    }
  }
  return sessions.sort(
    (first, second) => Date.parse(second.startTime) - Date.parse(first.startTime),
  );
}

/** Can yield a session twice. */
async function* readAroundInvalid(
  client: HealthConnectClient,
  range: TimeRange,
): AsyncGenerator<SessionResult> {
  const { startMs } = range;
  let { endMs } = range;
  for await (const session of readUntilInvalid(client, range)) {
    if (session !== 'invalid') {
      endMs = Date.parse(session.startTime) + 1;
      yield session;
    } else if (endMs - startMs <= MIN_RANGE_MS) {
      yield* await readFromBothEnds(client, { startMs, endMs });
    } else {
      const middleMs = Math.round((startMs + endMs) / 2);
      yield* readAroundInvalid(client, { startMs: middleMs, endMs });
      yield* readAroundInvalid(client, { startMs, endMs: middleMs });
    }
  }
}

/**
 * Yields the sessions that start in `range`, newest first. One invalid session of another app fails
 * its whole page, so the unread range is halved around it.
 */
export async function* readValidSessions(
  client: HealthConnectClient,
  range: TimeRange,
): AsyncGenerator<SessionResult> {
  const yieldedIds = new Set<string>();
  for await (const session of readAroundInvalid(client, range)) {
    if (!yieldedIds.has(session.metadata.id)) yield session;
    yieldedIds.add(session.metadata.id);
  }
}
