import {
  CartResponseSchema,
  ProductsResponseSchema,
  type CartRequest,
} from '@taktline/core';
import type { ApiClient } from './createApiClient';

export function createShopApi({ request }: ApiClient) {
  return {
    getProducts: async () =>
      (await request(ProductsResponseSchema, { url: '/products' })).products,
    quoteCart: async (data: CartRequest) =>
      (
        await request(CartResponseSchema, {
          method: 'POST',
          url: '/cart/quote',
          data,
        })
      ).cart,
  };
}

export type ShopApi = ReturnType<typeof createShopApi>;
