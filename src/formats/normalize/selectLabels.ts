import { findFirstIndex } from '@/utils/binarySearch';
import { extractActivityName, findActivityType } from '../activityNames';
import type { Points } from '../points';
import type { RawTrack, SegmentLabels } from '../rawTrack';
import type { ImportedTrack } from '../track';

/**
 * Returns the labels of the element in which `points` start, or else those of the file. Without a
 * stated activity, the title or the notes can name one.
 */
export function selectLabels(
  { labels, segmentLabels, isOwnExport, extension }: RawTrack,
  points: Points,
  hasRoute: boolean,
): Pick<ImportedTrack, 'activityType' | 'title' | 'notes'> {
  const isLater = ({ firstSegmentIndex }: SegmentLabels): boolean =>
    firstSegmentIndex > points.segmentIndex[0];
  const ownLabels = segmentLabels[findFirstIndex(segmentLabels, isLater) - 1] ?? labels;
  const title = ownLabels.title ?? labels.title;
  const notes = ownLabels.notes ?? labels.notes;
  const activityName =
    ownLabels.activityName ??
    labels.activityName ??
    extractActivityName(title) ??
    extractActivityName(notes);
  // No activity stands for a triathlon's transition, so its title says what it is.
  const defaultTitle = /transition/i.test(activityName ?? '') ? 'Transition' : null;
  return {
    activityType: activityName === null ? null : findActivityType(activityName, hasRoute),
    // An export of version 1 is named after its activity.
    title: isOwnExport && extension.size === 0 ? null : (title ?? defaultTitle),
    notes,
  };
}
