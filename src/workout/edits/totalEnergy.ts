import type { TimeRange } from '@/types/time';
import { mergeSorted } from '@/utils/mergeSorted';
import type { Task } from '@/utils/task';
import { compareRanges, mergeRanges, subtractRanges } from '@/utils/timeRanges';
import type { WorkoutContent } from '../model/workout';
import { listAmounts } from '../series/amountPatches';
import { setSamples } from '../series/contentSeries';
import { setTotal } from './setTotal';

// Health Connect can hold energy as total calories alone, which include the resting energy.

/** True when each of `sources` that has energy has it only as total calories. */
export function hasOnlyTotalEnergy(sources: readonly WorkoutContent[]): boolean {
  const withEnergy = sources.filter(({ totals }) => totals.energy !== undefined);
  return withEnergy.length > 0 && withEnergy.every(({ passthrough }) => passthrough.isTotalEnergy);
}

/** Total calories in `range` count as active. A resting energy of 0 there keeps their total. */
export function* addZeroRestingEnergy(
  content: WorkoutContent,
  range: TimeRange,
): Task<WorkoutContent> {
  const samples = listAmounts(content, 'restingEnergy');
  const zeros = subtractRanges(range, mergeRanges(samples)).map((gap) => ({ ...gap, value: 0 }));
  const totals = { restingEnergy: 0, ...content.totals };
  return setSamples(
    { ...content, totals },
    'restingEnergy',
    yield* mergeSorted(samples, zeros, compareRanges),
  );
}

/** Makes the total calories of `part` active energy, if `otherPart` has that. */
export function* convertTotalEnergy(
  part: WorkoutContent,
  otherPart: WorkoutContent,
): Task<WorkoutContent> {
  const isMixed = hasOnlyTotalEnergy([part]) && !hasOnlyTotalEnergy([part, otherPart]);
  return isMixed ? yield* addZeroRestingEnergy(part, part) : part;
}

/** Makes the active and the resting energy of `content` its total calories. */
export function* includeRestingEnergy(content: WorkoutContent): Task<WorkoutContent> {
  const { energy, restingEnergy } = content.totals;
  if (!energy || restingEnergy === undefined) return content;
  return yield* setTotal(
    yield* setTotal(content, 'restingEnergy', null),
    'energy',
    energy + restingEnergy,
  );
}
