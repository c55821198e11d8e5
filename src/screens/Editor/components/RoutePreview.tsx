import React from 'react';
import { useServices } from '@/context/ServicesContext';
import { useRouteLines } from '@/hooks/useRouteLines';
import type { WorkoutContent } from '@/workout/model/workout';

interface RoutePreviewProps {
  content: Pick<WorkoutContent, 'route' | 'pauses'>;
  height: number;
}

const RoutePreview: React.FC<RoutePreviewProps> = ({ content, height }) => {
  const { RouteMap } = useServices();
  const lines = useRouteLines(content);
  return <RouteMap lines={lines} style={{ height }} />;
};

export default React.memo(RoutePreview);
