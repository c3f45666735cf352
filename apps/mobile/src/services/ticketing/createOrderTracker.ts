import { MINUTE_MS, SECOND_MS, type OrderResponse } from '@taktline/core';
import { createStore } from 'zustand';
import { getErrorCode } from '../../api/ApiError';
import { storeOrderResponse } from './storeOrderResponse';
import type { TicketingContext } from './TicketingContext';

const POLL_INTERVAL_MS = 2 * SECOND_MS;
const POLL_TIMEOUT_MS = MINUTE_MS;

interface OrderProgress {
  /** The latest response by order id, since the app started. */
  responses: Record<string, OrderResponse>;
  polledOrderId: string | null;
}

/** Every response that describes an order passes through `recordResponse`. */
export function createOrderTracker(context: TicketingContext) {
  const { api, stores } = context;
  const progress = createStore<OrderProgress>(() => ({
    responses: {},
    polledOrderId: null,
  }));
  const finalResponses = new Map<string, OrderResponse>();
  const runningChecks = new Map<string, Promise<OrderResponse>>();
  let pollInterval: ReturnType<typeof setInterval> | undefined;
  let pollTimeout: ReturnType<typeof setTimeout> | undefined;

  function stopPolling() {
    clearInterval(pollInterval);
    clearTimeout(pollTimeout);
    progress.setState({ polledOrderId: null });
  }

  async function recordResponse(
    receivedResponse: OrderResponse,
  ): Promise<OrderResponse> {
    const orderId = receivedResponse.order.id;
    if (receivedResponse.order.status !== 'pending') {
      finalResponses.set(orderId, receivedResponse);
    }
    // Responses can arrive out of order, and a final status never returns to pending.
    const response = finalResponses.get(orderId) ?? receivedResponse;
    await storeOrderResponse(context, response);
    progress.setState(({ responses }) => ({
      responses: { ...responses, [orderId]: response },
    }));
    if (
      response.order.status !== 'pending' &&
      progress.getState().polledOrderId === orderId
    ) {
      stopPolling();
    }
    return response;
  }

  function untrackOrder(orderId: string) {
    return stores.checkout.updateState(({ trackedOrders }) => ({
      trackedOrders: trackedOrders.filter(({ id }) => id !== orderId),
    }));
  }

  async function fetchOrder(orderId: string) {
    try {
      return await recordResponse(await api.orders.getOrder(orderId));
    } catch (error) {
      if (getErrorCode(error) === 'order_not_found') {
        await untrackOrder(orderId);
      }
      throw error;
    }
  }

  /** Concurrent calls for one order share a request. */
  function checkOrder(orderId: string): Promise<OrderResponse> {
    const check =
      runningChecks.get(orderId) ??
      fetchOrder(orderId).finally(() => runningChecks.delete(orderId));
    runningChecks.set(orderId, check);
    return check;
  }

  return {
    progress,
    checkOrder,
    recordResponse,
    stopPolling,
    untrackOrder,
    /** Checks the order until it is final or `POLL_TIMEOUT_MS` has passed. Failed checks are ignored. */
    startPolling(orderId: string) {
      stopPolling();
      const pollOrder = () => checkOrder(orderId).catch(() => null);
      pollInterval = setInterval(pollOrder, POLL_INTERVAL_MS);
      pollTimeout = setTimeout(stopPolling, POLL_TIMEOUT_MS);
      progress.setState({ polledOrderId: orderId });
      void pollOrder();
    },
    async clearOrders() {
      stopPolling();
      finalResponses.clear();
      progress.setState({ responses: {} });
      await stores.checkout.updateState(stores.checkout.getInitialState);
    },
  };
}

export type OrderTracker = ReturnType<typeof createOrderTracker>;
