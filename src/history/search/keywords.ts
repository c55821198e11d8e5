/** Lower-cases `text` and removes accents and apostrophes, which people often do not type. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '');
}

/** Puts one space before each word, so that `includes(' ru')` tests for a word prefix. */
export function toKeywordText(normalizedText: string): string {
  return ` ${normalizedText}`.replace(/[\s!-/:-@[-`{-~–—“”]+/g, ' ').trimEnd();
}

/** Returns a pattern for every stage of typing one of `words`, from `minLength` letters on. */
export function createPrefixSource(words: readonly string[], minLength = 1): string {
  return words
    .flatMap((word) => Array.from(word, (_, index) => word.slice(0, word.length - index)))
    .filter((prefix) => prefix.length >= minLength)
    .join('|');
}
