import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import AppText from './AppText';
import Touchable from './Touchable';

interface ListRowProps {
  label: string;
  description?: string;
  /** Secondary text at the right. */
  value?: string;
  leading?: React.ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: React.ReactNode;
  /** Set for a row that shows and hides the content below it. */
  isExpanded?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

/** One row of a `RowGroup`. */
const ListRow: React.FC<ListRowProps> = ({
  label,
  description,
  value,
  leading,
  trailing,
  isExpanded,
  onPress,
  accessibilityLabel,
}) => {
  const { colors } = useTheme();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <AppText>{label}</AppText>
          {description !== undefined && (
            <AppText variant="small" color="secondary">
              {description}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="secondary" color="secondary" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  const FoldChevron = isExpanded ? ChevronUp : ChevronDown;
  const Chevron = isExpanded === undefined ? ChevronRight : FoldChevron;
  return (
    <Touchable
      aria-expanded={isExpanded}
      aria-label={accessibilityLabel ?? [label, description, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {trailing === undefined && <Chevron size={18} color={colors.secondary} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.md,
  },
  // A value that does not fit beside the label wraps below it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE_SCALE.md,
  },
  labels: { flexShrink: 1, gap: 1 },
  value: { flexShrink: 1 },
});

export default ListRow;
