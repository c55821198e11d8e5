import type { ImportedTrack } from '@/formats/track';
import type { DisplayFormat } from '@/types/settings';
import type { CombineError } from '@/workout/edits/combine/alignRecordings';
import type { CombineSide, RecordingPair } from '@/workout/edits/combine/combineSources';
import { areRoutesApart } from '@/workout/route/routeSeparation';
import type { StoreCapabilities } from '@/workout/store/healthStore';
import { formatDateAndClockRange } from '../format/dateFormat';
import { describeConversionLoss, JOIN_ERROR_TEXTS } from './describeJoin';

/** The candidate names of a recording, the most specific first: its device, and its app or file. */
export type RecordingNames = readonly (string | null | undefined)[];

/** Returns the first names that tell the two recordings apart. */
export function getRecordingNames(
  baseNames: RecordingNames,
  otherNames: RecordingNames,
): Record<CombineSide, string> {
  return {
    base: baseNames.find((name) => name && !otherNames.includes(name)) ?? 'This workout',
    other: otherNames.find((name) => name && !baseNames.includes(name)) ?? 'The other',
  };
}

export const COMBINE_ERROR_TEXTS: Record<CombineError, string> = {
  noOverlap: 'With the clocks this far apart, the two recordings don’t overlap.',
  tooLong: JOIN_ERROR_TEXTS.tooLong,
};

/** Says why none of the `tracks` of a file can be combined with the workout. */
export function describeUnusableFile(
  tracks: readonly ImportedTrack[],
  format: DisplayFormat,
): { title: string; message: string } {
  const track = tracks.find(({ timing }) => timing === 'real');
  if (!track) {
    return {
      title: 'This file doesn’t say when it was recorded.',
      message:
        'Combine needs a recording of the same time. To use its route, import it in the editor.',
    };
  }
  const timeText = formatDateAndClockRange(track, track.timeZone, format);
  return {
    title: 'This file is from another time.',
    message: `It was recorded on ${timeText}. If this workout’s time is wrong, change its start first.`,
  };
}

/** `aligned` is the `recorded` pair on one clock, and as one activity. */
export function listCombineWarnings(
  recorded: RecordingPair,
  aligned: RecordingPair,
  capabilities: StoreCapabilities,
): string[] {
  const { base, other } = recorded;
  const { activityType } = aligned.base;
  const warnings = [
    describeConversionLoss(base, other, activityType, capabilities),
    describeConversionLoss(other, base, activityType, capabilities),
  ].filter((text) => text !== null);
  if (areRoutesApart(aligned.base.route, aligned.other.route)) {
    warnings.push(
      'The two routes are in different places at the same time. Check that this is one workout, and that the clocks are lined up.',
    );
  }
  return warnings;
}
