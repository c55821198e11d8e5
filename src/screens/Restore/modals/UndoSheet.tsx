import React, { useCallback } from 'react';
import { planUndo } from '@/batchJob/planUndo';
import ListRow from '@/components/common/ListRow';
import Notice from '@/components/common/Notice';
import PagedRows from '@/components/common/PagedRows';
import RowGroup from '@/components/common/RowGroup';
import SectionHeading from '@/components/common/SectionHeading';
import StartBatchSheet from '@/components/StartBatchSheet';
import WorkoutLabelRow from '@/components/WorkoutLabelRow';
import { useServices } from '@/context/ServicesContext';
import { useDisplayFormat } from '@/context/SettingsContext';
import { useWorkoutHistory } from '@/context/WorkoutHistoryContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { describeBatchRestorePoint } from '@/presentation/batch/describeBatchRestorePoint';
import type { BatchRestorePoint } from '@/saveJob/saveJob';
import { formatDecimal } from '@/utils/numberFormat';

interface UndoSheetProps {
  restorePoint: BatchRestorePoint;
  onClose: () => void;
}

const UndoSheet: React.FC<UndoSheetProps> = ({ restorePoint, onClose }) => {
  const services = useServices();
  const format = useDisplayFormat();
  const { listedSummaries } = useWorkoutHistory();
  const { title, effect } = describeBatchRestorePoint(restorePoint, format, services.getNowMs());
  const createPlan = useCallback(
    () => planUndo(services, restorePoint.batchId, listedSummaries),
    [services, restorePoint, listedSummaries],
  );
  const plan = useAsyncValue(createPlan);
  const { items = [], editedWorkouts = [] } = plan ?? {};

  return (
    <StartBatchSheet
      title="Undo all of this?"
      verb="Undo"
      itemCount={items.length}
      isLoading={plan === null}
      createItems={() => Promise.resolve(items)}
      onStart={onClose}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow label={title} description={`${effect} You can reverse that here too.`} />
      </RowGroup>
      {plan && items.length === 0 && (
        <Notice
          tone="info"
          message="There’s nothing left to undo: all of them were changed or deleted since."
        />
      )}
      {editedWorkouts.length > 0 && (
        <>
          <SectionHeading
            variant="caption"
            title={`${formatDecimal(editedWorkouts.length, 0, format)} changed since, and left alone`}
          />
          <PagedRows
            items={editedWorkouts}
            renderRow={(workout, index) => <WorkoutLabelRow key={index} workout={workout} />}
          />
        </>
      )}
    </StartBatchSheet>
  );
};

export default UndoSheet;
