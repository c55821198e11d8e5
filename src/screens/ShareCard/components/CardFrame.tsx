import React from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Card from '@/components/common/Card';
import { SPACE_SCALE } from '@/constants/theme';
import { CARD_SIZE } from '../cardLayout';

/** Leaves the options in view on a short screen. */
const MAX_HEIGHT_RATIO = 0.56;
/** The screen's gutter and the frame's border. */
const SIDE_INSET = SPACE_SCALE.lg + 1;

/** Scales `children`, which have `CARD_SIZE`, to the screen. The captured card stays square-cornered. */
const CardFrame: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(
    (width - 2 * SIDE_INSET) / CARD_SIZE.width,
    (height * MAX_HEIGHT_RATIO) / CARD_SIZE.height,
  );
  const scaledSize = { width: CARD_SIZE.width * scale, height: CARD_SIZE.height * scale };
  return (
    <Card isPadded={false} style={styles.frame}>
      <View style={[styles.viewport, scaledSize]}>
        <View style={[CARD_SIZE, { transform: [{ scale }] }]}>{children}</View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  viewport: { alignItems: 'center', justifyContent: 'center' },
});

export default CardFrame;
