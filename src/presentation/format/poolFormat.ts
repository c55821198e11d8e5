import type { DisplayFormat, UnitSystem } from '@/types/settings';
import { formatInputDecimal } from '@/utils/numberFormat';
import type { SwimStroke } from '@/workout/model/laps';
import { getDisplayUnit, type DisplayUnit } from '@/workout/model/units';
import { getPoolUnits } from '@/workout/pool/poolUnits';
import type { Measurement } from './metricFormat';

export const STROKE_LABELS: Record<SwimStroke, string> = {
  freestyle: 'Freestyle',
  backstroke: 'Backstroke',
  breaststroke: 'Breaststroke',
  butterfly: 'Butterfly',
  mixed: 'Mixed',
  drill: 'Drill',
};

/** A swim is shown in the unit of its pool, whatever the settings say. */
export function getPoolFormat(poolLengthM: number | null, format: DisplayFormat): DisplayFormat {
  return poolLengthM ? { ...format, units: getPoolUnits(poolLengthM) } : format;
}

export function getSwimUnit(units: UnitSystem): DisplayUnit {
  return getDisplayUnit('distance', 'poolSwimming', units);
}

/** "25 yd" or "33.33 m". */
export function formatPoolLength(poolLengthM: number, format: DisplayFormat): Measurement {
  const { label, factor } = getSwimUnit(getPoolUnits(poolLengthM));
  return { value: formatInputDecimal(poolLengthM / factor, 2, format), unit: label };
}
