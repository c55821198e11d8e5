import React from 'react';
import ChangeRow from '@/components/common/ChangeRow';
import RowGroup from '@/components/common/RowGroup';
import Skeleton from '@/components/common/Skeleton';
import { CORNER_RADII } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { listFigureChanges, type RepairFigures } from '@/editing/repair/repairFigures';

interface FigureChangesProps {
  /** Both are undefined while they are being computed. */
  before: RepairFigures | undefined;
  after: RepairFigures | undefined;
}

const FigureChanges: React.FC<FigureChangesProps> = ({ before, after }) => {
  const format = useDisplayFormat();
  if (!before || !after) return <Skeleton height={180} radius={CORNER_RADII.card} />;
  return (
    <RowGroup>
      {listFigureChanges(before, after, format).map((change) => (
        <ChangeRow key={change.label} {...change} />
      ))}
    </RowGroup>
  );
};

export default FigureChanges;
