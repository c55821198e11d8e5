import type { MapPadding, MapSize } from '@/types/routeMap';

/** `light` and `dark` are the map in each theme, and `night` is the route without a map. */
export type CardStyle = 'light' | 'dark' | 'night' | 'photo';
export type CardShape = 'post' | 'story';

export const CARD_GUTTER = 22;
export const NAME_LINE_HEIGHT = 23;

const CARD_WIDTH = 360;
const PIXELS_PER_POINT = 3;
/** The caption, the large stat and a row of tiles. */
const STATS_HEIGHT = 125;
const PICTURE_GAP = 16;
const ROUTE_MARGIN = 30;
/** About as many characters fit on a line. */
const NAME_LINE_LENGTH = 28;

/** A story's insets keep clear of the controls that Instagram and others draw over it. */
const SHAPE_DIMENSIONS = {
  post: { height: 450, topInset: 18, bottomInset: 18 },
  story: { height: 640, topInset: 68, bottomInset: 60 },
};

/** In points. The card is always laid out at `size`, and only its preview is scaled. */
export interface CardLayout {
  size: MapSize;
  imageSizePx: MapSize;
  topInset: number;
  bottomInset: number;
  nameLineCount: number;
  /** Of the name and the stats. */
  textHeight: number;
  /** The part above the texts: the map, or what replaces it. */
  pictureSize: MapSize;
  routePadding: MapPadding;
}

export function getCardLayout(shape: CardShape, name: string | null): CardLayout {
  const { height, topInset, bottomInset } = SHAPE_DIMENSIONS[shape];
  const nameLineCount = Math.min(Math.ceil((name?.length ?? 0) / NAME_LINE_LENGTH), 2);
  const textHeight = nameLineCount * NAME_LINE_HEIGHT + STATS_HEIGHT;
  return {
    size: { width: CARD_WIDTH, height },
    imageSizePx: { width: CARD_WIDTH * PIXELS_PER_POINT, height: height * PIXELS_PER_POINT },
    topInset,
    bottomInset,
    nameLineCount,
    textHeight,
    pictureSize: { width: CARD_WIDTH, height: height - PICTURE_GAP - textHeight - bottomInset },
    routePadding: {
      top: topInset + ROUTE_MARGIN,
      right: ROUTE_MARGIN,
      bottom: CARD_GUTTER,
      left: ROUTE_MARGIN,
    },
  };
}
