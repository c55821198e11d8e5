import { forEachIndex } from '@/utils/batches';
import { findFirstIndex } from '@/utils/binarySearch';
import type { Task } from '@/utils/task';
import { countPoints, createColumn, type Points } from '../points';
import { assertCount } from '../trackFileError';
import { advanceCounter, unpackUint12 } from './fitFields';
import { fromFitTime, type FitMessage } from './fitProfile';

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

  addBeats(message: FitMessage<'heartbeats'>): void {
    const { timestamp, fractionalTimestamp = 0, heartRates = [], ticks, packedTicks } = message;
    const values = ticks ?? (packedTicks ? unpackUint12(packedTicks) : []);
    for (let index = 0; index < values.length; index += 1) {
      if (!ticks) this.ticks = advanceCounter(this.ticks, values[index]);
      else if (!Number.isNaN(values[index])) this.ticks = values[index];
      const clockMs = this.ticks / TICKS_PER_MS;
      if (index === 0 && timestamp !== undefined) {
        this.originMs = fromFitTime(timestamp + fractionalTimestamp) - clockMs;
      }
      if (this.originMs === null) continue;
      this.timesMs.push(this.originMs + clockMs);
      this.heartRates.push(heartRates[index] ?? NaN);
    }
    assertCount(this.timesMs.length, 'heartbeatCount');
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
      if (heartRates[beatIndex] > 0 && timesMs[beatIndex] - timeMs <= MAX_BEAT_DELAY_MS) {
        column[index] = heartRates[beatIndex];
      }
    });
  }
}
