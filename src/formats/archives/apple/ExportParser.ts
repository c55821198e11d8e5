import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import { assertCount, TrackFileError } from '../../trackFileError';
import { parseXmlNumber, parseXmlTime } from '../../xml/xmlValues';
import { assertArchiveLimit } from '../archiveError';
import type { HeartRateRecord } from './heartRateFile';
import { parseAppleWorkout, type AppleWorkout, type WorkoutElement } from './parseAppleWorkout';
import { createPrefixTest, getAttribute, TagScanner } from './TagScanner';

/** Sources beyond this count share one `sourceIndex`. */
const MAX_SOURCE_COUNT = 1000;

const isHeartRateTag = createPrefixTest('<Record type="HKQuantityTypeIdentifierHeartRate"');
const isWorkoutTag = createPrefixTest('<Workout ');
const isRootEndTag = createPrefixTest('</HealthData');

/** Takes the workouts and the heart rate from export.xml, in whichever order they come. */
export class ExportParser {
  /** `sourceIndex` stands for the name of an app or a device, which can hold a person's. */
  readonly workouts: (AppleWorkout & { sourceIndex: number })[] = [];
  private readonly scanner = new TagScanner((...args) => this.readTag(...args));
  private readonly decoder = new TextDecoder();
  private readonly sourceIndexes = new Map<string, number>();
  private records: HeartRateRecord[] = [];
  private element: WorkoutElement | null = null;
  private isInActivity = false;
  private isComplete = false;

  /** Returns the heart rate records that end in `chunk`. */
  write(chunk: Uint8Array): HeartRateRecord[] {
    this.records = [];
    this.scanner.write(chunk);
    return this.records;
  }

  end(): void {
    this.scanner.end();
    if (!this.isComplete) throw new TrackFileError('truncated');
  }

  private readTag(bytes: Uint8Array, startIndex: number, endIndex: number): void {
    const isHeartRate = isHeartRateTag(bytes, startIndex);
    const isWorkout = isWorkoutTag(bytes, startIndex);
    this.isComplete ||= isRootEndTag(bytes, startIndex);
    if (!isHeartRate && !isWorkout && !this.element) return;

    const tag = this.decoder.decode(bytes.subarray(startIndex, endIndex)).trimEnd();
    if (isHeartRate) {
      this.addRecord(tag);
    } else if (isWorkout) {
      this.closeWorkout();
      this.element = { tag, childTags: [], activityTags: [] };
      if (tag.endsWith('/>')) this.closeWorkout();
    } else if (this.element) {
      this.addChildTag(this.element, tag);
    }
  }

  private addRecord(tag: string): void {
    const startText = getAttribute(tag, 'startDate');
    const endText = getAttribute(tag, 'endDate');
    const startMs = parseXmlTime(startText);
    const endMs = endText === startText ? startMs : parseXmlTime(endText);
    const value = parseXmlNumber(getAttribute(tag, 'value'));
    const { min, max } = METRIC_DEFINITIONS.heartRate;
    if (endMs >= startMs && value >= min && value <= max) {
      this.records.push({ startMs, endMs, value, sourceIndex: this.getSourceIndex(tag) });
    }
  }

  private addChildTag({ childTags, activityTags }: WorkoutElement, tag: string): void {
    if (tag.startsWith('</Workout>')) this.closeWorkout();
    else if (tag.startsWith('<WorkoutActivity')) this.isInActivity = !tag.endsWith('/>');
    else if (tag.startsWith('</WorkoutActivity')) this.isInActivity = false;
    else (this.isInActivity ? activityTags : childTags).push(tag);
    assertCount(childTags.length + activityTags.length, 'lapCount');
  }

  private closeWorkout(): void {
    if (!this.element) return;
    const sourceIndex = this.getSourceIndex(this.element.tag);
    this.workouts.push({ ...parseAppleWorkout(this.element), sourceIndex });
    assertArchiveLimit(this.workouts.length, 'totalWorkoutCount');
    this.element = null;
    this.isInActivity = false;
  }

  private getSourceIndex(tag: string): number {
    const name = getAttribute(tag, 'sourceName');
    const index = this.sourceIndexes.get(name) ?? this.sourceIndexes.size;
    if (index < MAX_SOURCE_COUNT) this.sourceIndexes.set(name, index);
    return index;
  }
}
