import type { TotalMetricKind, TotalsByKind } from '@/workout/model/metric';
import type { PassthroughFields } from '@/workout/model/passthrough';
import { isSameTotal } from '@/workout/series/isSameTotal';
import { DURATION_TOLERANCE_MS } from '@/workout/store/interpretRecord';
import { WORKOUT_METADATA, type MetadataRule, type MetadataRules } from './metadataRules';

// Edits do not interpret passthrough fields. So each summary among them, such as an average speed,
// is stored with the duration and the totals that it was true for, and is checked before a write.

export interface SummaryBasis {
  durationMs: number;
  totals: TotalsByKind;
}

/** The workout's descent is one of its totals, so only its basis is among the fields. */
const DESCENT_KEY = 'HKElevationDescended';
const DESCENT_TOTAL_KINDS: readonly TotalMetricKind[] = ['descent', 'elevation'];

function buildBasisFields(
  key: string,
  totalKinds: readonly TotalMetricKind[],
  { durationMs, totals }: SummaryBasis,
): PassthroughFields {
  const totalEntries = totalKinds.map((kind) => [`${key}.${kind}`, totals[kind] ?? 0]);
  return { [`${key}.durationMs`]: durationMs, ...Object.fromEntries(totalEntries) };
}

/** True when summary `key` is stored with `basis`, or with none. */
function hasBasis(
  fields: PassthroughFields,
  key: string,
  totalKinds: readonly TotalMetricKind[],
  { durationMs, totals }: SummaryBasis,
): boolean {
  const previousDurationMs = Number(fields[`${key}.durationMs`] ?? durationMs);
  const hasTotal = (kind: TotalMetricKind): boolean => {
    const total = totals[kind] ?? 0;
    return isSameTotal(total, Number(fields[`${key}.${kind}`] ?? total));
  };
  return (
    Math.abs(durationMs - previousDurationMs) <= DURATION_TOLERANCE_MS && totalKinds.every(hasTotal)
  );
}

function omitSummary(fields: PassthroughFields, key: string): PassthroughFields {
  return Object.fromEntries(Object.entries(fields).filter(([name]) => name.split('.')[0] !== key));
}

/** Returns the value of summary `key` for `basis`, or null if that is unknown. */
function updateSummary(
  fields: PassthroughFields,
  key: string,
  { totalKinds = [], rateOffset }: MetadataRule,
  basis: SummaryBasis,
): number | null {
  const value = Number(fields[key]);
  if (hasBasis(fields, key, totalKinds, basis)) return value;
  const total = basis.totals[totalKinds[0]];
  const previousTotal = Number(fields[`${key}.${totalKinds[0]}`]);
  if (rateOffset === undefined || value < rateOffset || !total || !previousTotal) return null;
  const factor = (total / previousTotal) * (Number(fields[`${key}.durationMs`]) / basis.durationMs);
  return rateOffset + (value - rateOffset) * factor;
}

/** Returns `fields` with each summary made true for `basis`, or else removed. */
export function updateSummaries(
  fields: PassthroughFields,
  rules: MetadataRules,
  basis: SummaryBasis,
): PassthroughFields {
  let updatedFields = fields;
  for (const key of Object.keys(fields)) {
    const rule = rules[key];
    if (!rule?.totalKinds) continue;
    const value = updateSummary(fields, key, rule, basis);
    updatedFields =
      value === null
        ? omitSummary(updatedFields, key)
        : { ...updatedFields, [key]: value, ...buildBasisFields(key, rule.totalKinds, basis) };
  }
  return updatedFields;
}

export function updateWorkoutSummaries(
  fields: PassthroughFields,
  basis: SummaryBasis,
): PassthroughFields {
  const updatedFields = updateSummaries(fields, WORKOUT_METADATA, basis);
  return basis.totals.descent === undefined
    ? omitSummary(updatedFields, DESCENT_KEY)
    : { ...updatedFields, ...buildBasisFields(DESCENT_KEY, DESCENT_TOTAL_KINDS, basis) };
}

/** True when no edit has changed the duration, the climb or the descent since they were read. */
export function isDescentAsStated(fields: PassthroughFields, basis: SummaryBasis): boolean {
  return hasBasis(fields, DESCENT_KEY, DESCENT_TOTAL_KINDS, basis);
}
