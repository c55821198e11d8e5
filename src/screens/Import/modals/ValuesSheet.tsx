import { millisecondsInSecond } from 'date-fns/constants';
import { startOfMinute } from 'date-fns/startOfMinute';
import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportCandidate } from '@/batchJob/import/importCandidate';
import { createCandidate } from '@/batchJob/import/importCandidate';
import type { EnteredValues } from '@/batchJob/import/importItem';
import { createImportContext, listUnknownFields } from '@/batchJob/import/importTrack';
import ActivityPickerSheet from '@/components/ActivityPickerSheet';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import FieldError from '@/components/common/FieldError';
import { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import RowGroup from '@/components/common/RowGroup';
import Sheet from '@/components/common/Sheet';
import ValueButton from '@/components/common/ValueButton';
import ValueInput from '@/components/common/ValueInput';
import DateTimeButton from '@/components/DateTimeButton';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { ACTIVITY_APPEARANCE } from '@/presentation/activityAppearance';
import { describeFormError } from '@/presentation/editor/formErrorTexts';
import { joinWithDots } from '@/presentation/format/textFormat';
import { formatElapsedTime } from '@/utils/numberFormat';
import { parseElapsedTime } from '@/utils/inputParsing';
import { completeTask } from '@/utils/task';
import { MAX_DURATION_MS } from '@/workout/model/metrics';

const START_PARTS = [
  { mode: 'date', label: 'Date' },
  { mode: 'time', label: 'Start time' },
] as const;

interface ValuesSheetProps {
  candidate: ImportCandidate;
  onConfirm: (values: EnteredValues) => void;
  onClose: () => void;
}

/** Asks for what the file of `candidate` does not state. No field starts with a guess. */
const ValuesSheet: React.FC<ValuesSheetProps> = ({ candidate, onConfirm, onClose }) => {
  const services = useServices();
  const format = useDisplayFormat();
  const { enteredValues, outline } = candidate;
  const hasStart = enteredValues.startMs !== undefined;
  const [activityType, setActivityType] = useState(enteredValues.activityType);
  const [startMs, setStartMs] = useState(
    () => enteredValues.startMs ?? +startOfMinute(services.getNowMs()),
  );
  const [isPicked, setIsPicked] = useState({ date: hasStart, time: hasStart });
  const [durationText, setDurationText] = useState(
    enteredValues.durationMs ? formatElapsedTime(candidate.durationSec) : '',
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const fields = listUnknownFields(outline);
  const duration = parseElapsedTime(durationText);
  const durationMs = Math.round((duration.value ?? 0) * millisecondsInSecond);
  const durationError = durationMs > MAX_DURATION_MS ? 'tooLong' : duration.error;
  const values = {
    activityType,
    startMs: isPicked.date && isPicked.time ? startMs : undefined,
    durationMs: durationMs > 0 && !durationError ? durationMs : undefined,
  };
  // An outline has no samples, so this takes about a millisecond.
  const entered = completeTask(createCandidate(candidate, values, createImportContext(services)));
  const errorCode = durationError ?? entered.invalidValue?.code;

  const renderField = (label: string, control: React.ReactNode): React.ReactNode => (
    <View key={label} style={styles.field}>
      <AppText>{label}</AppText>
      {control}
    </View>
  );

  const confirmButton = (
    <Button
      label="Use these details"
      isDisabled={entered.missingFields.length > 0 || Boolean(errorCode)}
      onPress={() => onConfirm(values)}
      style={FOOTER_BUTTON_STYLE}
    />
  );
  return (
    <Sheet title="Add details" footer={confirmButton} onClose={onClose}>
      <AppText variant="secondary" color="body">
        {joinWithDots([candidate.title, candidate.fileName])}
      </AppText>
      <RowGroup>
        {fields.includes('activityType') &&
          renderField(
            'Activity',
            <ValueButton
              label="Activity"
              text={activityType ? ACTIVITY_APPEARANCE[activityType].label : 'Choose'}
              onPress={() => setIsPickerOpen(true)}
            />,
          )}
        {fields.includes('startMs') &&
          START_PARTS.map(({ mode, label }) =>
            renderField(
              label,
              <DateTimeButton
                label={label}
                mode={mode}
                timeMs={startMs}
                timeZone={candidate.timeZone}
                placeholder={isPicked[mode] ? undefined : 'Choose'}
                onChange={(timeMs) => {
                  setStartMs(timeMs);
                  setIsPicked({ ...isPicked, [mode]: true });
                }}
              />,
            ),
          )}
        {fields.includes('durationMs') &&
          renderField(
            'Duration',
            <ValueInput
              label="Duration"
              text={durationText}
              placeholder="h:mm:ss"
              keyboard="time"
              onChangeText={setDurationText}
              style={styles.input}
            />,
          )}
      </RowGroup>
      {errorCode && (
        <FieldError
          message={describeFormError(
            errorCode,
            entered.invalidValue?.fieldId ?? 'duration',
            entered.activityType,
            format,
          )}
        />
      )}
      {isPickerOpen && (
        <ActivityPickerSheet
          selectedType={activityType ?? null}
          onSelect={(type) => {
            setActivityType(type);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE_SCALE.md,
    paddingVertical: SPACE_SCALE.sm,
  },
  input: { width: 150 },
});

export default ValuesSheet;
