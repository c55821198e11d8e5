import React from 'react';
import Badge from './common/Badge';

/** `fixed` replaced another workout, and `original` has been replaced but is still in the store. */
export type WorkoutMark = 'fixed' | 'original';

export const MARK_LABELS: Record<WorkoutMark, string> = { fixed: 'Fixed', original: 'Original' };

interface MarkBadgeProps {
  mark: WorkoutMark;
}

const MarkBadge: React.FC<MarkBadgeProps> = ({ mark }) => (
  <Badge label={MARK_LABELS[mark]} tone={mark === 'fixed' ? 'success' : 'neutral'} />
);

export default MarkBadge;
