import React from 'react';
import { StyleSheet } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/fontScale';
import { useTheme } from '@/context/ThemeContext';
import AppText from './AppText';

const TONES = {
  warning: { fill: 'noticeFill', border: 'noticeBorder', text: 'noticeText' },
  success: { fill: 'successFill', border: 'successFill', text: 'success' },
  neutral: { fill: 'track', border: 'border', text: 'body' },
} as const;

interface BadgeProps {
  label: string;
  tone: keyof typeof TONES;
}

/** A short status beside a title or a value. */
const Badge: React.FC<BadgeProps> = ({ label, tone }) => {
  const { colors } = useTheme();
  const { fill, border, text } = TONES[tone];
  const colorStyle = { backgroundColor: colors[fill], borderColor: colors[border] };
  return (
    <AppText
      variant="badge"
      color={text}
      maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      style={[styles.badge, colorStyle]}
    >
      {label}
    </AppText>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexShrink: 0,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: 6,
    overflow: 'hidden',
  },
});

export default Badge;
