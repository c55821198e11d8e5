import { forEachIndex } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import type { Task } from '@/utils/task';
import { countPoints, createColumn, type Points } from '../points';
import { assertCount } from '../trackFileError';
import type { MessageHandler } from './FitDecoder';
import type { FitDefinition } from './fitDefinition';
import { advanceCounter, createNumberReader, hasValidBytes, readUint12 } from './fitFields';
import { FIT_PROFILE, fromFitTime } from './fitProfile';

const SPECS = FIT_PROFILE.heartbeats.fields;
const TICKS_SIZE = 4;
const PACKED_TICKS_SIZE = 1.5;
const INVALID_HEART_RATE = 0xff;
const TICKS_PER_MS = 1.024;
const MAX_BEAT_DELAY_MS = 5000;
/** Up to this step from one point to the next, scanning the beats is faster than a search. */
const MAX_SCANNED_STEP_MS = 10_000;

/**
 * The beats of a chest strap. It cannot transmit under water, so it stores each beat, and the watch
 * appends them to the file afterwards.
 */
export class StrapHeartRate {
  private readonly timesMs: number[] = [];
  private readonly heartRates: number[] = [];
  /** When the strap's clock read 0. A message with a timestamp ties that clock to the watch's. */
  private originMs: number | null = null;
  /** The time of the last beat on the strap's clock. */
  private ticks = 0;

  /** A message has several beats. Their times are whole counter values, or packed lowest 12 bits. */
  createHandler({ fields }: FitDefinition): MessageHandler | null {
    const ratesField = fields.get(SPECS.heartRates.number);
    const readTicks = createNumberReader(fields.get(SPECS.ticks.number), SPECS.ticks);
    const ticksField = fields.get((readTicks ? SPECS.ticks : SPECS.packedTicks).number);
    const readFraction = createNumberReader(
      fields.get(SPECS.fractionalTimestamp.number),
      SPECS.fractionalTimestamp,
    );
    if (!ticksField) return null;
    const beatCount = Math.floor(ticksField.size / (readTicks ? TICKS_SIZE : PACKED_TICKS_SIZE));

    return (bytes, offset, timestamp) => {
      const ticksOffset = offset + ticksField.offset;
      if (!hasValidBytes(bytes, ticksOffset, ticksField.size)) return;
      for (let index = 0; index < beatCount; index += 1) {
        const ticks = readTicks
          ? readTicks(bytes, offset + index * TICKS_SIZE)
          : advanceCounter(this.ticks, readUint12(bytes, ticksOffset, index));
        if (ticks >= 0) this.ticks = ticks;
        const clockMs = this.ticks / TICKS_PER_MS;
        if (index === 0 && timestamp >= 0) {
          this.originMs = fromFitTime(timestamp + (readFraction?.(bytes, offset) || 0)) - clockMs;
        }
        if (this.originMs === null || !ratesField || index >= ratesField.size) continue;
        this.timesMs.push(this.originMs + clockMs);
        this.heartRates.push(bytes[offset + ratesField.offset + index]);
      }
      assertCount(this.timesMs.length, 'heartbeatCount');
    };
  }

  /** Gives each of `points` the heart rate of the next beat. */
  *applyTo(points: Points): Task<void> {
    const { timesMs, heartRates } = this;
    if (timesMs.length === 0) return;
    const column = (points.heartRate ??= createColumn(countPoints(points)));
    let beatIndex = 0;
    yield* forEachIndex(column.length, (index) => {
      const timeMs = points.timeMs[index];
      const stepMs = timeMs - points.timeMs[index - 1];
      if (stepMs >= 0 && stepMs <= MAX_SCANNED_STEP_MS) {
        while (timesMs[beatIndex] < timeMs) beatIndex += 1;
      } else {
        beatIndex = findFirstIndex(timesMs, (beatMs) => beatMs >= timeMs);
      }
      const heartRate = heartRates[beatIndex];
      const isValid = heartRate > 0 && heartRate !== INVALID_HEART_RATE;
      if (isValid && timesMs[beatIndex] - timeMs <= MAX_BEAT_DELAY_MS) column[index] = heartRate;
    });
  }
}
