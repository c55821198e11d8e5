import React, { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyEditToLabel } from '@/batchJob/workoutEdit';
import type { WorkoutLabel } from '@/batchJob/workoutLabel';
import ChangeRow from '@/components/common/ChangeRow';
import FieldError from '@/components/common/FieldError';
import ListRow from '@/components/common/ListRow';
import RowGroup from '@/components/common/RowGroup';
import SegmentedControl from '@/components/common/SegmentedControl';
import ValueInput from '@/components/common/ValueInput';
import TimeZoneSheet from '@/components/TimeZoneSheet';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useNowMs } from '@/hooks/useNowMs';
import {
  parseShift,
  SHIFT_FIELDS,
  type ShiftDirection,
  type ShiftTexts,
} from '@/presentation/batch/timeShift';
import { formatRelativeDateTime, formatTimeZone } from '@/presentation/format/dateFormat';
import EditSheet from './EditSheet';
import type { SelectionSheetProps } from './selectionSheetProps';

const DIRECTIONS = [
  { value: 'earlier', label: 'Move earlier' },
  { value: 'later', label: 'Move later' },
] as const;

const TimeSheet: React.FC<SelectionSheetProps> = (sheetProps) => {
  const [newest] = sheetProps.summaries;
  const { capabilities } = useServices().healthStore;
  const format = useDisplayFormat();
  const nowMs = useNowMs();
  const isLargeText = useIsLargeText();
  const [direction, setDirection] = useState<ShiftDirection>('earlier');
  const [texts, setTexts] = useState<ShiftTexts>({});
  const [timeZone, setTimeZone] = useState<string>();
  const [isZonePickerOpen, setIsZonePickerOpen] = useState(false);

  const { shift, error } = useMemo(
    () => parseShift(texts, direction, format),
    [texts, direction, format],
  );
  const edit = useMemo(
    () => (error === null && (shift || timeZone) ? { ...shift, timeZone } : null),
    [error, shift, timeZone],
  );
  const edited = applyEditToLabel(newest, edit ?? {}, capabilities);
  const formatStart = (workout: WorkoutLabel): string =>
    formatRelativeDateTime(workout.startMs, workout.timeZone, format, nowMs);

  const handleSelectZone = (selectedZone: string): void => {
    setTimeZone(selectedZone === timeZone ? undefined : selectedZone);
    setIsZonePickerOpen(false);
  };

  return (
    <EditSheet {...sheetProps} title="Change time" edit={edit}>
      <SegmentedControl
        label="Direction"
        options={DIRECTIONS}
        selectedValue={direction}
        onSelect={setDirection}
      />
      <View style={[styles.fields, !isLargeText && styles.row]}>
        {SHIFT_FIELDS.map(({ label, unit }) => (
          <ValueInput
            key={unit}
            label={label}
            unit={unit}
            text={texts[unit] ?? ''}
            placeholder="0"
            hasDoneBar
            onChangeText={(text) => setTexts({ ...texts, [unit]: text })}
            style={!isLargeText && styles.field}
          />
        ))}
      </View>
      {error !== null && <FieldError message={error} />}
      <RowGroup>
        <ListRow
          label="Time zone"
          value={timeZone ? formatTimeZone(edited.startMs, timeZone) : 'Unchanged'}
          onPress={() => setIsZonePickerOpen(true)}
        />
        <ChangeRow
          label={sheetProps.summaries.length > 1 ? 'Newest starts' : 'Starts'}
          before={formatStart(newest)}
          after={formatStart(edited)}
        />
      </RowGroup>
      {isZonePickerOpen && (
        <TimeZoneSheet
          startMs={edited.startMs}
          selectedZone={timeZone ?? null}
          onSelect={handleSelectZone}
          onClose={() => setIsZonePickerOpen(false)}
        />
      )}
    </EditSheet>
  );
};

const styles = StyleSheet.create({
  fields: { gap: SPACE_SCALE.sm },
  row: { flexDirection: 'row' },
  field: { flex: 1, minWidth: 0 },
});

export default TimeSheet;
