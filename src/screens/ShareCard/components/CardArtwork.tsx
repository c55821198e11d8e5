import React from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import ActivityIcon from '@/components/ActivityIcon';
import { useTheme } from '@/context/ThemeContext';
import { ACTIVITY_GROUPS } from '@/presentation/activityAppearance';
import type { CardContent } from '@/presentation/card/cardContent';
import { ACTIVITY_DEFINITIONS } from '@/workout/model/activities';
import type { CardLayout } from '../cardLayout';
import CardCurve from './CardCurve';

const ICON_SIZE = 112;
const CURVE_CLEARANCE = 64;
const RING_RADII = [82, 108, 138, 172, 210];

interface CardArtworkProps {
  content: CardContent;
  layout: CardLayout;
}

/** Replaces the map for a workout without a route: its activity, above its heart rate curve. */
const CardArtwork: React.FC<CardArtworkProps> = ({
  content: { activityType, heartRateChart },
  layout: { pictureSize, topInset },
}) => {
  const { colors } = useTheme();
  const color = colors[ACTIVITY_GROUPS[ACTIVITY_DEFINITIONS[activityType].group].color];
  const centerY = (topInset + pictureSize.height - (heartRateChart ? CURVE_CLEARANCE : 0)) / 2;
  return (
    <View style={pictureSize}>
      <Svg {...pictureSize}>
        {RING_RADII.map((radius, index) => (
          <Circle
            key={radius}
            cx={pictureSize.width / 2}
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
      {heartRateChart && (
        <CardCurve chart={heartRateChart} color={color} width={pictureSize.width} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  icon: { position: 'absolute', alignSelf: 'center' },
});

export default CardArtwork;
