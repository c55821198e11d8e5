import React from 'react';
import { createSelectionItem, type BatchItem, type SelectionAction } from '@/batchJob/batchItem';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import type { SelectionReview } from '@/presentation/batch/reviewSelection';
import { mapInBatches } from '@/utils/batches';
import { formatDecimal } from '@/utils/numberFormat';
import { runTask } from '@/utils/task';
import ListRow from './common/ListRow';
import Notice from './common/Notice';
import RowGroup from './common/RowGroup';
import StartBatchSheet from './StartBatchSheet';

const VERBS: Record<SelectionAction['kind'], string> = {
  edit: 'Change',
  delete: 'Delete',
  export: 'Export',
  backup: 'Back up',
};

interface BatchReviewSheetProps {
  title: string;
  action: SelectionAction;
  /** Null until `action` is complete and its review is known. */
  review: SelectionReview | null;
  onStart: () => void;
  onClose: () => void;
  /** The controls that choose `action`. */
  children?: React.ReactNode;
}

/** Says what `action` will do to a selection, and starts its batch. */
const BatchReviewSheet: React.FC<BatchReviewSheetProps> = ({
  action,
  review,
  children,
  ...sheetProps
}) => {
  const { yieldControl } = useServices();
  const format = useDisplayFormat();
  const { summaries = [], rows = [], warnings = [] } = review ?? {};

  const createItems = (): Promise<BatchItem[]> =>
    runTask(
      mapInBatches(summaries, (summary) => createSelectionItem(summary, action)),
      yieldControl,
    );

  return (
    <StartBatchSheet
      {...sheetProps}
      verb={VERBS[action.kind]}
      itemCount={summaries.length}
      isDestructive={action.kind === 'delete'}
      createItems={createItems}
    >
      {children}
      {rows.length > 0 && (
        <RowGroup>
          {rows.map(({ count, label, description }) => (
            <ListRow
              key={label}
              label={`${formatDecimal(count, 0, format)} ${label}`}
              description={description}
            />
          ))}
        </RowGroup>
      )}
      {warnings.map((message) => (
        <Notice key={message} message={message} />
      ))}
    </StartBatchSheet>
  );
};

export default BatchReviewSheet;
