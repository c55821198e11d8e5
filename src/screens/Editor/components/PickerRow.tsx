import React from 'react';
import { StyleSheet, View } from 'react-native';
import ListRow from '@/components/common/ListRow';
import { SPACE_SCALE } from '@/constants/theme';
import type { ResetTarget } from '@/editor/draft/draft';
import ResetLink from './ResetLink';

interface PickerRowProps {
  label: string;
  text: string;
  /** Replaces the visible label. */
  icon?: React.ReactNode;
  previousText?: string;
  resetTarget: ResetTarget;
  onOpen: () => void;
}

/** A row that opens a sheet of choices. */
const PickerRow: React.FC<PickerRowProps> = ({
  label,
  text,
  icon,
  previousText,
  resetTarget,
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
    {previousText !== undefined && (
      <View style={styles.reset}>
        <ResetLink label={label} previousText={previousText} target={resetTarget} />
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
