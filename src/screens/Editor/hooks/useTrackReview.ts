import { useCallback, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { replayInHistory, type DraftHistory } from '@/editor/history/draftHistory';
import { listCommandsBeforeImport } from '@/editor/history/insertCommand';
import type { Replay } from '@/editor/history/replay';
import { getImportActivity } from '@/editor/trackImport/defaultKeys';
import { createImportOptions, type ImportOptions } from '@/editor/trackImport/importOptions';
import type { ImportKey } from '@/editor/trackImport/trackContent';
import type { ImportedTrack } from '@/formats/track';
import { useTaskResult } from '@/hooks/useTaskResult';
import type { Task } from '@/utils/task';

type KeyChoices = Partial<Record<ImportKey, boolean>>;

interface Evaluation {
  track: ImportedTrack;
  isActivityChosen: boolean | undefined;
  /** The draft that the import builds on, with its commands. */
  base: Replay;
  options: ImportOptions;
}

interface TrackReview {
  /** Null without a track, and until it has been evaluated. */
  evaluation: Evaluation | null;
  /** True while `evaluation` still belongs to the previous choice of activity type. */
  isUpdating: boolean;
  acceptedKeys: ImportKey[];
  setAccepted: (key: ImportKey, isAccepted: boolean) => void;
}

/** Holds the switches of the review sheet. */
export function useTrackReview(track: ImportedTrack | null, history: DraftHistory): TrackReview {
  const { capabilities } = useServices().healthStore;
  const [choices, setChoices] = useState<KeyChoices>({});
  const isActivityChosen = choices.activityType;

  const evaluateTrack = useCallback(
    function* (): Task<Evaluation | null> {
      if (!track) return null;
      const base = yield* replayInHistory(
        history,
        listCommandsBeforeImport(history, track),
        capabilities,
      );
      const activityType = getImportActivity(track, base, isActivityChosen);
      return {
        track,
        isActivityChosen,
        base,
        options: yield* createImportOptions(track, activityType, base, capabilities),
      };
    },
    [track, isActivityChosen, history, capabilities],
  );
  const evaluation = useTaskResult(evaluateTrack);
  const { keys = [], defaultKeys = [] } = evaluation?.options ?? {};

  return {
    evaluation,
    isUpdating: evaluation?.track !== track || evaluation?.isActivityChosen !== isActivityChosen,
    acceptedKeys: keys.filter((key) => choices[key] ?? defaultKeys.includes(key)),
    setAccepted: (key, isOn) => setChoices((current) => ({ ...current, [key]: isOn })),
  };
}
