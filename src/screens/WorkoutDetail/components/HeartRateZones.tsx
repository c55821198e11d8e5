import React, { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/common/AppText';
import Button from '@/components/common/Button';
import MaxHeartRateSheet from '@/components/MaxHeartRateSheet';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/fontScale';
import { SPACE_SCALE } from '@/constants/theme';
import { useSettings } from '@/context/SettingsContext';
import { useTheme } from '@/context/ThemeContext';
import { useTaskResult } from '@/hooks/useTaskResult';
import { computeHeartRateZones } from '@/presentation/detail/heartRateZones';
import type { WorkoutContent } from '@/workout/model/workout';
import ZoneRow from './ZoneRow';

interface HeartRateZonesProps {
  content: WorkoutContent;
}

/** The time in each zone, or a request for the maximum heart rate that the zones need. */
const HeartRateZones: React.FC<HeartRateZonesProps> = ({ content }) => {
  const { colors } = useTheme();
  const { maxHeartRateBpm } = useSettings().settings;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const computeZones = useCallback(
    () => (maxHeartRateBpm ? computeHeartRateZones(content, maxHeartRateBpm) : null),
    [content, maxHeartRateBpm],
  );
  const zones = useTaskResult(computeZones);

  return (
    <View style={[styles.section, { borderColor: colors.track }]}>
      {zones && (
        <View style={styles.zones}>
          {zones.map((zone) => (
            <ZoneRow key={zone.number} zone={zone} />
          ))}
        </View>
      )}
      <View style={styles.footer}>
        <AppText
          variant="small"
          color="secondary"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.footerText}
        >
          {maxHeartRateBpm
            ? `For a maximum of ${maxHeartRateBpm} bpm`
            : 'See your time in each zone'}
        </AppText>
        <Button
          label={maxHeartRateBpm ? 'Change' : 'Set up'}
          accessibilityLabel={
            maxHeartRateBpm ? 'Change maximum heart rate' : 'Set up heart rate zones'
          }
          variant="link"
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isSheetOpen && <MaxHeartRateSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACE_SCALE.lg, borderTopWidth: 1 },
  zones: { marginTop: SPACE_SCALE.md },
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.sm },
  footerText: { flex: 1, paddingVertical: SPACE_SCALE.sm },
});

export default HeartRateZones;
