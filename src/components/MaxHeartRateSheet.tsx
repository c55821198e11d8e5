import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat, useSettings } from '@/context/SettingsContext';
import { MAX_HEART_RATE_ERROR, parseMaxHeartRate } from '@/presentation/detail/maxHeartRate';
import AppText from './common/AppText';
import Button from './common/Button';
import FieldError from './common/FieldError';
import { FOOTER_BUTTON_STYLE } from './common/FooterBar';
import Sheet from './common/Sheet';
import ValueInput from './common/ValueInput';

const FIELD_LABEL = 'Maximum heart rate';

interface MaxHeartRateSheetProps {
  onClose: () => void;
}

/** Sets or removes `maxHeartRateBpm` in the settings. */
const MaxHeartRateSheet: React.FC<MaxHeartRateSheetProps> = ({ onClose }) => {
  const { haptics } = useServices();
  const { settings, saveSettings } = useSettings();
  const format = useDisplayFormat();
  const [text, setText] = useState(String(settings.maxHeartRateBpm ?? ''));
  const [wasSaveRejected, setWasSaveRejected] = useState(false);
  const enteredBpm = parseMaxHeartRate(text, format);

  const saveMaximum = (maxHeartRateBpm: number | undefined): void => {
    saveSettings({ maxHeartRateBpm });
    haptics.playConfirmation();
    onClose();
  };

  const handleSave = (): void => {
    if (enteredBpm !== null) {
      saveMaximum(enteredBpm);
    } else {
      haptics.playError();
      setWasSaveRejected(true);
    }
  };

  const footer = (
    <>
      {settings.maxHeartRateBpm !== undefined && (
        <Button
          label="Remove"
          variant="tinted"
          style={FOOTER_BUTTON_STYLE}
          onPress={() => saveMaximum(undefined)}
        />
      )}
      <Button label="Save" style={FOOTER_BUTTON_STYLE} onPress={handleSave} />
    </>
  );

  return (
    <Sheet title="Heart rate zones" footer={footer} onClose={onClose}>
      <View style={styles.field}>
        <AppText aria-hidden>{FIELD_LABEL}</AppText>
        <ValueInput
          label={FIELD_LABEL}
          text={text}
          unit="bpm"
          hasDoneBar
          hasError={wasSaveRejected && enteredBpm === null}
          style={styles.input}
          onChangeText={setText}
        />
      </View>
      {wasSaveRejected && enteredBpm === null && <FieldError message={MAX_HEART_RATE_ERROR} />}
      <AppText variant="secondary" color="body">
        Use the highest you’ve seen in an all-out effort. If you don’t know it, start with 220 minus
        your age. Zones 2 to 5 begin at 60, 70, 80 and 90% of it.
      </AppText>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE_SCALE.sm,
  },
  input: { width: 120 },
});

export default MaxHeartRateSheet;
