import { countOutcomes, type Batch } from '@/batchJob/batch';
import { isExportKind } from '@/batchJob/batchItem';
import type { QueuedItem } from '@/batchJob/batchRun';
import type { PackFailure } from '@/batchJob/export/packArchive';
import { hasErrorCode, type ItemOutcome, type ItemRemark } from '@/batchJob/itemOutcome';
import type { SaveError } from '@/saveJob/saveJob';
import type { DisplayFormat } from '@/types/settings';
import type { HealthPlatform } from '@/workout/store/healthStore';
import { formatCount, formatFileSize, formatPartNames } from '../format/textFormat';
import { STORE_TEXTS } from '../store/storeTexts';
import { BATCH_TEXTS } from './batchTexts';
import { describeProblem } from './describeProblem';

/** The items that failed, or lack a part in an export, for the same reason. */
export interface ProblemGroup {
  /** Follows the number of items: "not imported". */
  label: string;
  message: string;
  /** The first item's error, where `message` cannot name a cause. */
  unexplainedError?: SaveError;
  /** True when Retry would give the same result, as for a GPX file without a route. */
  isPermanent?: boolean;
  items: QueuedItem[];
}

function describeUnreadParts(
  { missingParts = [], remarks = [] }: Exclude<ItemOutcome, { state: 'failed' }>,
  storeName: string,
): Omit<ProblemGroup, 'items'> | null {
  if (missingParts.length === 0) return null;
  return {
    label: `without ${formatPartNames(missingParts)}`,
    message: remarks.includes('routeConsent')
      ? `${storeName} needs your permission for each route of another app. Retry asks for it.`
      : `Lapwright couldn’t read that from ${storeName}. Check its access in Settings, then retry.`,
  };
}

export function groupProblems(
  { kind, status, items, outcomes }: Batch,
  platform: HealthPlatform,
  format: DisplayFormat,
): ProblemGroup[] {
  // A stopped export makes no file that could lack anything.
  if (isExportKind(kind) && status === 'stopped') return [];
  const describeItem = ({ item, index }: QueuedItem): Omit<ProblemGroup, 'items'> | null => {
    const outcome = outcomes[index];
    if (outcome?.state === 'failed') {
      const { problem } = outcome;
      const isUnexplained =
        problem.type === 'save' && hasErrorCode(problem, ['failed', 'readBackMismatch']);
      return {
        label: `not ${BATCH_TEXTS[kind].participle}`,
        message: describeProblem(problem, platform, format, item.workout.activityType),
        unexplainedError: isUnexplained ? problem : undefined,
        isPermanent: problem.type === 'export',
      };
    }
    return outcome && isExportKind(kind)
      ? describeUnreadParts(outcome, STORE_TEXTS[platform].storeName)
      : null;
  };

  const groupsByText = new Map<string, ProblemGroup>();
  items.forEach((item, index) => {
    const texts = describeItem({ item, index });
    if (!texts) return;
    const group = groupsByText.get(texts.label + texts.message) ?? { ...texts, items: [] };
    group.items.push({ item, index });
    groupsByText.set(texts.label + texts.message, group);
  });
  return [...groupsByText.values()];
}

function describeArchive({ kind, status }: Batch): string {
  if (status === 'stopped') return 'No file was made. Your workouts are unchanged.';
  return kind === 'backup'
    ? 'Save the file somewhere other than this phone. It has your routes and notes, so keep it private. Import brings it back, on iPhone or Android.'
    : 'One ZIP file, with a file for each workout and an index. Each route shows where you started and finished.';
}

export interface PackFailureTexts {
  title: string;
  message: string;
  canRetry: boolean;
}

export function describePackFailure(
  failure: PackFailure | null,
  { kind }: Pick<Batch, 'kind'>,
  format: DisplayFormat,
): PackFailureTexts {
  if (!failure) {
    const message = 'Nothing was saved, and your workouts are unchanged.';
    return { title: `The ${kind} couldn’t be shared.`, message, canRetry: true };
  }
  if (failure.cause === 'tooLarge') {
    const message =
      'One file holds up to 4 GB. Select fewer workouts, such as one year at a time, and export those.';
    return { title: `This ${kind} is too large.`, message, canRetry: false };
  }
  return {
    title: 'Your phone is out of space.',
    message: `The ${kind} isn’t saved yet. Its file needs about ${formatFileSize(failure.sizeBytes, format)}, so free up at least that much, then retry. It waits here until you do.`,
    canRetry: true,
  };
}

/** Returns what the athlete should know about the items that succeeded. */
export function describeRemarks(
  batch: Batch,
  platform: HealthPlatform,
  format: DisplayFormat,
): string[] {
  const isExport = isExportKind(batch.kind);
  const { storeName } = STORE_TEXTS[platform];
  const outcomes = batch.outcomes.flatMap((outcome) => (outcome?.state === 'done' ? outcome : []));
  const incompleteOutcomes = outcomes.filter(
    ({ missingParts }) => !isExport && missingParts?.length,
  );
  const missingParts = new Set(incompleteOutcomes.flatMap((outcome) => outcome.missingParts ?? []));
  const remarks = outcomes.flatMap((outcome) => outcome.remarks ?? []);
  const countRemark = (remark: ItemRemark): number =>
    remarks.filter((other) => other === remark).length;

  const countedTexts: [count: number, text: string][] = [
    [
      countRemark('unverified'),
      'saved, but not checked, because some read access is off. Any original stays too',
    ],
    [countOutcomes(batch, 'unchanged'), 'nothing to change'],
    [
      incompleteOutcomes.length,
      `saved without ${formatPartNames([...missingParts])}, where ${storeName} can’t store that`,
    ],
    [countRemark('activityType'), `saved as the closest activity that ${storeName} has`],
    [countRemark('routePoints'), `route simplified to fit ${storeName}`],
    [countRemark('distanceSamples'), 'saved with the distance, but not your pace along the way'],
    [
      countRemark('restingEnergy'),
      `saved without resting energy, which ${storeName} stores only with active energy`,
    ],
    [countRemark('lapEnergy'), 'saved with the total energy, but not that of each lap'],
    [countRemark('poolLength'), 'saved without the pool length'],
    [countRemark('effortEstimate'), 'estimated effort saved as your own rating'],
    [countRemark('legs'), 'saved without the sport of each leg'],
    [countRemark('markers'), 'saved without the moments that you marked'],
    [countRemark('setExercises'), 'sets saved without their exercises'],
    [countRemark('uncopiedData'), 'the original has extra details that no copy can hold'],
  ];
  const texts = countedTexts
    .filter(([count]) => count > 0)
    .map(([count, text]) => `${formatCount(count, 'workout', format)}: ${text}.`);
  return isExport && outcomes.length > 0 ? [describeArchive(batch), ...texts] : texts;
}
