import type { OrderResponse } from '@taktline/core';
import { useStore } from 'zustand';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { NO_CONNECTION } from '../../../constants/errorCodes';
import { useAppServices } from '../../../hooks/useAppServices';
import { useExclusiveMutation } from '../../../hooks/useExclusiveMutation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useTicketGroups } from '../../../hooks/useTicketGroups';
import { useTicketNotificationSetting } from '../../../hooks/useTicketNotificationSetting';
import { openTab } from '../../../navigation/openTab';
import type { ScreenProps } from '../../../navigation/types';
import { countUnits } from '../../../store/cartLines';
import { usePurchaseOutcome } from '../hooks/usePurchaseOutcome';
import { PurchaseResultView } from './PurchaseResultScreen.view';

export function PurchaseResultScreen({
  navigation,
  route,
}: ScreenProps<'PurchaseResult'>) {
  const { orderId, request } = route.params;
  const { stores, ticketing } = useAppServices();
  const { checkout } = ticketing;
  const isOnline = useIsOnline();
  const cartUnitCount = useStore(stores.cart, cart => countUnits(cart.lines));
  const notifications = useTicketNotificationSetting();
  const { groups, nowMs } = useTicketGroups();
  const { order, phase } = usePurchaseOutcome(orderId);
  // A running capture counts as blocking only after the polling timeout or when it has blocked a new `request`.
  const isBlocking =
    phase === 'unconfirmed' ||
    (phase === 'confirming' && request !== undefined);

  const retry = useExclusiveMutation({
    mutationFn: (operation: typeof checkout.retryOrder) =>
      operation(orderId, request),
  });

  function openOrderScreen({ order: { id }, approvalUrl }: OrderResponse) {
    if (approvalUrl) {
      navigation.replace('Payment', { orderId: id, approvalUrl });
    } else {
      navigation.replace('PurchaseResult', { orderId: id, request });
    }
  }

  return (
    <PurchaseResultView
      phase={phase}
      order={order}
      tickets={Object.values(groups)
        .flat()
        .filter(ticket => ticket.orderId === orderId)}
      cartUnitCount={cartUnitCount}
      errorCode={isOnline ? getQueryErrorCode(retry) : NO_CONNECTION}
      isRetrying={retry.isPending}
      canSupersedeOrder={isBlocking && order?.paymentInProgress === true}
      canEnableNotifications={notifications.permission === 'undetermined'}
      nowMs={nowMs}
      onSupersedeOrder={() =>
        retry.mutate(checkout.supersedeOrder, { onSuccess: openOrderScreen })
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
        retry.mutate(checkout.retryOrder, { onSuccess: openOrderScreen })
      }
    />
  );
}
