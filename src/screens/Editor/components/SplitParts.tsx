import React from 'react';
import ActivityIcon from '@/components/ActivityIcon';
import ListRow from '@/components/common/ListRow';
import RowGroup from '@/components/common/RowGroup';
import SectionHeading from '@/components/common/SectionHeading';
import { useDisplayFormat } from '@/context/SettingsContext';
import { describeSplitPart } from '@/presentation/repair/describeSplit';
import type { WorkoutContent } from '@/workout/model/workout';

interface SplitPartsProps {
  firstPart: WorkoutContent;
  secondPart: WorkoutContent;
}

/** Lists both parts of a split, and labels the fields below it as those of the first. */
const SplitParts: React.FC<SplitPartsProps> = ({ firstPart, secondPart }) => {
  const format = useDisplayFormat();
  const renderPart = (title: string, part: WorkoutContent): React.ReactNode => (
    <ListRow
      {...describeSplitPart(title, part, format)}
      leading={<ActivityIcon activityType={part.activityType} size={36} />}
    />
  );
  return (
    <>
      <RowGroup>
        {renderPart('First part', firstPart)}
        {renderPart('Second part', secondPart)}
      </RowGroup>
      <SectionHeading title="Edit the first part" />
    </>
  );
};

export default SplitParts;
