import { TrackFileError } from '../trackFileError';

const CDATA_START = '<![CDATA[';
const ENTITY_START = '<!ENTITY';
const SECTION_START_PATTERN = /<(?:!--|\?|!\[CDATA\[|!ENTITY)/;
const SECTION_END_PATTERNS: Record<string, RegExp> = {
  '<!--': /-->/,
  '<?': /\?>/,
  [CDATA_START]: /]]>/,
};

/**
 * Drops comments and processing instructions, and turns CDATA into escaped text, so that every "<"
 * in the output starts a tag. A section of any length passes through without being held in memory.
 */
export async function* removeSections(texts: AsyncIterable<string>): AsyncGenerator<string> {
  let pending = '';
  let sectionStart: string | null = null;
  const convertText = (text: string): string => {
    if (sectionStart === null) return text;
    return sectionStart === CDATA_START
      ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
      : '';
  };
  const findDelimiter = (): RegExpExecArray | null =>
    (sectionStart ? SECTION_END_PATTERNS[sectionStart] : SECTION_START_PATTERN).exec(pending);

  for await (const text of texts) {
    pending += text;
    let output = '';
    for (let match = findDelimiter(); match; match = findDelimiter()) {
      const [delimiter] = match;
      if (delimiter === ENTITY_START) throw new TrackFileError('entityDefinitions');
      output += convertText(pending.slice(0, match.index));
      pending = pending.slice(match.index + delimiter.length);
      sectionStart = sectionStart ? null : delimiter;
    }
    // The last characters can be the beginning of a delimiter that the next text completes.
    yield output + convertText(pending.slice(0, -CDATA_START.length));
    pending = pending.slice(-CDATA_START.length);
  }
  yield convertText(pending);
}
