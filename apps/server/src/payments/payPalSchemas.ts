import * as v from 'valibot';
import { parseDecimalAmount } from './money';

// Statuses are plain strings, so that a value added by PayPal counts as undecided and not as an error.

const MoneySchema = v.pipe(
  v.object({
    currency_code: v.string(),
    value: v.pipe(v.string(), v.decimal()),
  }),
  v.transform(money => ({
    currency: money.currency_code,
    // A reversal's amount can be negative.
    cents: Math.abs(parseDecimalAmount(money.value)),
  })),
);

export const LinksSchema = v.optional(
  v.array(v.object({ rel: v.string(), href: v.string() })),
  [],
);

export function findApprovalUrl(
  links: v.InferOutput<typeof LinksSchema>,
): string | undefined {
  return links.find(link => ['payer-action', 'approve'].includes(link.rel))
    ?.href;
}

export const TokenSchema = v.object({
  access_token: v.string(),
  expires_in: v.number(),
});

export const ErrorBodySchema = v.fallback(
  v.object({
    details: v.optional(v.array(v.object({ issue: v.string() })), []),
    debug_id: v.optional(v.string()),
    links: LinksSchema,
  }),
  { details: [], links: [] },
);

export const CaptureSchema = v.object({
  id: v.string(),
  status: v.string(),
  amount: MoneySchema,
});
export type PayPalCapture = v.InferOutput<typeof CaptureSchema>;

export const PayPalRefundSchema = v.object({
  ...CaptureSchema.entries,
  custom_id: v.optional(v.string()),
});
export type PayPalRefund = v.InferOutput<typeof PayPalRefundSchema>;

const PaymentsSchema = v.object({
  captures: v.optional(v.array(CaptureSchema), []),
  refunds: v.optional(v.array(PayPalRefundSchema), []),
});

export function isDeclinedCapture({ status }: PayPalCapture): boolean {
  return status === 'DECLINED' || status === 'FAILED';
}

export const PayPalOrderSchema = v.pipe(
  v.object({
    id: v.string(),
    status: v.string(),
    links: LinksSchema,
    purchase_units: v.optional(
      v.array(v.object({ payments: v.optional(PaymentsSchema, {}) })),
      [],
    ),
  }),
  v.transform(({ id, status, links, purchase_units: units }) => {
    const captures = units.flatMap(unit => unit.payments.captures);
    return {
      id,
      status,
      approvalUrl: findApprovalUrl(links),
      capture:
        captures.find(capture => !isDeclinedCapture(capture)) ?? captures.at(0),
      refunds: units.flatMap(unit => unit.payments.refunds),
    };
  }),
);

export const VerificationSchema = v.object({ verification_status: v.string() });
