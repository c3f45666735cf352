import * as v from 'valibot';

// The subset of Orders v2, Payments v2 and Webhooks v1 that the fake implements,
// with PayPal's documented limits. An unknown member is refused.

const defineText = (maxLength: number) =>
  v.pipe(v.string(), v.nonEmpty(), v.maxLength(maxLength));
const UrlSchema = v.pipe(v.string(), v.url());

const MoneySchema = v.strictObject({
  currency_code: v.pipe(v.string(), v.length(3)),
  value: v.pipe(v.string(), v.regex(/^\d{1,15}(\.\d{1,2})?$/)),
});
export type Money = v.InferOutput<typeof MoneySchema>;

const PurchaseUnitSchema = v.strictObject({
  invoice_id: defineText(127),
  custom_id: defineText(255),
  amount: v.strictObject({
    ...MoneySchema.entries,
    breakdown: v.strictObject({
      item_total: MoneySchema,
      discount: MoneySchema,
    }),
  }),
  items: v.array(
    v.strictObject({
      name: defineText(127),
      quantity: v.pipe(v.string(), v.regex(/^[1-9]\d{0,9}$/)),
      unit_amount: MoneySchema,
    }),
  ),
});

export const CreateOrderSchema = v.strictObject({
  intent: v.literal('CAPTURE'),
  purchase_units: v.strictTuple([PurchaseUnitSchema]),
  payment_source: v.strictObject({
    paypal: v.strictObject({
      experience_context: v.strictObject({
        brand_name: defineText(127),
        locale: v.pipe(v.string(), v.regex(/^[a-z]{2}(-[A-Z]{2})?$/)),
        return_url: UrlSchema,
        cancel_url: UrlSchema,
        user_action: v.picklist(['CONTINUE', 'PAY_NOW']),
        shipping_preference: v.picklist(['GET_FROM_FILE', 'NO_SHIPPING']),
        payment_method_preference: v.picklist([
          'UNRESTRICTED',
          'IMMEDIATE_PAYMENT_REQUIRED',
        ]),
      }),
    }),
  }),
});
export type CreateOrderRequest = v.InferOutput<typeof CreateOrderSchema>;

export const RefundRequestSchema = v.strictObject({
  amount: v.optional(MoneySchema),
  custom_id: v.optional(defineText(127)),
});
export type RefundRequest = v.InferOutput<typeof RefundRequestSchema>;

export const VerificationRequestSchema = v.strictObject({
  auth_algo: defineText(100),
  cert_url: UrlSchema,
  transmission_id: defineText(50),
  transmission_sig: defineText(500),
  transmission_time: v.pipe(v.string(), v.isoTimestamp()),
  webhook_id: v.pipe(v.string(), v.regex(/^[a-zA-Z0-9]{1,50}$/)),
  webhook_event: v.unknown(),
});

export const RequestIdSchema = v.looseObject({
  'paypal-request-id': defineText(108),
});
