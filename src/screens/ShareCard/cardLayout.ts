import type { MapPadding, MapSize } from '@/types/routeMap';

export const CARD_IMAGE_SIZE_PX: MapSize = { width: 1080, height: 1350 };

/** In points. The card is always laid out at this size, and only its preview is scaled. */
export const CARD_SIZE: MapSize = { width: 360, height: 450 };
export const CARD_GUTTER = 20;

/** The map, or the artwork that replaces it. */
export const PICTURE_SIZE: MapSize = { width: CARD_SIZE.width, height: 274 };
export const ROUTE_PADDING: MapPadding = { top: 30, right: 30, bottom: 30, left: 30 };
