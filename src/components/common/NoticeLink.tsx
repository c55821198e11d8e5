import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import React from 'react';
import { StyleSheet } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/fontScale';
import { MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import AppText from './AppText';
import Touchable from './Touchable';

interface NoticeLinkProps {
  icon?: LucideIcon;
  label: string;
  onPress: () => void;
}

/** A warning at the foot of a card, which leads to its details. */
const NoticeLink: React.FC<NoticeLinkProps> = ({ icon: Icon, label, onPress }) => {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.link, { backgroundColor: colors.noticeFill }]}
    >
      {Icon && <Icon size={18} color={colors.noticeText} style={styles.icon} />}
      <AppText
        variant="action"
        color="noticeText"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      <ChevronRight size={16} color={colors.noticeText} style={styles.chevron} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACE_SCALE.sm,
    paddingLeft: SPACE_SCALE.md,
  },
  icon: { flexShrink: 0, marginRight: 10 },
  label: { flexGrow: 1, flexShrink: 1 },
  chevron: { flexShrink: 0 },
});

export default NoticeLink;
