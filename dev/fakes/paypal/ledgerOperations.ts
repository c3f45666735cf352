import { FakePayPalError } from './FakePayPalError';
import {
  createResourceId,
  parseMoneyCents,
  sumRefundedCents,
  type Ledger,
  type LedgerCapture,
  type LedgerOrder,
  type LedgerRefund,
} from './ledger';
import { representApprovalLink } from './representations';
import type { CreateOrderRequest, RefundRequest } from './requestSchemas';

const WRONG_AMOUNT_EXCESS_CENTS = 100;
const CAPTURE_STATUSES = {
  paid: 'COMPLETED',
  wrong_amount: 'COMPLETED',
  pending: 'PENDING',
  declined: 'DECLINED',
} as const;

function assertRule(isSatisfied: unknown, issue: string): asserts isSatisfied {
  if (!isSatisfied) {
    throw new FakePayPalError(422, issue);
  }
}

export function requireResource<Resource>(resource?: Resource): Resource {
  if (resource === undefined) {
    throw new FakePayPalError(404, 'INVALID_RESOURCE_ID');
  }
  return resource;
}

export function addOrder(
  ledger: Ledger,
  request: CreateOrderRequest,
  { baseUrl, requestId }: Pick<LedgerOrder, 'baseUrl' | 'requestId'>,
): LedgerOrder {
  const [{ amount, invoice_id: invoiceId, items }] = request.purchase_units;
  const amountCents = parseMoneyCents(amount);
  const itemTotalCents = items.reduce(
    (sumCents, item) =>
      sumCents + parseMoneyCents(item.unit_amount) * Number(item.quantity),
    0,
  );
  const { discount, item_total: itemTotal } = amount.breakdown;
  assertRule(amountCents > 0, 'CANNOT_BE_ZERO_OR_NEGATIVE');
  assertRule(
    itemTotalCents === parseMoneyCents(itemTotal),
    'ITEM_TOTAL_MISMATCH',
  );
  assertRule(
    amountCents === itemTotalCents - parseMoneyCents(discount),
    'AMOUNT_MISMATCH',
  );
  const order = {
    id: createResourceId(),
    requestId,
    invoiceId,
    amountCents,
    currency: amount.currency_code,
    baseUrl,
    request,
  };
  ledger.set(order.id, order);
  return order;
}

export function addCapture(
  order: LedgerOrder,
  requestId: string,
): LedgerCapture {
  const { approval } = order;
  assertRule(!order.capture, 'ORDER_ALREADY_CAPTURED');
  assertRule(approval, 'ORDER_NOT_APPROVED');
  assertRule(
    approval !== 'refused',
    order.refusalIssue ?? 'INSTRUMENT_DECLINED',
  );
  if (approval === 'action_required') {
    order.approval = undefined;
    throw new FakePayPalError(422, 'PAYER_ACTION_REQUIRED', [
      representApprovalLink(order),
    ]);
  }
  order.capture = {
    id: createResourceId(),
    requestId,
    status: CAPTURE_STATUSES[approval],
    amountCents:
      order.amountCents +
      (approval === 'wrong_amount' ? WRONG_AMOUNT_EXCESS_CENTS : 0),
    refunds: [],
  };
  return order.capture;
}

export function addRefund(
  capture: LedgerCapture,
  { amount, custom_id: customId }: RefundRequest,
  { requestId, status }: Pick<LedgerRefund, 'requestId' | 'status'>,
): LedgerRefund {
  const remainingCents = capture.amountCents - sumRefundedCents(capture);
  const amountCents = amount ? parseMoneyCents(amount) : remainingCents;
  assertRule(capture.status === 'COMPLETED', 'PENDING_CAPTURE');
  assertRule(remainingCents > 0, 'CAPTURE_FULLY_REFUNDED');
  assertRule(amountCents > 0, 'CANNOT_BE_ZERO_OR_NEGATIVE');
  assertRule(amountCents <= remainingCents, 'REFUND_AMOUNT_EXCEEDED');
  const id = createResourceId();
  const refund = { id, requestId, status, amountCents, customId };
  capture.refunds.push(refund);
  return refund;
}
