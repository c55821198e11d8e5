import type { ActivityType } from '@/workout/model/activity';
import { findActivityType } from '../activityNames';
import {
  createRawPoint,
  createRawTrack,
  type RawPoint,
  type RawPointField,
  type RawTrack,
} from '../rawTrack';
import { TrackFileError } from '../trackFileError';
import type { XmlListener, XmlReader, XmlRule } from '../xml/readXml';
import { parseXmlName, parseXmlNumber, parseXmlTime, parseXmlTimeZone } from '../xml/xmlValues';
import { GPX_CREATOR } from './gpxCreator';

/** Collects the points of a GPX 1.0 or 1.1 document. */
export class GpxReader implements XmlReader {
  private readonly track = createRawTrack();
  private readonly routePoints: RawPoint[] = [];
  private point = createRawPoint(0);
  private firstTimeText = '';
  private hasWaypoints = false;
  private pauseStartMs: number | null = null;
  /** The type and the first segment of the current `trk` or `rte`. */
  private activityType: ActivityType | null = null;
  private firstSegmentIndex = 0;

  readonly rules: readonly XmlRule[] = [
    [/^\/gpx\/@creator$/, (text) => this.setCreator(text)],
    [/^\/gpx\/wpt$/, () => (this.hasWaypoints = true)],
    [/^\/gpx\/(trk|rte)$/, () => this.startTrack()],
    [/^\/gpx\/(trk|rte)\/(type|extensions\/activity)\/#text$/, (text) => this.setType(text)],
    [/\/trk\/extensions\/pause\/start\/#text$/, (text) => (this.pauseStartMs = parseXmlTime(text))],
    [/\/trk\/extensions\/pause\/end\/#text$/, (text) => this.addPause(parseXmlTime(text))],
    [/^\/gpx\/trk\/trkseg$/, () => this.startSegment()],
    [/\/trkpt$/, () => this.startPoint(this.track.points)],
    [/\/rtept$/, () => this.startPoint(this.routePoints)],
    [/\/(trk|rte)pt\/@lat$/, this.createSetter('lat')],
    [/\/(trk|rte)pt\/@lon$/, this.createSetter('lon')],
    [/\/(trk|rte)pt\/ele\/#text$/, this.createSetter('altM')],
    [/\/(trk|rte)pt\/time\/#text$/, (text) => this.setTime(text)],
    [/\/(trk|rte)pt\/(.+\/)?(hr|heartrate|bpm)\/#text$/, this.createSetter('heartRate')],
    [/\/(trk|rte)pt\/(.+\/)?(cad|cadence|runcadence)\/#text$/, this.createSetter('cadence')],
    [/\/(trk|rte)pt\/(.+\/)?(power|powerinwatts|watts)\/#text$/, this.createSetter('power')],
    [/\/(trk|rte)pt\/(.+\/)?hacc\/#text$/, this.createSetter('hAcc')],
  ];

  getTracks(): RawTrack[] {
    const points = this.track.points.length > 0 ? this.track.points : this.routePoints;
    if (points.length === 0 && this.hasWaypoints) throw new TrackFileError('onlyWaypoints');
    return [{ ...this.track, points, timeZone: parseXmlTimeZone(this.firstTimeText) }];
  }

  private setCreator(text: string): void {
    const name = parseXmlName(text);
    if (name === GPX_CREATOR) this.track.isOwnExport = true;
    else if (name) this.track.device = { name, model: null, manufacturer: null };
  }

  private startTrack(): void {
    this.activityType = null;
    this.firstSegmentIndex = this.track.segmentActivityTypes.length;
    this.startSegment();
  }

  /** Some apps write `type` after the segments. */
  private setType(text: string): void {
    const activityType = findActivityType(text);
    if (!activityType || this.activityType) return;
    this.activityType = activityType;
    this.track.activityType ??= activityType;
    this.track.segmentActivityTypes.fill(activityType, this.firstSegmentIndex);
  }

  /** An export lists its pauses, because they rarely start and end on a point. */
  private addPause(endMs: number | null): void {
    const { track, pauseStartMs: startMs } = this;
    if (!track.isOwnExport || startMs === null || endMs === null) return;
    track.timerPauses ??= [];
    track.timerPauses.push({ startMs, endMs });
  }

  private startSegment(): void {
    this.track.segmentActivityTypes.push(this.activityType);
  }

  private startPoint(points: RawPoint[]): void {
    this.point = createRawPoint(this.track.segmentActivityTypes.length - 1);
    points.push(this.point);
  }

  private setTime(text: string): void {
    this.firstTimeText ||= text;
    this.point.timeMs = parseXmlTime(text);
  }

  private createSetter(field: RawPointField): XmlListener {
    return (text) => (this.point[field] = parseXmlNumber(text));
  }
}
