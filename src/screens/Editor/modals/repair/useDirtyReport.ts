import { useEffect } from 'react';
import type { RepairToolProps } from './ToolLayout';

/** Tells `onDirtyChange` whether closing the tool would lose work, for as long as it is mounted. */
export function useDirtyReport(
  isDirty: boolean,
  onDirtyChange: RepairToolProps['onDirtyChange'],
): void {
  useEffect(() => {
    onDirtyChange(isDirty);
    return () => onDirtyChange(false);
  }, [isDirty, onDirtyChange]);
}
