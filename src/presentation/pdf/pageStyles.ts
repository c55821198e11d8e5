import { PDF_PAGE } from '@/constants/pdfPage';
import { CORNER_RADII, THEME_COLORS } from '@/constants/theme';
import type { Markup } from './markup';

const PIXELS_PER_POINT = 96 / 72;
const COLUMN_GAP = 33;

export const PAGE_COLORS = THEME_COLORS.light;
/** WebKit prints a pixel larger than Chromium does, and shrinks a fixed width to the same fit. */
export const CONTENT_WIDTH = Math.floor((PDF_PAGE.width - 2 * PDF_PAGE.margin) * PIXELS_PER_POINT);
export const COLUMN_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2;

const { text, body, secondary, border, track, accent, page, noticeFill, noticeBorder, noticeText } =
  PAGE_COLORS;

// WebKit neither repeats a table header nor fragments a flex container well, so a page breaks only
// between sections.
export const PAGE_STYLES: Markup = {
  htmlText: `<style>
@page { size: ${PDF_PAGE.width}pt ${PDF_PAGE.height}pt; margin: ${PDF_PAGE.margin}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { width: ${CONTENT_WIDTH}px; color: ${text}; font: 11px/14px -apple-system, Roboto, sans-serif; }
body, svg { text-rendering: geometricPrecision; }
svg { display: block; flex: none; }
small { color: ${secondary}; font-size: 10px; font-weight: 600; letter-spacing: 0; }
h1 { font-size: 26px; font-weight: 800; line-height: 32px; letter-spacing: -0.6px; min-width: 0; overflow-wrap: break-word; }
h2 { font-size: 13px; font-weight: 700; line-height: 18px; }
header p { color: ${secondary}; font-size: 12px; line-height: 17px; white-space: nowrap; }
section { padding-top: 20px; page-break-inside: avoid; break-inside: avoid; }

.notice { margin-top: 12px; padding: 8px 12px; border: 1px solid ${noticeBorder}; border-radius: ${CORNER_RADII.input}px; background: ${noticeFill}; color: ${noticeText}; }
.columns { display: flex; justify-content: space-between; align-items: flex-start; }
.column, .zones { width: ${COLUMN_WIDTH}px; }
.heading { display: flex; justify-content: space-between; align-items: baseline; }
.heading small { font-weight: 400; }
.reading { margin-left: 10px; }
.brand { margin-left: 16px; color: ${accent}; font-size: 14px; font-weight: 700; }
.device { max-width: 40%; overflow: hidden; text-overflow: ellipsis; }
.caption, th { color: ${secondary}; font-size: 9px; font-weight: 600; letter-spacing: 0.5px; text-transform: uppercase; }
.dot { display: inline-block; width: 6px; height: 6px; margin: 0 6px 1px 0; border-radius: 3px; }

.overview { display: flex; overflow: hidden; border: 1px solid ${border}; border-radius: ${CORNER_RADII.card}px; }
.stats { display: flex; flex: 1; flex-direction: column; justify-content: space-between; padding: 18px 0 18px 20px; white-space: nowrap; }
.stats b { display: block; font-size: 19px; line-height: 24px; letter-spacing: -0.4px; }
.hero b { font-size: 46px; line-height: 52px; letter-spacing: -1.5px; }
.hero small { font-size: 18px; }
.tiles { display: grid; grid-template-columns: repeat(2, 1fr); row-gap: 12px; }
.mapless .stats { flex-direction: row; align-items: center; }
.mapless .tiles { grid-template-columns: repeat(3, 1fr); width: 60%; }

table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { height: 19px; padding-left: 10px; text-align: right; white-space: nowrap; }
th { border-bottom: 1px solid ${border}; }
td { border-bottom: 1px solid ${track}; color: ${body}; }
td b { color: ${text}; font-weight: 600; }
td small { font-weight: 400; }
.metrics .unit { width: 1px; padding-left: 4px; text-align: left; }
th:first-child, td:first-child { padding-left: 0; text-align: left; }
.wide { width: 100%; }
.zones table { margin-top: 4px; }
.zones td { height: 17px; border: 0; }
.rest td { background: ${page}; color: ${secondary}; }
.bar { height: 9px; min-width: 3px; border-radius: 3px; }
</style>`,
};
