import type { TotalsByKind } from '@/workout/model/metric';
import type { PassthroughFields } from '@/workout/model/passthrough';
import { isSameTotal } from '@/workout/series/isSameTotal';
import { DURATION_TOLERANCE_MS } from '@/workout/store/interpretRecord';
import { WORKOUT_METADATA, type MetadataRule, type MetadataRules } from './metadataRules';

// Edits do not interpret passthrough fields. So each summary among them, such as an average speed,
// is stored with the duration and the total that it was true for, and is checked before a write.

export interface SummaryBasis {
  durationMs: number;
  totals: TotalsByKind;
}

/** The passthrough key of the climb that the workout's descent belongs to. */
export const DESCENT_BASIS_KEY = 'HKElevationDescended.climb';

/** Returns the value of summary `key` for a new duration and total, or null if that is unknown. */
function updateSummary(
  fields: PassthroughFields,
  key: string,
  { rateOffset }: MetadataRule,
  durationMs: number,
  total: number,
): number | null {
  const value = Number(fields[key]);
  const previousDurationMs = Number(fields[`${key}.durationMs`] ?? durationMs);
  const previousTotal = Number(fields[`${key}.total`] ?? total);
  const isSameDuration = Math.abs(durationMs - previousDurationMs) <= DURATION_TOLERANCE_MS;
  if (isSameDuration && isSameTotal(total, previousTotal)) return value;
  if (rateOffset === undefined || value < rateOffset || !total || !previousTotal) return null;
  const factor = (total / previousTotal) * (previousDurationMs / durationMs);
  return rateOffset + (value - rateOffset) * factor;
}

/** Returns `fields` with each summary made true for `basis`, or else removed. */
export function updateSummaries(
  fields: PassthroughFields,
  rules: MetadataRules,
  { durationMs, totals }: SummaryBasis,
): PassthroughFields {
  const updatedFields = { ...fields };
  for (const key of Object.keys(fields)) {
    const rule = rules[key];
    if (!rule?.totalKind) continue;
    const total = totals[rule.totalKind] ?? 0;
    const value = updateSummary(fields, key, rule, durationMs, total);
    const entries = { [key]: value, [`${key}.durationMs`]: durationMs, [`${key}.total`]: total };
    if (value !== null) Object.assign(updatedFields, entries);
    else for (const staleKey of Object.keys(entries)) delete updatedFields[staleKey];
  }
  return updatedFields;
}

export function updateWorkoutSummaries(
  fields: PassthroughFields,
  basis: SummaryBasis,
): PassthroughFields {
  const { descent, elevation = 0 } = basis.totals;
  const updatedFields = { ...updateSummaries(fields, WORKOUT_METADATA, basis) };
  if (descent === undefined) delete updatedFields[DESCENT_BASIS_KEY];
  else updatedFields[DESCENT_BASIS_KEY] = elevation;
  return updatedFields;
}
