// A shape is markup with a placeholder for each value: `<wpt lat=""><ele>&</ele></wpt>`.

const TEXT_PLACEHOLDER = '&';
const DECLARATION_PLACEHOLDER = ' xmlns:x=""';
/** What a pattern has for each placeholder. A prefix declaration is not a value. */
const PLACEHOLDER_SOURCES: Record<string, string> = {
  [DECLARATION_PLACEHOLDER]: ' xmlns:[\\w.-]+="[^"<]*"',
  '""': '"([^"<]*)"',
  "''": "'([^'<]*)'",
  // Text with a bare ampersand does not match, so that `XmlStream` finds it.
  [`>${TEXT_PLACEHOLDER}`]: '>([^<&]*(?:&#?\\w+;[^<&]*)*)',
};
const PLACEHOLDER_PATTERN = new RegExp(Object.keys(PLACEHOLDER_SOURCES).join('|'), 'g');

/** Captures a tag, which ends at the first ">" outside quotes, and the text up to the next one. */
const TOKEN_PATTERN = /(<[^<>"']*(?:(?:"[^"]*"|'[^']*')[^<>"']*)*>)([^<]*)/y;
/** A prefix declaration, or a quoted value. */
const ATTRIBUTE_VALUE_PATTERN = / xmlns:[\w.-]+="[^"]*"|"[^"]*"|'[^']*'/g;
/** FitoTrack declares new prefixes in each point, which differ only in their number. */
const PREFIX_PATTERN = /(<\/?[a-z]+)\d*:/g;

interface ShapeToken {
  tag: string;
  /** Where `values` has the tag's first attribute. */
  attributeIndex: number;
  /** What follows the tag: `TEXT_PLACEHOLDER`, or any white space. */
  text: string;
  /** Where `values` has that text, unless it is blank. */
  textIndex: number | null;
}

interface SplitFragment {
  tokens: ShapeToken[];
  /** In document order, from index 1, as in the match of a pattern. */
  values: string[];
  /** True if `tokens` stops early, at a "<" that starts no complete tag. */
  isDamaged: boolean;
}

/** Separates the shape of `fragment`, which starts with a tag, from its values. */
export function splitFragment(fragment: string): SplitFragment {
  const tokens: ShapeToken[] = [];
  const values = [''];
  const takeValue = (quoted: string): string => {
    if (quoted[0] === ' ') return DECLARATION_PLACEHOLDER;
    values.push(quoted.slice(1, -1));
    return quoted[0] + quoted[0];
  };
  TOKEN_PATTERN.lastIndex = 0;
  while (TOKEN_PATTERN.lastIndex < fragment.length) {
    const match = TOKEN_PATTERN.exec(fragment);
    if (!match) return { tokens, values, isDamaged: true };
    const [, fullTag, text] = match;
    const attributeIndex = values.length;
    const tag = fullTag.includes('=')
      ? fullTag.replace(ATTRIBUTE_VALUE_PATTERN, takeValue)
      : fullTag;
    if (text.trim() === '') {
      tokens.push({ tag, attributeIndex, text, textIndex: null });
    } else {
      tokens.push({ tag, attributeIndex, text: TEXT_PLACEHOLDER, textIndex: values.length });
      values.push(text);
    }
  }
  return { tokens, values, isDamaged: false };
}

export function removePrefixNumber(tagShape: string): string {
  return tagShape.includes(':') ? tagShape.replace(PREFIX_PATTERN, '$1:') : tagShape;
}

/** Returns `tagShape` as XML without prefix declarations, in which each value is its own index. */
export function numberValues(tagShape: string): string {
  if (!tagShape.includes('=')) return tagShape;
  let index = -1;
  return tagShape.replace(PLACEHOLDER_PATTERN, (placeholder) => {
    if (placeholder === DECLARATION_PLACEHOLDER) return '';
    index += 1;
    return `"${index}"`;
  });
}

/** Returns a sticky pattern that matches a fragment of `shape`, and captures its values. */
export function createShapePattern(shape: string): RegExp {
  const source = shape
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(PREFIX_PATTERN, '$1\\d*:')
    .replace(PLACEHOLDER_PATTERN, (placeholder) => PLACEHOLDER_SOURCES[placeholder]);
  return new RegExp(`${source}\\s*(?=<)`, 'y');
}
