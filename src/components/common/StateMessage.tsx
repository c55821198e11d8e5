import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE_SCALE, type ColorToken } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import AppText from './AppText';
import StateArtwork, { type SceneName } from './StateArtwork/StateArtwork';

interface StateMessageProps {
  icon: LucideIcon;
  color?: ColorToken;
  /** The drawing behind `icon`. */
  scene?: SceneName;
  title: string;
  message: string;
  /** The next step, usually a `Button`. */
  children?: React.ReactNode;
}

/** An empty, error or result state: what happened, and what to do next. */
const StateMessage: React.FC<StateMessageProps> = ({
  icon,
  color = 'accent',
  scene = 'track',
  title,
  message,
  children,
}) => {
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      <StateArtwork scene={scene} icon={icon} color={color} />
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
