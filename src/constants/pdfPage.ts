/** A4, in points. Android takes the margin from the CSS `@page` rule and iOS from a print option. */
export const PDF_PAGE = { width: 595, height: 842, margin: 36 } as const;
