import { findActivityType } from '../activityNames';
import {
  createRawPoint,
  createRawTrack,
  type RawLap,
  type RawPointField,
  type RawTrack,
} from '../rawTrack';
import type { XmlListener, XmlReader, XmlRule } from '../xml/readXml';
import { parseXmlName, parseXmlNumber, parseXmlTime, parseXmlTimeZone } from '../xml/xmlValues';

/** Collects one track for each activity or course of a TCX document. */
export class TcxReader implements XmlReader {
  private readonly tracks: RawTrack[] = [];
  private track = createRawTrack();
  /** Null while the current lap has no start time, as in a course. */
  private lap: RawLap | null = null;
  private point = createRawPoint(0);
  private segmentIndex = 0;
  private hasLapPoints = false;

  readonly rules: readonly XmlRule[] = [
    [/\/(activities|firstsport|nextsport)\/(activity|transition)$/, () => this.startTrack()],
    [/\/courses\/course$/, () => this.startTrack()],
    [/\/activity\/@sport$/, (text) => (this.track.activityType = findActivityType(text))],
    [/\/activity\/creator\/name\/#text$/, (text) => this.setDevice(text)],
    [/\/lap$/, () => this.startLap()],
    [/\/lap\/@starttime$/, (text) => this.setLapStart(text)],
    [/\/lap\/totaltimeseconds\/#text$/, (text) => this.addLapTime(text)],
    [/\/lap\/distancemeters\/#text$/, (text) => this.addLapDistance(text)],
    [/\/lap\/calories\/#text$/, (text) => this.addToTotal('energy', text)],
    [/\/track$/, () => this.startSegment()],
    [/\/trackpoint$/, () => this.startPoint()],
    [/\/trackpoint\/time\/#text$/, (text) => this.setTime(text)],
    [/\/trackpoint\/position\/latitudedegrees\/#text$/, this.createSetter('lat')],
    [/\/trackpoint\/position\/longitudedegrees\/#text$/, this.createSetter('lon')],
    [/\/trackpoint\/altitudemeters\/#text$/, this.createSetter('altM')],
    [/\/trackpoint\/distancemeters\/#text$/, this.createSetter('distanceM')],
    [/\/trackpoint\/heartratebpm\/(value\/)?#text$/, this.createSetter('heartRate')],
    [/\/trackpoint\/(.+\/)?(run)?cadence\/(value\/)?#text$/, this.createSetter('cadence')],
    [/\/trackpoint\/(.+\/)?(power|powerinwatts|watts)\/#text$/, this.createSetter('power')],
    [/\/trackpoint\/(.+\/)?speed\/#text$/, this.createSetter('speed')],
  ];

  getTracks(): RawTrack[] {
    return this.tracks;
  }

  private startTrack(): void {
    this.track = createRawTrack();
    this.tracks.push(this.track);
  }

  private setDevice(text: string): void {
    const name = parseXmlName(text);
    if (name) this.track.device = { name, model: null, manufacturer: null };
  }

  private startLap(): void {
    this.lap = null;
    this.hasLapPoints = false;
  }

  private setLapStart(text: string): void {
    const startMs = parseXmlTime(text);
    if (startMs === null) return;
    this.lap = { startMs, distanceM: null };
    this.track.laps.push(this.lap);
  }

  private addLapTime(text: string): void {
    const { track, lap } = this;
    const lapMs = Math.round((parseXmlNumber(text) ?? 0) * 1000);
    track.timerMs = (track.timerMs ?? 0) + lapMs;
    if (lap) track.range = { startMs: track.laps[0].startMs, endMs: lap.startMs + lapMs };
  }

  private addLapDistance(text: string): void {
    this.addToTotal('distance', text);
    if (this.lap) this.lap.distanceM = parseXmlNumber(text);
  }

  private addToTotal(kind: 'distance' | 'energy', text: string): void {
    const { totals } = this.track;
    totals[kind] = (totals[kind] ?? 0) + (parseXmlNumber(text) ?? 0);
  }

  /** Each lap has a `Track` of its own, so only a further one in the same lap is a boundary. */
  private startSegment(): void {
    if (this.hasLapPoints) this.segmentIndex += 1;
  }

  private startPoint(): void {
    this.point = createRawPoint(this.segmentIndex);
    this.track.points.push(this.point);
    this.hasLapPoints = true;
  }

  private setTime(text: string): void {
    if (this.track.points.length === 1) this.track.timeZone = parseXmlTimeZone(text);
    this.point.timeMs = parseXmlTime(text);
  }

  private createSetter(field: RawPointField): XmlListener {
    return (text) => (this.point[field] = parseXmlNumber(text));
  }
}
