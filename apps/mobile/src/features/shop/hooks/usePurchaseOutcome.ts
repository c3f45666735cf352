import { SECOND_MS, type Order } from '@taktline/core';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '../../../hooks/useAppServices';
import { getPurchasePhase } from '../utils/getPurchasePhase';

/** A response within this time of leaving the payment page may predate the approval or the cancellation. */
const APPROVAL_DELAY_MS = 3 * SECOND_MS;

/** Polls the order while the component is mounted. */
export function usePurchaseOutcome(orderId: string) {
  const { orderTracker } = useAppServices().ticketing;
  const { responses, polledOrderId } = useStore(orderTracker.progress);
  const [needsApproval, setNeedsApproval] = useState(false);

  useLayoutEffect(() => {
    orderTracker.startPolling(orderId);
    // The account sync then takes over, and it announces the outcome.
    return orderTracker.stopPolling;
  }, [orderTracker, orderId]);

  useEffect(() => {
    let unsubscribe: (() => void) | undefined;
    const timeout = setTimeout(() => {
      unsubscribe = orderTracker.progress.subscribe((progress, previous) => {
        const response = progress.responses[orderId];
        if (response !== previous.responses[orderId]) {
          setNeedsApproval(Boolean(response?.approvalUrl));
        }
      });
    }, APPROVAL_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      unsubscribe?.();
    };
  }, [orderTracker, orderId]);

  const order: Order | undefined = responses[orderId]?.order;
  const isPolling = polledOrderId === orderId;
  return {
    order,
    phase: getPurchasePhase(order, { isPolling, needsApproval }),
  };
}
