import { forEachIndex } from '@/utils/batches';
import type { Task } from '@/utils/task';
import {
  createColumn,
  createPoints,
  listColumns,
  viewColumn,
  type PointField,
  type Points,
} from './points';

const PAGE_LENGTH = 1024;
const PAGE_BATCH_SIZE = 100;

export interface ColumnBuffer {
  /** The page that holds the last point. */
  page: Float64Array;
  /** By page index. A column has no pages from before it was opened. */
  pages: Map<number, Float64Array>;
}

/** Collects the points of a file. It grows by pages, because copying a long column would block. */
export class PointBuffer {
  length = 0;
  /** The index of the last point in each column's `page`. */
  rowIndex = -1;
  private pageIndex = 0;
  private readonly columns = new Map<PointField, ColumnBuffer>();
  private readonly segmentColumn = this.openColumn('segmentIndex');

  addPoint(segmentIndex: number): void {
    this.length += 1;
    this.rowIndex += 1;
    if (this.rowIndex === PAGE_LENGTH) {
      this.pageIndex += 1;
      this.rowIndex = 0;
      for (const column of this.columns.values()) {
        column.page = createColumn(PAGE_LENGTH);
        column.pages.set(this.pageIndex, column.page);
      }
    }
    this.segmentColumn.page[this.rowIndex] = segmentIndex;
  }

  openColumn(field: PointField): ColumnBuffer {
    const openedColumn = this.columns.get(field);
    if (openedColumn) return openedColumn;
    const page = createColumn(PAGE_LENGTH);
    const column = { page, pages: new Map([[this.pageIndex, page]]) };
    this.columns.set(field, column);
    return column;
  }

  /** Returns a function that sets `field` of the last point to what `parseValue` gives. */
  createSetter(field: PointField, parseValue: (text: string) => number): (text: string) => void {
    const column = this.openColumn(field);
    return (text) => (column.page[this.rowIndex] = parseValue(text));
  }

  /** Returns the points, and releases the pages. The buffer cannot be used afterwards. */
  *takePoints(): Task<Points> {
    const points = createPoints(0);
    for (const [field] of listColumns(points)) this.openColumn(field);
    for (const [field, { page, pages }] of this.columns) {
      const column = this.pageIndex === 0 ? page : yield* this.joinPages(pages);
      pages.clear();
      points[field] = viewColumn(column, 0, this.length);
    }
    return points;
  }

  private *joinPages(pages: ColumnBuffer['pages']): Task<Float64Array> {
    const pageCount = this.pageIndex + 1;
    const column = new Float64Array(pageCount * PAGE_LENGTH);
    const copyPage = (index: number): void =>
      column.set(pages.get(index) ?? createColumn(PAGE_LENGTH), index * PAGE_LENGTH);
    yield* forEachIndex(pageCount, copyPage, PAGE_BATCH_SIZE);
    return column;
  }
}
