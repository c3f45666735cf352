import {
  calculateCartTotals,
  findValidityStartError,
  formatInstant,
  type CartItem,
  type CartRequest,
} from '@taktline/core';
import type { Transaction } from 'sequelize';
import type { OrderLine } from '../database/models/orderModel';
import { createTicketingError } from '../http/createTicketingError';
import { getVoucherStatus } from './getVoucherStatus';
import type { ShopContext } from './ShopContext';

function createOrderLine(
  { catalog, getNow, getTimeZone }: ShopContext,
  { productId, quantity, validFrom }: CartItem,
  itemIndex: number,
): OrderLine {
  const product = catalog.get(productId);
  if (!product) {
    throw createTicketingError(
      'product_not_found',
      `Parameter "items.${itemIndex}.productId": "${productId}" is not in the tariff`,
      { itemIndex },
    );
  }
  const requestedStartMs = validFrom === null ? null : Date.parse(validFrom);
  const startError = findValidityStartError(product, {
    requestedStartMs,
    nowMs: getNow().getTime(),
    timeZone: getTimeZone(),
  });
  if (startError) {
    throw createTicketingError(
      'valid_from_invalid',
      `Parameter "items.${itemIndex}.validFrom": ${validFrom} is refused (${startError})`,
      { itemIndex },
    );
  }
  return {
    productId,
    quantity,
    validFrom:
      requestedStartMs === null ? null : formatInstant(requestedStartMs),
    productNames: product.names,
    kind: product.kind,
    passenger: product.passenger,
    zones: product.zones,
    durationMinutes: product.durationMinutes,
    unitPriceCents: product.mobilePriceCents,
  };
}

async function getValidVoucher(
  { getNow, models }: ShopContext,
  voucherCode: string,
  transaction: Transaction | null,
) {
  const voucher = await models.Voucher.findByPk(voucherCode, { transaction });
  if (!voucher || getVoucherStatus(voucher, getNow()) !== 'valid') {
    throw createTicketingError(
      'voucher_invalid',
      'Parameter "voucherCode" is unknown, expired, revoked or redeemed',
    );
  }
  return { type: voucher.type, value: voucher.value };
}

/** Throws for an unknown product, a refused start or an invalid voucher. */
export async function priceCart(
  context: ShopContext,
  { items, voucherCode }: CartRequest,
  transaction: Transaction | null,
) {
  const lines = items.map((item, index) =>
    createOrderLine(context, item, index),
  );
  const voucher =
    voucherCode === null
      ? null
      : await getValidVoucher(context, voucherCode, transaction);
  return { lines, voucher, totals: calculateCartTotals(lines, voucher) };
}
