import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '@/components/common/AppText';
import IconButton from '@/components/common/IconButton';
import { SPACE_SCALE } from '@/constants/theme';
import { useTopInset } from '@/hooks/useTopInset';
import type { StackNavigation } from '@/navigation/routeParams';

/** Below this window width, the title shrinks to fit beside three buttons. */
const MIN_FULL_TITLE_WIDTH = 350;

const TitleBar: React.FC = () => {
  const navigation = useNavigation<StackNavigation>();
  const top = useTopInset();
  const isNarrow = useWindowDimensions().width < MIN_FULL_TITLE_WIDTH;
  return (
    <View style={[styles.bar, { marginTop: top }]}>
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={isNarrow ? 1 : 1.15}
        style={[styles.title, isNarrow && styles.narrowTitle]}
      >
        Workouts
      </AppText>
      <IconButton
        icon={Download}
        label="Import"
        variant="outlined"
        onPress={() => navigation.navigate('Import')}
      />
      <IconButton
        icon={Settings}
        label="Settings"
        variant="outlined"
        onPress={() => navigation.navigate('Settings')}
      />
      <IconButton
        icon={Plus}
        label="New workout"
        variant="primary"
        onPress={() => navigation.navigate('Editor', {})}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE_SCALE.sm,
    paddingHorizontal: SPACE_SCALE.lg,
    paddingVertical: SPACE_SCALE.md,
  },
  title: { flex: 1 },
  narrowTitle: { fontSize: 27 },
});

export default React.memo(TitleBar);
