import React, { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { MapPadding, RouteLines } from '@/types/routeMap';
import { buildSvgPath, fitProjection } from '@/utils/mapProjection';
import { CARD_GUTTER, type CardLayout } from '../cardLayout';

const CORNER_ROUTE_SIZE = 112;

/** Stacked translucent strokes give a halo without a blur filter, which is slow on Android. */
const VARIANTS = {
  full: {
    color: 'paceSlow',
    width: 3.5,
    haloColor: 'paceMiddle',
    haloWidths: [26, 21, 16, 12, 9, 6],
  },
  corner: { color: 'onPrimary', width: 2.5, haloColor: 'page', haloWidths: [11, 8, 5] },
} satisfies Record<
  string,
  { color: ColorToken; width: number; haloColor: ColorToken; haloWidths: number[] }
>;

interface CardRouteProps {
  lines: RouteLines;
  layout: CardLayout;
  /** `full` fills the picture, and `corner` leaves it to a photo. */
  variant: keyof typeof VARIANTS;
}

function getCornerPadding({ pictureSize, topInset }: CardLayout): MapPadding {
  return {
    top: topInset,
    right: CARD_GUTTER,
    bottom: pictureSize.height - topInset - CORNER_ROUTE_SIZE,
    left: pictureSize.width - CARD_GUTTER - CORNER_ROUTE_SIZE,
  };
}

/** The shape of the route, without a map. */
const CardRoute: React.FC<CardRouteProps> = ({ lines, layout, variant }) => {
  const { colors } = useTheme();
  const { color, width, haloColor, haloWidths } = VARIANTS[variant];
  const path = useMemo(() => {
    const padding = variant === 'full' ? layout.routePadding : getCornerPadding(layout);
    return buildSvgPath(lines, fitProjection(lines, layout.pictureSize, padding));
  }, [lines, layout, variant]);

  return (
    <Svg {...layout.pictureSize} style={styles.route}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {haloWidths.map((haloWidth) => (
          <Path
            key={haloWidth}
            d={path}
            stroke={colors[haloColor]}
            strokeWidth={haloWidth}
            strokeOpacity={0.7 / haloWidth}
          />
        ))}
        <Path d={path} stroke={colors[color]} strokeWidth={width} />
      </G>
    </Svg>
  );
};

const styles = StyleSheet.create({
  route: { position: 'absolute', top: 0 },
});

export default CardRoute;
