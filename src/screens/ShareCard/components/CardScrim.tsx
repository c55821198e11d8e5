import React from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '@/context/ThemeContext';
import type { CardLayout } from '../cardLayout';

/** White text has a contrast of 4.5 on a white photo behind this much of the page color. */
const TEXT_OPACITY = 0.6;
const FADE_HEIGHT = 120;

interface CardScrimProps {
  layout: CardLayout;
}

/** Darkens the background, most of all behind the texts. */
const CardScrim: React.FC<CardScrimProps> = ({ layout: { size, pictureSize } }) => {
  const { colors } = useTheme();
  const stops = [
    { y: 0, opacity: 0.4 },
    { y: pictureSize.height - FADE_HEIGHT, opacity: 0.08 },
    { y: pictureSize.height - FADE_HEIGHT / 2, opacity: 0.22 },
    { y: pictureSize.height + 16, opacity: TEXT_OPACITY },
    { y: size.height, opacity: 0.86 },
  ];
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="cardScrim" x1="0" y1="0" x2="0" y2="1">
          {stops.map(({ y, opacity }) => (
            <Stop key={y} offset={y / size.height} stopColor={colors.page} stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect {...size} fill="url(#cardScrim)" />
    </Svg>
  );
};

export default CardScrim;
