import React from 'react';
import { StyleSheet, View } from 'react-native';
import MetricIcon from '@/components/MetricIcon';
import { SPACE_SCALE, TEXT_VARIANTS } from '@/constants/theme';
import type { CardContent } from '@/presentation/card/cardContent';
import { CARD_GUTTER } from '../cardLayout';
import CardText from './CardText';

/** The number of characters that fit beside the app's name at full size. */
const FULL_SIZE_TITLE_LENGTH = 29;

interface CardStatsProps {
  content: CardContent;
}

function getTitleFontSize(title: string): number {
  return TEXT_VARIANTS.caption.fontSize * Math.min(FULL_SIZE_TITLE_LENGTH / title.length, 1);
}

const CardStats: React.FC<CardStatsProps> = ({ content: { title, hero, tiles } }) => (
  <View style={styles.figures}>
    <View style={styles.spreadRow}>
      <CardText
        variant="caption"
        color="secondary"
        style={[styles.title, { fontSize: getTitleFontSize(title) }]}
      >
        {title}
      </CardText>
      <CardText variant="action" color="accent">
        Lapwright
      </CardText>
    </View>
    <View style={styles.hero}>
      <CardText variant="hero" style={styles.heroValue}>
        {hero.measurement.value}
        <CardText
          variant="value"
          color="secondary"
          style={styles.unit}
        >{` ${hero.measurement.unit}`}</CardText>
      </CardText>
    </View>
    <View style={tiles.length > 2 ? styles.spreadRow : styles.packedRow}>
      {tiles.map(({ kind, label, measurement }) => (
        <View key={label} style={styles.tile}>
          <View style={styles.tileHeading}>
            <MetricIcon kind={kind} size={14} />
            <CardText variant="caption" color="secondary">
              {label}
            </CardText>
          </View>
          <CardText variant="value">
            {measurement.value}
            <CardText
              variant="badge"
              color="secondary"
              style={styles.unit}
            >{` ${measurement.unit}`}</CardText>
          </CardText>
        </View>
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  figures: { flex: 1, paddingHorizontal: CARD_GUTTER, paddingVertical: 18 },
  spreadRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  packedRow: { flexDirection: 'row', gap: 40 },
  title: { flexShrink: 1 },
  hero: { flex: 1, justifyContent: 'center' },
  heroValue: { fontSize: 54, lineHeight: 62 },
  tile: { gap: 2 },
  tileHeading: { flexDirection: 'row', alignItems: 'center', gap: SPACE_SCALE.xs },
  unit: { letterSpacing: 0 },
});

export default CardStats;
