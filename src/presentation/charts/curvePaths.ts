import type { MapSize } from '@/types/routeMap';
import type { ChartPlot } from './chartPlot';

interface CurvePaths {
  linePath: string;
  areaPath: string;
}

/** Returns SVG path data for a curve whose plot fills `size`, and for the area below it. Gaps stay gaps. */
export function buildCurvePaths(points: ChartPlot['points'], size: MapSize): CurvePaths {
  const paths: CurvePaths = { linePath: '', areaPath: '' };
  const isGap = (index: number): boolean => (points[index]?.y ?? null) === null;
  points.forEach((point, index) => {
    if (point.y === null) return;
    const x = (point.x * size.width).toFixed(1);
    const y = ((1 - point.y) * size.height).toFixed(1);
    paths.linePath += isGap(index - 1) ? `M${x} ${y}` : `L${x} ${y}`;
    paths.areaPath += isGap(index - 1) ? `M${x} ${size.height}V${y}` : `L${x} ${y}`;
    if (isGap(index + 1)) paths.areaPath += `V${size.height}Z`;
  });
  return paths;
}
