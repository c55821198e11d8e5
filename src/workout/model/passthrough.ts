/**
 * Store fields that the app does not model (indoor flag, weather, a set's repetitions). Only the
 * adapter that read them interprets the keys. They hold no times, because edits do not move them.
 */
export type PassthroughFields = Readonly<Record<string, string | number | boolean>>;
