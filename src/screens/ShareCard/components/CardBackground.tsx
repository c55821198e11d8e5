import React from 'react';
import { Image, StyleSheet, View } from 'react-native';
import SvgRouteMap from '@/components/SvgRouteMap/SvgRouteMap';
import { useTheme } from '@/context/ThemeContext';
import type { CardContent } from '@/presentation/card/cardContent';
import type { RouteMapProps } from '@/types/routeMap';
import type { SharedRoute } from '@/workout/route/sharedRoute';
import type { CardLayout, CardStyle } from '../cardLayout';
import CardArtwork from './CardArtwork';
import CardRoute from './CardRoute';
import CardScrim from './CardScrim';

export interface CardBackgroundProps {
  content: CardContent;
  route: SharedRoute | null;
  layout: CardLayout;
  cardStyle: CardStyle;
  snapshotUri: string | null;
  photoUri: string | undefined;
  onPhotoLoad: () => void;
  onPhotoError: () => void;
}

export function getMapProps({ kind, lines }: SharedRoute, layout: CardLayout): RouteMapProps {
  return {
    lines,
    hasEndpoints: kind === 'complete',
    padding: layout.routePadding,
    style: layout.pictureSize,
  };
}

/** Everything behind the card's texts. */
const CardBackground: React.FC<CardBackgroundProps> = ({
  content,
  route,
  layout,
  cardStyle,
  snapshotUri,
  photoUri,
  onPhotoLoad,
  onPhotoError,
}) => {
  const { colors } = useTheme();

  if (cardStyle === 'photo') {
    return (
      <View style={StyleSheet.absoluteFill}>
        <Image
          aria-label="Your photo"
          source={{ uri: photoUri }}
          fadeDuration={0}
          // Android then decodes the photo at the view's size instead of at full size.
          resizeMethod="resize"
          style={layout.size}
          onLoad={onPhotoLoad}
          onError={onPhotoError}
        />
        <CardScrim layout={layout} />
        {route && <CardRoute lines={route.lines} layout={layout} variant="corner" />}
      </View>
    );
  }
  const artwork = <CardArtwork content={content} layout={layout} />;
  if (cardStyle === 'night') {
    return (
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapGrid }]}>
        <CardScrim layout={layout} />
        {route ? <CardRoute lines={route.lines} layout={layout} variant="full" /> : artwork}
      </View>
    );
  }
  return (
    <View style={[styles.map, { backgroundColor: colors.mapGround }]}>
      {route ? <SvgRouteMap {...getMapProps(route, layout)} /> : artwork}
      {snapshotUri !== null && (
        <Image
          aria-label="Map snapshot"
          source={{ uri: snapshotUri }}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  map: { position: 'absolute', top: 0, left: 0 },
});

export default CardBackground;
