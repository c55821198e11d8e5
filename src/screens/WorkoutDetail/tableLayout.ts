import type { SegmentColumn, SegmentTable } from '@/presentation/detail/segmentTable';
import { clampValue } from '@/utils/math';

const MIN_COLUMN_GAP = 6;
const COLUMN_GAP = 12;

/** A shorter bar would not show a difference. */
const MIN_BAR_WIDTH = 60;
/** Upper bounds at the default text size. Digits are tabular, and headings are in capitals. */
const CHARACTER_WIDTH = 9.3;
const PUNCTUATION_WIDTH = 4.5;

export interface TableLayout {
  /** Omits the last columns where they do not fit at the default text size. */
  columnWidths: readonly number[];
  columnGap: number;
  mainColumnIndex: number;
  /** The largest text size, up to the requested one, at which the columns fit. */
  fontScale: number;
  /** False puts each bar below its row. */
  areBarsInline: boolean;
}

function estimateTextWidth(text: string): number {
  const characterCount = text.replace(/[\s.,:/]/g, '').length;
  return characterCount * CHARACTER_WIDTH + (text.length - characterCount) * PUNCTUATION_WIDTH;
}

function estimateColumnWidth({ heading, longestText }: SegmentColumn): number {
  return Math.max(estimateTextWidth(heading), estimateTextWidth(longestText));
}

function listFittingWidths(
  { columns, mainColumnIndex }: SegmentTable,
  tableWidth: number,
): number[] {
  let usedWidth = -MIN_COLUMN_GAP;
  return columns.map(estimateColumnWidth).filter((width, index) => {
    usedWidth += MIN_COLUMN_GAP + width;
    return index <= mainColumnIndex || usedWidth <= tableWidth;
  });
}

/** The widths are estimated, so that the rows align without a second render after layout. */
export function getTableLayout(
  table: SegmentTable,
  tableWidth: number,
  requestedFontScale: number,
): TableLayout {
  const widths = listFittingWidths(table, tableWidth);
  const textWidth = widths.reduce((sum, width) => sum + width, 0);
  const availableWidth = tableWidth - (widths.length - 1) * MIN_COLUMN_GAP;
  const fontScale = clampValue(availableWidth / textWidth, 1, Math.max(requestedFontScale, 1));
  const barWidth = tableWidth - textWidth * fontScale - widths.length * COLUMN_GAP;
  const areBarsInline = barWidth >= MIN_BAR_WIDTH;
  return {
    columnWidths: widths.map((width) => width * fontScale),
    columnGap: areBarsInline ? COLUMN_GAP : MIN_COLUMN_GAP,
    mainColumnIndex: table.mainColumnIndex,
    fontScale,
    areBarsInline,
  };
}
