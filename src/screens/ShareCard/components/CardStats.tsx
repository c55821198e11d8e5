import React from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE_SCALE, type ColorToken } from '@/constants/theme';
import type { CardContent } from '@/presentation/card/cardContent';
import type { WorkoutStat } from '@/presentation/detail/workoutStats';
import { NAME_LINE_HEIGHT, type CardLayout } from '../cardLayout';
import CardText from './CardText';

/** Their unit or their format says what they are, so the large stat needs no label. */
const UNLABELLED_KINDS: readonly WorkoutStat['kind'][] = ['distance', 'time', 'pace', 'energy'];

interface CardStatsProps {
  content: CardContent;
  /** The first is set large. */
  stats: readonly WorkoutStat[];
  layout: CardLayout;
  labelColor: ColorToken;
}

const CardStats: React.FC<CardStatsProps> = ({
  content: { name, caption },
  stats: [hero, ...tiles],
  layout: { nameLineCount, textHeight },
  labelColor,
}) => (
  <View style={[styles.texts, { height: textHeight }]}>
    {name !== null && (
      <CardText variant="section" numberOfLines={nameLineCount} style={styles.name}>
        {name}
      </CardText>
    )}
    <CardText variant="caption" color={labelColor} numberOfLines={1} style={styles.caption}>
      {caption}
    </CardText>
    <CardText variant="hero" numberOfLines={1} style={styles.hero}>
      {hero.measurement.value}
      <CardText variant="value" color={labelColor} style={styles.unit}>
        {hero.measurement.unit && ` ${hero.measurement.unit}`}
      </CardText>
      {!UNLABELLED_KINDS.includes(hero.kind) && (
        <CardText variant="caption" color={labelColor}>{`  ${hero.label}`}</CardText>
      )}
    </CardText>
    <View style={styles.tiles}>
      {tiles.map(({ label, measurement }) => (
        <View key={label} style={styles.tile}>
          <CardText variant="caption" color={labelColor} style={styles.caption}>
            {label}
          </CardText>
          <CardText variant="value" numberOfLines={1} style={styles.value}>
            {measurement.value}
            <CardText variant="badge" color={labelColor} style={styles.unit}>
              {` ${measurement.unit}`}
            </CardText>
          </CardText>
        </View>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  texts: { justifyContent: 'center' },
  name: { fontSize: 19, lineHeight: NAME_LINE_HEIGHT, letterSpacing: -0.3 },
  caption: { fontSize: 11, lineHeight: 17 },
  hero: { fontSize: 56, lineHeight: 64, height: 64 },
  tiles: { flexDirection: 'row', gap: SPACE_SCALE.sm },
  tile: { flexGrow: 1, maxWidth: '42%' },
  value: { lineHeight: 27, height: 27 },
  unit: { letterSpacing: 0 },
});

export default CardStats;
