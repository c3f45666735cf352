import { SECOND_MS } from '@taktline/core';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useAppServices } from '../../../hooks/useAppServices';
import { useSession } from '../../../hooks/useSession';
import { useTicketDataEffect } from '../../../hooks/useTicketDataEffect';
import { useTicketNotificationSetting } from '../../../hooks/useTicketNotificationSetting';
import { isOutcomeOpen } from '../../../utils/orderOutcome';
import { getAccountSyncQuery } from '../sync/getAccountSyncQuery';
import { syncTicketReminders } from '../sync/syncTicketReminders';

const OPEN_ORDER_INTERVAL_MS = 10 * SECOND_MS;

/** Syncs at launch, on sign-in, foreground and reconnect, and keeps the reminders scheduled. */
export function useTicketSync() {
  const services = useAppServices();
  const { status, profile } = useSession();
  const { isEnabled } = useTicketNotificationSetting();
  const hasOpenOrder = useStore(services.stores.checkout, state =>
    state.trackedOrders.some(isOutcomeOpen),
  );
  const deferredStarts = useStore(services.stores.cart, cart =>
    cart.deferredPurchases.map(({ startMs }) => startMs).join(),
  );

  useQuery({
    ...getAccountSyncQuery(services, profile?.uid),
    ...(hasOpenOrder && { refetchInterval: OPEN_ORDER_INTERVAL_MS }),
    enabled: status === 'active',
  });
  useTicketDataEffect(syncTicketReminders, `${isEnabled} ${deferredStarts}`);
}
