import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import IconBadge from '@/components/common/IconBadge';
import Touchable from '@/components/common/Touchable';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface ExportRowProps {
  icon: LucideIcon;
  label: string;
  /** What the file is for, or why it is unavailable. */
  description: string;
  isUnavailable?: boolean;
  isBusy: boolean;
  onPress: () => void;
}

const ExportRow: React.FC<ExportRowProps> = ({
  icon: Icon,
  label,
  description,
  isUnavailable = false,
  isBusy,
  onPress,
}) => {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const iconColor = isUnavailable ? 'secondary' : 'accent';
  return (
    <Touchable
      aria-label={isUnavailable ? `${label}, ${description}` : label}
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

export default ExportRow;
