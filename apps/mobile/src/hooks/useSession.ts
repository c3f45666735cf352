import { useStore } from 'zustand';
import { useAppServices } from './useAppServices';

export type SessionStatus = 'guest' | 'expired' | 'active';

export function useSession() {
  const { token, profile } = useStore(useAppServices().stores.session);
  const inactiveStatus = profile ? 'expired' : 'guest';
  const status: SessionStatus = token ? 'active' : inactiveStatus;
  return { status, profile };
}
