import { filterInBatches, findIndexInBatches } from '@/utils/batches';
import type { Task } from '@/utils/task';
import type { WorkoutContent } from '../model/workout';
import { getSamples, setSamples } from '../series/contentSeries';
import { cutDistanceAtLaps } from '../series/cutDistanceAtLaps';
import { createTotalCurve, isDivisible } from '../series/totalCurve';

/** For a store without lap distances: cuts long distance samples so that they give each lap's. */
export function* storeLapDistancesAsSamples(content: WorkoutContent): Task<WorkoutContent> {
  const measuredLaps = content.laps.filter(({ distanceM }) => distanceM !== null);
  if (measuredLaps.length === 0) return content;
  if ((yield* findIndexInBatches(getSamples(content, 'distance'), isDivisible)) === -1)
    return content;
  const curve = yield* createTotalCurve(content, 'distance');
  const samples = getSamples(yield* cutDistanceAtLaps(content, measuredLaps, curve), 'distance');
  if (samples === getSamples(content, 'distance')) return content;
  return setSamples(content, 'distance', yield* filterInBatches(samples, ({ value }) => value > 0));
}
