import { millisecondsInHour } from 'date-fns/constants';
import { MAX_DURATION_MS } from '@/workout/model/metrics';
import type { WorkoutSummary } from '@/workout/model/workout';
import type { WorkoutQuery } from '@/workout/store/healthStore';
import type { AdapterContext } from './adapterContext';
import { UNBOUNDED_RANGE } from './HealthConnectClient';
import type { OrphanCollector } from './OrphanCollector';
import { readDistances } from './readDistances';
import { readValidSessions } from './readValidSessions';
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
  private readonly distancesByCacheKey = new Map<string, number | null>();

  constructor(
    private readonly context: AdapterContext,
    private readonly orphanCollector: OrphanCollector,
  ) {}

  async listWorkouts(query: WorkoutQuery): Promise<WorkoutSummary[]> {
    const permissions = await this.context.client.getPermissions();
    permissions.requireAccess('read', 'ExerciseSession');
    const sessions = await this.readSessions(query);
    const summaries = sessions.map((session) => session.summary);
    await this.orphanCollector.collectOrphans(query, summaries, permissions);
    return permissions.hasAccess('read', 'Distance') ? this.addDistances(sessions) : summaries;
  }

  private async readSessions(query: WorkoutQuery): Promise<ListedSession[]> {
    const { client, packageName } = this.context;
    const { fromMs = -Infinity, toMs = Infinity, limit = Infinity } = query;
    const startMs = Math.max(fromMs, UNBOUNDED_RANGE.startMs);
    // Before Android 14, a query may also omit a session that ends after its range.
    const endMs = Math.min(toMs + MAX_DURATION_MS + 1, UNBOUNDED_RANGE.endMs);
    if (endMs <= startMs || limit === 0) return [];

    const sessions: ListedSession[] = [];
    for await (const session of readValidSessions(client, { startMs, endMs })) {
      if (Date.parse(session.startTime) > toMs) continue;
      const modifiedMs = Date.parse(session.metadata.lastModifiedTime);
      sessions.push({ summary: parseSummary(session, packageName), modifiedMs });
      if (sessions.length === limit) break;
    }
    return sessions;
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
