import type { Order } from '@taktline/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { MainActions } from '../../../components/common/MainActions';
import { useAppServices } from '../../../hooks/useAppServices';
import { useRefreshWhileFocused } from '../../../hooks/useRefreshWhileFocused';
import { useSession } from '../../../hooks/useSession';
import { useTicketGroups } from '../../../hooks/useTicketGroups';
import { openTab } from '../../../navigation/openTab';
import type { ScreenProps } from '../../../navigation/types';
import type { TicketState } from '../../../utils/groupTickets';
import { getAccountSyncQuery } from '../sync/getAccountSyncQuery';
import { TicketsView } from './TicketsScreen.view';

export function TicketsScreen({ navigation }: ScreenProps<'Tickets'>) {
  const services = useAppServices();
  const { status, profile } = useSession();
  const { groups, tickets, nowMs } = useTicketGroups();
  const trackedOrders = useStore(
    services.stores.checkout,
    state => state.trackedOrders,
  );
  const [selectedState, setSelectedState] = useState<TicketState>('valid');
  const refreshOptions = useRefreshWhileFocused();
  const sync = useQuery({
    ...getAccountSyncQuery(services, profile?.uid),
    ...refreshOptions,
    enabled: refreshOptions.enabled && status === 'active',
  });

  // Selects the segment of a ticket that has just been bought or become valid.
  const leadingState = groups.valid.length > 0 ? 'valid' : 'upcoming';
  const leadingTicketIds = groups[leadingState].map(({ id }) => id).join();
  useEffect(() => {
    if (leadingTicketIds) {
      setSelectedState(leadingState);
    }
  }, [leadingState, leadingTicketIds]);

  function openOrder(order: Order) {
    if (order.status === 'pending') {
      navigation.navigate('PurchaseResult', { orderId: order.id });
    } else {
      void services.ticketing.orderTracker.untrackOrder(order.id);
      navigation.navigate('OrderHistory');
    }
  }

  const openSignIn = () => navigation.navigate('SignIn');

  return (
    <TicketsView
      groups={groups}
      selectedState={selectedState}
      trackedOrders={trackedOrders}
      sessionStatus={status}
      syncErrorCode={getQueryErrorCode(sync)}
      isLoading={sync.isLoading && tickets.length === 0}
      nowMs={nowMs}
      actions={<MainActions />}
      onOpenOrder={status === 'active' ? openOrder : openSignIn}
      onOpenShop={() => openTab(navigation, 'Shop')}
      onOpenTicket={({ id }) => navigation.navigate('Ticket', { ticketId: id })}
      onRetry={() => sync.refetch()}
      onSelectState={setSelectedState}
      onSignIn={openSignIn}
    />
  );
}
