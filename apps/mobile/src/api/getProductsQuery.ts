import { MINUTE_MS } from '@taktline/core';
import { queryOptions } from '@tanstack/react-query';
import type { ShopApi } from './createShopApi';

export function getProductsQuery(shopApi: ShopApi) {
  return queryOptions({
    queryKey: ['products'],
    queryFn: () => shopApi.getProducts(),
    staleTime: 5 * MINUTE_MS,
  });
}
