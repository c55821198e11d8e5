/** Instants are epoch milliseconds, and always integers. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** An IANA name ("Asia/Tokyo"), a fixed offset ("+09:00"), or null for the device's zone. */
export type TimeZoneId = string | null;

/**
 * Awaited between small units of work. The caller decides whether it really yields the JavaScript
 * thread, and cancels the work by rejecting.
 */
export type YieldControl = () => Promise<void>;
