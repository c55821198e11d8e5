import React from 'react';
import ChangeRow from '@/components/common/ChangeRow';
import RowGroup from '@/components/common/RowGroup';
import Skeleton from '@/components/common/Skeleton';
import { CORNER_RADII } from '@/constants/theme';
import { useDisplayFormat } from '@/context/SettingsContext';
import { listStatChanges, type RepairStats } from '@/presentation/repair/repairStats';

interface StatChangesProps {
  /** Both are undefined while they are being computed. */
  before: RepairStats | undefined;
  after: RepairStats | undefined;
}

const StatChanges: React.FC<StatChangesProps> = ({ before, after }) => {
  const format = useDisplayFormat();
  if (!before || !after) return <Skeleton height={180} radius={CORNER_RADII.card} />;
  return (
    <RowGroup>
      {listStatChanges(before, after, format).map((change) => (
        <ChangeRow key={change.label} {...change} />
      ))}
    </RowGroup>
  );
};

export default StatChanges;
