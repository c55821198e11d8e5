import { isDeepStrictEqual } from 'node:util';
import type { KeptReason, RecoveredJob, SaveResult } from '@/saveJob/saveJob';
import type { WorkoutContent } from '@/workout/model/workout';
import { readStoreState } from '../builders/saveJobs';
import { runProcess, type JobSetup } from './interruptedJob';

type StoreState = Awaited<ReturnType<typeof readStoreState>>;

/** The store before the job, and after the job without an interruption. */
export interface Baseline {
  untouched: StoreState;
  complete: StoreState;
}

/** What a result or a recovery tells the athlete about the store. */
type Claim = 'saved' | 'unchanged' | 'bothKept' | 'copyKept' | 'originalKept' | 'needsRestore';

function getSavedClaim(keptReasons: readonly KeptReason[]): Claim {
  const reasons = keptReasons.map(({ reason }) => reason);
  if (reasons.includes('unverified')) return 'bothKept';
  return reasons.every((reason) => reason === 'otherApp') ? 'saved' : 'copyKept';
}

export function getResultClaim(result: SaveResult): Claim {
  if (result.state === 'pending') return 'bothKept';
  if (result.state !== 'rolledBack') return getSavedClaim(result.keptOriginals);
  if (result.needsRestore) return 'needsRestore';
  return result.isCleanupPending ? 'originalKept' : 'unchanged';
}

export function getRecoveryClaim({ outcome, keptReasons }: RecoveredJob): Claim {
  if (outcome === 'saved') return getSavedClaim(keptReasons);
  return outcome === 'undone' ? 'unchanged' : outcome;
}

function subtractContents(contents: WorkoutContent[], excluded: WorkoutContent[]) {
  return contents.filter((content) => !excluded.some((other) => isDeepStrictEqual(content, other)));
}

/** Returns the workouts that the job replaces, and those that take their place. */
export function listVersions({ untouched, complete }: Baseline) {
  const written = subtractContents(complete.contents, untouched.contents);
  return written.length > 0
    ? { originals: untouched.contents, copies: written }
    : {
        originals: subtractContents(untouched.contents, complete.contents),
        copies: complete.contents,
      };
}

/** `deleted` holds the workout that the athlete has deleted, if any. No claim covers that. */
export function isClaimTrue(
  claim: Claim,
  { contents, objectCount }: StoreState,
  baseline: Baseline,
  { deleted, mayLeaveOrphans }: { deleted: WorkoutContent[]; mayLeaveOrphans: boolean },
): boolean {
  const { originals, copies } = listVersions(baseline);
  const hasAll = (expected: WorkoutContent[]) =>
    subtractContents(expected, [...contents, ...deleted]).length === 0;
  const isState = (expected: StoreState) =>
    isDeepStrictEqual(
      subtractContents(contents, deleted),
      subtractContents(expected.contents, deleted),
    ) &&
    (mayLeaveOrphans || objectCount === expected.objectCount);
  const checks: Record<Claim, () => boolean> = {
    saved: () => isState(baseline.complete),
    unchanged: () => isState(baseline.untouched),
    bothKept: () => hasAll(originals) && hasAll(copies),
    copyKept: () => hasAll(copies),
    originalKept: () => hasAll(originals),
    needsRestore: () => !hasWholeVersion(contents, baseline),
  };
  return checks[claim]();
}

export function hasWholeVersion(contents: WorkoutContent[], baseline: Baseline): boolean {
  return Object.values(listVersions(baseline)).some(
    (version) => version.length > 0 && subtractContents(version, contents).length === 0,
  );
}

/** Restores the newest restore point, and resolves whether that brings back a whole version. */
export async function canRestoreVersion(setup: JobSetup, baseline: Baseline): Promise<boolean> {
  await runProcess(setup, async (runner) => {
    const [restorePoint] = await runner.listRestorePoints();
    if (restorePoint) await runner.startJob({ action: 'restore', jobId: restorePoint.jobId });
  });
  return hasWholeVersion((await readStoreState(setup.harness)).contents, baseline);
}
