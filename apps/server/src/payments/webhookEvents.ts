import * as v from 'valibot';
import { LinksSchema, PayPalRefundSchema } from './payPalSchemas';

/** Converts the `PAYPAL-*` headers into the members of the verification request. */
export const WebhookSignatureSchema = v.pipe(
  v.object({
    'paypal-auth-algo': v.string(),
    'paypal-cert-url': v.string(),
    'paypal-transmission-id': v.string(),
    'paypal-transmission-sig': v.string(),
    'paypal-transmission-time': v.string(),
  }),
  v.transform(headers => ({
    auth_algo: headers['paypal-auth-algo'],
    cert_url: headers['paypal-cert-url'],
    transmission_id: headers['paypal-transmission-id'],
    transmission_sig: headers['paypal-transmission-sig'],
    transmission_time: headers['paypal-transmission-time'],
  })),
);
export type WebhookSignature = v.InferOutput<typeof WebhookSignatureSchema>;

const REVERSAL_EVENT_TYPE = 'PAYMENT.CAPTURE.REVERSED';
const REFUND_EVENT_TYPES = ['PAYMENT.CAPTURE.REFUNDED', REVERSAL_EVENT_TYPE];

const IdSchema = v.optional(v.string());

/** An order, a capture or a refund, depending on the event. */
const ResourceSchema = v.looseObject({
  id: IdSchema,
  order_id: IdSchema,
  links: LinksSchema,
  supplementary_data: v.optional(
    v.object({ related_ids: v.optional(v.object({ order_id: IdSchema })) }),
  ),
});

export const WebhookEventSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ event_type: v.string(), resource: ResourceSchema }),
  v.transform(({ event_type: eventType, resource }) => {
    const parentLink = resource.links.find(link => link.rel === 'up');
    const isRefund = REFUND_EVENT_TYPES.includes(eventType);
    const refund = v.safeParse(PayPalRefundSchema, resource);
    return {
      /** Candidates for the PayPal order id or the capture id that the event is about. */
      relatedIds: [
        resource.id,
        resource.order_id,
        resource.supplementary_data?.related_ids?.order_id,
        parentLink?.href.split('/').at(-1),
      ].filter(id => id !== undefined),
      isRefund,
      isReversal: eventType === REVERSAL_EVENT_TYPE,
      refund: isRefund && refund.success ? refund.output : undefined,
    };
  }),
);
