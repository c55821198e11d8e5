import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_DENSE_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTopInset } from '@/hooks/useTopInset';
import AppText from './AppText';
import IconButton from './IconButton';

const LEAVE_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  dismiss: { icon: ChevronDown, label: 'Close editor' },
  hide: { icon: ChevronDown, label: 'Hide' },
  close: { icon: X, label: 'Close' },
};

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  leaveKind?: keyof typeof LEAVE_BUTTONS;
  onLeave: () => void;
  /** Icon buttons before `trailing`. The title then starts at the left, where there is room. */
  actions?: React.ReactNode;
  trailing?: React.ReactNode;
}

const ScreenHeader: React.FC<ScreenHeaderProps> = ({
  title,
  subtitle,
  leaveKind = 'back',
  onLeave,
  actions,
  trailing,
}) => {
  const { colors } = useTheme();
  const top = useTopInset();
  const isLargeText = useIsLargeText();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.header, colorStyle, { paddingTop: top + SPACE_SCALE.xs }]}>
      <View style={!actions && styles.side}>
        <IconButton {...LEAVE_BUTTONS[leaveKind]} onPress={onLeave} />
      </View>
      <View style={[styles.titles, !actions && styles.centered]}>
        <AppText
          role="heading"
          variant="section"
          numberOfLines={isLargeText ? 2 : 1}
          style={!actions && styles.centeredText}
          maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
        >
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText
            variant="small"
            color="secondary"
            maxFontSizeMultiplier={MAX_DENSE_FONT_SCALE}
            style={[styles.subtitle, !actions && styles.centeredText]}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE_SCALE.sm,
    paddingBottom: 6,
    borderBottomWidth: 1,
  },
  side: { minWidth: 68 },
  trailing: { alignItems: 'flex-end', paddingRight: SPACE_SCALE.sm },
  titles: { flex: 1 },
  centered: { alignItems: 'center' },
  subtitle: { fontSize: 12 },
  centeredText: { textAlign: 'center' },
});

export default ScreenHeader;
