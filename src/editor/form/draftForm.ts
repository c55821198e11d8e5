import type { DisplayFormat } from '@/types/settings';
import type { InputErrorCode } from '@/utils/inputParsing';
import type { SeriesMetricKind, SeriesStats, TotalMetricKind } from '@/workout/model/metric';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import type { DraftHistory } from '../history/draftHistory';

export type StatName = keyof SeriesStats;

export type StatFieldId = `${SeriesMetricKind}.${StatName}`;

/** A field that takes typed text. */
export type FieldId = 'duration' | 'pace' | TotalMetricKind | StatFieldId;

/** In stored units. `duration` is active seconds, and `pace` is a speed in meters per second. */
export type FieldValues = Record<FieldId, number | null>;

export type FieldTexts = Partial<Record<FieldId, string>>;

export type FormErrorCode =
  | InputErrorCode
  | 'notWholeNumber'
  | 'notPace'
  | 'outOfRange'
  | 'pushedAboveRange'
  | 'pushedBelowRange'
  | 'noDuration'
  | 'zeroSpeed'
  | 'tooShort'
  | 'tooLong'
  | 'endBeforeStart'
  | 'endInFuture'
  | 'overlapsSecondPart'
  | 'tooFast'
  | 'tooManySteps'
  | 'emptyRecording'
  | 'unscalableRecording'
  | 'maxWithoutAvg'
  | 'avgAboveMax'
  | 'maxTooHigh';

export type FormErrors = Partial<Record<FieldId | 'end', FormErrorCode>>;

export interface DraftForm {
  history: DraftHistory;
  /** Raw text that has not been applied to the draft. */
  pendingTexts: FieldTexts;
  /** A picked end that is not valid yet, because the date and the time are picked separately. */
  pendingEndMs: number | null;
  /** Text that is shown as it was typed for as long as its field has this value. */
  appliedTexts: Partial<Record<FieldId, { text: string; value: number | null }>>;
}

export interface FormContext {
  capabilities: StoreCapabilities;
  format: DisplayFormat;
  getNowMs: () => number;
}
