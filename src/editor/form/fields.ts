import type { UnitSystem } from '@/types/settings';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { ActivityType } from '@/workout/model/activity';
import type { SampledMetricKind, SeriesMetricKind } from '@/workout/model/metric';
import { METRIC_DEFINITIONS, SAMPLED_METRIC_KINDS } from '@/workout/model/metrics';
import { getDisplayUnit, getPaceUnit, type PaceUnit } from '@/workout/model/units';
import { isSeriesKind } from '@/workout/model/workoutParts';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { isKindEditable } from '@/workout/store/metricAvailability';
import type { EditorField } from '../commands/command';
import type { FieldId, FieldValues, StatFieldId, StatName } from './draftForm';

export const STAT_NAMES: readonly StatName[] = ['avg', 'max'];

export function getStatFieldIds(kind: SeriesMetricKind): StatFieldId[] {
  return STAT_NAMES.map((statName) => `${kind}.${statName}` as const);
}

export const MAIN_FIELD_IDS: readonly FieldId[] = [
  'duration',
  'distance',
  'pace',
  'energy',
  'elevation',
];

/** The metrics that are listed below the main fields. */
export const SECONDARY_KINDS = SAMPLED_METRIC_KINDS.filter(
  (kind) =>
    !MAIN_FIELD_IDS.some((fieldId) => fieldId === kind) && !METRIC_DEFINITIONS[kind].isCarried,
);

/** In screen order. */
export const FIELD_IDS: readonly FieldId[] = [
  ...MAIN_FIELD_IDS,
  ...SECONDARY_KINDS.flatMap<FieldId>((kind) =>
    isSeriesKind(kind) ? getStatFieldIds(kind) : kind,
  ),
];

export function getFieldKind(fieldId: Exclude<FieldId, 'duration'>): SampledMetricKind {
  return fieldId === 'pace' ? 'speed' : (fieldId.split('.')[0] as SampledMetricKind);
}

/** Returns null unless the field takes a time per distance. */
export function getFieldPaceUnit(
  fieldId: FieldId,
  activityType: ActivityType,
  units: UnitSystem,
): PaceUnit | null {
  return fieldId === 'pace' ? getPaceUnit(activityType, units) : null;
}

export function getFieldUnitLabel(
  fieldId: FieldId,
  activityType: ActivityType,
  units: UnitSystem,
): string {
  if (fieldId === 'duration') return '';
  const paceUnit = getFieldPaceUnit(fieldId, activityType, units);
  return (paceUnit ?? getDisplayUnit(getFieldKind(fieldId), activityType, units)).label;
}

export function isFieldVisible(
  fieldId: FieldId,
  { distance }: Pick<FieldValues, 'distance'>,
  activityType: ActivityType,
  capabilities: StoreCapabilities,
): boolean {
  if (fieldId === 'duration') return true;
  if (fieldId !== 'pace') return isKindEditable(getFieldKind(fieldId), activityType, capabilities);
  return Boolean(distance) && ACTIVITY_DEFINITIONS[activityType].paceStyle !== 'none';
}

/** Returns the fields that set the duration. With a distance, a pace or an average speed does. */
export function getDurationFieldIds({ distance }: Pick<FieldValues, 'distance'>): FieldId[] {
  return distance ? ['duration', 'pace', 'speed.avg'] : ['duration'];
}

/** Returns the field of the command history that `fieldId` belongs to. */
export function getEditorField(fieldId: FieldId): EditorField {
  return fieldId === 'duration' || fieldId === 'pace' ? 'duration' : getFieldKind(fieldId);
}
