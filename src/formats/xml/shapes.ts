/**
 * The shape of a text is the text with each number replaced by 0. The points of one device have
 * only a few shapes, so each is parsed once, and a point's numbers are put back into that result.
 */

/** An unsigned decimal, or a whole date and time. */
const NUMBER_PATTERN = /\d+(?:[.:T+-]\d+)*/g;
const TAG_NAME_PATTERN = /<[^\s>]+/g;
const FREE_TEXT_PATTERN = /(<(?:name|desc|cmt)>)[^<&]+/g;

/** Literal text, and indexes into the result of `listNumbers`. */
export type TextTemplate = readonly (string | number)[];

export function getShape(text: string): string {
  return text.replace(NUMBER_PATTERN, '0');
}

/** Empties GPX names and notes. No reader uses them, and they give each point its own shape. */
export function removeFreeText(text: string): string {
  return text.replace(FREE_TEXT_PATTERN, '$1');
}

export function listNumbers(text: string): string[] {
  return text.match(NUMBER_PATTERN) ?? [];
}

/** Replaces each 0 by its index. Tag names keep 0, so that start and end tags still match. */
export function indexShape(shape: string): string {
  let numberIndex = 0;
  return shape.replace(/0/g, () => String(numberIndex++)).replace(TAG_NAME_PATTERN, getShape);
}

/** `indexedText` is a text node or an attribute value in the result of `indexShape`. */
export function createTemplate(indexedText: string): TextTemplate {
  const parts = indexedText.match(/\d+|\D+/g) ?? [];
  return parts.map((part) => (/^\d/.test(part) ? Number(part) : part));
}

export function fillTemplate(template: TextTemplate, numbers: readonly string[]): string {
  let text = '';
  for (let index = 0; index < template.length; index += 1) {
    const part = template[index];
    text += typeof part === 'number' ? numbers[part] : part;
  }
  return text;
}
