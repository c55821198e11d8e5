import type { RepairTool } from '@/editor/commands/command';
import type { DraftWorkout } from '@/editor/draft/draft';
import { hasDetailedDistance } from '@/workout/detectors/motionSlices';
import { getActiveMs } from '@/workout/model/timeline';
import { MIN_PART_SEC } from './cutPoints';

/** Returns why `tool` cannot apply to the draft, in the athlete's words, or null if it can. */
export function getUnavailableReason(
  tool: RepairTool,
  { content, originals, secondPart }: DraftWorkout,
): string | null {
  const { route, series, totals } = content;
  const isTooShort = getActiveMs(content) <= 2 * MIN_PART_SEC * 1000;
  const isEmpty = route.length === 0 && Object.keys({ ...series, ...totals }).length === 0;
  switch (tool) {
    case 'trim':
      if (isEmpty) {
        return 'This workout has nothing recorded yet. Change its start or duration instead.';
      }
      return isTooShort ? 'This workout is too short to trim.' : null;
    case 'split':
      if (secondPart) return 'This workout is already split. Save it, then split a part again.';
      if (isEmpty && originals.length === 0) return 'This workout has nothing to split yet.';
      return isTooShort ? 'This workout is too short to split.' : null;
    case 'join':
      return secondPart ? 'This workout is split in two. Save it, then join a part.' : null;
    case 'cleanUp': {
      const hasSensor = Boolean(series.heartRate ?? series.power);
      return route.length > 0 || hasSensor || hasDetailedDistance(content)
        ? null
        : 'Clean up checks a recorded route, heart rate or power, and this workout has none.';
    }
  }
}
