import type { DraftCommand } from '@/editor/commands/command';
import type { DraftWorkout } from '@/editor/draft/draft';
import { canCombine, canEditLaps, canEditLengths } from '@/presentation/repair/toolAvailability';
import { completeTask } from '@/utils/task';
import { COMBINE_SIDES, listSelectableParts } from '@/workout/edits/combine/combineSources';
import { listMarkOffsets } from '@/workout/edits/lapMarks';
import type { LengthEdit } from '@/workout/edits/lengths/lengthEdit';
import type { LapRule } from '@/workout/edits/relapWorkout';
import { setTotal } from '@/workout/edits/setTotal';
import { shiftWorkout } from '@/workout/edits/shiftWorkout';
import { isPoolLength } from '@/workout/model/laps';
import type { WorkoutContent } from '@/workout/model/workout';
import { listLengthsBySet } from '@/workout/pool/poolLengths';
import type { RandomSource } from '@dev/sampleData/random';
import { convertToTrack } from '../builders/sourceWorkouts';
import { buildRecord } from '../builders/workouts';
import { pickItem } from './pickItem';

/** What other kinds of source keep of a recording. */
const RECORDING_FILTERS: ((content: WorkoutContent) => WorkoutContent)[] = [
  (content) => content,
  (content) => ({ ...content, series: {}, laps: [] }),
  (content) => ({ ...content, route: [] }),
  (content) => ({ ...content, route: content.route.filter((_, index) => index % 80 < 50) }),
];

/** Returns the draft as another device recorded it, on a clock that is up to 2 minutes off. */
function createSecondRecording(content: WorkoutContent, getRandom: RandomSource) {
  const shifted = completeTask(shiftWorkout(content, Math.round(getRandom(-120, 120)) * 1000));
  const { distance } = content.totals;
  const measured = distance
    ? completeTask(setTotal(shifted, 'distance', distance * getRandom(0.97, 1.03)))
    : shifted;
  return pickItem(RECORDING_FILTERS, getRandom)(measured);
}

export function createCombineCommand(
  draft: DraftWorkout,
  getRandom: RandomSource,
): DraftCommand | null {
  if (!canCombine(draft)) return null;
  const { content: base } = draft;
  const other = createSecondRecording(base, getRandom);
  const parts = listSelectableParts({ base, other });
  return {
    type: 'combine',
    ...pickItem([{ record: buildRecord(other) }, { track: convertToTrack(other) }], getRandom),
    activityType: base.activityType,
    offsetMs: base.startMs - other.startMs + Math.round(getRandom(-20, 20)) * 1000,
    sources: Object.fromEntries(parts.map((part) => [part, pickItem(COMBINE_SIDES, getRandom)])),
  };
}

export function createLapsCommand(
  draft: DraftWorkout,
  getRandom: RandomSource,
): DraftCommand | null {
  if (!canEditLaps(draft)) return null;
  const { content } = draft;
  const elapsedMs = content.endMs - content.startMs;
  const offsetsMs = listMarkOffsets(content)
    .filter(() => getRandom(0, 1) < 0.7)

    .concat(Math.round(getRandom(0, elapsedMs)))
    .sort((first, second) => first - second);
  const rules: LapRule[] = [
    { by: 'marks', offsetsMs },
    { by: 'distance', intervalM: Math.round(getRandom(2, 10)) * 100 },
    { by: 'time', intervalMs: Math.round(getRandom(1, 5)) * 60_000 },
  ];
  return { type: 'laps', elapsedMs, rule: pickItem(rules, getRandom) };
}

export function createLengthsCommand(
  draft: DraftWorkout,
  getRandom: RandomSource,
): DraftCommand | null {
  const { laps, startMs, endMs } = draft.content;
  const lengthCount = laps.filter(isPoolLength).length;
  if (!canEditLengths(draft) || lengthCount < 3) return null;
  const [firstSet] = completeTask(listLengthsBySet(draft.content));
  const index = Math.floor(getRandom(0, lengthCount));
  const edits: LengthEdit[] = [
    { action: 'split', index, partCount: 2 },
    { action: firstSet.length > 1 ? 'merge' : 'rest', index: 0 },
    { action: 'rest', index },
    { action: 'stroke', index, stroke: 'butterfly', lengthCount: 1 },
  ];
  return {
    type: 'lengths',
    elapsedMs: endMs - startMs,
    poolLengthM: pickItem([null, null, 50, 22.86], getRandom),
    edits: [pickItem(edits, getRandom)],
  };
}
