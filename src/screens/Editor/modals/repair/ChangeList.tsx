import React from 'react';
import ChangeRow from '@/components/common/ChangeRow';
import RowGroup from '@/components/common/RowGroup';
import Skeleton from '@/components/common/Skeleton';
import { CORNER_RADII } from '@/constants/theme';
import type { StatChange } from '@/presentation/format/statChange';

interface ChangeListProps {
  /** Null while they are being computed. */
  changes: readonly StatChange[] | null;
}

/** The stats of a workout before and after a tool. */
const ChangeList: React.FC<ChangeListProps> = ({ changes }) => {
  if (!changes) return <Skeleton height={180} radius={CORNER_RADII.card} />;
  return (
    changes.length > 0 && (
      <RowGroup>
        {changes.map((change) => (
          <ChangeRow key={change.label} {...change} />
        ))}
      </RowGroup>
    )
  );
};

export default ChangeList;
