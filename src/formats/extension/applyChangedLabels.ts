import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { ActivityFamily, ActivityType } from '@/workout/model/activity';
import { cleanTitle } from '@/workout/model/workoutTexts';
import { findActivityType } from '../activityNames';
import { selectLabels } from '../normalize/selectLabels';
import type { RawTrack } from '../rawTrack';
import type { ImportedTrack } from '../track';
import { removeIllegalCharacters } from '../xml/xmlWriting';

/** Another app that renames or retypes an export changes only the format's own fields. */
export function applyChangedLabels(restored: ImportedTrack, rawTrack: RawTrack): ImportedTrack {
  const hasRoute = restored.route.length > 0;
  const { title, notes } = selectLabels(rawTrack, rawTrack.points, hasRoute);
  const statedType = findActivityType(rawTrack.labels.activityName ?? '', hasRoute);
  const getFamily = (activityType: ActivityType | null): ActivityFamily | null =>
    ACTIVITY_DEFINITIONS[activityType ?? 'other'].family;
  // A format's own field can be less specific than the extension, but it keeps the family.
  const isRetyped =
    statedType !== null && getFamily(statedType) !== getFamily(restored.activityType);
  const writtenTitle = cleanTitle(removeIllegalCharacters(restored.title) ?? null);
  const isRenamed = title !== null && title !== writtenTitle;
  return {
    ...restored,
    activityType: isRetyped ? statedType : restored.activityType,
    title: isRenamed ? title : restored.title,
    notes,
  };
}
