import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADII, MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import AppText from './AppText';
import Touchable from './Touchable';

const TONES = {
  info: { fill: 'primaryTint', border: 'primaryTint', text: 'body', icon: Info },
  warning: { fill: 'noticeFill', border: 'noticeBorder', text: 'noticeText', icon: TriangleAlert },
  error: { fill: 'errorFill', border: 'errorBorder', text: 'errorText', icon: CircleAlert },
} as const;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
}

const Notice: React.FC<NoticeProps> = ({ message, tone = 'warning', icon, action }) => {
  const { colors } = useTheme();
  const { fill, border, text } = TONES[tone];
  const Icon = icon ?? TONES[tone].icon;
  const isStacked = useIsLargeText();
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View
      style={[
        styles.notice,
        !isStacked && styles.row,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {!isStacked && <Icon size={18} color={colors[text]} />}
      <AppText
        variant="secondary"
        color={text}
        style={[styles.message, !isStacked && styles.rowMessage]}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText variant="action" color={text} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, borderWidth: 1, borderRadius: CORNER_RADII.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { paddingVertical: SPACE_SCALE.md },
  rowMessage: { flex: 1, minWidth: 0 },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  actionLabel: { fontWeight: '700', textAlign: 'right' },
});

export default Notice;
