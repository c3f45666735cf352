import { randomBytes } from 'node:crypto';
import { parseDecimalAmount } from '../../../apps/server/src/payments/money';
import type { CreateOrderRequest, Money } from './requestSchemas';

/** What the capture does after the payer has approved. */
export const APPROVAL_OUTCOMES = [
  'paid',
  'refused',
  'pending',
  'declined',
  'wrong_amount',
  'action_required',
] as const;
export type ApprovalOutcome = (typeof APPROVAL_OUTCOMES)[number];

export interface LedgerRefund {
  id: string;
  requestId: string;
  status: 'COMPLETED' | 'FAILED' | 'PENDING';
  amountCents: number;
  customId?: string;
}

export interface LedgerCapture {
  id: string;
  requestId: string;
  status: 'COMPLETED' | 'DECLINED' | 'PENDING';
  amountCents: number;
  refunds: LedgerRefund[];
}

export interface LedgerOrder {
  id: string;
  requestId: string;
  invoiceId: string;
  amountCents: number;
  currency: string;
  /** The fake's own base URL, for links. */
  baseUrl: string;
  request: CreateOrderRequest;
  approval?: ApprovalOutcome;
  /** The issue of a `refused` approval. Defaults to `INSTRUMENT_DECLINED`. */
  refusalIssue?: string;
  capture?: LedgerCapture;
  /** Reading the order answers 404, while its capture and refunds stay available. */
  isArchived?: boolean;
}

/** Every order by PayPal order id, with the money that moved. */
export type Ledger = Map<string, LedgerOrder>;

export function createResourceId(): string {
  return randomBytes(9).toString('hex').slice(1).toUpperCase();
}

export function parseMoneyCents({ value }: Money): number {
  return parseDecimalAmount(value);
}

export function sumRefundedCents({ refunds }: LedgerCapture): number {
  return refunds
    .filter(refund => refund.status !== 'FAILED')
    .reduce((sumCents, refund) => sumCents + refund.amountCents, 0);
}
