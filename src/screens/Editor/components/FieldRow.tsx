import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '@/components/common/AppText';
import FieldError from '@/components/common/FieldError';
import { MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import type { EditorField } from '@/editor/commands/command';
import type { ResetText } from '@/presentation/editor/resetTexts';
import ResetLink from './ResetLink';

const AVERAGE_CHARACTER_WIDTH = 7.5;
const MIN_RESET_LINK_WIDTH = 64;
const ICON_COLUMN_WIDTH = 28;

interface FieldRowProps {
  label: string;
  /** Shown after the label, for controls that have no room for it. */
  unit?: string;
  icon?: React.ReactNode;
  resetText?: ResetText;
  resetField?: EditorField;
  error?: string;
  children: React.ReactNode;
}

/** Returns the width below which a word would break, at the default text size. */
function estimateMinTextWidth(label: string, hasResetLink: boolean): number {
  // The extra character allows for a word of wide letters, such as "Pace".
  const wordWidths = label.split(' ').map((word) => (word.length + 1) * AVERAGE_CHARACTER_WIDTH);
  return Math.max(...wordWidths, hasResetLink ? MIN_RESET_LINK_WIDTH : 0);
}

/** A label with its reset link at the left, controls at the right, and the error below them. */
const FieldRow: React.FC<FieldRowProps> = ({
  label,
  unit,
  icon,
  resetText,
  resetField,
  error,
  children,
}) => {
  const { fontScale } = useWindowDimensions();
  const textWidth = estimateMinTextWidth(label, resetText !== undefined) * fontScale;
  // With less room than this, the controls move below the label.
  const flexBasis = textWidth + (icon ? ICON_COLUMN_WIDTH : 0);
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <View style={[styles.heading, { flexBasis }]}>
          {icon}
          <View style={styles.labels}>
            <AppText>
              {label}
              {unit !== undefined && (
                <AppText variant="secondary" color="secondary">{` ${unit}`}</AppText>
              )}
            </AppText>
            {resetText !== undefined && resetField && (
              <ResetLink label={label} resetText={resetText} target={resetField} />
            )}
          </View>
        </View>
        <View style={styles.controls}>{children}</View>
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { paddingVertical: 6, gap: SPACE_SCALE.xs },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE_SCALE.sm,
  },
  heading: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.sm },
  labels: { flex: 1 },
  controls: {
    marginLeft: 'auto',
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE_SCALE.sm,
  },
});

export default FieldRow;
