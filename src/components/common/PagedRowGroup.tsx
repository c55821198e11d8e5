import React from 'react';
import { usePagedRows } from '@/hooks/usePagedRows';
import Button from './Button';
import RowGroup from './RowGroup';

const PAGE_SIZE = 25;

interface PagedRowGroupProps<Item> {
  items: readonly Item[];
  /** The plural by which the button names `items`. */
  noun: string;
  renderRow: (item: Item, index: number) => React.ReactElement;
}

/** A `RowGroup` for a list of any length. */
const PagedRowGroup = <Item,>({
  items,
  noun,
  renderRow,
}: PagedRowGroupProps<Item>): React.ReactNode => {
  const { visibleRows, hasMore, showNextPage } = usePagedRows(items, PAGE_SIZE);
  return (
    <RowGroup>
      {visibleRows.map(renderRow)}
      {hasMore && <Button label={`Show more ${noun}`} variant="link" onPress={showNextPage} />}
    </RowGroup>
  );
};

export default PagedRowGroup;
