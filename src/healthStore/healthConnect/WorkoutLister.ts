import { millisecondsInHour } from 'date-fns/constants';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { WorkoutQuery } from '@/workout/store/healthStore';
import type { AdapterContext } from './adapterContext';
import { UNBOUNDED_RANGE } from './HealthConnectClient';
import { readDistances } from './readDistances';
import { parseSummary } from './sessionMapping';

/** An app writes a session and its distance in separate calls, which are done after this time. */
const MAX_SYNC_DURATION_MS = millisecondsInHour;

interface ListedSession {
  summary: WorkoutSummary;
  modifiedMs: number;
}

function getCacheKey({ summary, modifiedMs }: ListedSession): string {
  return `${summary.id}@${modifiedMs}`;
}

/** Lists sessions with their distances, which it caches so that a reload costs little quota. */
export class WorkoutLister {
  private readonly context: AdapterContext;
  private readonly distancesByCacheKey = new Map<string, number | null>();

  constructor(context: AdapterContext) {
    this.context = context;
  }

  async listWorkouts(query: WorkoutQuery): Promise<WorkoutSummary[]> {
    const permissions = await this.context.client.getPermissions();
    permissions.requireAccess('read', 'ExerciseSession');
    const sessions = await this.readSessions(query);
    if (permissions.hasAccess('read', 'Distance')) return this.addDistances(sessions);
    return sessions.map((session) => session.summary);
  }

  private async readSessions(query: WorkoutQuery): Promise<ListedSession[]> {
    const { client, packageName } = this.context;
    const { fromMs = -Infinity, toMs = Infinity, limit = Infinity } = query;
    const startMs = Math.max(fromMs, UNBOUNDED_RANGE.startMs);
    const endMs = Math.min(toMs + 1, UNBOUNDED_RANGE.endMs);
    if (endMs <= startMs) return [];

    const sessions: ListedSession[] = [];
    for await (const { records } of client.readPages('ExerciseSession', { startMs, endMs })) {
      for (const record of records) {
        const modifiedMs = Date.parse(record.metadata.lastModifiedTime);
        sessions.push({ summary: parseSummary(record, packageName), modifiedMs });
      }
      if (sessions.length >= limit) break;
    }
    return sessions.slice(0, limit);
  }

  private async addDistances(sessions: readonly ListedSession[]): Promise<WorkoutSummary[]> {
    const uncachedWorkouts = sessions
      .filter((session) => !this.distancesByCacheKey.has(getCacheKey(session)))
      .map((session) => session.summary);
    const distancesById = await readDistances(this.context, uncachedWorkouts);
    const syncedBeforeMs = this.context.getNowMs() - MAX_SYNC_DURATION_MS;

    return sessions.map((session) => {
      const cacheKey = getCacheKey(session);
      const distanceM =
        distancesById.get(session.summary.id) ?? this.distancesByCacheKey.get(cacheKey) ?? null;
      if (session.modifiedMs < syncedBeforeMs) this.distancesByCacheKey.set(cacheKey, distanceM);
      return { ...session.summary, distanceM };
    });
  }
}
