import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Coordinate } from './coordinate';

export type RouteLines = readonly (readonly Coordinate[])[];

export interface PaceLine {
  coordinates: readonly Coordinate[];
  /** On the pace color scale: 0 is slow and 1 is fast. */
  fraction: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface LabelledMarker extends Coordinate {
  label: string;
}

export interface RouteMapHandle {
  /** Resolves an image URI of the tiles with the route. Rejects when the map cannot provide one. */
  takeSnapshot(): Promise<string>;
}

export interface RouteMapProps {
  /** Simplified polylines, one per stretch between pauses; see `buildRouteLines`. */
  lines: RouteLines;
  /** Drawn instead of `lines`, unless it is empty; see `buildPaceLines`. */
  paceLines?: readonly PaceLine[];
  /** Drawn dotted and grey: the part that an edit removes. */
  removedLines?: RouteLines;
  markers?: readonly LabelledMarker[];
  highlightedPoint?: Coordinate | null;
  /** Whether to mark the start and the end. Defaults to true. */
  hasEndpoints?: boolean;
  hasScaleBar?: boolean;
  /** Enables pan and zoom. */
  isInteractive?: boolean;
  /** The space that the fitted route leaves at each edge. A new object refits the route. */
  padding?: MapPadding;
  style?: StyleProp<ViewStyle>;
  /** Set once the tiles have loaded. Stays null for a map without tiles, which has no snapshot. */
  snapshotRef?: Ref<RouteMapHandle>;
}
