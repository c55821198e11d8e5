import React, { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import Button from '@/components/common/Button';
import Dialog from '@/components/common/Dialog';
import FullScreenModal from '@/components/common/FullScreenModal';
import Notice from '@/components/common/Notice';
import ScreenHeader from '@/components/common/ScreenHeader';
import ScrollBody from '@/components/common/ScrollBody';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useSaveTexts } from '@/hooks/useSaveTexts';
import { getInitialTexts, reviewTexts, type TextField } from '@/presentation/detail/textForm';
import { getActivityLabel } from '@/presentation/workoutName';
import type { WorkoutSummary } from '@/workout/model/workout';
import LabelledInput from '../components/LabelledInput';

interface NameAndNotesModalProps {
  summary: WorkoutSummary;
  /** Notes open without the keyboard, because the athlete may only want to read them. */
  initialField: TextField;
  onClose: () => void;
}

/** Edits the name and notes in the app's storage, so it makes no copy of any app's workout. */
const NameAndNotesModal: React.FC<NameAndNotesModalProps> = ({
  summary,
  initialField,
  onClose,
}) => {
  const { haptics } = useServices();
  const saveTexts = useSaveTexts();
  const notesRef = useRef<TextInput>(null);
  const [texts, setTexts] = useState(() => getInitialTexts(summary));
  const [status, setStatus] = useState<'editing' | 'leaving' | 'saving' | 'failed'>('editing');
  const { changes, errors, nameHint } = reviewTexts(texts, summary, useDisplayFormat());
  const hasChanges = Object.keys(changes).length > 0;

  const handleLeave = (): void => (hasChanges ? setStatus('leaving') : onClose());

  const handleSave = async (): Promise<void> => {
    setStatus('saving');
    try {
      await saveTexts(summary, changes);
      haptics.playConfirmation();
      onClose();
    } catch {
      haptics.playError();
      setStatus('failed');
    }
  };

  const saveButton = (
    <Button
      label="Save"
      isCompact
      isDisabled={!hasChanges || status === 'saving' || Boolean(errors.title ?? errors.notes)}
      onPress={handleSave}
    />
  );

  return (
    <FullScreenModal onClose={handleLeave}>
      <ScreenHeader
        title="Name and notes"
        leaveKind="close"
        trailing={saveButton}
        onLeave={handleLeave}
      />
      <ScrollBody>
        {status === 'failed' && (
          <Notice
            tone="error"
            message="This couldn’t be saved. Check your phone’s free storage and try again."
          />
        )}
        <LabelledInput
          label="Name"
          value={texts.title}
          placeholder={getActivityLabel(summary)}
          hint={nameHint}
          error={errors.title}
          autoFocus={initialField === 'title'}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => notesRef.current?.focus()}
          onChangeText={(title) => setTexts({ ...texts, title })}
        />
        <LabelledInput
          ref={notesRef}
          label="Notes"
          value={texts.notes}
          placeholder="How did it go?"
          hint="Notes are never on a card, a PDF or an exported workout."
          error={errors.notes}
          multiline
          onChangeText={(notes) => setTexts({ ...texts, notes })}
        />
      </ScrollBody>
      {status === 'leaving' && (
        <Dialog
          title="Discard your changes?"
          message="They haven’t been saved."
          actions={[{ label: 'Discard changes', variant: 'destructive', onPress: onClose }]}
          dismissLabel="Keep editing"
          onDismiss={() => setStatus('editing')}
        />
      )}
    </FullScreenModal>
  );
};

export default NameAndNotesModal;
