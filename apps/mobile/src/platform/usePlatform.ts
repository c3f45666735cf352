import { createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { PlatformServices } from './PlatformServices';

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform() {
  return useRequiredContext(PlatformContext, 'PlatformContext');
}
