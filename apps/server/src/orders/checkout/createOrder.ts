import { randomUUID } from 'node:crypto';
import {
  HOUR_MS,
  MINUTE_MS,
  type Language,
  type OrderRequest,
} from '@taktline/core';
import { Op, UniqueConstraintError, type Transaction } from 'sequelize';
import { lockUser } from '../../accounts/lockUser';
import { addMilliseconds } from '../../database/dates';
import type { UserRow } from '../../database/models/accountModels';
import type { OrderRow } from '../../database/models/orderModel';
import { createTicketingError } from '../../http/createTicketingError';
import { priceCart } from '../../shop/priceCart';
import { markOrderPaid } from '../markOrderPaid';
import type { OrderContext } from '../OrderContext';
import { findExistingOrder, hashOrderRequest } from './findExistingOrder';
import { replacePendingOrder } from './replacePendingOrder';

const ORDER_LIFETIME_MS = 30 * MINUTE_MS;
const MAX_ORDERS_PER_HOUR = 60;

interface Checkout {
  userId: string;
  idempotencyKey: string;
  language: Language;
  body: OrderRequest;
}

async function assertOrderPermitted(
  { getNow, models }: OrderContext,
  user: UserRow,
  transaction: Transaction,
): Promise<void> {
  if (user.name === '') {
    throw createTicketingError(
      'name_required',
      'The profile needs a "name" before the first purchase',
    );
  }
  const createdAt = { [Op.gt]: addMilliseconds(getNow(), -HOUR_MS) };
  const orderCount = await models.Order.count({
    where: { userId: user.id, createdAt },
    transaction,
  });
  if (orderCount >= MAX_ORDERS_PER_HOUR) {
    throw createTicketingError(
      'rate_limited',
      `The limit is ${MAX_ORDERS_PER_HOUR} orders per account in an hour`,
      { retryAfterSeconds: 600 },
    );
  }
}

function rethrowVoucherConflict(error: unknown): never {
  throw error instanceof UniqueConstraintError && 'voucher_code' in error.fields
    ? createTicketingError(
        'voucher_invalid',
        'Parameter "voucherCode" is in use by another order',
      )
    : error;
}

async function insertOrder(
  context: OrderContext,
  { body, ...checkout }: Checkout,
  transaction: Transaction,
): Promise<OrderRow> {
  const { getNow, getTimeZone, models, region } = context;
  const { lines, totals } = await priceCart(context, body, transaction);
  const { subtotalCents, discountCents, totalCents } = totals;
  if (totalCents !== body.expectedTotalCents) {
    throw createTicketingError(
      'price_changed',
      `Parameter "expectedTotalCents" is ${body.expectedTotalCents}, but the total is ${totalCents}`,
      { totalCents },
    );
  }
  const createdAt = getNow();
  return models.Order.create(
    {
      id: randomUUID(),
      ...checkout,
      requestHash: hashOrderRequest(body),
      status: 'pending',
      lines,
      voucherCode: body.voucherCode,
      subtotalCents,
      discountCents,
      totalCents,
      taxRate: region.tariff?.taxRate ?? 0,
      currency: region.currency,
      timeZone: getTimeZone(),
      createRequestId: randomUUID(),
      createdAt,
      expiresAt: addMilliseconds(createdAt, ORDER_LIFETIME_MS),
      nextAttemptAt: addMilliseconds(createdAt, MINUTE_MS),
    },
    { transaction },
  ).catch(rethrowVoucherConflict);
}

/** Idempotent. An error rolls everything back, so it neither uses up the key nor cancels the pending order. */
export function createOrder(
  context: OrderContext,
  checkout: Checkout,
): Promise<OrderRow> {
  const { userId, body } = checkout;
  return context.sequelize.transaction(async transaction => {
    const user = await lockUser(context, userId, transaction);
    // Locked first, so that it cannot become paid after `findExistingOrder`.
    const pendingOrder = await context.models.Order.findOne({
      where: { userId, status: 'pending' },
      lock: true,
      transaction,
    });
    const existingOrder = await findExistingOrder(
      context,
      checkout,
      transaction,
    );
    if (existingOrder) {
      return existingOrder;
    }
    await assertOrderPermitted(context, user, transaction);
    if (pendingOrder) {
      await replacePendingOrder(context, pendingOrder, body, transaction);
    }
    const order = await insertOrder(context, checkout, transaction);
    if (order.totalCents === 0) {
      await markOrderPaid(context, order, transaction);
    }
    return order;
  });
}
