import Undo2 from 'lucide-react-native/icons/undo-2';
import React from 'react';
import { StyleSheet } from 'react-native';
import AppText from '@/components/common/AppText';
import Touchable from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import type { EditorField } from '@/editor/commands/command';
import { useEditorControls } from '../hooks/useEditorControls';

const LINK_HEIGHT = 18;
const HIT_SLOP = (MIN_TOUCH_SIZE - LINK_HEIGHT) / 2;

interface ResetLinkProps {
  label: string;
  resetText: string | null;
  target: EditorField;
}

/** Shows the old value of a changed field, and restores it when pressed. */
const ResetLink: React.FC<ResetLinkProps> = ({ label, resetText, target }) => {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { controller } = useEditorControls();

  const linkText = resetText === null ? 'Reset' : `was ${resetText}`;

  const handlePress = (): void => {
    haptics.playSelection();
    void controller.resetField(target);
  };

  return (
    <Touchable
      aria-label={`Reset ${label.toLowerCase()}${resetText === null ? '' : `, ${linkText}`}`}
      hitSlop={HIT_SLOP}
      onPress={handlePress}
      style={styles.link}
    >
      <Undo2 size={13} color={colors.accent} style={styles.icon} />
      <AppText variant="badge" color="accent" style={styles.text}>
        {linkText}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {
    maxWidth: '100%',
    minHeight: LINK_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.xs,
  },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1 },
});

export default ResetLink;
