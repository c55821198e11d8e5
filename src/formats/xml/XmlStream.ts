import type { Task } from '@/utils/task';
import { TrackFileError } from '../trackFileError';
import { cutFragment, shortenFragment } from './fragments';
import { FragmentReader } from './FragmentReader';
import { SectionFilter } from './SectionFilter';
import type { XmlHandler } from './xmlRules';

/** A file that was being written when the battery died can end in zero bytes. */
const CONTENT_PATTERN = /[^\s\0]/;
const LEADING_TEXT_PATTERN = /^\s*[^\s<]/;
const BARE_AMPERSAND_PATTERN = />[^<>]*&(?!#?\w+;)/;

/** Passes a document to the handler for its root, without ever holding the whole text. */
export class XmlStream {
  private readonly sectionFilter = new SectionFilter();
  private readonly fragmentReader: FragmentReader;
  /** The beginning of a fragment. */
  private pendingText = '';
  /** While the rest of an oversized value is being skipped, the character that ends it. */
  private skipTerminator: string | null = null;
  private hasBareAmpersand = false;

  constructor(createHandler: (rootName: string) => XmlHandler) {
    this.fragmentReader = new FragmentReader(createHandler);
  }

  /** True once the root's end tag has been read. */
  isComplete(): boolean {
    return this.fragmentReader.isAfterRoot();
  }

  /** Throws a `TrackFileError` at damage that it cannot read past. */
  write(input: string): Task<void> {
    return this.readText(this.sectionFilter.filterText(input));
  }

  /** Reads what is left, and then throws a `TrackFileError` unless the document was well-formed. */
  *end(): Task<void> {
    yield* this.readText(this.sectionFilter.flushText());
    const { fragmentReader, pendingText } = this;
    if (!fragmentReader.isAfterRoot()) {
      fragmentReader.readCutFragment(pendingText.slice(0, pendingText.lastIndexOf('>') + 1));
      // A root without children has no end tag.
      if (!fragmentReader.isAfterRoot()) throw new TrackFileError('truncated');
    }
    if (this.hasBareAmpersand) throw new TrackFileError('bareAmpersand');
  }

  private *readText(input: string): Task<void> {
    const { fragmentReader } = this;
    const resumeIndex = this.skipTerminator ? input.indexOf(this.skipTerminator) : 0;
    if (resumeIndex < 0) return;
    const text = this.pendingText + input.slice(resumeIndex);
    const hasLeadingText = fragmentReader.isBeforeRoot() && LEADING_TEXT_PATTERN.test(text);
    if (hasLeadingText) throw new TrackFileError('unknownFormat');

    let offset = 0;
    while (!fragmentReader.isAfterRoot()) {
      // A fragment also ends after an inner element named like a root. Text after that is skipped.
      const tagIndex = text.indexOf('<', offset);
      offset = yield* fragmentReader.readRepeatedShapes(
        text,
        tagIndex < 0 ? text.length : tagIndex,
      );
      const fragment = cutFragment(text, offset);
      if (fragment === '') {
        const shortened = shortenFragment(text.slice(offset));
        this.pendingText = shortened.text;
        this.skipTerminator = shortened.terminator;
        return;
      }
      fragmentReader.readFragment(fragment);
      this.hasBareAmpersand ||= fragment.includes('&') && BARE_AMPERSAND_PATTERN.test(fragment);
      offset += fragment.length;
      yield;
    }
    this.pendingText = '';
    if (CONTENT_PATTERN.test(text.slice(offset))) throw new TrackFileError('trailingText');
  }
}
