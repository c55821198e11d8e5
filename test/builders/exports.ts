import type { ExportContent } from '@/formats/export/trackWriter';
import { exportWorkout } from '@/formats/exportWorkout';
import type { TrackFormat } from '@/types/services';
import { joinChunks } from '@/utils/fileChunks';
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '@/utils/geo';
import { skipYield } from '@/utils/task';
import type { RoutePoint } from '@/workout/model/route';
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

export function exportBytes(
  content: ExportContent,
  format: TrackFormat,
): Promise<Uint8Array<ArrayBuffer>> {
  return joinChunks(exportWorkout(content, format, skipYield));
}

export async function exportText(content: ExportContent, format: TrackFormat): Promise<string> {
  return new TextDecoder().decode(await exportBytes(content, format));
}
