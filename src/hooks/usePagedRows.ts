import { startTransition, useState } from 'react';

const FIRST_PAGE_SIZE = 10;
/** A button that reveals fewer rows than this would save no space. */
const MIN_HIDDEN_ROW_COUNT = 3;

interface PagedRows<Row> {
  visibleRows: readonly Row[];
  hasMore: boolean;
  isNextPageLast: boolean;
  showNextPage: () => void;
}

/** Reveals `rows` a page at a time, so that no render takes long. */
export function usePagedRows<Row>(rows: readonly Row[], pageSize: number): PagedRows<Row> {
  const [rowLimit, setRowLimit] = useState(FIRST_PAGE_SIZE);
  const hasRowsBeyond = (limit: number): boolean => rows.length >= limit + MIN_HIDDEN_ROW_COUNT;
  const hasMore = hasRowsBeyond(rowLimit);
  return {
    visibleRows: hasMore ? rows.slice(0, rowLimit) : rows,
    hasMore,
    isNextPageLast: !hasRowsBeyond(rowLimit + pageSize),
    showNextPage: () => startTransition(() => setRowLimit(rowLimit + pageSize)),
  };
}
