import { sumBy } from '@/utils/collections';
import type { Task } from '@/utils/task';
import { getDurationMs } from '@/utils/timeRanges';
import { listLongGaps } from '@/workout/route/longGaps';
import type { ImportedTrack } from './track';

/** Returns the time of the long gaps in the route of `track` that counts as active. */
export function* sumLongGapsMs(
  track: Pick<ImportedTrack, 'route' | 'pauses' | 'timing'>,
): Task<number> {
  return track.timing === 'absent' ? 0 : sumBy(yield* listLongGaps(track), getDurationMs);
}
