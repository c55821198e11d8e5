import React from 'react';
import RowGroup from './common/RowGroup';
import WorkoutRow from './WorkoutRow';

/** A `WorkoutRow` in a card of its own. */
const WorkoutCard: React.FC<React.ComponentProps<typeof WorkoutRow>> = (rowProps) => (
  <RowGroup>
    <WorkoutRow {...rowProps} />
  </RowGroup>
);

export default WorkoutCard;
