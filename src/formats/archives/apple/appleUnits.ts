import { secondsInHour } from 'date-fns/constants';
import { METERS_PER_MILE, METERS_PER_YARD } from '@/workout/model/units';
import { parseXmlNumber } from '../../xml/xmlValues';

const FREEZING_POINT_DEG_F = 32;

/** Each has the units of one dimension, with their sizes. "Cal" is a kilocalorie. */
const DIMENSIONS: readonly ReadonlyMap<string, number>[] = [
  {
    cm: 0.01,
    m: 1,
    km: 1000,
    in: METERS_PER_YARD / 36,
    ft: METERS_PER_YARD / 3,
    yd: METERS_PER_YARD,
    mi: METERS_PER_MILE,
  },
  { cal: 0.001, kcal: 1, Cal: 1, kJ: 1 / 4.184 },
  { ms: 1, s: 1000, min: 60_000, hr: 3_600_000 },
  { 'm/s': 1, 'km/hr': 1000 / secondsInHour, 'mi/hr': METERS_PER_MILE / secondsInHour },
  // The document type makes a record's unit optional, and only these rates are clear without one.
  { '1/min': 1, '': 1, 'count/min': 1, 'count/s': 60 },
  { count: 1 },
  { W: 1, kW: 1000 },
  { '°C': 1, degC: 1, degF: 5 / 9 },
  { score: 1, appleEffortScore: 1 },
].map((sizes) => new Map(Object.entries(sizes)));

/** Returns NaN if `valueText` is no number, or `unit` is not of the dimension of `targetUnit`. */
export function convertQuantity(valueText: string, unit: string, targetUnit: string): number {
  const sizes = DIMENSIONS.find((dimension) => dimension.has(targetUnit));
  if (!sizes || valueText === '') return NaN;
  const value = parseXmlNumber(valueText) - (unit === 'degF' ? FREEZING_POINT_DEG_F : 0);
  return (value * (sizes.get(unit) ?? NaN)) / (sizes.get(targetUnit) ?? NaN);
}
