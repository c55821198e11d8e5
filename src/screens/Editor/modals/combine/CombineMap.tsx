import React from 'react';
import { useRouteLines } from '@/hooks/useRouteLines';
import type { WorkoutContent } from '@/workout/model/workout';
import ToolMap from '../repair/ToolMap';

interface CombineMapProps {
  content: WorkoutContent;
  unusedRecording: Pick<WorkoutContent, 'route' | 'pauses'>;
}

/** The combined route, above the dotted route that was not chosen. */
const CombineMap: React.FC<CombineMapProps> = ({ content, unusedRecording }) => (
  <ToolMap lines={useRouteLines(content)} removedLines={useRouteLines(unusedRecording)} />
);

export default CombineMap;
