import { TrackFileError } from '../trackFileError';

const CDATA_START = '<![CDATA[';
const ENTITY_START = '<!ENTITY';
const SECTION_START_PATTERN = /<(?:!--|\?|!\[CDATA\[|!ENTITY|!DOCTYPE|!doctype)/g;
/** A document type can hold further declarations, so it lasts until the next tag of another kind. */
const DOCTYPE_END_PATTERN = /(?=<(?:[^!]|!--|!ENTITY))/g;
const SECTION_END_PATTERNS: Record<string, RegExp> = {
  '<!--': /-->/g,
  '<?': /\?>/g,
  [CDATA_START]: /]]>/g,
  '<!DOCTYPE': DOCTYPE_END_PATTERN,
  '<!doctype': DOCTYPE_END_PATTERN,
};

function searchFrom(pattern: RegExp, text: string, offset: number): RegExpExecArray | null {
  pattern.lastIndex = offset;
  return pattern.exec(text);
}

/**
 * Drops comments, processing instructions and the document type, and turns CDATA into escaped text,
 * so that every "<" in the output starts a tag. No section is held in memory.
 */
export class SectionFilter {
  private pendingText = '';
  private sectionStart: string | null = null;

  filterText(input: string): string {
    const text = this.pendingText + input;
    let output = '';
    let offset = 0;
    for (let match = this.findDelimiter(text, 0); match; match = this.findDelimiter(text, offset)) {
      const delimiter = match[0];
      if (delimiter === ENTITY_START) throw new TrackFileError('entityDefinitions');
      output += this.convertText(text.slice(offset, match.index));
      offset = match.index + delimiter.length;
      this.sectionStart = this.sectionStart ? null : delimiter;
    }
    // The last characters can be the beginning of a delimiter that the next input completes.
    const pendingOffset = Math.max(offset, text.length - CDATA_START.length);
    this.pendingText = text.slice(pendingOffset);
    return output + this.convertText(text.slice(offset, pendingOffset));
  }

  /** Returns the rest of the output, after the last input. */
  flushText(): string {
    return this.convertText(this.pendingText);
  }

  private findDelimiter(text: string, offset: number): RegExpExecArray | null {
    if (this.sectionStart) return searchFrom(SECTION_END_PATTERNS[this.sectionStart], text, offset);
    // On Hermes, `indexOf` scans many times as fast as a pattern.
    const markIndex = text.includes('?', offset) ? offset : text.indexOf('!', offset);
    return markIndex < 0
      ? null
      : searchFrom(SECTION_START_PATTERN, text, Math.max(markIndex - 1, offset));
  }

  private convertText(text: string): string {
    if (this.sectionStart === null) return text;
    if (this.sectionStart !== CDATA_START) return '';
    return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  }
}
