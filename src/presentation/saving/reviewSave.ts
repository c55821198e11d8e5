import { findOverlappingWorkout } from '@/saveJob/findOverlappingWorkout';
import { createOwnSummary } from '@/saveJob/ownWorkouts';
import type { WorkoutChanges } from '@/saveJob/saveJob';
import type { DisplayFormat } from '@/types/settings';
import type { YieldControl } from '@/types/time';
import { runTask, type Task } from '@/utils/task';
import { getOutsideDataMs } from '@/workout/edits/outsideData';
import type { WorkoutContent, WorkoutRecord, WorkoutSummary } from '@/workout/model/workout';
import type { HealthStore, StoreCapabilities } from '@/workout/store/healthStore';
import { interpretMetrics } from '@/workout/store/interpretRecord';
import { listUnstorableZeros } from '@/workout/store/metricAvailability';
import { normalizeForStore, normalizeTimeZone } from '@/workout/store/normalizeForStore';
import type { NormalizedWorkout } from '@/workout/store/storeLoss';
import { describeOutsideData } from '../editor/editorTexts';
import { formatPartNames } from '../format/textFormat';
import { describeLosses, isOriginalAffected } from '../store/describeLosses';
import { STORE_TEXTS } from '../store/storeTexts';
import { describeCopyGaps, listUncopiedNames } from './copyGaps';
import { diffDraft } from './diffDraft';
import type { DraftDiff } from './diffRecording';

/** All that the save sheet shows. Its `outputs` are normalized. */
export interface SaveReview extends WorkoutChanges {
  outputSummaries: readonly WorkoutSummary[];
  /** Null unless one workout replaces one original. */
  diff: DraftDiff | null;
  warnings: readonly string[];
  /** True when an original has data that the outputs lack through no choice of the athlete. */
  isCopyIncomplete: boolean;
  /** A stored workout that an output overlaps, and that no original overlapped. */
  overlappingSummary: WorkoutSummary | null;
}

/** Names what the store drops of `requested` without a `StoreLoss`. */
function describeOmissions(requested: WorkoutContent, capabilities: StoreCapabilities): string[] {
  const { storeName } = STORE_TEXTS[capabilities.platform];
  const outsideText = describeOutsideData(requested);
  const zeroKinds = listUnstorableZeros(requested, capabilities);
  return [
    outsideText !== null && `${outsideText} The copy leaves it out.`,
    zeroKinds.length > 0 &&
      `${storeName} can’t store 0 for ${formatPartNames(zeroKinds)}, so that stays empty.`,
  ].filter((text) => text !== false);
}

function* diffWithOriginal(
  { content }: WorkoutRecord,
  output: WorkoutContent,
  capabilities: StoreCapabilities,
  format: DisplayFormat,
): Task<DraftDiff> {
  // The same zone and laps in the store's notation are not a change.
  const timeZone = normalizeTimeZone(content, capabilities);
  const { laps } = (yield* capabilities.normalizeFields(content)).content;
  return yield* diffDraft({ ...content, timeZone, laps }, yield* interpretMetrics(output), format);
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

  return {
    outputs,
    originals,
    outputSummaries: outputs.map((output, index) =>
      createOwnSummary(store, output, { id: `output-${index}`, saveId: null }),
    ),
    diff: isPatch
      ? await runTask(
          diffWithOriginal(originals[0], outputs[0], store.capabilities, format),
          yieldControl,
        )
      : null,
    warnings: [
      ...changes.outputs.flatMap((output) => describeOmissions(output, store.capabilities)),
      ...describeLosses(losses, storeName, format),
      ...describeCopyGaps(store, changes),
    ],
    isCopyIncomplete:
      listUncopiedNames(changes).length > 0 ||
      changes.outputs.some((output) => getOutsideDataMs(output) > 0) ||
      originals.some((original) => losses.some((loss) => isOriginalAffected(original, loss))),
    // A store that cannot be listed must not block the save, which reports its own errors.
    overlappingSummary: await findOverlappingWorkout(store, changes).catch(() => null),
  };
}

export function needsConfirmation({
  originals,
  warnings,
  overlappingSummary,
}: SaveReview): boolean {
  return originals.length > 0 || warnings.length > 0 || overlappingSummary !== null;
}
