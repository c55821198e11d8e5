import React, { useMemo, useState } from 'react';
import ActivityPickerSheet from '@/components/ActivityPickerSheet';
import Button from '@/components/common/Button';
import { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import Notice from '@/components/common/Notice';
import Sheet from '@/components/common/Sheet';
import Skeleton from '@/components/common/Skeleton';
import { useServices } from '@/context/ServicesContext';
import type { DraftHistory } from '@/editor/history/draftHistory';
import type { NamedCourse } from '@/editor/routeRepair/course';
import { listCutParts, type TrackSelection } from '@/editor/trackImport/applyTrack';
import { hasDefaultActivity } from '@/editor/trackImport/defaultKeys';
import type { ImportKey } from '@/editor/trackImport/trackContent';
import type { ActivityType } from '@/workout/model/activity';
import type { ImportedFile } from '../../hooks/useTrackFile';
import { useTrackReview } from '../../hooks/useTrackReview';
import ActivitySelector from './ActivitySelector';
import CutModeSelector from './CutModeSelector';
import OptionList from './OptionList';
import StartSelector from './StartSelector';
import TrackChoices from './TrackChoices';
import TrackOverview from './TrackOverview';

const REVIEW_TITLE = 'Use from this file';

interface ImportReviewSheetProps {
  file: ImportedFile;
  history: DraftHistory;
  onApply: (selection: TrackSelection) => void;
  /** Called after `onClose`. */
  onFinishRoute: (course: NamedCourse) => void;
  onClose: () => void;
}

/** Every step returns a `Sheet`, so that one native modal stays open while its content changes. */
const ImportReviewSheet: React.FC<ImportReviewSheetProps> = ({
  file,
  history,
  onApply,
  onFinishRoute,
  onClose,
}) => {
  const { haptics } = useServices();
  const [fileTrack, setFileTrack] = useState(file.tracks.length === 1 ? file.tracks[0] : null);
  const [pickedStartMs, setPickedStartMs] = useState(history.draft.content.startMs);
  const [pickedType, setPickedType] = useState<ActivityType | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isAskingToCut, setIsAskingToCut] = useState(false);
  const [isRecordingKept, setIsRecordingKept] = useState(true);
  const track = useMemo(
    () => fileTrack && { ...fileTrack, activityType: fileTrack.activityType ?? pickedType },
    [fileTrack, pickedType],
  );
  const { evaluation, isUpdating, acceptedKeys, setAccepted } = useTrackReview(track, history);

  if (!track || !evaluation) {
    return (
      <Sheet title={track ? REVIEW_TITLE : 'Choose a workout'} onClose={onClose}>
        {track ? <Skeleton height={420} /> : <TrackChoices file={file} onSelect={setFileTrack} />}
      </Sheet>
    );
  }

  const { base, options } = evaluation;
  const { content } = base.draft;
  const needsActivity = fileTrack?.activityType === null && hasDefaultActivity(base);
  const isActivityMissing = needsActivity && pickedType === null;
  const needsStart = track.timing === 'relative' && acceptedKeys.includes('times');
  const startMs = needsStart ? pickedStartMs : track.startMs;
  const selection = { track, acceptedKeys, startMs, isRecordingKept };
  const cutParts = listCutParts(content, selection);
  // A first route needs no switch, because it is what the import is for.
  const hasSwitch = (key: ImportKey): boolean =>
    key === 'route' ? content.route.length > 0 : key !== 'activityType' || !needsActivity;

  const handleConfirm = (): void => {
    if (isActivityMissing) {
      setIsPickerOpen(true);
    } else if (cutParts.length > 0 && !isAskingToCut) {
      setIsAskingToCut(true);
    } else {
      haptics.playConfirmation();
      onApply(selection);
    }
  };

  const handleSelectActivity = (activityType: ActivityType): void => {
    setIsPickerOpen(false);
    setPickedType(activityType);
  };

  const handleFinishRoute = (): void => {
    onClose();
    // iOS presents one modal from each parent, so the tool opens a frame after the sheet has closed.
    requestAnimationFrame(() => onFinishRoute({ name: file.fileName, tracks: [track] }));
  };

  const isFinishingDefault = options.canFinishRoute && acceptedKeys.length === 0;
  const footer = isFinishingDefault ? (
    <Button label="Finish the route" onPress={handleFinishRoute} style={FOOTER_BUTTON_STYLE} />
  ) : (
    <>
      {isAskingToCut && (
        <Button label="Back" variant="tinted" onPress={() => setIsAskingToCut(false)} />
      )}
      <Button
        label={isActivityMissing ? 'Choose the activity' : 'Add to workout'}
        isDisabled={acceptedKeys.length === 0}
        isBusy={isUpdating}
        onPress={handleConfirm}
        style={FOOTER_BUTTON_STYLE}
      />
    </>
  );

  if (isAskingToCut) {
    return (
      <Sheet title="Keep the rest of your recording?" footer={footer} onClose={onClose}>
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
      {needsActivity && (
        <ActivitySelector selectedType={pickedType} onOpen={() => setIsPickerOpen(true)} />
      )}

      {options.canFinishRoute && (
        <Notice
          tone="info"
          message="This route is much longer than your recording. Add only the missing part, and your splits stay as they are."
          action={isFinishingDefault ? undefined : { label: 'Add it', onPress: handleFinishRoute }}
        />
      )}
      <TrackOverview fileName={file.fileName} options={options} hasNotes={!isFinishingDefault} />
      {needsStart && (
        <StartSelector
          timeMs={pickedStartMs}
          timeZone={content.timeZone}
          onChange={setPickedStartMs}
        />
      )}
      {!isActivityMissing && (
        <OptionList
          keys={options.keys.filter(hasSwitch)}
          options={options}
          content={content}
          acceptedKeys={acceptedKeys}
          onChange={setAccepted}
        />
      )}
      {isPickerOpen && (
        <ActivityPickerSheet
          selectedType={pickedType}
          onSelect={handleSelectActivity}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
};

export default ImportReviewSheet;
