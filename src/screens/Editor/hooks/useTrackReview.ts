import { useCallback, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import {
  createTrackOffers,
  isAcceptedByDefault,
  type OfferKey,
  type TrackOffers,
} from '@/editor/trackImport/importOptions';
import type { ImportedTrack } from '@/formats/track';
import { useTaskResult } from '@/hooks/useTaskResult';
import type { WorkoutContent } from '@/workout/model/workout';

interface TrackReview {
  /** Null without a track, and until it has been evaluated. */
  offers: TrackOffers | null;
  /** True while `offers` still belong to the previous choice of activity type. */
  isUpdating: boolean;
  acceptedKeys: OfferKey[];
  setAccepted: (key: OfferKey, isAccepted: boolean) => void;
}

/** Holds the switches of the review sheet. */
export function useTrackReview(
  track: ImportedTrack | null,
  content: WorkoutContent,
  isPatch: boolean,
): TrackReview {
  const { capabilities } = useServices().healthStore;
  const [choicesByKey, setChoicesByKey] = useState<Partial<Record<OfferKey, boolean>>>({});
  const isAccepted = (key: OfferKey): boolean =>
    choicesByKey[key] ?? (track !== null && isAcceptedByDefault(key, track, content, isPatch));
  const activityType = (isAccepted('activityType') && track?.activityType) || content.activityType;

  const computeOffers = useCallback(
    () => track && createTrackOffers(track, activityType, content, capabilities),
    [track, activityType, content, capabilities],
  );
  const offers = useTaskResult(computeOffers);

  return {
    offers,
    isUpdating: offers?.track.activityType !== activityType,
    acceptedKeys: offers?.offerKeys.filter(isAccepted) ?? [],
    setAccepted: (key, isOn) => setChoicesByKey((current) => ({ ...current, [key]: isOn })),
  };
}
