import React, { type RefObject } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import SvgRouteMap from '@/components/SvgRouteMap/SvgRouteMap';
import { useServices } from '@/context/ServicesContext';
import { useTheme } from '@/context/ThemeContext';
import { describeCard, type CardContent } from '@/presentation/card/cardContent';
import type { RouteMapProps } from '@/types/routeMap';
import type { SharedRoute } from '@/workout/route/sharedRoute';
import { CARD_SIZE, PICTURE_SIZE, ROUTE_PADDING } from '../cardLayout';
import { useMapSnapshot } from '../hooks/useMapSnapshot';
import CardArtwork from './CardArtwork';
import CardStats from './CardStats';

interface CardCanvasProps {
  content: CardContent;
  route: SharedRoute | null;
  /** Receives the view to capture. */
  cardRef: RefObject<View | null>;
}

function getMapProps({ kind, lines }: SharedRoute): RouteMapProps {
  return { lines, hasEndpoints: kind === 'complete', padding: ROUTE_PADDING, style: PICTURE_SIZE };
}

/** The card at `CARD_SIZE`. It takes one map snapshot, so a new route or theme needs a new `key`. */
const CardCanvas: React.FC<CardCanvasProps> = ({ content, route, cardRef }) => {
  const { RouteMap } = useServices();
  const { colors } = useTheme();
  const [snapshot, handleMapLoaded] = useMapSnapshot();

  return (
    <>
      {/* A view capture can show a native map as a black box, so it stays behind the card. */}
      {route && route.kind !== 'shapeOnly' && snapshot.isPending && (
        <View aria-hidden style={styles.pictureLayer}>
          <RouteMap {...getMapProps(route)} snapshotRef={handleMapLoaded} />
        </View>
      )}
      <View
        ref={cardRef}
        collapsable={false}
        accessible
        role="img"
        aria-label={describeCard(content)}
        style={[CARD_SIZE, { backgroundColor: colors.surface }]}
      >
        {route ? <SvgRouteMap {...getMapProps(route)} /> : <CardArtwork content={content} />}
        {snapshot.uri !== null && (
          <Image
            aria-label="Map snapshot"
            source={{ uri: snapshot.uri }}
            fadeDuration={0}
            style={styles.pictureLayer}
          />
        )}
        <CardStats content={content} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  pictureLayer: { ...PICTURE_SIZE, position: 'absolute' },
});

export default CardCanvas;
