import { findFirstIndex } from '@/utils/binarySearch';
import type { Task } from '@/utils/task';
import { countPoints, createColumn, forEachIndex, type Points } from '../points';
import { assertCount } from '../trackFileError';
import { advanceCounter, unpackUint12 } from './fitFields';
import { fromFitTime, type FitMessage } from './fitProfile';

const TICKS_PER_MS = 1.024;
const MAX_BEAT_DELAY_MS = 5000;

/**
 * The beats of a chest strap. It cannot transmit under water, so it stores each beat, and the watch
 * appends them to the file afterwards.
 */
export class StrapHeartRate {
  private readonly timesMs: number[] = [];
  private readonly heartRates: number[] = [];
  /** When the strap's clock read 0. A message with a timestamp ties that clock to the watch's. */
  private originMs: number | null = null;
  private lastTicks = 0;

  addBeats(message: FitMessage<'heartbeats'>): void {
    const { timestamp, fractionalTimestamp = 0, heartRates = [] } = message;
    this.advanceClock(message).forEach((ticks, index) => {
      if (index === 0 && timestamp !== undefined) {
        this.originMs = fromFitTime(timestamp + fractionalTimestamp) - ticks / TICKS_PER_MS;
      }
      if (this.originMs === null) return;
      this.timesMs.push(Math.round(this.originMs + ticks / TICKS_PER_MS));
      this.heartRates.push(heartRates[index] ?? NaN);
    });
    assertCount(this.timesMs.length, 'heartbeatCount');
  }

  /** Gives each of `points` the heart rate of the next beat. */
  *applyTo(points: Points): Task<void> {
    const { timesMs, heartRates } = this;
    if (timesMs.length === 0) return;
    const column = (points.heartRate ??= createColumn(countPoints(points)));
    yield* forEachIndex(column.length, (index) => {
      const timeMs = points.timeMs[index];
      const beatIndex = findFirstIndex(timesMs, (beatMs) => beatMs >= timeMs);
      if (heartRates[beatIndex] > 0 && timesMs[beatIndex] - timeMs <= MAX_BEAT_DELAY_MS) {
        column[index] = heartRates[beatIndex];
      }
    });
  }

  /** Returns the time of each beat of the message on the strap's clock. */
  private advanceClock({ ticks, packedTicks }: FitMessage<'heartbeats'>): number[] {
    if (ticks) {
      return ticks.map((value) => (this.lastTicks = Number.isNaN(value) ? this.lastTicks : value));
    }
    const lowBits = packedTicks ? unpackUint12(packedTicks) : [];
    return lowBits.map((value) => (this.lastTicks = advanceCounter(this.lastTicks, value)));
  }
}
