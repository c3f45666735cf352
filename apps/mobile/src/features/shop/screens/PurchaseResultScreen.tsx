import type { OrderResponse } from '@taktline/core';
import { useMutation } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { useAppServices } from '../../../hooks/useAppServices';
import { useTicketGroups } from '../../../hooks/useTicketGroups';
import { useTicketNotifications } from '../../../hooks/useTicketNotifications';
import { openTab } from '../../../navigation/openTab';
import type { ScreenProps } from '../../../navigation/types';
import { countUnits } from '../../../store/cartLines';
import { getPurchasePhase } from '../utils/getPurchasePhase';
import { PurchaseResultView } from './PurchaseResultScreen.view';

export function PurchaseResultScreen({
  navigation,
  route,
}: ScreenProps<'PurchaseResult'>) {
  const { orderId, request } = route.params;
  const { stores, ticketing } = useAppServices();
  const { checkout, orderTracker } = ticketing;
  const { responses, polledOrderId } = useStore(orderTracker.progress);
  const cartUnitCount = useStore(stores.cart, cart => countUnits(cart.lines));
  const notifications = useTicketNotifications();
  const { groups, nowMs } = useTicketGroups();
  const response = responses[orderId];
  const phase = getPurchasePhase(response?.order, polledOrderId === orderId);
  // A capture that has only just started is normal, so it blocks nobody until Pay is tapped again.
  const isBlocking =
    phase === 'unconfirmed' ||
    (phase === 'confirming' && request !== undefined);

  useLayoutEffect(() => {
    orderTracker.startPolling(orderId);
    // The account sync then takes over, and it announces the outcome.
    return orderTracker.stopPolling;
  }, [orderTracker, orderId]);

  const retry = useMutation({
    mutationFn: (operation: typeof checkout.retryOrder) =>
      operation(orderId, request),
  });

  function openNextStep({ order, approvalUrl }: OrderResponse) {
    if (approvalUrl) {
      navigation.replace('Payment', { orderId: order.id, approvalUrl });
    } else {
      navigation.replace('PurchaseResult', { orderId: order.id, request });
    }
  }

  return (
    <PurchaseResultView
      phase={phase}
      order={response?.order}
      tickets={Object.values(groups)
        .flat()
        .filter(ticket => ticket.orderId === orderId)}
      cartUnitCount={cartUnitCount}
      errorCode={getQueryErrorCode(retry)}
      isRetrying={retry.isPending}
      canBuyAnyway={isBlocking && response?.order.paymentInProgress === true}
      canEnableNotifications={notifications.permission === 'undetermined'}
      nowMs={nowMs}
      onBuyAnyway={() =>
        retry.mutate(checkout.supersedeOrder, { onSuccess: openNextStep })
      }
      onClose={() =>
        phase === 'paid' ? openTab(navigation, 'Tickets') : navigation.goBack()
      }
      onEnableNotifications={() => notifications.setEnabled(true)}
      onOpenCart={() => navigation.popTo('Cart')}
      onOpenTicket={ticket => {
        openTab(navigation, 'Tickets');
        navigation.navigate('Ticket', { ticketId: ticket.id });
      }}
      onRetry={() =>
        retry.mutate(checkout.retryOrder, { onSuccess: openNextStep })
      }
    />
  );
}
