import React, { type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { describeCard } from '@/presentation/card/cardContent';
import type { WorkoutStat } from '@/presentation/detail/workoutStats';
import { CARD_GUTTER } from '../cardLayout';
import { useMapSnapshot } from '../hooks/useMapSnapshot';
import CardBackground, { getMapProps, type CardBackgroundProps } from './CardBackground';
import CardStats from './CardStats';
import CardText from './CardText';

interface CardCanvasProps extends Omit<CardBackgroundProps, 'snapshotUri'> {
  stats: readonly WorkoutStat[];
  /** Receives the view to capture. */
  cardRef: RefObject<View | null>;
}

/** The card at its full size. It takes one map snapshot, so a change of the map needs a new `key`. */
const CardCanvas: React.FC<CardCanvasProps> = ({ stats, cardRef, ...backgroundProps }) => {
  const { content, route, layout, cardStyle } = backgroundProps;
  const { RouteMap } = useServices();
  const { colors } = useTheme();
  const [snapshot, handleMapLoaded] = useMapSnapshot();
  const isMapStyle = cardStyle === 'light' || cardStyle === 'dark';
  const frameStyle = {
    ...layout.size,
    paddingTop: layout.topInset,
    paddingBottom: layout.bottomInset,
    backgroundColor: colors.surface,
  };

  return (
    <>
      {/* A view capture can show a native map as a black box, so it stays behind the card. */}
      {isMapStyle && route && route.kind !== 'shapeOnly' && snapshot.isPending && (
        <View aria-hidden style={styles.liveMap}>
          <RouteMap {...getMapProps(route, layout)} snapshotRef={handleMapLoaded} />
        </View>
      )}
      <View
        ref={cardRef}
        collapsable={false}
        accessible
        role="img"
        aria-label={describeCard(content, stats)}
        style={[styles.card, frameStyle]}
      >
        <CardBackground {...backgroundProps} snapshotUri={snapshot.uri} />
        <CardText variant="rowTitle" color={isMapStyle ? 'accent' : 'text'} style={styles.brand}>
          Lapwright
        </CardText>
        <CardStats
          content={content}
          stats={stats}
          layout={layout}
          labelColor={isMapStyle ? 'secondary' : 'body'}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  liveMap: { position: 'absolute' },
  card: { justifyContent: 'space-between', paddingHorizontal: CARD_GUTTER },
  brand: { fontSize: 15, letterSpacing: -0.2 },
});

export default CardCanvas;
