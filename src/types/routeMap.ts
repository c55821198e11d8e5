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

/** Points that the athlete adds with a tap and moves with a drag. */
export interface MapDrawing {
  waypoints: readonly Coordinate[];
  selectedIndex: number;
  onAdd: (coordinate: Coordinate) => void;
  onMove: (index: number, coordinate: Coordinate) => void;
  onSelect: (index: number) => void;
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
  /** Drawn in orange: the part that an edit replaces. */
  redrawnLines?: RouteLines;
  /** Drawn dashed and orange: the part that an edit adds. */
  addedLines?: RouteLines;
  /** What fills the map, instead of all the lines. It must hold a point. A new array refits it. */
  fittedLines?: RouteLines;
  /** The points at which a new line joins the route. */
  anchors?: readonly Coordinate[];
  /** Needs `isInteractive`. */
  drawing?: MapDrawing;
  /** The start and the end, where they are not those of `lines`. */
  endpoints?: { start?: Coordinate; end?: Coordinate };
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
