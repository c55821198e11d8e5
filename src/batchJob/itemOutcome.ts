import { z } from 'zod';
import type { FieldId, FormErrorCode } from '@/editor/form/draftForm';
import type { ExportErrorCode } from '@/formats/export/trackWriter';
import { TrackFileError, type TrackFileErrorReason } from '@/formats/trackFileError';
import type { SaveError, SaveErrorCode } from '@/saveJob/saveJob';
import { createSaveError } from '@/saveJob/SaveJobError';
import { WORKOUT_PARTS } from '@/workout/model/workoutParts';
import type { StoreLoss } from '@/workout/store/storeLoss';

function createCodeSchema<Code extends string>(): z.ZodType<Code> {
  return z.custom<Code>((value) => typeof value === 'string');
}

const ITEM_PROBLEM_SCHEMA = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('save'),
    errorCode: createCodeSchema<SaveErrorCode>(),
    errorParts: z.array(z.enum([...WORKOUT_PARTS, 'workout'])).readonly(),
    errorDetails: z.string(),
  }),
  z.object({ type: z.literal('file'), reason: createCodeSchema<TrackFileErrorReason>() }),
  z.object({
    type: z.literal('invalidValue'),
    fieldId: createCodeSchema<FieldId>(),
    code: createCodeSchema<FormErrorCode>(),
  }),
  z.object({ type: z.literal('export'), errorCode: createCodeSchema<ExportErrorCode>() }),
  z.object({ type: z.literal('beforeHistory') }),
]);

/** Why an item failed. */
export type ItemProblem = z.infer<typeof ITEM_PROBLEM_SCHEMA>;

/**
 * A `StoreLoss`, or:
 * - `unverified`: the copy could not be read back in full, so its original stays.
 * - `uncopiedData`: the original has data that no copy can hold.
 * - `routeConsent`: the exported file lacks the route, which needs consent.
 */
export type ItemRemark =
  Exclude<StoreLoss['type'], 'metric'> | 'unverified' | 'uncopiedData' | 'routeConsent';

export const ITEM_OUTCOME_SCHEMA = z.discriminatedUnion('state', [
  z.object({
    state: z.enum(['done', 'unchanged']),
    /** What the store could not hold, or what an export could not read. */
    missingParts: z.array(z.enum(WORKOUT_PARTS)).optional(),
    remarks: z.array(createCodeSchema<ItemRemark>()).optional(),
  }),
  z.object({ state: z.literal('failed'), problem: ITEM_PROBLEM_SCHEMA }),
]);

export type ItemOutcome = z.infer<typeof ITEM_OUTCOME_SCHEMA>;

/** Lets a loader fail its item with any `problem`. */
export class BatchItemError extends Error {
  override readonly name = 'BatchItemError';

  constructor(readonly problem: ItemProblem) {
    super(`A batch item has a problem of type "${problem.type}"`);
  }
}

export function hasErrorCode(problem: ItemProblem, codes: readonly SaveErrorCode[]): boolean {
  return problem.type === 'save' && codes.includes(problem.errorCode);
}

export function createSaveProblem({ errorCode, errorParts, errorDetails }: SaveError): ItemProblem {
  return { type: 'save', errorCode, errorParts, errorDetails };
}

export function createItemProblem(error: unknown): ItemProblem {
  if (error instanceof BatchItemError) return error.problem;
  if (error instanceof TrackFileError) return { type: 'file', reason: error.reason };
  return createSaveProblem(createSaveError(error, 'preparing'));
}

export function createFailedOutcome(error: unknown): ItemOutcome {
  return { state: 'failed', problem: createItemProblem(error) };
}
