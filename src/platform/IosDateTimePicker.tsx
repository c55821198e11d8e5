import NativeDateTimePicker from '@react-native-community/datetimepicker';
import React, { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '@/components/common/Button';
import { FOOTER_BUTTON_STYLE } from '@/components/common/FooterBar';
import Sheet from '@/components/common/Sheet';
import { useTheme } from '@/context/ThemeContext';
import type { DateTimePickerProps } from '@/types/services';

const IosDateTimePicker: React.FC<DateTimePickerProps> = ({
  mode,
  title,
  wallClockMs,
  onConfirm,
  onCancel,
}) => {
  const { colors, scheme } = useTheme();
  const [pickedDate, setPickedDate] = useState(new Date(wallClockMs));
  return (
    <Sheet
      title={title}
      isDraggable={false}
      onClose={onCancel}
      footer={
        <Button
          label={`Set ${mode}`}
          onPress={() => onConfirm(pickedDate.getTime())}
          style={FOOTER_BUTTON_STYLE}
        />
      }
    >
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={pickedDate}
        timeZoneName="UTC"
        themeVariant={scheme}
        accentColor={colors.accent}
        onValueChange={(_event, date) => setPickedDate(date)}
        style={styles.picker}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

export default IosDateTimePicker;
