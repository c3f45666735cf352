import {
  CartRequestSchema,
  CartResponseSchema,
  ProductsResponseSchema,
} from '@taktline/core';
import { formatTimestamp } from '../database/dates';
import { getRequestLanguage } from '../http/getRequestLanguage';
import type { HttpServer } from '../http/HttpServer';
import { createTopSellerRanking } from './createTopSellerRanking';
import { priceCart } from './priceCart';
import type { ShopContext } from './ShopContext';

export function registerShopRoutes(
  app: HttpServer,
  context: ShopContext,
): void {
  const getTopSellerIds = createTopSellerRanking(context);

  app.get(
    '/products',
    {
      schema: {
        summary: "The tariff's products",
        response: { 200: ProductsResponseSchema },
      },
    },
    async request => {
      const language = getRequestLanguage(request);
      const topSellerIds = await getTopSellerIds();
      const products = [...context.catalog.values()].map(product => ({
        ...product,
        name: product.names[language],
        topSellerRank: topSellerIds.indexOf(product.id) + 1 || null,
      }));
      return { products };
    },
  );

  app.post(
    '/cart/quote',
    {
      schema: {
        summary: 'Price a cart and check its voucher',
        body: CartRequestSchema,
        response: { 200: CartResponseSchema },
      },
    },
    async ({ body, ip }) => {
      await context.limitVoucherAttempts(body.voucherCode, { ip });
      const { lines, totals, voucher } = await priceCart(context, body, null);
      const cart = {
        items: lines,
        voucherCode: body.voucherCode,
        voucher,
        ...totals,
        currency: context.region.currency,
        updatedAt: formatTimestamp(context.getNow()),
      };
      return { cart };
    },
  );
}
