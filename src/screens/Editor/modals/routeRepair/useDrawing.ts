import { useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import {
  addWaypoint,
  EMPTY_DRAWING,
  moveWaypoint,
  removeSelectedWaypoint,
  type Drawing,
} from '@/editor/routeRepair/drawing';
import type { MapDrawing } from '@/types/routeMap';
import { useDirtyReport } from '../repair/useDirtyReport';

export interface DrawingControls extends Drawing, MapDrawing {
  onRemove: () => void;
  onUndo: () => void;
}

/** `onDirtyChange` must be stable. It is told whether closing the tool would lose points. */
export function useDrawing(onDirtyChange: (isDirty: boolean) => void): DrawingControls {
  const { haptics } = useServices();
  const [drawing, setDrawing] = useState(EMPTY_DRAWING);
  useDirtyReport(drawing.waypoints.length > 0, onDirtyChange);

  const changeDrawing = (getNext: (current: Drawing) => Drawing): void => {
    haptics.playSelection();
    setDrawing(getNext);
  };
  return {
    ...drawing,
    onAdd: (coordinate) => changeDrawing((current) => addWaypoint(current, coordinate)),
    onMove: (index, coordinate) =>
      changeDrawing((current) => moveWaypoint(current, index, coordinate)),
    onSelect: (selectedIndex) => changeDrawing((current) => ({ ...current, selectedIndex })),
    onRemove: () => changeDrawing(removeSelectedWaypoint),
    onUndo: () => changeDrawing((current) => current.previous ?? current),
  };
}
