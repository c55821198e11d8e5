import type { Task } from '@/utils/task';
import { TrackFileError } from '../trackFileError';
import { POINT_TAG_PATTERN } from './fragments';
import { createShapePattern, splitFragment } from './shapes';
import { DOCUMENT, TagParser, type ListenerCall, type OpenElement } from './TagParser';
import type { XmlHandler } from './xmlRules';

/** A shape gets its pattern at this use, since compiling it costs about as much as these uses. */
const PATTERN_USE_COUNT = 4;
/** Counting starts again after this many shapes, so that only a frequent one gets a pattern. */
const MAX_COUNTED_SHAPE_COUNT = 8;
/** Bounds the patterns tried at each point. Counting has started again before one is dropped. */
const MAX_REPEATED_SHAPE_COUNT = 12;
/** A block holds about 40 points of a watch, but can hold 2,000 empty ones. */
const MATCH_BATCH_SIZE = 100;

interface ParsedShape {
  shape: string;
  calls: ListenerCall[];
  elementBefore: OpenElement;
  elementAfter: OpenElement;
}

/**
 * Reads consecutive fragments of one document, tag by tag. The points of a device have only a few
 * shapes, so a shape that repeats becomes a pattern, which reads a whole point in one match.
 */
export class FragmentReader {
  private readonly tagParser: TagParser;
  private readonly useCountsByShape = new Map<string, number>();
  private readonly repeatedShapes: { pattern: RegExp; parsed: ParsedShape }[] = [];
  private element = DOCUMENT;

  constructor(createHandler: (rootName: string) => XmlHandler) {
    this.tagParser = new TagParser(createHandler);
  }

  isBeforeRoot(): boolean {
    return !this.tagParser.hasRoot();
  }

  isAfterRoot(): boolean {
    return this.tagParser.hasRoot() && this.element === DOCUMENT;
  }

  readFragment(fragment: string): void {
    const { parsed, values } = this.parseFragment(fragment);
    this.countUse(parsed);
    this.applyShape(parsed, values);
  }

  /** Reads the last fragment of a document that was cut short, unless it ends inside a point. */
  readCutFragment(fragment: string): void {
    const { parsed, values } = this.parseFragment(fragment);
    if (!POINT_TAG_PATTERN.test(parsed.elementAfter.openTags)) this.applyShape(parsed, values);
  }

  /**
   * Reads the fragments from `startOffset` on for as long as their shapes have a pattern, and
   * returns the offset after them.
   */
  *readRepeatedShapes(text: string, startOffset: number): Task<number> {
    let offset = startOffset;
    let matchCount = 0;
    let index = 0;
    while (index < this.repeatedShapes.length) {
      const { pattern, parsed } = this.repeatedShapes[index];
      pattern.lastIndex = offset;
      const match = parsed.elementBefore.openTags === this.element.openTags && pattern.exec(text);
      if (match) {
        this.applyShape(parsed, match);
        offset = pattern.lastIndex;
        matchCount += 1;
        if (matchCount % MATCH_BATCH_SIZE === 0) yield;
      }
      index = match ? 0 : index + 1;
    }
    return offset;
  }

  private parseFragment(fragment: string): { parsed: ParsedShape; values: string[] } {
    const { tokens, values, isDamaged } = splitFragment(fragment);
    const calls: ListenerCall[] = [];
    let shape = '';
    let { element } = this;
    for (const { tag, attributeIndex, text, textIndex } of tokens) {
      const parsedTag = this.tagParser.parseTag(element, tag);
      for (const { listener, valueIndex } of parsedTag.calls) {
        calls.push({
          listener,
          valueIndex: valueIndex === null ? null : attributeIndex + valueIndex,
        });
      }
      element = parsedTag.elementAfter;
      const listener = element.textListener;
      if (listener && textIndex !== null) calls.push({ listener, valueIndex: textIndex });
      shape += parsedTag.shape + text;
    }
    // After the tags, so that an HTML page with a script is rejected for its root.
    if (isDamaged) throw new TrackFileError('malformed');
    return {
      parsed: { shape: shape.trimEnd(), calls, elementBefore: this.element, elementAfter: element },
      values,
    };
  }

  private countUse(parsed: ParsedShape): void {
    const { useCountsByShape, repeatedShapes } = this;
    const key = `${parsed.elementBefore.openTags} ${parsed.shape}`;
    const useCount = (useCountsByShape.get(key) ?? 0) + 1;
    useCountsByShape.set(key, useCount);
    if (useCountsByShape.size > MAX_COUNTED_SHAPE_COUNT) useCountsByShape.clear();
    if (useCount !== PATTERN_USE_COUNT) return;
    repeatedShapes.push({ pattern: createShapePattern(parsed.shape), parsed });
    if (repeatedShapes.length > MAX_REPEATED_SHAPE_COUNT) repeatedShapes.shift();
  }

  private applyShape({ calls, elementAfter }: ParsedShape, values: readonly string[]): void {
    for (let index = 0; index < calls.length; index += 1) {
      const { listener, valueIndex } = calls[index];
      const text = valueIndex === null ? '' : values[valueIndex].trim();
      if (valueIndex === null || text !== '') listener(text);
    }
    this.element = elementAfter;
  }
}
