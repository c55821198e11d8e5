/** Receives a value that is not blank, trimmed and with its entities not decoded. */
export type XmlListener = (text: string) => void;

export interface XmlHandler {
  /**
   * `path` has lower-case local names: "/gpx/wpt/#start" for a start tag, "/gpx/wpt/@lat" for an
   * attribute, and "/gpx/wpt/ele" for text. The result is cached, so it must depend on `path` only.
   */
  findListener(path: string): XmlListener | undefined;
}

/** `suffixes` are ends of a path, separated by spaces. */
export type XmlRule<Target> = readonly [suffixes: string, target: Target];

/** Returns a function that finds the target whose suffix covers the most of a path. */
export function createRuleFinder<Target>(
  rules: readonly XmlRule<Target>[],
): (path: string) => Target | undefined {
  const targetsBySuffix = new Map<string, Target>();
  for (const [suffixes, target] of rules) {
    for (const suffix of suffixes.split(' ')) targetsBySuffix.set(suffix, target);
  }
  return (path) => {
    for (let index = path.indexOf('/'); index >= 0; index = path.indexOf('/', index + 1)) {
      const target = targetsBySuffix.get(path.slice(index + 1));
      if (target) return target;
    }
    return undefined;
  };
}
