import { joinMeasurement, type Measurement } from './metricFormat';

export interface StatChange {
  label: string;
  before: string;
  after: string;
}

/** Returns null if both have the same text. `before` omits a unit that `after` has too. */
export function compareMeasurements(
  label: string,
  before: Measurement,
  after: Measurement,
): StatChange | null {
  const [beforeText, afterText] = [before, after].map(joinMeasurement);
  if (beforeText === afterText) return null;
  return {
    label,
    before: before.unit === after.unit ? before.value : beforeText,
    after: afterText,
  };
}
