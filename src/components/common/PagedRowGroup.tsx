import React, { useState } from 'react';
import Button from './Button';
import RowGroup from './RowGroup';

const FIRST_PAGE_SIZE = 10;
const PAGE_SIZE = 25;
/** A button that reveals fewer rows than this would save no space. */
const MIN_HIDDEN_ROW_COUNT = 3;

interface PagedRowGroupProps<Item> {
  items: readonly Item[];
  /** The plural by which the button names `items`. */
  noun: string;
  renderRow: (item: Item, index: number) => React.ReactElement;
}

/** A `RowGroup` for a list of any length. It renders a page at a time, so no render takes long. */
const PagedRowGroup = <Item,>({
  items,
  noun,
  renderRow,
}: PagedRowGroupProps<Item>): React.ReactNode => {
  const [rowLimit, setRowLimit] = useState(FIRST_PAGE_SIZE);
  const hasMore = items.length >= rowLimit + MIN_HIDDEN_ROW_COUNT;
  return (
    <RowGroup>
      {(hasMore ? items.slice(0, rowLimit) : items).map(renderRow)}
      {hasMore && (
        <Button
          label={`Show more ${noun}`}
          variant="link"
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
};

export default PagedRowGroup;
