/** The most that text grows with the system text size. */
export const MAX_FONT_SCALE = 2;

/** The limit for buttons and fields, which would otherwise crowd out the content. */
export const MAX_CONTROL_FONT_SCALE = 1.5;

/** The limit for text that is already large, and for headers, tiles and tables, which cannot wrap. */
export const MAX_DENSE_FONT_SCALE = 1.3;
