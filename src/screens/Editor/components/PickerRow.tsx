import React from 'react';
import { StyleSheet, View } from 'react-native';
import ListRow from '@/components/common/ListRow';
import { SPACE_SCALE } from '@/constants/theme';
import type { EditorField } from '@/editor/commands/command';
import type { ResetText } from '@/presentation/editor/resetTexts';
import ResetLink from './ResetLink';

interface PickerRowProps {
  label: string;
  text: string;
  /** Replaces the visible label. */
  icon?: React.ReactNode;
  resetText?: ResetText;
  resetField: EditorField;
  onOpen: () => void;
}

/** A row that opens a sheet of choices. */
const PickerRow: React.FC<PickerRowProps> = ({
  label,
  text,
  icon,
  resetText,
  resetField,
  onOpen,
}) => (
  <>
    <ListRow
      label={icon ? text : label}
      value={icon ? undefined : text}
      leading={icon}
      accessibilityLabel={`${label}, ${text}`}
      onPress={onOpen}
    />
    {resetText !== undefined && (
      <View style={styles.reset}>
        <ResetLink label={label} resetText={resetText} target={resetField} />
      </View>
    )}
  </>
);

const styles = StyleSheet.create({
  reset: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: -SPACE_SCALE.sm,
    marginBottom: SPACE_SCALE.md,
  },
});

export default PickerRow;
