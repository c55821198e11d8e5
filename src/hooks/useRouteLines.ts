import { useCallback } from 'react';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent } from '@/workout/model/workout';
import { buildRouteLines } from '@/workout/route/routeLines';
import { useTaskResult } from './useTaskResult';

const NO_LINES: RoutePoint[][] = [];

/** Returns the route simplified for a map; empty until the first result is ready. */
export function useRouteLines({
  route,
  pauses,
}: Pick<WorkoutContent, 'route' | 'pauses'>): RoutePoint[][] {
  const computeLines = useCallback(() => buildRouteLines(route, pauses), [route, pauses]);
  return useTaskResult(computeLines) ?? NO_LINES;
}
