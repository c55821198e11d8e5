import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Card from '@/components/common/Card';
import { SPACE_SCALE } from '@/constants/theme';
import type { MapSize } from '@/types/routeMap';

/** Leaves the options in view on a short screen. */
const MAX_HEIGHT_RATIO = 0.5;
/** The screen's gutter and the frame's border. */
const SIDE_INSET = SPACE_SCALE.lg + 1;

interface CardFrameProps {
  size: MapSize;
  children: React.ReactNode;
}

/** Scales `children`, which have `size`, to the screen. The captured card stays square-cornered. */
const CardFrame: React.FC<CardFrameProps> = ({ size, children }) => {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(
    (width - 2 * SIDE_INSET) / size.width,
    (height * MAX_HEIGHT_RATIO) / size.height,
  );
  const scaledSize = { width: size.width * scale, height: size.height * scale };
  return (
    <Card isPadded={false} style={styles.frame}>
      <View style={[styles.viewport, scaledSize]}>
        <View style={[size, { transform: [{ scale }] }]}>{children}</View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  viewport: { alignItems: 'center', justifyContent: 'center' },
});

export default CardFrame;
