import type { ItemProblem } from '@/batchJob/itemOutcome';
import type { ExportErrorCode } from '@/formats/export/trackWriter';
import { TrackFileError } from '@/formats/trackFileError';
import type { SaveError } from '@/saveJob/saveJob';
import type { DisplayFormat } from '@/types/settings';
import type { ActivityType } from '@/workout/model/activity';
import type { HealthPlatform } from '@/workout/store/healthStore';
import { describeFormError } from '../editor/formErrorTexts';
import { describeTrackFileError } from '../files/trackFileTexts';
import { describeSaveError } from '../saving/describeFailure';
import { describeStoreError, STORE_TEXTS } from '../store/storeTexts';

const EXPORT_ERROR_TEXTS: Record<ExportErrorCode, string> = {
  noRoute: 'GPX needs a route. FIT and TCX don’t.',
  noTimes: 'This format needs a workout with times.',
  dateTooEarly: 'FIT can’t hold a date before July 1998. TCX can.',
  tooLarge: 'As GPX or TCX, it would be too large to import again. Export it as FIT.',
};

/** Replaces the sentences that ask for something which a batch does by itself. */
function describeStoreProblem(error: SaveError, platform: HealthPlatform): string {
  const { storeName } = STORE_TEXTS[platform];
  switch (error.errorCode) {
    case 'quotaExceeded':
      return `${storeName} limits how much an app can do at a time. Lapwright tries again by itself every few minutes.`;
    case 'locked':
      return `${storeName} is closed while your phone is locked. Lapwright carries on once it’s unlocked.`;
    case 'storageFailed':
      return 'Lapwright can’t write to your phone’s storage, which may be full. Free up some space, then come back.';
    case 'consentRequired':
      return `${storeName} needs your permission for each route. Retry asks for it.`;
    case 'routeTooLarge':
      return describeStoreError(error.errorCode, platform);
    default:
      return describeSaveError(error, platform);
  }
}

/** Returns why an item failed, or why a batch waits. `activityType` selects the units. */
export function describeProblem(
  problem: ItemProblem,
  platform: HealthPlatform,
  format: DisplayFormat,
  activityType: ActivityType = 'other',
): string {
  switch (problem.type) {
    case 'save':
      return describeStoreProblem(problem, platform);
    case 'file':
      return `The file couldn’t be read. ${describeTrackFileError(new TrackFileError(problem.reason)).message}`;
    case 'invalidValue':
      return describeFormError(problem.code, problem.fieldId, activityType, format);
    case 'export':
      return EXPORT_ERROR_TEXTS[problem.errorCode];
    case 'beforeHistory':
      return `Without access to past data in ${STORE_TEXTS[platform].storeName}, Lapwright can’t save workouts that are over 30 days old.`;
  }
}
