import type { Coordinate } from '@/types/coordinate';

export interface RoutePoint extends Coordinate {
  timeMs: number;
  altM: number | null;
  /** Horizontal accuracy in meters. */
  hAcc: number | null;
  /** Vertical accuracy in meters. This and the next two are only carried, and absent if unknown. */
  vAcc?: number;
  /** In meters per second. */
  speed?: number;
  /** In degrees clockwise from north. */
  course?: number;
}

export function comparePointTimes(first: RoutePoint, second: RoutePoint): number {
  return first.timeMs - second.timeMs;
}
