import FileUp from 'lucide-react-native/icons/file-up';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import IconBadge from '@/components/common/IconBadge';
import Touchable from '@/components/common/Touchable';
import { CORNER_RADII, SPACE_SCALE } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

const HELP_TEXT = 'Fill in the route, times and stats from a file. TCX and FIT work too.';

interface ImportButtonProps {
  /** False gives a plain button, for an activity whose files hold no route. */
  isRouteExpected: boolean;
  onPress: () => void;
}

const ImportButton: React.FC<ImportButtonProps> = ({ isRouteExpected, onPress }) => {
  const { colors } = useTheme();
  if (!isRouteExpected)
    return <Button label="Import a file" icon={FileUp} variant="tinted" onPress={onPress} />;
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.muted };
  return (
    <Touchable
      aria-label="Import GPX"
      accessibilityHint={HELP_TEXT}
      onPress={() => onPress()}
      style={[styles.card, colorStyle]}
    >
      <IconBadge color="accent" size={48}>
        <FileUp size={24} color={colors.accent} />
      </IconBadge>
      <View style={styles.texts}>
        <AppText variant="rowTitle" color="accent">
          Import GPX
        </AppText>
        <AppText variant="secondary" color="secondary">
          {HELP_TEXT}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.md,
    padding: SPACE_SCALE.lg,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: CORNER_RADII.card,
  },
  texts: { flex: 1, gap: 2 },
});

export default ImportButton;
