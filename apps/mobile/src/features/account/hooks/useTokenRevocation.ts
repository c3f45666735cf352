import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAppServices } from '../../../hooks/useAppServices';

/** Revokes signed-out tokens at once, and again at launch, foreground and reconnect until that succeeds. */
export function useTokenRevocation() {
  const { stores, ticketing } = useAppServices();
  const tokenCount = useStore(
    stores.session,
    session => session.unrevokedTokens.length,
  );
  useQuery({
    queryKey: ['tokenRevocation', tokenCount],
    queryFn: () => ticketing.account.revokeTokens().then(() => null),
    enabled: tokenCount > 0,
    staleTime: 0,
  });
}
