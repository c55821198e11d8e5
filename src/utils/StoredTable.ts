import { z, type ZodType } from 'zod';
import type { KeyValueStorage } from '@/types/services';
import type { YieldControl } from '@/types/time';
import { appendToGroup } from './collections';
import { createPromiseQueue } from './promiseQueue';
import { createStorageErrorHandler } from './storageError';
import { parseStoredJson } from './storedJson';
import { Subscribable } from './Subscribable';

const ROWS_PER_PAGE = 20;

const ROW_SCHEMA = z.object({ version: z.number(), key: z.string(), value: z.unknown() });

export interface TableServices {
  storage: KeyValueStorage;
  yieldControl: YieldControl;
}

interface TableDefinition<Value> {
  /** The prefix of each page's storage key. */
  name: string;
  version: number;
  schema: ZodType<Value>;
  /** Returns the keys by which `findValues` finds `value`. */
  getIndexKeys?: (value: Value) => string[];
}

interface Page<Value> {
  storageKey: string;
  rows: ReadonlyMap<string, Value>;
  /** Rows that are damaged or of another version. They are written back unchanged. */
  unreadableLines: readonly string[];
}

/**
 * A persistent map that is read once and then kept in memory. It is stored in pages of one JSON row
 * per line, so a write costs one page whatever the row count. One key per row would not do that:
 * on iOS, AsyncStorage rewrites one file with all small values on each write.
 */
export class StoredTable<Value> extends Subscribable {
  private readonly valuesByKey = new Map<string, Value>();
  private readonly pagesByKey = new Map<string, Page<Value>>();
  private readonly keysByIndexKey = new Map<string, string[]>();
  private readonly pagesWithSpace = new Set<Page<Value>>();
  private readonly enqueue = createPromiseQueue();
  private pageCount = 0;
  private isLoaded = false;
  /** The page of a write that rejected, and may have taken effect nonetheless. */
  private dirtyPage: Page<Value> | null = null;
  private cachedRows: ReadonlyMap<string, Value> | null = null;

  constructor(
    private readonly services: TableServices,
    private readonly definition: TableDefinition<Value>,
  ) {
    super();
  }

  /** Must have resolved before a synchronous method sees the stored rows. */
  async loadRows(): Promise<void> {
    if (!this.isLoaded) await this.enqueue(() => this.readPages());
  }

  getValue(key: string): Value | undefined {
    return this.valuesByKey.get(key);
  }

  findValues(indexKey: string): Value[] {
    return (this.keysByIndexKey.get(indexKey) ?? []).flatMap((key) => this.getValue(key) ?? []);
  }

  /** Returns the same map until a row changes. */
  readonly getRows = (): ReadonlyMap<string, Value> => {
    this.cachedRows ??= new Map(this.valuesByKey);
    return this.cachedRows;
  };

  listValues(): Value[] {
    return Array.from(this.valuesByKey.values());
  }

  /** Rejects with a `StorageError`, and then leaves the row as it was. */
  setValue(key: string, value: Value): Promise<void> {
    return this.updateValue(key, () => value);
  }

  updateValue(key: string, getValue: (current: Value | undefined) => Value): Promise<void> {
    return this.runWrite(async () => {
      const [pageWithSpace] = this.pagesWithSpace;
      const page = this.pagesByKey.get(key) ?? pageWithSpace ?? this.addPage([]);
      await this.writePage(page, new Map(page.rows).set(key, getValue(page.rows.get(key))));
    });
  }

  deleteValues(keys: readonly string[]): Promise<void> {
    return this.runWrite(async () => {
      const deletedKeys = new Set(keys);
      for (const page of new Set(keys.flatMap((key) => this.pagesByKey.get(key) ?? []))) {
        const remainingRows = [...page.rows].filter(([key]) => !deletedKeys.has(key));
        await this.writePage(page, new Map(remainingRows));
      }
    });
  }

  private async runWrite(writePages: () => Promise<void>): Promise<void> {
    await this.loadRows();
    await this.enqueue(async () => {
      if (this.dirtyPage) await this.writePage(this.dirtyPage, this.dirtyPage.rows);
      await writePages();
    });
  }

  private async readPages(): Promise<void> {
    const { name } = this.definition;
    while (!this.isLoaded) {
      const text = await this.services.storage
        .getItem(`${name}.${this.pageCount}`)
        .catch(createStorageErrorHandler(`Reading page ${this.pageCount} of ${name} failed`));
      if (text === null) this.isLoaded = true;
      else this.parsePage(text);
      await this.services.yieldControl();
    }
    this.notifyListeners();
  }

  private parsePage(text: string): void {
    const { version, schema } = this.definition;
    const rows = new Map<string, Value>();
    const unreadableLines: string[] = [];
    for (const line of text.split('\n').filter(Boolean)) {
      const row = parseStoredJson(line, ROW_SCHEMA);
      const { success, data } = schema.safeParse(row?.value);
      if (row?.version === version && success) rows.set(row.key, data);
      else unreadableLines.push(line);
    }
    this.setPageRows(this.addPage(unreadableLines), rows);
  }

  private addPage(unreadableLines: string[]): Page<Value> {
    const storageKey = `${this.definition.name}.${this.pageCount}`;
    this.pageCount += 1;
    return { storageKey, rows: new Map(), unreadableLines };
  }

  private async writePage(page: Page<Value>, rows: ReadonlyMap<string, Value>): Promise<void> {
    const { version } = this.definition;
    const lines = Array.from(rows, ([key, value]) => JSON.stringify({ version, key, value }));
    // An empty page keeps its line end, because AsyncStorage reads an empty value as an absent one.
    const text = `${[...page.unreadableLines, ...lines].join('\n')}\n`;
    this.dirtyPage = page;
    await this.services.storage
      .setItem(page.storageKey, text)
      .catch(createStorageErrorHandler(`Writing ${page.storageKey} failed`));
    this.dirtyPage = null;
    this.setPageRows(page, rows);
    this.notifyListeners();
  }

  private setPageRows(page: Page<Value>, rows: ReadonlyMap<string, Value>): void {
    for (const [key, value] of page.rows) {
      if (rows.get(key) !== value) this.removeFromIndexes(key, value);
    }
    for (const [key, value] of rows) {
      if (page.rows.get(key) !== value) this.addToIndexes(key, value, page);
    }
    page.rows = rows;
    if (rows.size < ROWS_PER_PAGE) this.pagesWithSpace.add(page);
    else this.pagesWithSpace.delete(page);
  }

  private addToIndexes(key: string, value: Value, page: Page<Value>): void {
    this.valuesByKey.set(key, value);
    this.pagesByKey.set(key, page);
    for (const indexKey of new Set(this.definition.getIndexKeys?.(value))) {
      appendToGroup(this.keysByIndexKey, indexKey, key);
    }
  }

  private removeFromIndexes(key: string, value: Value): void {
    this.valuesByKey.delete(key);
    this.pagesByKey.delete(key);
    for (const indexKey of this.definition.getIndexKeys?.(value) ?? []) {
      const otherKeys = this.keysByIndexKey.get(indexKey)?.filter((other) => other !== key) ?? [];
      this.keysByIndexKey.set(indexKey, otherKeys);
    }
  }

  protected override notifyListeners(): void {
    this.cachedRows = null;
    super.notifyListeners();
  }
}
