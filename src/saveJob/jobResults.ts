import type {
  JobOutline,
  KeptReason,
  SaveError,
  SaveFailure,
  SaveResult,
  SaveStep,
} from './saveJob';
import { createSaveError, getSaveErrorCode, SaveJobError } from './SaveJobError';
import type { Settlement } from './settleJob';

/** Returns the error of the first original whose delete is still pending. */
export function findDeleteError(keptReasons: readonly (KeptReason | null)[]): SaveError | null {
  return keptReasons.find((kept) => kept !== null && 'errorCode' in kept) ?? null;
}

function getOutline({ jobId, steps, originals, startTimesMs }: JobOutline): JobOutline {
  return { jobId, steps, originals, startTimesMs };
}

export function createFailure(job: JobOutline, failedStep: SaveStep, error: unknown): SaveFailure {
  // The job has read the originals by now, so a workout that the store lacks is the copy.
  const isCopyMissing = failedStep !== 'preparing' && getSaveErrorCode(error) === 'notFound';
  return {
    ...getOutline(job),
    ...createSaveError(isCopyMissing ? createCopyMissingError(job) : error, failedStep),
    state: 'rolledBack',
    failedStep,
    routePointCount: 0,
    isCleanupPending: false,
    needsRestore: false,
  };
}

function createCopyMissingError({ jobId }: JobOutline): SaveJobError {
  return new SaveJobError('copyMissing', `An output of job ${jobId} is missing or incomplete`);
}

/** Returns the result of a job after `settlement`. `previous` is its last result, if it has one. */
export function applySettlement(
  previous: JobOutline | SaveResult,
  settlement: Settlement,
): SaveResult {
  const outline = getOutline(previous);
  const result = 'state' in previous ? previous : null;

  if (settlement.outcome === 'saved') {
    const { isVerified, savedSummaries, keptReasons } = settlement;
    const keptOriginals = keptReasons.flatMap((kept, index) =>
      kept ? [{ ...kept, record: outline.originals[index] }] : [],
    );
    const state = keptOriginals.length > 0 ? 'doneOriginalKept' : 'done';
    return { ...outline, state, isVerified, savedSummaries, keptOriginals };
  }

  if (settlement.outcome === 'blocked') {
    if (result?.state === 'doneOriginalKept') return { ...result };
    if (result?.state !== 'rolledBack') {
      return { ...outline, ...createSaveError(settlement.error, 'verifying'), state: 'pending' };
    }
    // A copy also looks missing when access is lost, which the rollback has now found out.
    const isCauseUnknown = result.errorCode === 'copyMissing';
    const cause = isCauseUnknown && createSaveError(settlement.error, result.failedStep);
    return { ...result, ...cause, isCleanupPending: true };
  }

  const failure =
    result?.state === 'rolledBack'
      ? result
      : createFailure(outline, 'verifying', createCopyMissingError(outline));
  const needsRestore = settlement.outcome === 'needsRestore';
  return { ...failure, isCleanupPending: false, needsRestore };
}
