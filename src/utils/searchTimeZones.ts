import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { COMMON_ZONE_KEYWORDS, TIME_ZONE_NAMES } from '@/constants/timeZones';
import type { Task } from './task';
import { formatUtcOffset, isKnownTimeZone } from './timeZone';

/** Each result needs its own `Intl.DateTimeFormat`, which is slow to construct on a phone. */
const MAX_RESULT_COUNT = 24;
/** "UTC+2", "gmt -3:30" and "+0545". */
const OFFSET_PATTERN = /^(?:utc|gmt)? *([-+−]) *(1[0-4]|0?\d)(?::?(00|30|45))?$/i;

/** Returns lower-case words without accents. */
function splitWords(text: string): string[] {
  const plainText = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return plainText
    .toLowerCase()
    .split(/[\s/_.-]+/)
    .filter(Boolean);
}

function isZoneMatch(zoneName: string, queryWords: readonly string[]): boolean {
  const words = splitWords(`${zoneName} ${COMMON_ZONE_KEYWORDS[zoneName] ?? ''}`);
  return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
}

function parseFixedOffset(text: string): string | null {
  const [, sign, hours, minutes = 0] = OFFSET_PATTERN.exec(text.trim()) ?? [];
  if (!sign) return null;
  const offsetMs = (Number(hours) * minutesInHour + Number(minutes)) * millisecondsInMinute;
  return formatUtcOffset(sign === '+' ? offsetMs : -offsetMs);
}

/** Returns matching zones that this device knows: `preferredZones`, common ones, then the rest. */
export function* searchTimeZones(
  searchText: string,
  preferredZones: readonly string[],
): Task<string[]> {
  const fixedOffset = parseFixedOffset(searchText);
  if (fixedOffset) return [fixedOffset];
  const queryWords = splitWords(searchText);
  const candidates = new Set([
    ...preferredZones,
    ...Object.keys(COMMON_ZONE_KEYWORDS),
    ...(queryWords.length > 0 ? TIME_ZONE_NAMES : []),
  ]);
  const results: string[] = [];
  for (const zoneName of candidates) {
    if (isZoneMatch(zoneName, queryWords) && isKnownTimeZone(zoneName)) results.push(zoneName);
    if (results.length === MAX_RESULT_COUNT) break;
    yield;
  }
  return results;
}
