import { TrackFileError } from '../trackFileError';

const POINT_TAG_PATTERN = /<(?:[\w.-]+:)?(?:trkpt|rtept|wpt|trackpoint)[\s/>]/i;
/** Text without a point tag is cut at the first tag after this many characters. */
const FRAGMENT_LENGTH = 1024;
/** No value that the app reads comes near it. */
const MAX_PENDING_LENGTH = 8 * 1024;
const PREFIX_DECLARATION_PATTERN = /\sxmlns:[\w.-]+=(?:"[^"]*"|'[^']*')/g;

/** Returns -1 when `text` holds no complete fragment. */
function findFragmentEnd(text: string): number {
  const pointIndex = text.slice(1, FRAGMENT_LENGTH).search(POINT_TAG_PATTERN);
  return pointIndex >= 0 ? pointIndex + 1 : text.indexOf('<', FRAGMENT_LENGTH);
}

/** Finds the text node or attribute value in which `text` ends, and the character that ends it. */
function findOpenValue(text: string): { startIndex: number; terminator: string } {
  const tagEndIndex = text.indexOf('>', text.lastIndexOf('<'));
  if (tagEndIndex >= 0) return { startIndex: tagEndIndex + 1, terminator: '<' };
  const quoteIndex = Math.max(text.lastIndexOf('="'), text.lastIndexOf("='")) + 1;
  return { startIndex: quoteIndex + 1, terminator: text[quoteIndex] };
}

/**
 * Cuts the output of `removeSections` before each point, and yields the fragments that each text
 * completes. An oversized value, such as an embedded image, is emptied.
 */
export async function* splitFragments(texts: AsyncIterable<string>): AsyncGenerator<string[]> {
  let pending = '';
  let skipTerminator: string | null = null;
  for await (const text of texts) {
    const resumeIndex = skipTerminator ? text.indexOf(skipTerminator) : 0;
    if (resumeIndex < 0) continue;
    skipTerminator = null;
    pending = (pending + text.slice(resumeIndex)).trimStart();
    if (pending !== '' && !pending.startsWith('<')) throw new TrackFileError('unknownFormat');

    const fragments: string[] = [];
    for (let end = findFragmentEnd(pending); end >= 0; end = findFragmentEnd(pending)) {
      fragments.push(pending.slice(0, end));
      pending = pending.slice(end);
    }
    yield fragments;

    // FitoTrack declares two prefixes for each point, all in the root tag. No reader uses them.
    pending = pending.replace(PREFIX_DECLARATION_PATTERN, '');
    if (pending.length > MAX_PENDING_LENGTH) {
      const { startIndex, terminator } = findOpenValue(pending);
      if (startIndex > MAX_PENDING_LENGTH) throw new TrackFileError('malformed');
      pending = pending.slice(0, startIndex);
      skipTerminator = terminator;
    }
  }
  // What follows the last complete tag is padding, or the remainder of a truncated file.
  const lastFragment = pending.slice(0, pending.lastIndexOf('>') + 1);
  if (lastFragment !== '') yield [lastFragment];
}
