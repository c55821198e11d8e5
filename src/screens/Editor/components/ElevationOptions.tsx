import type React from 'react';
import type { RouteEditProps } from '@/types/routeEdit';

interface ElevationOptionsProps extends RouteEditProps {
  isInitiallyOpen: boolean;
}

/** A link under the elevation field that takes the gain from the route or from a file. */
const ElevationOptions: React.FC<ElevationOptionsProps> = () => null;

export default ElevationOptions;
