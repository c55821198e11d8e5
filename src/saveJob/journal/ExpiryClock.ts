import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { createStorageErrorHandler } from '@/utils/storageError';
import { parseStoredJson } from '@/utils/storedJson';
import type { StoreServices } from '../saveServices';

const READING_KEY = 'lapwright.clockReading';
const READING_SCHEMA = z.number();

/** Compares the phone's clock with its last stored reading, so that one wrong reading erases nothing. */
export class ExpiryClock {
  private storedMs: number | null = null;
  private initialStoredMs = -Infinity;

  constructor(private readonly services: Pick<StoreServices, 'storage' | 'getNowMs'>) {}

  async loadReading(): Promise<void> {
    const text = await this.services.storage
      .getItem(READING_KEY)
      .catch(createStorageErrorHandler(`Reading ${READING_KEY} failed`));
    this.storedMs = parseStoredJson(text, READING_SCHEMA);
    this.initialStoredMs = this.storedMs ?? -Infinity;
  }

  /** Returns the start of a period that begins now. A clock that was set back does not shorten it. */
  getPeriodStartMs(): number {
    return Math.max(this.services.getNowMs(), this.initialStoredMs);
  }

  /**
   * Calls `onConfirm` with the stored reading if the clock is now at least a day past it. A clock
   * that was ahead has been set back by then, and confirms nothing.
   */
  async updateReading(onConfirm: (timeMs: number) => Promise<void>): Promise<void> {
    const nowMs = this.services.getNowMs();
    if (this.storedMs !== null && nowMs >= this.storedMs) {
      if (nowMs < this.storedMs + millisecondsInDay) return;
      await onConfirm(this.storedMs);
    }
    await this.services.storage.setItem(READING_KEY, String(nowMs));
    this.storedMs = nowMs;
  }
}
