import { TrackFileError } from '../trackFileError';
import { numberValues, removePrefixNumber } from './shapes';
import { assertValidStartTag, parseStartTag } from './startTags';
import type { XmlHandler, XmlListener } from './xmlRules';

/** Bounds the memory for a file whose tags do not repeat. */
const MAX_CACHED_TAG_COUNT = 1024;
/** Bounds the depth. TCX reaches 150. */
const MAX_OPEN_TAGS_LENGTH = 400;

export interface OpenElement {
  parent: OpenElement | null;
  name: string;
  /** Its ancestors and itself: "<gpx><trk>". */
  openTags: string;
  /** See `XmlHandler`. */
  path: string;
  textListener?: XmlListener;
}

/** The parent of the root. */
export const DOCUMENT: OpenElement = { parent: null, name: '', openTags: '', path: '' };

export interface ListenerCall {
  listener: XmlListener;
  /** Null for the start of an element. */
  valueIndex: number | null;
}

interface ParsedTag {
  /** Without the number of its prefix. */
  shape: string;
  /** The first attribute has the `valueIndex` 0. */
  calls: ListenerCall[];
  /** The innermost element that is open after the tag. */
  elementAfter: OpenElement;
}

function getLocalName(name: string): string {
  return name.slice(name.indexOf(':') + 1).toLowerCase();
}

function closeElement({ name, parent }: OpenElement, shape: string): ParsedTag {
  if (!parent || shape.slice(2, -1).trimEnd() !== name) throw new TrackFileError('malformed');
  return { shape, calls: [], elementAfter: parent };
}

/** Parses and validates the tags of one document, each distinct one once. */
export class TagParser {
  private handler: XmlHandler | null = null;
  private readonly parsedTags = new Map<string, ParsedTag>();

  constructor(private readonly createHandler: (rootName: string) => XmlHandler) {}

  hasRoot(): boolean {
    return this.handler !== null;
  }

  /** `tagShape` is a start or end tag directly inside `element`, without its values. */
  parseTag(element: OpenElement, tagShape: string): ParsedTag {
    const key = element.openTags + tagShape;
    const cached = this.parsedTags.get(key);
    if (cached) return cached;
    const shape = removePrefixNumber(tagShape);
    const isEndTag = shape.startsWith('</');
    const parsed = isEndTag ? closeElement(element, shape) : this.openElement(element, shape);
    if (this.parsedTags.size >= MAX_CACHED_TAG_COUNT) this.parsedTags.clear();
    this.parsedTags.set(key, parsed);
    return parsed;
  }

  private openElement(parent: OpenElement, shape: string): ParsedTag {
    const tag = numberValues(shape);
    const { name, attributes } = parseStartTag(tag);
    // Before validation, so that an HTML page is rejected for its root and not as damaged XML.
    const handler = (this.handler ??= this.createHandler(getLocalName(name)));
    assertValidStartTag(tag);
    const openTags = `${parent.openTags}<${name}>`;
    if (openTags.length > MAX_OPEN_TAGS_LENGTH) throw new TrackFileError('nestingDepth');

    const path = `${parent.path}/${getLocalName(name)}`;
    const calls: ListenerCall[] = [];
    const startListener = handler.findListener(`${path}/#start`);
    if (startListener) calls.push({ listener: startListener, valueIndex: null });
    for (const [attributeName, index] of Object.entries(attributes)) {
      const listener = handler.findListener(`${path}/@${getLocalName(attributeName)}`);
      if (listener) calls.push({ listener, valueIndex: Number(index) });
    }
    if (tag.endsWith('/>')) return { shape, calls, elementAfter: parent };
    const textListener = handler.findListener(path);
    return { shape, calls, elementAfter: { parent, name, openTags, path, textListener } };
  }
}
