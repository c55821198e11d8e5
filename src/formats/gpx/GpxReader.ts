import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { selectActivityName } from '../activityNames';
import { EXPORT_CREATOR } from '../extension/extensionFormat';
import { ExtensionParser } from '../extension/ExtensionParser';
import { PointBuffer } from '../PointBuffer';
import type { PointField } from '../points';
import { createRawLabels, createRawTrack, type RawLabels, type RawTrack } from '../rawTrack';
import { createRuleFinder, type XmlHandler, type XmlListener } from '../xml/xmlRules';
import {
  parseXmlName,
  parseXmlNotes,
  parseXmlNumber,
  parseXmlText,
  parseXmlTime,
  parseXmlTimeZone,
} from '../xml/xmlValues';
import { accumulateStepDistances } from './accumulateStepDistances';
import { createGpxTrack, groupGpxTracks, type GpxTrack } from './groupGpxTracks';

/** The innermost point of a path, and what follows it. Points nest after a lost end tag. */
const POINT_PATH_PATTERN = /^.*\/(trkpt|rtept)\/(.*)/;

/** Extensions match at any depth in the point. */
const findPointField = createRuleFinder<PointField>([
  ['point/@lat', 'lat'],
  ['point/@lon', 'lon'],
  ['point/ele', 'altM'],
  ['point/time', 'timeMs'],
  ['hr heartrate bpm', 'heartRate'],
  ['cad cadence runcadence', 'cadence'],
  ['power powerinwatts watts', 'power'],
  ['hacc accuracy_horizontal', 'hAcc'],
  ['vacc accuracy_vertical', 'vAcc'],
  ['speed', 'gpsSpeed'],
  ['course', 'course'],
  ['distance', 'distanceM'],
]);

/** Many recorders name a track after its start. */
const TIME_NAME_PATTERN = /^\d{4}-?\d\d-?\d\d[\d\s_:.+TZ-]*(gpx)?$/;

function parseTitle(text: string): string | null {
  return TIME_NAME_PATTERN.test(text) ? null : parseXmlName(text);
}

/** The points of all `trk` elements, or of all `rte` elements, and the elements that have any. */
interface PointSource {
  points: PointBuffer;
  tracks: GpxTrack[];
}

/** Collects the points of a GPX 1.0 or 1.1 document. */
export class GpxReader implements XmlHandler {
  private readonly recorded: PointSource = { points: new PointBuffer(), tracks: [] };
  private readonly planned: PointSource = { points: new PointBuffer(), tracks: [] };
  /** What the file states outside of its tracks. */
  private readonly fileLabels = createRawLabels();
  private fileDistanceM = NaN;
  private readonly extension = new ExtensionParser();
  private creator: string | null = null;
  private firstTimeText = '';
  private hasWaypoints = false;
  private readonly listedPauses: TimeRange[] = [];
  private pauseStartMs = NaN;
  private track = createGpxTrack(0);
  private segmentIndex = 0;

  private readonly findRule = createRuleFinder<XmlListener>([
    ['trkpt/#start', () => this.startPoint(this.recorded)],
    ['rtept/#start', () => this.startPoint(this.planned)],
    ['trk/trkseg/#start', () => (this.segmentIndex += 1)],

    ['gpx/trk/#start gpx/rte/#start', () => this.startTrack()],
    ['trk/name rte/name', (text) => (this.track.title = parseTitle(text))],
    ['trk/desc rte/desc', (text) => (this.track.notes = parseXmlNotes(text))],
    ['trk/cmt rte/cmt', (text) => (this.track.notes ??= parseXmlNotes(text))],
    [
      'trk/type rte/type trk/extensions/activity rte/extensions/activity',
      (text) => this.setActivity(this.track, text),
    ],
    [
      'trk/extensions/distance trk/extensions/totaldistance trackstatsextension/distance',
      (text) => (this.track.distanceM = parseXmlNumber(text)),
    ],
    ['trk/extensions/pause/start', (text) => (this.pauseStartMs = parseXmlTime(text))],
    ['trk/extensions/pause/end', (text) => this.addPause(parseXmlTime(text))],

    ['gpx/@creator', (text) => (this.creator = parseXmlName(text))],
    ['gpx/extensions/data', (text) => this.extension.write(parseXmlText(text) ?? '')],
    ['gpx/wpt/#start', () => (this.hasWaypoints = true)],
    ['gpx/name metadata/name', (text) => (this.fileLabels.title = parseTitle(text))],
    ['gpx/desc metadata/desc', (text) => (this.fileLabels.notes = parseXmlNotes(text))],
    [
      'gpx/extensions/activity metadata/extensions/activity exerciseinfo/exercisetype',
      (text) => this.setActivity(this.fileLabels, text),
    ],
    [
      'gpx/extensions/totaldistance metadata/extensions/totaldistance exerciseinfo/distance',
      (text) => (this.fileDistanceM = parseXmlNumber(text)),
    ],
  ]);

  findListener(path: string): XmlListener | undefined {
    const [, pointName, childPath] = POINT_PATH_PATTERN.exec(path) ?? [];
    const field = childPath && findPointField(`/point/${childPath}`);
    if (!field) return this.findRule(path);
    const { points } = pointName === 'trkpt' ? this.recorded : this.planned;
    return points.createSetter(
      field,
      field === 'timeMs' ? (text) => this.parseTime(text) : parseXmlNumber,
    );
  }

  hasOnlyWaypoints(): boolean {
    return this.hasWaypoints && this.recorded.points.length + this.planned.points.length === 0;
  }

  /** Route points count only in a file without track points. */
  *takeTracks(isFileTruncated: boolean): Task<RawTrack[]> {
    const { creator, listedPauses } = this;
    const source = this.recorded.points.length > 0 ? this.recorded : this.planned;
    const points = yield* source.points.takePoints();
    if (points.distanceM) yield* accumulateStepDistances(points.distanceM);
    const isOwnExport = creator === EXPORT_CREATOR;
    return yield* groupGpxTracks(source.tracks, {
      ...createRawTrack(points),
      labels: this.fileLabels,
      totals: { distance: this.fileDistanceM },
      timeZone: parseXmlTimeZone(this.firstTimeText),
      device: creator && !isOwnExport ? { name: creator, model: null, manufacturer: null } : null,
      timerPauses: isOwnExport && listedPauses.length > 0 ? listedPauses : null,
      hasStandardDistance: false,
      isOwnExport,
      extension: this.extension.lists,
      isTruncated: isFileTruncated,
    });
  }

  private startTrack(): void {
    this.segmentIndex += 1;
    this.track = createGpxTrack(this.segmentIndex);
  }

  /** The first activity that the file names also serves its tracks without one. */
  private setActivity(labels: RawLabels, text: string): void {
    labels.activityName ??= selectActivityName(text);
    this.fileLabels.activityName ??= labels.activityName;
  }

  /** Exports of version 1 list their pauses, because those rarely start and end on a point. */
  private addPause(endMs: number): void {
    if (endMs > this.pauseStartMs) this.listedPauses.push({ startMs: this.pauseStartMs, endMs });
  }

  private startPoint({ points, tracks }: PointSource): void {
    const { track } = this;
    if (track.firstPointIndex < 0) {
      track.firstPointIndex = points.length;
      tracks.push(track);
    }
    points.addPoint(this.segmentIndex);
  }

  private parseTime(text: string): number {
    this.firstTimeText ||= text;
    this.track.hasTimes = true;
    return parseXmlTime(text);
  }
}
