import type { Coordinate } from '@/types/coordinate';

export interface RoutePoint extends Coordinate {
  timeMs: number;
  altM: number | null;
  /** Horizontal accuracy in meters. */
  hAcc: number | null;
}
