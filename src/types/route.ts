export interface Coordinate {
  lat: number;
  lon: number;
}

export interface RoutePoint extends Coordinate {
  timeMs: number;
  altM: number | null;
  /** Horizontal accuracy in meters. */
  hAcc: number | null;
}
