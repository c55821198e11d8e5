/**
 * Store fields that the app does not model (indoor flag, weather, a set's repetitions). Only the
 * adapter that read them interprets the keys. They hold no times, because edits do not move them.
 */
export type PassthroughFields = Readonly<Record<string, string | number | boolean>>;

/** Returns `item` with `fields` as its `passthrough`, which is absent rather than empty. */
export function addPassthrough<Item extends object>(
  item: Item,
  fields: PassthroughFields = {},
): Item & { passthrough?: PassthroughFields } {
  return Object.keys(fields).length > 0 ? { ...item, passthrough: fields } : item;
}
