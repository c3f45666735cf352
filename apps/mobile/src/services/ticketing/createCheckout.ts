import type { OrderRequest, OrderResponse } from '@taktline/core';
import { ApiError, getErrorCode } from '../../api/ApiError';
import { STORAGE_UNAVAILABLE } from '../../constants/errorCodes';
import { getCartItems } from '../../store/cartLines';
import type { CheckoutAttempt } from '../../store/checkoutStore';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { createUuid } from '../../utils/createUuid';
import { hasUsableTickets } from '../../utils/orderOutcome';
import type { OrderTracker } from './createOrderTracker';
import type { TicketingContext } from './TicketingContext';

function getNamedOrderId(error: unknown): string | null {
  const orderId = error instanceof ApiError ? error.details.orderId : null;
  return typeof orderId === 'string' ? orderId : null;
}

function createAttempt(supersededOrderId?: string): CheckoutAttempt {
  return { idempotencyKey: createUuid(), orderId: null, supersededOrderId };
}

function createRetryRequest({ order }: OrderResponse): OrderRequest {
  return {
    items: getCartItems(order.items),
    voucherCode: order.voucherCode,
    expectedTotalCents: order.totalCents,
  };
}

/** Each operation resolves to the order to display next, which can be an earlier one. */
export function createCheckout(
  { api, clock, stores }: TicketingContext,
  tracker: OrderTracker,
) {
  const enqueueOperation = createSerialQueue();

  const saveAttempt = (attempt: CheckoutAttempt) =>
    stores.checkout.updateState(() => ({ attempt }));

  const needsNewOrder = (response: OrderResponse) =>
    response.order.status !== 'pending' &&
    !hasUsableTickets(response, clock.getTimeMs());

  /** Resolves to the order that a refused `POST /orders` names, or rethrows `error`. */
  async function resolveConflict(error: unknown, attempt: CheckoutAttempt) {
    const orderId = getNamedOrderId(error);
    if (orderId === null) {
      throw error;
    }
    if (getErrorCode(error) === 'payment_in_progress') {
      return tracker.checkOrder(orderId);
    }
    await saveAttempt({ ...attempt, orderId });
    if (getErrorCode(error) === 'idempotency_key_reused') {
      return cancelUnapprovedOrder(orderId);
    }
    throw error;
  }

  async function sendAttempt(request: OrderRequest, attempt: CheckoutAttempt) {
    if (!(await saveAttempt(attempt))) {
      throw new ApiError(
        STORAGE_UNAVAILABLE,
        'The idempotency key could not be persisted',
      );
    }
    const { idempotencyKey, supersededOrderId } = attempt;
    return api.orders
      .createOrder({ ...request, supersededOrderId }, idempotencyKey)
      .then(
        async response => {
          await saveAttempt({ ...attempt, orderId: response.order.id });
          return tracker.recordResponse(response);
        },
        error => resolveConflict(error, attempt),
      );
  }

  async function submitOrder(
    request: OrderRequest,
    earlierAttempt: CheckoutAttempt | null = null,
  ) {
    // An unread store may hold the key of an open order.
    if (!(await stores.checkout.hydrate())) {
      throw new ApiError(
        STORAGE_UNAVAILABLE,
        'The checkout state could not be read',
      );
    }
    const attempt = stores.checkout.getState().attempt ?? earlierAttempt;
    const response = attempt && (await sendAttempt(request, attempt));
    return response && !needsNewOrder(response)
      ? response
      : sendAttempt(request, createAttempt());
  }

  /** Checks first, because the rider may have approved the payment already. */
  async function cancelUnapprovedOrder(orderId: string) {
    const response = await tracker.checkOrder(orderId);
    return response.order.status === 'pending'
      ? tracker.recordResponse(await api.orders.cancelOrder(orderId))
      : response;
  }

  async function retryOrder(orderId: string, request?: OrderRequest) {
    const response = await tracker.checkOrder(orderId);
    const lacksPayment =
      response.order.status === 'pending' && response.order.paymentId === null;
    return needsNewOrder(response) || lacksPayment
      ? submitOrder(request ?? createRetryRequest(response))
      : response;
  }

  async function supersedeOrder(orderId: string, request?: OrderRequest) {
    const response = await tracker.checkOrder(orderId);
    if (hasUsableTickets(response, clock.getTimeMs())) {
      return response;
    }
    if (
      response.order.status === 'pending' &&
      stores.checkout.getState().attempt?.supersededOrderId !== orderId
    ) {
      await saveAttempt(createAttempt(orderId));
    }
    return submitOrder(request ?? createRetryRequest(response));
  }

  return {
    submitOrder(request: OrderRequest) {
      // A queued operation may find this attempt paid, and `request` would then order its cart again.
      const { attempt } = stores.checkout.getState();
      return enqueueOperation(() => submitOrder(request, attempt));
    },
    abortPayment: (orderId: string) =>
      enqueueOperation(() => cancelUnapprovedOrder(orderId)),
    /** Orders again only if `orderId` has ended without tickets. `request` defaults to that order's content. */
    retryOrder: (orderId: string, request?: OrderRequest) =>
      enqueueOperation(() => retryOrder(orderId, request)),
    /** Orders again although the capture of `orderId` is unresolved. */
    supersedeOrder: (orderId: string, request?: OrderRequest) =>
      enqueueOperation(() => supersedeOrder(orderId, request)),
  };
}
