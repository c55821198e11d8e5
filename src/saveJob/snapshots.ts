import type { SeriesByKind } from '@/workout/model/metric';
import type { WorkoutContent, WorkoutRecord, WorkoutSummary } from '@/workout/model/workout';
import { createWorkoutSummary } from '@/workout/model/workoutSummary';
import type { JobRecord, PartCounts } from './journal/journalEntry';
import { isOwnWorkout } from './ownWorkouts';
import type { StoreServices } from './saveServices';
import {
  POINT_ROW_FORMAT,
  SAMPLE_ROW_FORMAT,
  SNAPSHOT_HEADER_SCHEMA,
  type SnapshotHeader,
} from './snapshotFormat';
import { readRows, writeRows, type SnapshotServices } from './snapshotRows';
import { createWorkoutRef } from './workoutRef';

/** Returns the prefix of the files that hold one original of a job. */
export function getSnapshotName(jobId: string, originalIndex: number): string {
  return `${jobId}/${originalIndex}`;
}

export async function writeSnapshot(
  services: SnapshotServices,
  snapshotName: string,
  { summary, content }: WorkoutRecord,
): Promise<void> {
  const { id, saveId, sourceName, sourceBundleId } = summary;
  const { series, summaryStats, route, ...attributes } = content;
  const header: SnapshotHeader = {
    version: 2,
    summaryStats,
    identity: { id, saveId, sourceName, sourceBundleId },
    attributes,
    series: [],
    pointCount: route.length,
  };
  for (const { samples, ...fields } of Object.values(series)) {
    await writeRows(services, `${snapshotName}.${fields.kind}`, samples, SAMPLE_ROW_FORMAT);
    header.series.push({ ...fields, sampleCount: samples.length });
  }
  await writeRows(services, `${snapshotName}.route`, route, POINT_ROW_FORMAT);
  await services.snapshotFiles.writeFile(`${snapshotName}.json`, JSON.stringify(header));
}

async function readHeader(
  { snapshotFiles }: SnapshotServices,
  snapshotName: string,
): Promise<SnapshotHeader> {
  const text = await snapshotFiles.readFile(`${snapshotName}.json`);
  return SNAPSHOT_HEADER_SCHEMA.parse(JSON.parse(text));
}

function createHeaderSummary({ attributes, identity, pointCount }: SnapshotHeader): WorkoutSummary {
  return createWorkoutSummary(attributes, { ...identity, hasRoute: pointCount > 0 });
}

/** Reads no samples or points. Rejects when the header is missing or damaged. */
export async function readSnapshotSummary(
  services: SnapshotServices,
  snapshotName: string,
): Promise<WorkoutSummary> {
  return createHeaderSummary(await readHeader(services, snapshotName));
}

/** Describes an original for which the journal has no entry of this version. */
export async function readSnapshotVersion(
  services: StoreServices,
  jobId: string,
  originalIndex: number,
): Promise<JobRecord['originals'][number]> {
  const header = await readHeader(services, getSnapshotName(jobId, originalIndex));
  const summary = createHeaderSummary(header);
  const partCounts: PartCounts = header.pointCount > 0 ? { route: header.pointCount } : {};
  for (const { kind, sampleCount } of header.series) partCounts[kind] = sampleCount;
  return {
    ...createWorkoutRef(summary),
    isOwn: isOwnWorkout(services.healthStore, summary),
    isFixed: false,
    partCounts,
  };
}

/** Rejects when any file of the snapshot is missing or damaged. */
export async function readSnapshot(
  services: SnapshotServices,
  snapshotName: string,
): Promise<WorkoutContent> {
  const header = await readHeader(services, snapshotName);
  const series: SeriesByKind = {};
  for (const { sampleCount, ...fields } of header.series) {
    const tableName = `${snapshotName}.${fields.kind}`;
    const samples = await readRows(services, tableName, sampleCount, SAMPLE_ROW_FORMAT);
    series[fields.kind] = { ...fields, samples };
  }
  const routeName = `${snapshotName}.route`;
  const route = await readRows(services, routeName, header.pointCount, POINT_ROW_FORMAT);
  return { ...header.attributes, summaryStats: header.summaryStats, series, route };
}
