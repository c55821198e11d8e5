import { POINT_TAG_PATTERN } from './fragments';
import { assertWellFormed, parseFragment } from './parseFragment';
import { createShapePattern, numberValues, simplifyShape, splitFragment } from './shapes';
import type { XmlHandler, XmlListener } from './xmlRules';

/** Bounds the memory for a file whose shapes do not repeat. */
const MAX_CACHED_SHAPE_COUNT = 256;
/** Bounds the patterns that are tried at each point. */
const MAX_REPEATED_SHAPE_COUNT = 12;
/** A shape gets its pattern at its second use, and one that has lost it after this many more. */
const PATTERN_RETRY_INTERVAL = 100;

interface ParsedShape {
  /** A start tag has no `valueIndex`. */
  calls: { listener: XmlListener; valueIndex: number | null }[];
  openTagsBefore: string;
  openTagsAfter: string;
  /** By `readFragment`. */
  useCount: number;
}

/**
 * Reads consecutive fragments of one document. The points of a device have only a few shapes, so
 * fast-xml-parser parses and validates each shape once, and the result serves all of its points.
 */
export class FragmentReader {
  private handler: XmlHandler | null = null;
  private readonly listenersByPath = new Map<string, XmlListener | undefined>();
  private readonly parsedShapes = new Map<string, ParsedShape>();
  private readonly repeatedShapes: { pattern: RegExp; parsed: ParsedShape }[] = [];
  private openTags = '';

  constructor(private readonly createHandler: (rootName: string) => XmlHandler) {}

  isBeforeRoot(): boolean {
    return this.handler === null;
  }

  isAfterRoot(): boolean {
    return this.handler !== null && this.openTags === '';
  }

  readFragment(fragment: string): void {
    const { shape, values } = splitFragment(fragment);
    const parsed = this.cacheShape(shape, () => {
      const simpleShape = simplifyShape(shape);
      return this.cacheShape(simpleShape, () => this.parseShape(simpleShape));
    });
    parsed.useCount += 1;
    if (parsed.useCount % PATTERN_RETRY_INTERVAL === 2) {
      this.repeatedShapes.push({ pattern: createShapePattern(shape), parsed });
      if (this.repeatedShapes.length > MAX_REPEATED_SHAPE_COUNT) this.repeatedShapes.shift();
    }
    this.applyShape(parsed, values);
  }

  /** Reads the last fragment of a document that was cut short, unless it ends inside a point. */
  readCutFragment(fragment: string): void {
    const { shape, values } = splitFragment(fragment);
    const parsed = this.parseShape(simplifyShape(shape));
    if (!POINT_TAG_PATTERN.test(parsed.openTagsAfter)) this.applyShape(parsed, values);
  }

  /**
   * Reads the fragments from `startOffset` on for as long as their shapes have repeated before, and
   * returns the offset after them. One match takes a fifth of the time of `splitFragment`.
   */
  readRepeatedShapes(text: string, startOffset: number): number {
    let offset = startOffset;
    let index = 0;
    while (index < this.repeatedShapes.length) {
      const { pattern, parsed } = this.repeatedShapes[index];
      pattern.lastIndex = offset;
      const match = parsed.openTagsBefore === this.openTags && pattern.exec(text);
      if (match) {
        this.applyShape(parsed, match);
        offset = pattern.lastIndex;
      }
      index = match ? 0 : index + 1;
    }
    return offset;
  }

  private cacheShape(shape: string, parse: () => ParsedShape): ParsedShape {
    const key = `${this.openTags} ${shape}`;
    const cached = this.parsedShapes.get(key);
    if (cached) return cached;
    const parsed = parse();
    if (this.parsedShapes.size >= MAX_CACHED_SHAPE_COUNT) this.parsedShapes.clear();
    this.parsedShapes.set(key, parsed);
    return parsed;
  }

  private applyShape({ calls, openTagsAfter }: ParsedShape, values: readonly string[]): void {
    for (let index = 0; index < calls.length; index += 1) {
      const { listener, valueIndex } = calls[index];
      const text = valueIndex === null ? '' : values[valueIndex].trim();
      if (valueIndex === null || text !== '') listener(text);
    }
    this.openTags = openTagsAfter;
  }

  private parseShape(shape: string): ParsedShape {
    const xml = numberValues(shape);
    const { events, openTags } = parseFragment(this.openTags, xml);
    // Before validation, so that an HTML page is rejected for its root and not as damaged XML.
    const calls = events.flatMap(({ path, text }) => {
      const listener = this.findListener(path);
      return listener ? [{ listener, valueIndex: text === '' ? null : Number(text) }] : [];
    });
    assertWellFormed(this.openTags + xml, openTags);
    return { calls, openTagsBefore: this.openTags, openTagsAfter: openTags, useCount: 0 };
  }

  private findListener(path: string): XmlListener | undefined {
    this.handler ??= this.createHandler(path.split('/')[1]);
    if (!this.listenersByPath.has(path)) {
      this.listenersByPath.set(path, this.handler.findListener(path));
    }
    return this.listenersByPath.get(path);
  }
}
