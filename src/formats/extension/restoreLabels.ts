import type { z } from 'zod';
import { cleanTitle } from '@/workout/model/workoutTexts';
import { findActivityType } from '../activityNames';
import { selectLabels } from '../normalize/selectLabels';
import type { RawTrack } from '../rawTrack';
import type { ImportedTrack } from '../track';
import { removeIllegalCharacters } from '../xml/xmlWriting';
import type { WORKOUT_SCHEMA } from './extensionFormat';

type Labels = Pick<ImportedTrack, 'activityType' | 'title' | 'notes'>;

/** Returns the labels of `exported`, except those that another app has changed in the file. */
export function restoreLabels(
  exported: z.infer<typeof WORKOUT_SCHEMA>,
  rawTrack: RawTrack,
  hasRoute: boolean,
): Labels {
  const { title, notes } = selectLabels(rawTrack, rawTrack.points, hasRoute);
  const writtenTitle = cleanTitle(removeIllegalCharacters(exported.title) ?? null);
  const sportName = rawTrack.labels.activityName;
  const { statedActivityType } = exported;
  const isRetyped =
    sportName !== null &&
    statedActivityType !== undefined &&
    findActivityType(sportName) !== statedActivityType;
  return {
    activityType: isRetyped ? findActivityType(sportName, hasRoute) : exported.activityType,
    title: title === null || title === writtenTitle ? exported.title : title,
    notes,
  };
}
