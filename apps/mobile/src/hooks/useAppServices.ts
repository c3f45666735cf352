import { createContext } from 'react';
import type { AppServices } from '../services/createAppServices';
import { useRequiredContext } from './useRequiredContext';

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices() {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}
