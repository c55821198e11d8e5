import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import AppText from './AppText';
import IconBadge from './IconBadge';
import Touchable from './Touchable';

interface ActionRowProps {
  icon: LucideIcon;
  label: string;
  /** What the action does, or why it is unavailable. */
  description: string;
  isUnavailable?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** One choice in a sheet: an icon, a title and a line of explanation. */
const ActionRow: React.FC<ActionRowProps> = ({
  icon: Icon,
  label,
  description,
  isUnavailable = false,
  isBusy = false,
  accessibilityLabel = label,
  onPress,
}) => {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const iconColor = isUnavailable ? 'secondary' : 'accent';
  return (
    <Touchable
      aria-label={isUnavailable ? `${accessibilityLabel}, ${description}` : accessibilityLabel}
      accessibilityHint={isUnavailable ? undefined : description}
      aria-busy={isBusy}
      disabled={isUnavailable || isBusy}
      onPress={() => onPress()}
      style={styles.row}
    >
      {!isLargeText && (
        <IconBadge color={iconColor} size={40}>
          <Icon size={20} color={colors[iconColor]} />
        </IconBadge>
      )}
      <View style={styles.texts}>
        <AppText variant="rowTitle" color={isUnavailable ? 'secondary' : 'text'}>
          {label}
        </AppText>
        <AppText variant="small" color="secondary">
          {description}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator color={colors.accent} />}
      {!isBusy && !isUnavailable && <ChevronRight size={20} color={colors.secondary} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.md,
  },
  texts: { flex: 1, gap: 2 },
});

export default ActionRow;
