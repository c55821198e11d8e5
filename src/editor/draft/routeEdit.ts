import type { WorkoutContent } from '@/workout/model/workout';

export type RouteOrigin = 'original' | 'gpx' | 'none';

/** What an import, a route removal or an elevation option returns to the editor. */
export interface RouteChange {
  /** Replaces the draft's content. */
  content: WorkoutContent;
  /** Omitted when the route keeps its origin. */
  routeOrigin?: RouteOrigin;
  /** True when the file had no times, so the route follows every later change of the duration. */
  isRouteUntimed?: boolean;
}
