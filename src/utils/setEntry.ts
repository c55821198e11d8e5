/** Returns a copy of `entries` with `key` set to `value`, or without `key` if `value` is nullish. */
export function setEntry<Entries extends object, Key extends keyof Entries>(
  entries: Entries,
  key: Key,
  value: Entries[Key] | null,
): Entries {
  const copy = { ...entries };
  if (value === null || value === undefined) delete copy[key];
  else copy[key] = value;
  return copy;
}
