import type React from 'react';
import type { RouteEditProps } from '@/types/routeEdit';

interface RouteSectionProps extends RouteEditProps {
  /** A file that another app opened. It is imported at once. */
  fileUri?: string;
}

/** The route preview with Import GPX and Remove route, or the invitation to import one. */
const RouteSection: React.FC<RouteSectionProps> = () => null;

export default RouteSection;
