import React, { useState } from 'react';
import { useDisplayFormat } from '@/context/SettingsContext';
import { formatDecimal } from '@/utils/numberFormat';
import Button from './Button';
import RowGroup from './RowGroup';

const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PAGE = 20;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** Returns an element with a key. */
  renderRow: (item: Item, index: number) => React.ReactNode;
}

/** A `RowGroup` that starts with a few of its rows, and shows more on request. */
const PagedRows = <Item,>({ items, renderRow }: PagedRowsProps<Item>): React.ReactNode => {
  const format = useDisplayFormat();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <RowGroup>
      {items.slice(0, rowCount).map(renderRow)}
      {items.length > rowCount && (
        <Button
          label={`Show more (${formatDecimal(items.length - rowCount, 0, format)})`}
          variant="link"
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </RowGroup>
  );
};

export default PagedRows;
