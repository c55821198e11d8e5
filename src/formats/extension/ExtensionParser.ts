import { assertCount } from '../trackFileError';
import { ENTRY_SEPARATOR } from './extensionFormat';

/** Both are several times what the app writes. */
const MAX_ENTRY_LENGTH = 200_000;
const MAX_LIST_COUNT = 100;

/** The items of each list, by its name. They are not validated yet. */
export type ExtensionLists = ReadonlyMap<string, readonly unknown[]>;

function countOccurrences(text: string, character: string): number {
  return text.split(character).length - 1;
}

function parseEntry(text: string): { name: string; items: unknown[] } | null {
  try {
    const [name, items] = JSON.parse(text);
    return typeof name === 'string' && Array.isArray(items) ? { name, items } : null;
  } catch {
    return null;
  }
}

/** Parses the extension's text, which can be cut anywhere. */
export class ExtensionParser {
  /** Empty after a damaged entry. */
  readonly lists = new Map<string, unknown[]>();
  private pendingText = '';
  private itemCount = 0;
  private objectCount = 0;
  private isDamaged = false;

  write(text: string): void {
    if (this.isDamaged) return;
    const [continuation, ...laterTexts] = text.split(ENTRY_SEPARATOR);
    this.pendingText += continuation;
    for (const laterText of laterTexts) {
      if (!this.isDamaged) this.addEntry(this.pendingText);
      this.pendingText = laterText;
    }
    this.isDamaged ||= this.pendingText.length > MAX_ENTRY_LENGTH;
    if (this.isDamaged) this.lists.clear();
  }

  private addEntry(text: string): void {
    // Beyond an entry's own two brackets, each one opens an object that costs far more than its text.
    this.objectCount += countOccurrences(text, '{') + countOccurrences(text, '[') - 2;
    assertCount(this.objectCount, 'lapCount');
    const entry = parseEntry(text);
    this.isDamaged = entry === null || this.lists.size > MAX_LIST_COUNT;
    if (!entry) return;
    const items = this.lists.get(entry.name) ?? [];
    this.lists.set(entry.name, items);
    for (const item of entry.items) items.push(item);
    this.itemCount += entry.items.length;
    assertCount(this.itemCount, 'messageCount');
  }
}
