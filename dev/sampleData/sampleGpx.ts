import { findFirstIndex } from '@/utils/binarySearch';
import type { ActivityType } from '@/workout/model/activity';
import type { SeriesByKind } from '@/workout/model/metric';
import type { RoutePoint } from '@/workout/model/route';
import type { Recording } from '../fakes/InMemoryHealthStore';

function formatSensorElement(
  name: string,
  kind: 'heartRate' | 'cadence',
  series: SeriesByKind,
  timeMs: number,
): string {
  const samples = series[kind]?.samples ?? [];
  const sample = samples.at(findFirstIndex(samples, ({ startMs }) => startMs >= timeMs));
  return sample ? `<ns3:${name}>${sample.value}</ns3:${name}>` : '';
}

function formatPoint({ lat, lon, altM, timeMs }: RoutePoint, series: SeriesByKind): string {
  const sensors =
    formatSensorElement('hr', 'heartRate', series, timeMs) +
    formatSensorElement('cad', 'cadence', series, timeMs);
  return `<trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">
  <ele>${altM?.toFixed(1)}</ele>
  <time>${new Date(timeMs).toISOString()}</time>
  <extensions><ns3:TrackPointExtension>${sensors}</ns3:TrackPointExtension></extensions>
</trkpt>`;
}

/** Returns GPX text in the style of a sports watch. */
export function formatGpx(activityType: ActivityType, { route, series }: Recording): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Sample watch" xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:ns3="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
<trk><type>${activityType}</type><trkseg>
${route.map((point) => formatPoint(point, series)).join('\n')}
</trkseg></trk></gpx>`;
}
