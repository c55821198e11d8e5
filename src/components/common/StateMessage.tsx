import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE_SCALE, type ColorToken } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import AppText from './AppText';
import IconBadge from './IconBadge';

interface StateMessageProps {
  icon: LucideIcon;
  color?: ColorToken;
  title: string;
  message: string;
  /** The next step, usually a `Button`. */
  children?: React.ReactNode;
}

/** An empty, error or result state: what happened, and what to do next. */
const StateMessage: React.FC<StateMessageProps> = ({
  icon: Icon,
  color = 'accent',
  title,
  message,
  children,
}) => {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <IconBadge color={color} size={72}>
        <Icon size={34} color={colors[color]} />
      </IconBadge>
      <View style={styles.texts}>
        <AppText role="heading" variant="value" style={styles.centered}>
          {title}
        </AppText>
        <AppText variant="paragraph" color="body" style={styles.centered}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACE_SCALE.lg,
    paddingVertical: SPACE_SCALE.xl,
    paddingHorizontal: SPACE_SCALE.lg,
  },
  texts: { gap: SPACE_SCALE.sm, alignSelf: 'stretch' },
  centered: { textAlign: 'center' },
});

export default StateMessage;
