import { generateGpx } from '@/formats/gpx/generateGpx';
import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@/utils/geo';
import { skipYield } from '@/utils/task';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent } from '@/workout/model/workout';
import { buildPoint } from './workouts';

/** Returns a route through `[eastM, northM]` offsets from 47°N 8°E, with a point every minute. */
export function buildRouteThrough(offsetsM: readonly (readonly [number, number])[]): RoutePoint[] {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(47 * RADIANS_PER_DEGREE);
  return offsetsM.map(([eastM, northM], index) => ({
    ...buildPoint(index * 60, northM),
    lon: 8 + eastM / metersPerLonDegree,
  }));
}

/** Returns one lap of a running track, all of it within 200 m of its start. */
export function buildTrackLap(): RoutePoint[] {
  return buildRouteThrough([
    [0, 0],
    [70, 0],
    [70, 130],
    [0, 130],
    [0, 0],
  ]);
}

export async function exportGpxText(
  content: WorkoutContent,
  onProgress = jest.fn(),
): Promise<string> {
  let text = '';
  for await (const chunk of generateGpx(
    content,
    ACTIVITY_APPEARANCE[content.activityType].label,
    onProgress,
    skipYield,
  ))
    text += chunk;
  return text;
}
