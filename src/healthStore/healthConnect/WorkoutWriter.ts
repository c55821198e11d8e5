import { runTask } from '@/utils/task';
import { isSeriesKind } from '@/workout/model/workoutParts';
import type {
  GroupWrites,
  RouteWrite,
  SamplesWrite,
  WorkoutWrite,
} from '@/workout/store/healthStore';
import { HealthStoreError } from '@/workout/store/healthStoreError';
import type { AdapterContext } from './adapterContext';
import type { RecordInput, RecordType } from './library';
import { isSizeLimitError } from './nativeErrors';
import { RecordBuilder } from './RecordBuilder';

// Each keeps a call far below the limit of 5 MB.
const INTERVAL_RECORDS_PER_CALL = 1000;
const SERIES_RECORDS_PER_CALL = 50;
const GROUPED_SERIES_RECORDS_PER_CALL = 125;
const ROUTE_POINTS_PER_CALL = 15_000;
/** More than the workouts of one job. */
const MAX_BUILDER_COUNT = 32;

/** A route is one record, so a longer one has a call of its own. */
function divideRoutes(parts: readonly RouteWrite[]): RouteWrite[][] {
  const calls: RouteWrite[][] = [];
  let pointCount = Infinity;
  for (const part of parts) {
    if (pointCount + part.route.length > ROUTE_POINTS_PER_CALL) {
      calls.push([]);
      pointCount = 0;
    }
    calls[calls.length - 1].push(part);
    pointCount += part.route.length;
  }
  return calls;
}

function getRecordsPerCall(parts: readonly SamplesWrite[]): number {
  if (!isSeriesKind(parts[0].series.kind)) return INTERVAL_RECORDS_PER_CALL;
  return parts.length > 1 ? GROUPED_SERIES_RECORDS_PER_CALL : SERIES_RECORDS_PER_CALL;
}

/** Inserts the records of new workouts. Those of one type share their calls. */
export class WorkoutWriter implements GroupWrites {
  private readonly buildersById = new Map<string, RecordBuilder>();

  constructor(private readonly context: AdapterContext) {}

  async writeWorkouts(workouts: readonly WorkoutWrite[]): Promise<string[]> {
    const { client } = this.context;
    const permissions = await client.getPermissions();
    const builders = workouts.map(
      ({ saveId, attributes }) => new RecordBuilder(permissions, saveId, attributes),
    );
    const ids = await client.insertRecords(builders.map((builder) => builder.session));
    if (permissions.isHistoryLimited) await this.requireReadableSessions(workouts, ids);
    ids.forEach((id, index) => this.setBuilder(id, builders[index]));
    return ids;
  }

  async writeSamples(parts: readonly SamplesWrite[]): Promise<void> {
    const { client, yieldControl } = this.context;
    const recordsPerCall = getRecordsPerCall(parts);
    const unwrittenByType = new Map<RecordType, RecordInput[]>();
    for (const { id, series } of parts) {
      for (const record of await runTask(
        this.getBuilder(id).buildSampleRecords(series),
        yieldControl,
      )) {
        const records = unwrittenByType.get(record.recordType) ?? [];
        unwrittenByType.set(record.recordType, records);
        if (records.length === recordsPerCall) await client.insertRecords(records.splice(0));
        records.push(record);
      }
    }
    for (const records of unwrittenByType.values()) await client.insertRecords(records);
  }

  async writeRoutes(parts: readonly RouteWrite[]): Promise<string[]> {
    const ids: string[] = [];
    for (const callParts of divideRoutes(parts)) ids.push(...(await this.insertRoutes(callParts)));
    return ids;
  }

  evictBuilder(id: string): void {
    this.buildersById.delete(id);
  }

  private async insertRoutes(parts: readonly RouteWrite[]): Promise<string[]> {
    const { client, yieldControl } = this.context;
    const builders = parts.map(({ id }) => this.getBuilder(id));
    const sessions: RecordInput[] = [];
    for (const [index, { route }] of parts.entries()) {
      sessions.push(await runTask(builders[index].buildRouteRecord(route), yieldControl));
    }
    const ids = await client.insertRecords(sessions).catch((cause: unknown) => {
      if (!isSizeLimitError(cause)) throw cause;
      const pointCounts = parts.map(({ route }) => route.length).join(', ');
      throw new HealthStoreError('routeTooLarge', `routes have ${pointCounts} points`, { cause });
    });
    parts.forEach(({ id }) => this.evictBuilder(id));
    ids.forEach((id, index) => this.setBuilder(id, builders[index]));
    return ids;
  }

  /**
   * Without the history permission, a session older than 30 days can be written and not read. It
   * could be neither verified nor rolled back later, so all are deleted while their ids are known.
   */
  private async requireReadableSessions(
    workouts: readonly WorkoutWrite[],
    ids: readonly string[],
  ): Promise<void> {
    const { client } = this.context;
    const startTimesMs = workouts.map(({ attributes }) => attributes.startMs);
    const oldestId = ids[startTimesMs.indexOf(Math.min(...startTimesMs))];
    try {
      if (await client.findSession(oldestId)) return;
      throw new HealthStoreError(
        'accessDenied',
        `Session ${oldestId} is before the readable history`,
      );
    } catch (error) {
      await client.deleteRecords('ExerciseSession', ids);
      throw error;
    }
  }

  private getBuilder(id: string): RecordBuilder {
    const builder = this.buildersById.get(id);
    if (!builder) throw new HealthStoreError('notFound', `writeWorkout did not resolve id ${id}`);
    return builder;
  }

  private setBuilder(id: string, builder: RecordBuilder): void {
    this.buildersById.set(id, builder);
    const [oldestId] = this.buildersById.keys();
    if (this.buildersById.size > MAX_BUILDER_COUNT) this.evictBuilder(oldestId);
  }
}
