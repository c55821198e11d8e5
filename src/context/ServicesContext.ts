import { createContext } from 'react';
import type { AppServices } from './appServices';
import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
