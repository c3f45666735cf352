import type { Region } from '@taktline/core';
import { createContext } from 'react';
import { useRequiredContext } from './useRequiredContext';

export const RegionContext = createContext<Region | null>(null);

export function useRegion() {
  return useRequiredContext(RegionContext, 'RegionContext');
}
