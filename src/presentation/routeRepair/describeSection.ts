import type { SectionError, SectionMethod } from '@/editor/routeRepair/planSection';
import type { DisplayFormat } from '@/types/settings';
import type { RedrawnSection } from '@/workout/edits/section/redrawSection';
import { getAmountInRange } from '@/workout/series/curve';
import type { TotalCurve } from '@/workout/series/totalCurve';
import { formatMetric, joinMeasurement } from '../format/metricFormat';
import type { StatChange } from '../format/statChange';

/** Returns null where the tool already shows what is still to be chosen. */
export function describeSectionError(error: SectionError, method: SectionMethod): string | null {
  switch (error) {
    case 'noWaypoints':
    case 'noCourse':
      return null;
    case 'noPositions':
      return 'This section has no GPS to straighten. Draw it, or follow a file.';
    case 'offCourse':
      return 'That route doesn’t pass both ends of this section. Move the ends to where the GPS was right, or choose another route.';
    case 'noActiveTime':
      return method === 'pause'
        ? 'A pause can’t cover the whole workout.'
        : 'This whole section is paused. Count the pause as moving, or widen the section.';
    case 'tooFast':
      return 'This line is too long for the time of the section. Shorten it, or widen the section.';
  }
}

export function describeSectionEffect(
  { isPaceRecorded }: RedrawnSection,
  method: SectionMethod,
): string {
  if (method === 'pause')
    return 'A pause adds no time, distance or climb. Its sensor readings stay.';
  return `The new line ${isPaceRecorded ? 'keeps the recorded pace' : 'gets an even pace'}. Times and sensors stay as recorded.`;
}

/** Returns the section's distance as recorded and as fixed. */
export function describeSectionChange(
  { content, range, lengthM }: RedrawnSection,
  recordedCurve: TotalCurve,
  format: DisplayFormat,
): StatChange {
  const [before, after] = [getAmountInRange(recordedCurve, range), lengthM].map((distanceM) =>
    formatMetric('distance', distanceM, content.activityType, format),
  );
  return {
    label: 'This section',
    before: before.value === after.value ? joinMeasurement(before) : before.value,
    after: joinMeasurement(after),
  };
}
