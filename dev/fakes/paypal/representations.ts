import { formatDecimalAmount } from '../../../apps/server/src/payments/money';
import {
  sumRefundedCents,
  type LedgerCapture,
  type LedgerOrder,
  type LedgerRefund,
} from './ledger';

export const APPROVAL_PATH = '/checkoutnow';

function representMoney({ currency }: LedgerOrder, cents: number) {
  return { currency_code: currency, value: formatDecimalAmount(cents) };
}

function representLink({ baseUrl }: LedgerOrder, rel: string, path: string) {
  return { href: baseUrl + path, rel, method: 'GET' };
}

export function representApprovalLink(order: LedgerOrder) {
  const path = `${APPROVAL_PATH}?token=${order.id}`;
  return representLink(order, 'payer-action', path);
}

export function representCapture(order: LedgerOrder, capture: LedgerCapture) {
  const refundedCents = sumRefundedCents(capture);
  const refundStatus =
    refundedCents < capture.amountCents ? 'PARTIALLY_REFUNDED' : 'REFUNDED';
  return {
    id: capture.id,
    status: refundedCents > 0 ? refundStatus : capture.status,
    ...(capture.status === 'PENDING' && {
      status_details: { reason: 'PENDING_REVIEW' },
    }),
    amount: representMoney(order, capture.amountCents),
    invoice_id: order.invoiceId,
    links: [representLink(order, 'up', `/v2/checkout/orders/${order.id}`)],
  };
}

export function representRefund(order: LedgerOrder, refund: LedgerRefund) {
  const capturePath = `/v2/payments/captures/${order.capture?.id}`;
  return {
    id: refund.id,
    status: refund.status,
    amount: representMoney(order, refund.amountCents),
    custom_id: refund.customId,
    links: [representLink(order, 'up', capturePath)],
  };
}

export function representOrder(order: LedgerOrder) {
  const { approval, capture } = order;
  const openStatus = approval ? 'APPROVED' : 'PAYER_ACTION_REQUIRED';
  const payments = capture && {
    captures: [representCapture(order, capture)],
    refunds: capture.refunds.map(refund => representRefund(order, refund)),
  };
  return {
    id: order.id,
    intent: 'CAPTURE',
    // An order is COMPLETED even when its capture is pending or declined.
    status: capture ? 'COMPLETED' : openStatus,
    purchase_units: [{ ...order.request.purchase_units[0], payments }],
    links: [
      representLink(order, 'self', `/v2/checkout/orders/${order.id}`),
      ...(approval ? [] : [representApprovalLink(order)]),
    ],
  };
}
