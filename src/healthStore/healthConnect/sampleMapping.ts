import { forEachBatch } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { MetricSample } from '@/workout/model/metric';
import { isSeriesKind } from '@/workout/model/workoutParts';
import { parseSaveId } from './clientRecordIds';
import { ISO_BATCH_SIZE, parseIsoRange, toIsoRange, toIsoTime } from './conversions';
import {
  RECORDING_METHOD,
  type DeviceResult,
  type IsoRange,
  type SampleRecordResult,
  type SampleRecordType,
} from './library';
import { RECORD_FORMATS } from './recordTypes';

/** A sample with the metadata of its record. */
export interface StoredSample extends MetricSample {
  saveId: string | null;
  isManual: boolean;
  device: DeviceResult | null;
}

/** Returns the times and values of the records: one per interval, or one per batch of a series. */
export function* buildRecordBodies(
  recordType: SampleRecordType,
  samples: readonly MetricSample[],
): Task<IsoRange[]> {
  const { kind, encodeValue } = RECORD_FORMATS[recordType];
  const buildIntervalBody = (sample: MetricSample): IsoRange => ({
    ...toIsoRange(sample),
    ...encodeValue(sample.value),
  });
  const buildSeriesSample = ({ startMs, value }: MetricSample): object => {
    // A spread would allocate a second object for each sample.
    const sample: Record<string, unknown> = encodeValue(value);
    sample.time = toIsoTime(startMs);
    return sample;
  };
  const buildSeriesBody = (batch: MetricSample[]): IsoRange & { samples: object[] } => ({
    // A record must have a duration, and must end after its last sample.
    ...toIsoRange({ startMs: batch[0].startMs, endMs: batch[batch.length - 1].startMs + 1 }),
    samples: batch.map(buildSeriesSample),
  });

  const bodies: IsoRange[] = [];
  const addBatch = (startIndex: number, endIndex: number): void => {
    const batch = samples.slice(startIndex, endIndex);
    if (isSeriesKind(kind)) bodies.push(buildSeriesBody(batch));
    else bodies.push(...batch.map(buildIntervalBody));
  };
  yield* forEachBatch(samples.length, addBatch, ISO_BATCH_SIZE);
  return bodies;
}

function parseRecord(recordType: SampleRecordType, record: SampleRecordResult): StoredSample[] {
  const { decodeValue } = RECORD_FORMATS[recordType];
  const saveId = parseSaveId(record.metadata.clientRecordId);
  const isManual = record.metadata.recordingMethod === RECORDING_METHOD.manualEntry;
  const { device } = record.metadata;
  if (!('samples' in record)) {
    const { startMs, endMs } = parseIsoRange(record);
    return [{ startMs, endMs, value: decodeValue(record), saveId, isManual, device }];
  }
  return record.samples.map((sample) => {
    const timeMs = Date.parse(sample.time);
    return { startMs: timeMs, endMs: timeMs, value: decodeValue(sample), saveId, isManual, device };
  });
}

/** Returns the samples of a page, oldest record first. `records` must be newest first. */
export function* parseSamplePage(
  recordType: SampleRecordType,
  records: readonly SampleRecordResult[],
): Task<StoredSample[]> {
  const samples: StoredSample[] = [];
  let nextYieldCount = ISO_BATCH_SIZE;
  for (let index = records.length - 1; index >= 0; index -= 1) {
    for (const sample of parseRecord(recordType, records[index])) samples.push(sample);
    if (samples.length < nextYieldCount) continue;
    nextYieldCount = samples.length + ISO_BATCH_SIZE;
    yield;
  }
  return samples;
}
