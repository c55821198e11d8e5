import { useSyncExternalStore } from 'react';
import type { StoredTable } from '@/utils/StoredTable';

export function useTableRows<Value>(table: StoredTable<Value>): ReadonlyMap<string, Value> {
  return useSyncExternalStore(table.subscribe, table.getRows);
}

/** Renders again only when the row of `key` changes. */
export function useTableValue<Value>(
  table: StoredTable<Value>,
  key: string | null,
): Value | undefined {
  return useSyncExternalStore(table.subscribe, () => (key ? table.getValue(key) : undefined));
}
