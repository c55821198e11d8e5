import { TrackFileError } from '../trackFileError';
import { MAX_VALUE_LENGTH } from './xmlValues';

const POINT_NAME = '(?:[\\w.-]+:)?(?:trkpt|rtept|wpt|trackpoint)[\\s/>]';
const ROOT_END = '/(?:[\\w.-]+:)?(?:gpx|trainingcenterdatabase)\\s*>';

export const POINT_TAG_PATTERN = new RegExp(`<${POINT_NAME}`, 'i');
/** The root's end tag, which it captures, or the start tag of a point after the first character. */
const BOUNDARY_PATTERN = new RegExp(`<(?:(${ROOT_END})|(?<!^<)${POINT_NAME})`, 'i');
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
  const boundary = BOUNDARY_PATTERN.exec(candidate);
  if (boundary) return candidate.slice(0, boundary.index + (boundary[1] ? boundary[0].length : 0));
  return limitIndex >= 0 ? candidate : '';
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
