import {
  IDEMPOTENCY_KEY_HEADER,
  OrderResponseSchema,
  OrdersResponseSchema,
  type OrderRequest,
} from '@taktline/core';
import type { ApiClient } from './createApiClient';

export function createOrderApi({ request }: ApiClient) {
  return {
    createOrder: (data: OrderRequest, idempotencyKey: string) =>
      request(OrderResponseSchema, {
        method: 'POST',
        url: '/orders',
        headers: { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey },
        data,
      }),
    getOrder: (orderId: string) =>
      request(OrderResponseSchema, { url: `/orders/${orderId}` }),
    /** Resolves to the order as it then is, which can be paid or still pending. */
    cancelOrder: (orderId: string) =>
      request(OrderResponseSchema, {
        method: 'POST',
        url: `/orders/${orderId}/cancel`,
        data: {},
      }),
    getOrders: (cursor: string | null) =>
      request(OrdersResponseSchema, { url: '/orders', params: { cursor } }),
  };
}

export type OrderApi = ReturnType<typeof createOrderApi>;
