import type { Task } from '@/utils/task';
import { createColumn, createPoints, type PointField, type Points } from './points';

const PAGE_LENGTH = 1024;

/** Collects the points of a file. It grows by pages, because copying a long column would block. */
export class PointBuffer {
  length = 0;
  private page = createPoints(PAGE_LENGTH);
  private readonly pages = [this.page];
  private readonly fields = new Set(Object.keys(this.page) as PointField[]);
  private rowIndex = -1;

  addPoint(segmentIndex: number): void {
    this.length += 1;
    this.rowIndex += 1;
    if (this.rowIndex === PAGE_LENGTH) {
      this.page = createPoints(PAGE_LENGTH);
      this.pages.push(this.page);
      this.rowIndex = 0;
    }
    this.page.segmentIndex[this.rowIndex] = segmentIndex;
  }

  /** Sets a value of the last point. */
  setValue(field: PointField, value: number): void {
    const column = this.page[field] ?? this.addColumn(field);
    column[this.rowIndex] = value;
  }

  /** Returns the points, and releases the pages. The buffer cannot be used afterwards. */
  *takePoints(): Task<Points> {
    const points = createPoints(0);
    const pages = this.pages.splice(0);
    for (const field of this.fields) {
      const column = new Float64Array(pages.length * PAGE_LENGTH);
      for (const [index, page] of pages.entries()) {
        column.set(page[field] ?? createColumn(PAGE_LENGTH), index * PAGE_LENGTH);
        yield;
      }
      points[field] = column.subarray(0, this.length);
    }
    return points;
  }

  private addColumn(field: PointField): Float64Array {
    const column = createColumn(PAGE_LENGTH);
    this.page[field] = column;
    this.fields.add(field);
    return column;
  }
}
