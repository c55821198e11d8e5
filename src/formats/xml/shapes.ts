/** A prefix declaration, a quoted value, or a text node that is not blank with the ">" before it. */
const VALUE_PATTERN = /( xmlns:[\w.-]+="[^"]*"|"[^"]*"|'[^']*'|>\s*[^\s<][^<]*)/;
/** FitoTrack declares new prefixes in each point, which differ only in their number. */
const PREFIX_NUMBER_PATTERN = /(<\/?[a-z]+)\d+:/g;

interface ValueKind {
  /** What stands for the value in a shape. */
  placeholder: string;
  /** What fast-xml-parser gets in place of the value. */
  formatIndex: (index: number) => string;
  patternSource: string;
}

/** By the first character of a match of `VALUE_PATTERN`. */
const VALUE_KINDS: Record<string, ValueKind> = {
  ' ': {
    placeholder: ' xmlns:x=""',
    formatIndex: () => '',
    patternSource: ' xmlns:[\\w.-]+="([^"<]*)"',
  },
  '"': { placeholder: '""', formatIndex: (index) => `"${index}"`, patternSource: '"([^"<]*)"' },
  "'": { placeholder: "''", formatIndex: (index) => `'${index}'`, patternSource: "'([^'<]*)'" },
  // Text with a bare ampersand does not match the pattern, so that `XmlStream` finds it.
  '>': {
    placeholder: '>&',
    formatIndex: (index) => `>${index}`,
    patternSource: '>([^<&]*(?:&#?\\w+;[^<&]*)*)',
  },
};
const PLACEHOLDER_PATTERN = / xmlns:x=""|""|''|>&/g;

interface SplitFragment {
  /** The markup, with a placeholder for each value: `<wpt lat=""><ele>&</ele></wpt>`. */
  shape: string;
  /** In document order, from index 1, as in the match of a pattern. */
  values: string[];
}

export function splitFragment(fragment: string): SplitFragment {
  const parts = fragment.trimEnd().split(VALUE_PATTERN);
  const values = [''];
  for (let index = 1; index < parts.length; index += 2) {
    const delimiter = parts[index][0];
    values.push(delimiter === '>' ? parts[index].slice(1) : parts[index].slice(1, -1));
    parts[index] = VALUE_KINDS[delimiter].placeholder;
  }
  return { shape: parts.join(''), values };
}

/** Removes what does not change the meaning of `shape`: indentation, and the numbers of prefixes. */
export function simplifyShape(shape: string): string {
  const tags = shape.replace(PREFIX_NUMBER_PATTERN, '$1:').split('<');
  return tags.map((tag) => tag.trimEnd()).join('<');
}

/** Returns `shape` as XML in which each value is its own index. */
export function numberValues(shape: string): string {
  let index = 0;
  return shape.replace(PLACEHOLDER_PATTERN, (placeholder) => {
    index += 1;
    return VALUE_KINDS[placeholder[0]].formatIndex(index);
  });
}

/** Returns a sticky pattern that matches a fragment of `shape`, and captures its values. */
export function createShapePattern(shape: string): RegExp {
  const source = shape
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/(<\/?[a-z]+)\d*:/g, '$1\\d*:')
    .replace(PLACEHOLDER_PATTERN, (placeholder) => VALUE_KINDS[placeholder[0]].patternSource);
  return new RegExp(`${source}\\s*(?=<)`, 'y');
}
