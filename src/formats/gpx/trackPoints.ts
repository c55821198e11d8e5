import { XMLBuilder } from 'fast-xml-parser';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { MetricSeries } from '@/workout/model/metric';
import type { RoutePoint } from '@/workout/model/route';
import type { WorkoutContent } from '@/workout/model/workout';
import { getSensorValue } from './sensorValues';

/** Enough to keep every significant digit of a coordinate a millimeter from zero. */
const MAX_FRACTION_DIGITS = 25;

// A point holds only numbers and a time, so nothing in it needs escaping.
const pointBuilder = new XMLBuilder({ ignoreAttributes: false, processEntities: false });

/** An XML Schema decimal has no exponent, which `String` uses below 1e-6. */
function formatXmlDecimal(value: number): string {
  const text = String(value);
  return text.includes('e') ? value.toFixed(MAX_FRACTION_DIGITS) : text;
}

/** The builder omits an element whose value is undefined. */
function createExtensions(
  { series, route, activityType }: WorkoutContent,
  timeMs: number,
): object | undefined {
  const readInteger = (sensor: MetricSeries | undefined, divisor = 1): number | undefined => {
    const value = getSensorValue(sensor, route, timeMs);
    return value === null ? undefined : Math.round(value / divisor);
  };
  const legCount = ACTIVITY_DEFINITIONS[activityType].cadenceBasis === 'steps' ? 2 : 1;
  const heartRate = readInteger(series.heartRate);
  const cadence = readInteger(series.cadence, legCount);
  const power = readInteger(series.power);

  const hasPointExtension = heartRate !== undefined || cadence !== undefined;
  if (!hasPointExtension && power === undefined) return undefined;
  return {
    'gpxtpx:TrackPointExtension': hasPointExtension
      ? { 'gpxtpx:hr': heartRate, 'gpxtpx:cad': cadence }
      : undefined,
    'gpxpx:PowerInWatts': power,
  };
}

/** Returns one line with a `trkpt` element for each of `points`. */
export function buildTrackPointsXml(
  points: readonly RoutePoint[],
  content: WorkoutContent,
): string {
  const trkpt = points.map(({ lat, lon, altM, timeMs }) => ({
    '@_lat': formatXmlDecimal(lat),
    '@_lon': formatXmlDecimal(lon),
    ele: altM === null ? undefined : formatXmlDecimal(altM),
    time: new Date(timeMs).toISOString(),
    extensions: createExtensions(content, timeMs),
  }));
  return pointBuilder.build({ trkpt }).replaceAll('</trkpt>', '</trkpt>\n');
}
