import { TrackFileError } from '../trackFileError';
import { MAX_VALUE_LENGTH } from './xmlValues';

export const POINT_TAG_PATTERN = /<(?:[\w.-]+:)?(?:trkpt|rtept|wpt|trackpoint)[\s/>]/i;
const ROOT_END_PATTERN = /<\/(?:[\w.-]+:)?(?:gpx|trainingcenterdatabase)\s*>/i;
const PREFIX_DECLARATION_PATTERN = /\sxmlns:[\w.-]+=(?:"[^"]*"|'[^']*')/g;
/** Text without a point is cut at the first tag after this many characters. */
const FRAGMENT_LENGTH = 1024;

/**
 * Returns the fragment that starts at `offset`, or an empty string if `text` does not complete it. A
 * fragment ends before the next point, or after the root's end tag.
 */
export function cutFragment(text: string, offset: number): string {
  const limitIndex = text.indexOf('<', offset + FRAGMENT_LENGTH);
  const candidate = text.slice(offset, limitIndex < 0 ? text.lastIndexOf('>') + 1 : limitIndex);
  const pointIndex = candidate.slice(1).search(POINT_TAG_PATTERN) + 1;
  const fragment = pointIndex > 0 ? candidate.slice(0, pointIndex) : candidate;
  const rootEnd = ROOT_END_PATTERN.exec(fragment);
  if (rootEnd) return fragment.slice(0, rootEnd.index + rootEnd[0].length);
  return pointIndex > 0 || limitIndex >= 0 ? fragment : '';
}

/** Finds the text node or attribute value in which `text` ends, and the character that ends it. */
function findOpenValue(text: string): { startIndex: number; terminator: string } {
  const tagEndIndex = text.indexOf('>', text.lastIndexOf('<'));
  if (tagEndIndex >= 0) return { startIndex: tagEndIndex + 1, terminator: '<' };
  const quoteIndex = Math.max(text.lastIndexOf('="'), text.lastIndexOf("='")) + 1;
  return { startIndex: quoteIndex + 1, terminator: text[quoteIndex] };
}

/**
 * Bounds the length of an incomplete fragment. If that cuts a value such as an embedded image, the
 * input must be skipped up to `terminator`.
 */
export function shortenFragment(fragment: string): { text: string; terminator: string | null } {
  if (fragment.length <= MAX_VALUE_LENGTH) return { text: fragment, terminator: null };
  // A root tag can declare two prefixes for each point. No reader uses them.
  const text = fragment.replace(PREFIX_DECLARATION_PATTERN, '');
  const { startIndex, terminator } = findOpenValue(text);
  if (startIndex > 4 * MAX_VALUE_LENGTH) throw new TrackFileError('malformed');
  const endIndex = startIndex + MAX_VALUE_LENGTH;
  if (text.length <= endIndex) return { text, terminator: null };
  return { text: text.slice(0, endIndex).replace(/&[#\w]*$/, ''), terminator };
}
