import type { Region } from '@taktline/core';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { PhoneStore } from '../../fakes/app/phoneStore';

export const PreviewContext = createContext<{
  region: Region;
  store: PhoneStore;
} | null>(null);

export function usePreview() {
  const { region, store } = useContext(PreviewContext)!;
  return { region, phone: useStore(store), setPhone: store.setState };
}
