import type { ZodType } from 'zod';

/** Returns null when `text` is absent, is not JSON, or does not match `schema`. */
export function parseStoredJson<Value>(text: string | null, schema: ZodType<Value>): Value | null {
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
