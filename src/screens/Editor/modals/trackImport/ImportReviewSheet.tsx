import React, { useState } from 'react';
import Button from '@/components/common/Button';
import { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import Sheet from '@/components/common/Sheet';
import Skeleton from '@/components/common/Skeleton';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { RouteChange } from '@/editor/draft/routeEdit';
import { applyTrack, isRouteAccepted, listCutParts } from '@/editor/trackImport/applyTrack';
import { describeSelection } from '@/presentation/editor/describeTrack';
import { runTask } from '@/utils/task';
import type { WorkoutContent } from '@/workout/model/workout';
import ApplyFailureNotice from '../../components/ApplyFailureNotice';
import { useApplyResult } from '../../hooks/useApplyResult';
import type { ImportedFile } from '../../hooks/useTrackFile';
import { useTrackReview } from '../../hooks/useTrackReview';
import CutModeSelector from './CutModeSelector';
import OptionList from './OptionList';
import StartSelector from './StartSelector';
import TrackChoices from './TrackChoices';
import TrackOverview from './TrackOverview';

const REVIEW_TITLE = 'Use from this file';

interface ImportReviewSheetProps {
  file: ImportedFile;
  content: WorkoutContent;
  isPatch: boolean;
  onApply: (change: RouteChange) => void;
  onClose: () => void;
}

/** Every step returns a `Sheet`, so that one native modal stays open while its content changes. */
const ImportReviewSheet: React.FC<ImportReviewSheetProps> = ({
  file,
  content,
  isPatch,
  onApply,
  onClose,
}) => {
  const { capabilities } = useServices().healthStore;
  const format = useDisplayFormat();
  const [track, setTrack] = useState(file.tracks.length === 1 ? file.tracks[0] : null);
  const [pickedStartMs, setPickedStartMs] = useState(content.startMs);
  const [isAskingToCut, setIsAskingToCut] = useState(false);
  const [isRecordingKept, setIsRecordingKept] = useState(true);
  const { status, applyResult } = useApplyResult(onApply);
  const { offers, isUpdating, acceptedKeys, setAccepted } = useTrackReview(track, content, isPatch);

  if (!track || !offers) {
    return (
      <Sheet title={track ? REVIEW_TITLE : 'Choose a workout'} onClose={onClose}>
        {track ? <Skeleton height={420} /> : <TrackChoices file={file} onSelect={setTrack} />}
      </Sheet>
    );
  }

  const needsStart = track.timing === 'relative' && acceptedKeys.includes('times');
  const startMs = needsStart ? pickedStartMs : track.startMs;
  const selection = { track: offers.track, acceptedKeys, startMs, isRecordingKept, isPatch };
  const cutParts = listCutParts(content, selection);
  const hasRoute = isRouteAccepted(content, selection);

  const handleConfirm = (): void => {
    if (cutParts.length > 0 && !isAskingToCut) {
      setIsAskingToCut(true);
      return;
    }
    void applyResult((yieldControl) =>
      runTask(applyTrack(content, selection, capabilities), yieldControl),
    );
  };

  const footer = (
    <>
      {isAskingToCut && (
        <Button label="Back" variant="tinted" onPress={() => setIsAskingToCut(false)} />
      )}
      <Button
        label={describeSelection(hasRoute, acceptedKeys, format)}
        isDisabled={!hasRoute && acceptedKeys.length === 0}
        isBusy={status === 'busy' || isUpdating}
        onPress={handleConfirm}
        style={FOOTER_BUTTON_STYLE}
      />
    </>
  );

  if (isAskingToCut) {
    return (
      <Sheet title="Keep the rest of your recording?" footer={footer} onClose={onClose}>
        {status === 'failed' && <ApplyFailureNotice />}
        <CutModeSelector
          cutParts={cutParts}
          isRecordingKept={isRecordingKept}
          onChange={setIsRecordingKept}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={REVIEW_TITLE} footer={footer} onClose={onClose}>
      {status === 'failed' && <ApplyFailureNotice />}
      <TrackOverview fileName={file.fileName} offers={offers} />
      {needsStart && (
        <StartSelector
          timeMs={pickedStartMs}
          timeZone={content.timeZone}
          onChange={setPickedStartMs}
        />
      )}
      <OptionList
        offers={offers}
        content={content}
        acceptedKeys={acceptedKeys}
        onChange={setAccepted}
      />
    </Sheet>
  );
};

export default ImportReviewSheet;
