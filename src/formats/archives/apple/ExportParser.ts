import { METRIC_DEFINITIONS } from '@/workout/model/metrics';
import { assertCount, TrackFileError } from '../../trackFileError';
import { parseXmlTime } from '../../xml/xmlValues';
import { assertArchiveLimit } from '../archiveError';
import type { AppleElement } from './appleElement';
import { convertQuantity } from './appleUnits';
import { parseAppleWorkout, type AppleWorkout } from './parseAppleWorkout';
import type { SampleRecord } from './recordFile';
import { RECORD_TYPES } from './recordTypes';
import { createPrefixTest, decodeLatin1, getAttribute, TagScanner } from './TagScanner';

/** Sources beyond this count share one `sourceIndex`. */
const MAX_SOURCE_COUNT = 1000;

const QUOTE = 0x22;
const RECORD_PREFIX = '<Record type="HKQuantityTypeIdentifier';
const CONTAINER_PATTERN = /^<\/?Workout(Activity|Event|Route)\b/;
const TYPE_INDEXES = new Map(RECORD_TYPES.map(({ name }, index) => [name, index]));

const isRecordTag = createPrefixTest(RECORD_PREFIX);
const isWorkoutTag = createPrefixTest('<Workout ');
const isRootEndTag = createPrefixTest('</HealthData');

/** Returns the index in `RECORD_TYPES` of the tag's type, if it is such a record. */
function findTypeIndex(
  bytes: Uint8Array,
  startIndex: number,
  endIndex: number,
): number | undefined {
  if (!isRecordTag(bytes, startIndex)) return undefined;
  const nameIndex = startIndex + RECORD_PREFIX.length;
  const quoteIndex = bytes.indexOf(QUOTE, nameIndex);
  if (quoteIndex < 0 || quoteIndex > endIndex) return undefined;
  return TYPE_INDEXES.get(decodeLatin1(bytes, nameIndex, quoteIndex));
}

/** Takes the workouts and their kinds of records from export.xml, in whichever order they come. */
export class ExportParser {
  /** `sourceIndex` stands for the name of an app or a device, which can hold a person's. */
  readonly workouts: (AppleWorkout & { sourceIndex: number })[] = [];
  private readonly scanner = new TagScanner((...args) => this.readTag(...args));
  private readonly sourceIndexes = new Map<string, number>();
  private records: SampleRecord[] = [];
  /** The open `Workout` element, and then those that are open inside it. */
  private openElements: AppleElement[] = [];
  private childCount = 0;
  private isComplete = false;

  /** Returns the records that end in `chunk`. */
  write(chunk: Uint8Array): SampleRecord[] {
    this.records = [];
    this.scanner.write(chunk);
    return this.records;
  }

  end(): void {
    this.scanner.end();
    if (!this.isComplete) throw new TrackFileError('truncated');
  }

  private readTag(bytes: Uint8Array, startIndex: number, endIndex: number): void {
    const typeIndex = findTypeIndex(bytes, startIndex, endIndex);
    const isWorkout = isWorkoutTag(bytes, startIndex);
    this.isComplete ||= isRootEndTag(bytes, startIndex);
    if (typeIndex === undefined && !isWorkout && this.openElements.length === 0) return;

    const tag = decodeLatin1(bytes, startIndex, endIndex).trimEnd();
    if (typeIndex !== undefined) {
      this.addRecord(tag, typeIndex);
    } else if (isWorkout) {
      this.closeWorkout();
      this.openElements = [{ tag, children: [] }];
      if (tag.endsWith('/>')) this.closeWorkout();
    } else {
      this.readChildTag(tag);
    }
  }

  private addRecord(tag: string, typeIndex: number): void {
    const startText = getAttribute(tag, 'startDate');
    const endText = getAttribute(tag, 'endDate');
    const startMs = parseXmlTime(startText);
    const endMs = endText === startText ? startMs : parseXmlTime(endText);
    const { unit, min, max } = METRIC_DEFINITIONS[RECORD_TYPES[typeIndex].kind];
    const value = convertQuantity(getAttribute(tag, 'value'), getAttribute(tag, 'unit'), unit);
    if (endMs >= startMs && value >= min && value <= max) {
      this.records.push({
        startMs,
        endMs,
        value,
        typeIndex,
        sourceIndex: this.getSourceIndex(tag),
      });
    }
  }

  private readChildTag(tag: string): void {
    const { openElements } = this;
    const isContainer = CONTAINER_PATTERN.test(tag);
    if (tag.startsWith('</Workout>')) {
      this.closeWorkout();
    } else if (tag.startsWith('</')) {
      if (isContainer && openElements.length > 1) openElements.pop();
    } else {
      const element = { tag, children: [] };
      openElements[openElements.length - 1].children.push(element);
      if (isContainer && !tag.endsWith('/>')) openElements.push(element);
      this.childCount += 1;
      assertCount(this.childCount, 'lapCount');
    }
  }

  private closeWorkout(): void {
    const element = this.openElements.at(0);
    if (!element) return;
    const sourceIndex = this.getSourceIndex(element.tag);
    this.workouts.push({ ...parseAppleWorkout(element), sourceIndex });
    assertArchiveLimit(this.workouts.length, 'totalWorkoutCount');
    this.openElements = [];
    this.childCount = 0;
  }

  private getSourceIndex(tag: string): number {
    const name = getAttribute(tag, 'sourceName');
    const index = this.sourceIndexes.get(name) ?? this.sourceIndexes.size;
    if (index < MAX_SOURCE_COUNT) this.sourceIndexes.set(name, index);
    return index;
  }
}
