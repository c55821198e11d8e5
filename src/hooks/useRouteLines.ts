import { useCallback } from 'react';
import type { YieldControl } from '@/types/time';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent } from '@/workout/model/workout';
import { buildRouteLines } from '@/workout/route/routeLines';
import { useAsyncValue } from './useAsyncValue';

const NO_LINES: RoutePoint[][] = [];

/** Returns the route simplified for a map; empty until the first result is ready. */
export function useRouteLines({
  route,
  pauses,
}: Pick<WorkoutContent, 'route' | 'pauses'>): RoutePoint[][] {
  const computeLines = useCallback(
    (yieldControl: YieldControl) => buildRouteLines(route, pauses, yieldControl),
    [route, pauses],
  );
  return useAsyncValue(computeLines) ?? NO_LINES;
}
