import type { LucideIcon } from 'lucide-react-native';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import CalendarScene from './CalendarScene';
import MapScene from './MapScene';
import RowsScene from './RowsScene';
import TrackScene from './TrackScene';

const WIDTH = 208;
const BADGE_RADIUS = 22;

const SCENES = {
  track: { Scene: TrackScene, height: 96, iconX: 104, iconY: 48 },
  map: { Scene: MapScene, height: 136, iconX: 170, iconY: 108 },
  rows: { Scene: RowsScene, height: 124, iconX: 166, iconY: 96 },
  calendar: { Scene: CalendarScene, height: 136, iconX: 168, iconY: 108 },
};

export type SceneName = keyof typeof SCENES;

interface StateArtworkProps {
  scene: SceneName;
  icon: LucideIcon;
  /** `success` also closes the scene's route, which otherwise has a missing part. */
  color: ColorToken;
}

/** A small drawing with `icon` on a badge, or inside the track. */
const StateArtwork: React.FC<StateArtworkProps> = ({ scene, icon: Icon, color }) => {
  const { colors } = useTheme();
  const { Scene, height, iconX, iconY } = SCENES[scene];
  const hasBadge = scene !== 'track';
  const iconSize = hasBadge ? 24 : 32;
  const iconPosition = { left: iconX - iconSize / 2, top: iconY - iconSize / 2 };
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={height} fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Scene colors={colors} tint={colors[color]} isComplete={color === 'success'} />
        {hasBadge && (
          <Circle
            cx={iconX}
            cy={iconY}
            r={BADGE_RADIUS}
            fill={colors[color]}
            stroke={colors.surface}
            strokeWidth={3}
          />
        )}
      </Svg>
      <View style={[styles.icon, iconPosition]}>
        <Icon size={iconSize} color={hasBadge ? colors.surface : colors[color]} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  icon: { position: 'absolute' },
});

export default StateArtwork;
