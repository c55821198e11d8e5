import { TrackFileError } from '../trackFileError';

const CDATA_START = '<![CDATA[';
const ENTITY_START = '<!ENTITY';
const SECTION_START_PATTERN = /<(?:!--|\?|!\[CDATA\[|!ENTITY|!DOCTYPE|!doctype)/;
/** A document type can hold further declarations, so it lasts until the next tag of another kind. */
const DOCTYPE_END_PATTERN = /(?=<(?:[^!]|!--|!ENTITY))/;
const SECTION_END_PATTERNS: Record<string, RegExp> = {
  '<!--': /-->/,
  '<?': /\?>/,
  [CDATA_START]: /]]>/,
  '<!DOCTYPE': DOCTYPE_END_PATTERN,
  '<!doctype': DOCTYPE_END_PATTERN,
};

/**
 * Drops comments, processing instructions and the document type, and turns CDATA into escaped text,
 * so that every "<" in the output starts a tag. No section is held in memory.
 */
export class SectionFilter {
  private pendingText = '';
  private sectionStart: string | null = null;

  filterText(input: string): string {
    let text = this.pendingText + input;
    let output = '';
    for (let match = this.findDelimiter(text); match; match = this.findDelimiter(text)) {
      const [delimiter] = match;
      if (delimiter === ENTITY_START) throw new TrackFileError('entityDefinitions');
      output += this.convertText(text.slice(0, match.index));
      text = text.slice(match.index + delimiter.length);
      this.sectionStart = this.sectionStart ? null : delimiter;
    }
    // The last characters can be the beginning of a delimiter that the next input completes.
    this.pendingText = text.slice(-CDATA_START.length);
    return output + this.convertText(text.slice(0, -CDATA_START.length));
  }

  /** Returns the rest of the output, after the last input. */
  flushText(): string {
    return this.convertText(this.pendingText);
  }

  private findDelimiter(text: string): RegExpExecArray | null {
    if (this.sectionStart) return SECTION_END_PATTERNS[this.sectionStart].exec(text);
    // On Hermes, `includes` scans many times as fast as a pattern.
    return text.includes('!') || text.includes('?') ? SECTION_START_PATTERN.exec(text) : null;
  }

  private convertText(text: string): string {
    if (this.sectionStart === null) return text;
    if (this.sectionStart !== CDATA_START) return '';
    return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  }
}
