import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import IconButton from '@/components/common/IconButton';
import { SPACE_SCALE } from '@/constants/theme';
import { useTopInset } from '@/hooks/useTopInset';
import type { StackNavigation } from '@/navigation/routeParams';

const TitleBar: React.FC = () => {
  const navigation = useNavigation<StackNavigation>();
  const top = useTopInset();
  return (
    <View style={[styles.bar, { marginTop: top }]}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.15} style={styles.title}>
        Workouts
      </AppText>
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
    gap: SPACE_SCALE.md,
    paddingHorizontal: SPACE_SCALE.lg,
    paddingVertical: SPACE_SCALE.md,
  },
  title: { flex: 1 },
});

export default React.memo(TitleBar);
