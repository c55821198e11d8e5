import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import IconBadge from '@/components/common/IconBadge';
import RowGroup from '@/components/common/RowGroup';
import { SPACE_SCALE } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useStoreTexts } from '@/hooks/useStoreTexts';
import type { HealthPlatform } from '@/workout/store/healthStore';

const REQUESTED_TYPES_TEXTS: Record<HealthPlatform, string> = {
  healthKit:
    'Workouts, routes, heart rate, distance, energy, steps, wheelchair pushes, cadence, power, speed, running form, strokes, water temperature, depth, floors and effort.',
  healthConnect:
    'Workouts, routes, heart rate, distance, energy, steps, wheelchair pushes, cadence, power, speed, elevation and floors.',
};

const AccessExplanation: React.FC = () => {
  const { colors } = useTheme();
  const { storeName } = useStoreTexts();
  const { platform } = useServices().healthStore.capabilities;
  const isLargeText = useIsLargeText();
  const topics = [
    { icon: Eye, title: 'What it reads', text: REQUESTED_TYPES_TEXTS[platform] },
    {
      icon: Pencil,
      title: 'What it saves',
      text: `The same types, to ${storeName}, and only when you save or import.`,
    },
    {
      icon: Lock,
      title: 'What stays private',
      text: 'No account and no server. Your health data stays on this phone.',
    },
  ];

  return (
    <RowGroup>
      {topics.map(({ icon: Icon, title, text }) => (
        <View key={title} accessible style={styles.row}>
          {!isLargeText && (
            <IconBadge color="accent" size={34}>
              <Icon size={18} color={colors.accent} />
            </IconBadge>
          )}
          <View style={styles.texts}>
            <AppText variant="rowTitle">{title}</AppText>
            <AppText variant="secondary" color="body">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE_SCALE.md, paddingVertical: SPACE_SCALE.md },
  texts: { flex: 1, gap: 2 },
});

export default AccessExplanation;
