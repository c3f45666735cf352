import { queryOptions } from '@tanstack/react-query';
import { showToast } from '../../../components/modals';
import type { AppServices } from '../../../services/createAppServices';
import { syncAccount } from './syncAccount';

/** The query only schedules the sync. Its results go to the keychain, never into the query cache. */
export function getAccountSyncQuery(
  services: AppServices,
  userId: string | undefined,
) {
  return queryOptions({
    queryKey: ['account', userId, 'sync'],
    queryFn: () => syncAccount(services, showToast).then(() => null),
    staleTime: 0,
  });
}
