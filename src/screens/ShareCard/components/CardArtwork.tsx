import React from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import ActivityIcon from '@/components/ActivityIcon';
import { useTheme } from '@/context/ThemeContext';
import { ACTIVITY_GROUPS } from '@/presentation/activityAppearance';
import type { CardContent } from '@/presentation/card/cardContent';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import { PICTURE_SIZE } from '../cardLayout';
import CardCurve from './CardCurve';

const ICON_SIZE = 120;
const RING_RADII = [82, 108, 138, 172, 210];

interface CardArtworkProps {
  content: CardContent;
}

/** Replaces the map for a workout without a route: its activity, above its heart rate curve. */
const CardArtwork: React.FC<CardArtworkProps> = ({ content: { activityType, heartRateChart } }) => {
  const { colors } = useTheme();
  const color = colors[ACTIVITY_GROUPS[ACTIVITY_DEFINITIONS[activityType].group].color];
  const centerY = PICTURE_SIZE.height * (heartRateChart ? 0.38 : 0.5);
  return (
    <View style={[styles.artwork, { backgroundColor: colors.mapGround }]}>
      <Svg {...PICTURE_SIZE}>
        {RING_RADII.map((radius, index) => (
          <Circle
            key={radius}
            cx={PICTURE_SIZE.width / 2}
            cy={centerY}
            r={radius}
            fill={color}
            fillOpacity={0.02}
            stroke={color}
            strokeOpacity={0.24 / (index + 1)}
          />
        ))}
      </Svg>
      <View style={[styles.icon, { top: centerY - ICON_SIZE / 2 }]}>
        <ActivityIcon activityType={activityType} size={ICON_SIZE} />
      </View>
      {heartRateChart && <CardCurve chart={heartRateChart} color={color} />}
    </View>
  );
};

const styles = StyleSheet.create({
  artwork: PICTURE_SIZE,
  icon: { position: 'absolute', alignSelf: 'center' },
});

export default CardArtwork;
