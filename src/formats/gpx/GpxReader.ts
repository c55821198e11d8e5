import type { TimeRange } from '@/types/time';
import type { Task } from '@/utils/task';
import { selectActivityName } from '../activityNames';
import { PointBuffer } from '../PointBuffer';
import type { PointField } from '../points';
import { createRawLabels, createRawTrack, type RawLabels, type RawTrack } from '../rawTrack';
import type { XmlListener, XmlRule } from '../xml/FragmentReader';
import {
  parseXmlName,
  parseXmlNumber,
  parseXmlText,
  parseXmlTime,
  parseXmlTimeZone,
} from '../xml/xmlValues';
import { accumulateStepDistances } from './accumulateStepDistances';
import { GPX_CREATOR } from './gpxCreator';
import { createGpxTrack, groupGpxTracks, type GpxTrack } from './groupGpxTracks';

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
export class GpxReader {
  private readonly recorded: PointSource = { points: new PointBuffer(), tracks: [] };
  private readonly planned: PointSource = { points: new PointBuffer(), tracks: [] };
  /** What the file states outside of its tracks. */
  private readonly fileLabels = createRawLabels();
  private fileDistanceM = NaN;
  private creator: string | null = null;
  private firstTimeText = '';
  private hasWaypoints = false;
  private readonly listedPauses: TimeRange[] = [];
  private pauseStartMs = NaN;
  private points = this.recorded.points;
  private track = createGpxTrack(0);
  private segmentIndex = 0;

  readonly rules: readonly XmlRule[] = [
    [/\/trkpt$/, () => this.startPoint(this.recorded)],
    [/\/rtept$/, () => this.startPoint(this.planned)],
    [/\/(trk|rte)pt\/@lat$/, this.createSetter('lat')],
    [/\/(trk|rte)pt\/@lon$/, this.createSetter('lon')],
    [/\/(trk|rte)pt\/ele\/#text$/, this.createSetter('altM')],
    [/\/(trk|rte)pt\/time\/#text$/, (text) => this.setTime(text)],
    [/\/(trk|rte)pt\/(.+\/)?(hr|heartrate|bpm)\/#text$/, this.createSetter('heartRate')],
    [/\/(trk|rte)pt\/(.+\/)?(cad|cadence|runcadence)\/#text$/, this.createSetter('cadence')],
    [/\/(trk|rte)pt\/(.+\/)?(power|powerinwatts|watts)\/#text$/, this.createSetter('power')],
    [/\/(trk|rte)pt\/(.+\/)?(hacc|accuracy_horizontal)\/#text$/, this.createSetter('hAcc')],
    [/\/trkpt\/(.+\/)?(vacc|accuracy_vertical)\/#text$/, this.createSetter('vAcc')],
    [/\/trkpt\/(.+\/)?speed\/#text$/, this.createSetter('gpsSpeed')],
    [/\/trkpt\/(.+\/)?course\/#text$/, this.createSetter('course')],
    [/\/trkpt\/(.+\/)?distance\/#text$/, this.createSetter('distanceM')],

    [/^\/gpx\/(trk|rte)$/, () => this.startTrack()],
    [/^\/gpx\/trk\/trkseg$/, () => (this.segmentIndex += 1)],
    [/^\/gpx\/(trk|rte)\/name\/#text$/, (text) => (this.track.title = parseTitle(text))],
    [/^\/gpx\/(trk|rte)\/desc\/#text$/, (text) => (this.track.notes = parseXmlText(text))],
    [/^\/gpx\/(trk|rte)\/cmt\/#text$/, (text) => (this.track.notes ??= parseXmlText(text))],
    [
      /^\/gpx\/(trk|rte)\/(type|extensions\/activity)\/#text$/,
      (text) => this.setActivity(this.track, text),
    ],
    [
      /^\/gpx\/trk\/extensions\/(trackstatsextension\/)?(total)?distance\/#text$/,
      (text) => (this.track.distanceM = parseXmlNumber(text)),
    ],
    [
      /^\/gpx\/trk\/extensions\/pause\/start\/#text$/,
      (text) => (this.pauseStartMs = parseXmlTime(text)),
    ],
    [/^\/gpx\/trk\/extensions\/pause\/end\/#text$/, (text) => this.addPause(parseXmlTime(text))],

    [/^\/gpx\/@creator$/, (text) => (this.creator = parseXmlName(text))],
    [/^\/gpx\/wpt$/, () => (this.hasWaypoints = true)],
    [/^\/gpx\/(metadata\/)?name\/#text$/, (text) => (this.fileLabels.title = parseTitle(text))],
    [/^\/gpx\/(metadata\/)?desc\/#text$/, (text) => (this.fileLabels.notes = parseXmlText(text))],
    [
      /^\/gpx\/((metadata\/)?extensions\/activity|exerciseinfo\/exercisetype)\/#text$/,
      (text) => this.setActivity(this.fileLabels, text),
    ],
    [
      /^\/gpx\/((metadata\/)?extensions|exerciseinfo)\/(total)?distance\/#text$/,
      (text) => (this.fileDistanceM = parseXmlNumber(text)),
    ],
  ];

  hasOnlyWaypoints(): boolean {
    return this.hasWaypoints && this.points.length === 0;
  }

  /** Route points count only in a file without track points. */
  *takeTracks(): Task<RawTrack[]> {
    const { creator, listedPauses } = this;
    const source = this.recorded.points.length > 0 ? this.recorded : this.planned;
    const points = yield* source.points.takePoints();
    if (points.distanceM) yield* accumulateStepDistances(points.distanceM);
    const isOwnExport = creator === GPX_CREATOR;
    return yield* groupGpxTracks(source.tracks, {
      ...createRawTrack(points),
      labels: this.fileLabels,
      totals: { distance: this.fileDistanceM },
      timeZone: parseXmlTimeZone(this.firstTimeText),
      device: creator && !isOwnExport ? { name: creator, model: null, manufacturer: null } : null,
      timerPauses: isOwnExport && listedPauses.length > 0 ? listedPauses : null,
      hasStandardDistance: false,
      isOwnExport,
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
    this.points = points;
    points.addPoint(this.segmentIndex);
  }

  private setTime(text: string): void {
    this.firstTimeText ||= text;
    this.track.hasTimes = true;
    this.points.setValue('timeMs', parseXmlTime(text));
  }

  private createSetter(field: PointField): XmlListener {
    return (text) => this.points.setValue(field, parseXmlNumber(text));
  }
}
