import { findOverlappingWorkout } from '@/saveJob/findOverlappingWorkout';
import { createOwnSummary } from '@/saveJob/ownWorkouts';
import type { WorkoutChanges } from '@/saveJob/saveJob';
import type { DisplayFormat } from '@/types/settings';
import type { YieldControl } from '@/types/time';
import { runTask } from '@/utils/task';
import type { WorkoutRecord, WorkoutSummary } from '@/workout/model/workout';
import type { HealthStore } from '@/workout/store/healthStore';
import { normalizeForStore, normalizeTimeZone } from '@/workout/store/normalizeForStore';
import type { NormalizedWorkout } from '@/workout/store/storeLoss';
import { describeLosses, isOriginalAffected } from '../store/describeLosses';
import { STORE_TEXTS } from '../store/storeTexts';
import { describeCopyGaps, listUncopiedNames } from './copyGaps';
import { diffDraft, type DraftDiff } from './diffDraft';

/** All that the save sheet shows. Its `outputs` are normalized. */
export interface SaveReview extends WorkoutChanges {
  outputSummaries: readonly WorkoutSummary[];
  /** Null unless one workout replaces one original. */
  diff: DraftDiff | null;
  warnings: readonly string[];
  /** True when an original has data that the outputs lack through no choice of the athlete. */
  isCopyIncomplete: boolean;
  /** Only a new workout is checked for an overlap. */
  overlappingSummary: WorkoutSummary | null;
}

export async function reviewSave(
  store: HealthStore,
  changes: WorkoutChanges,
  format: DisplayFormat,
  yieldControl: YieldControl,
): Promise<SaveReview> {
  const { originals } = changes;
  const normalizedWorkouts: NormalizedWorkout[] = [];
  for (const output of changes.outputs) {
    normalizedWorkouts.push(
      await runTask(normalizeForStore(output, store.capabilities), yieldControl),
    );
  }
  const outputs = normalizedWorkouts.map((workout) => workout.content);
  const losses = normalizedWorkouts.flatMap((workout) => workout.losses);
  const { storeName } = STORE_TEXTS[store.capabilities.platform];
  const isPatch = outputs.length === 1 && originals.length === 1;
  const isNew = outputs.length === 1 && originals.length === 0;
  const diffWithOriginal = ({ content }: WorkoutRecord): Promise<DraftDiff> => {
    // The same zone in the store's notation is not a change.
    const timeZone = normalizeTimeZone(content, store.capabilities);
    return runTask(diffDraft({ ...content, timeZone }, outputs[0], format), yieldControl);
  };

  return {
    outputs,
    originals,
    outputSummaries: outputs.map((output, index) =>
      createOwnSummary(store, output, { id: `output-${index}`, saveId: null }),
    ),
    diff: isPatch ? await diffWithOriginal(originals[0]) : null,
    warnings: [...describeLosses(losses, storeName, format), ...describeCopyGaps(store, changes)],
    isCopyIncomplete:
      listUncopiedNames(changes).length > 0 ||
      originals.some((original) => losses.some((loss) => isOriginalAffected(original, loss))),
    // A store that cannot be listed must not block the save, which reports its own errors.
    overlappingSummary: isNew
      ? await findOverlappingWorkout(store, outputs[0]).catch(() => null)
      : null,
  };
}

export function needsConfirmation({
  originals,
  warnings,
  overlappingSummary,
}: SaveReview): boolean {
  return originals.length > 0 || warnings.length > 0 || overlappingSummary !== null;
}
