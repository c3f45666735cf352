import { QueryTypes, type Transaction } from 'sequelize';
import type { OrderRow } from '../database/models/orderModel';
import { queueMail } from '../mail/mailQueue';
import { issueTickets } from '../tickets/issueTickets';
import type { OrderContext } from './OrderContext';
import { formatReceiptMail } from './texts/formatReceiptMail';

const RECEIPT_NUMBER_DIGITS = 7;

/** Status, voucher, tickets and receipt commit together. The caller holds the order's lock. */
export async function markOrderPaid(
  context: OrderContext,
  order: OrderRow,
  transaction: Transaction,
): Promise<void> {
  const { getNow, models, region, sequelize } = context;
  const paidAt = getNow();
  // A check constraint guarantees that a pending order has a user.
  const user = await models.User.findByPk(String(order.userId), {
    rejectOnEmpty: true,
    transaction,
  });
  const [{ nextval }] = await sequelize.query<{ nextval: string }>(
    "SELECT nextval('receipt_numbers')",
    { type: QueryTypes.SELECT, transaction },
  );
  const receiptNumber = `R-${nextval.padStart(RECEIPT_NUMBER_DIGITS, '0')}`;
  await order.update(
    { status: 'paid', paidAt, receiptNumber, nextAttemptAt: null },
    { transaction },
  );
  if (order.voucherCode !== null) {
    await models.Voucher.update(
      { redeemedAt: paidAt },
      { where: { code: order.voucherCode }, transaction },
    );
  }
  const tickets = await issueTickets(
    context,
    order,
    { holderName: user.name, paidAt },
    transaction,
  );
  const receipt = formatReceiptMail(order, tickets, region);
  await queueMail(context, user.email, receipt, transaction);
}
