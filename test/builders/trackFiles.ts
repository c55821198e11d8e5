import { readTrackFile } from '@/formats/readTrackFile';
import type { ImportedTrack } from '@/formats/track';
import { TrackFileError } from '@/formats/trackFileError';
import { skipYield } from '@/utils/task';
import type { SampledMetricKind } from '@/workout/model/metric';
import { createMemoryTrackFile } from '@dev/fakes/memoryTrackFile';
import { buildPoint, START_MS } from './workouts';

/** A point of a generated file. An omitted field is not written. */
export interface FilePoint {
  /** Seconds after `START_MS`. */
  offsetSec?: number;
  /** Meters north of 47°N 8°E. */
  northM?: number;
  altM?: number;
  /** The device's cumulative distance. */
  distanceM?: number;
  heartRate?: number;
  cadence?: number;
  power?: number;
}

interface GpxOptions {
  creator?: string;
  /** Defaults to "running". Null writes no type. */
  type?: string | null;
}

interface TcxLap {
  /** One `Track` element each. */
  tracks: FilePoint[][];
  startSec?: number;
  timerSec?: number;
  distanceM?: number;
  energyKcal?: number;
  /** Further children of the lap. */
  xml?: string;
}

/** Returns one point a second, due north at 3 m/s. `getFields` adds or replaces fields. */
export function buildFilePoints(
  count: number,
  getFields: (index: number) => FilePoint = () => ({}),
): FilePoint[] {
  return Array.from({ length: count }, (_, index) => ({
    offsetSec: index,
    northM: index * 3,
    ...getFields(index),
  }));
}

/** Returns 100 seconds and 300 m of `buildFilePoints`, from another time and position. */
export function buildStretch(fromSec: number, fromM: number): FilePoint[] {
  return buildFilePoints(101, (index) => ({
    offsetSec: fromSec + index,
    northM: fromM + index * 3,
  }));
}

/** Returns an empty string when `content` is undefined or empty. */
function formatElement(name: string, content: string | number | null | undefined): string {
  return (content ?? '') === '' ? '' : `<${name}>${content}</${name}>`;
}

function formatOffset(offsetSec: number | undefined): string | undefined {
  return offsetSec === undefined ? undefined : new Date(START_MS + offsetSec * 1000).toISOString();
}

function formatLatitude(northM: number): string {
  return buildPoint(0, northM).lat.toFixed(10);
}

function formatGpxPoint(point: FilePoint): string {
  const position =
    point.northM === undefined ? '' : ` lat="${formatLatitude(point.northM)}" lon="8"`;
  const sensors =
    formatElement('ns3:hr', point.heartRate) + formatElement('ns3:cad', point.cadence);
  const extensions =
    formatElement('ns3:TrackPointExtension', sensors) +
    formatElement('power', point.power) +
    formatElement('ns2:distance', point.distanceM);
  const children =
    formatElement('ele', point.altM) +
    formatElement('time', formatOffset(point.offsetSec)) +
    formatElement('extensions', extensions);
  return `<trkpt${position}>${children}</trkpt>`;
}

/** Returns a GPX document with `body` inside its root. */
export function wrapGpx(body: string, creator = 'Test watch'): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${creator}" xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:ns2="http://www.garmin.com/xmlschemas/GpxExtensions/v3"
  xmlns:ns3="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
${body}
</gpx>
`;
}

export function formatGpxTrack(segments: FilePoint[][], type: string | null = 'running'): string {
  const elements = segments.map(
    (points) => `<trkseg>\n${points.map(formatGpxPoint).join('\n')}\n</trkseg>`,
  );
  return `<trk>${formatElement('type', type)}${elements.join('\n')}</trk>`;
}

export function buildSegmentedGpx(segments: FilePoint[][], options: GpxOptions = {}): string {
  return wrapGpx(formatGpxTrack(segments, options.type), options.creator);
}

export function buildGpx(points: FilePoint[], options: GpxOptions = {}): string {
  return buildSegmentedGpx([points], options);
}

function formatTcxPoint(point: FilePoint): string {
  const position =
    point.northM === undefined
      ? ''
      : formatElement('LatitudeDegrees', formatLatitude(point.northM)) +
        formatElement('LongitudeDegrees', 8);
  const children = [
    formatElement('Time', formatOffset(point.offsetSec)),
    formatElement('Position', position),
    formatElement('AltitudeMeters', point.altM),
    formatElement('DistanceMeters', point.distanceM),
    formatElement('HeartRateBpm', formatElement('Value', point.heartRate)),
    formatElement('Cadence', point.cadence),
    formatElement('Extensions', formatElement('ns3:TPX', formatElement('ns3:Watts', point.power))),
  ];
  return `<Trackpoint>${children.join('')}</Trackpoint>`;
}

function formatTcxLap(lap: TcxLap): string {
  const children = [
    formatElement('TotalTimeSeconds', lap.timerSec),
    formatElement('DistanceMeters', lap.distanceM),
    formatElement('Calories', lap.energyKcal),
    lap.xml ?? '',
    ...lap.tracks.map((points) => formatElement('Track', points.map(formatTcxPoint).join('\n'))),
  ];
  return `<Lap StartTime="${formatOffset(lap.startSec ?? 0)}">${children.join('\n')}</Lap>`;
}

export function formatTcxActivity(laps: TcxLap[], sport = 'Running'): string {
  const creator = '<Creator><Name>Test watch</Name></Creator>';
  return `<Activity Sport="${sport}">${laps.map(formatTcxLap).join('\n')}${creator}</Activity>`;
}

/** Returns a TCX document with `body` inside its root. */
export function wrapTcx(body: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2"
  xmlns:ns3="http://www.garmin.com/xmlschemas/ActivityExtension/v2">
${body}
</TrainingCenterDatabase>
`;
}

export function buildTcx(laps: TcxLap[], sport?: string): string {
  return wrapTcx(`<Activities>${formatTcxActivity(laps, sport)}</Activities>`);
}

/** Imports `content` as the app does. */
export function importTracks(
  content: string | Uint8Array,
  yieldControl = skipYield,
): Promise<ImportedTrack[]> {
  return readTrackFile(createMemoryTrackFile('track', content).readChunks(), yieldControl);
}

/** Imports a file that holds exactly one workout. */
export async function importTrack(content: string | Uint8Array): Promise<ImportedTrack> {
  const tracks = await importTracks(content);
  if (tracks.length !== 1) throw new Error(`expected 1 track, received ${tracks.length}`);
  return tracks[0];
}

export function listSampleValues(track: ImportedTrack, kind: SampledMetricKind): number[] {
  return track.series[kind]?.samples.map((sample) => sample.value) ?? [];
}

/** Resolves the error with which the import of `content` is rejected. */
export async function importRejection(content: string | Uint8Array): Promise<TrackFileError> {
  const result = await importTracks(content).catch((error: unknown) => error);
  if (result instanceof TrackFileError) return result;
  throw new Error(`expected a TrackFileError, received ${result}`);
}
