import { Op } from 'sequelize';
import * as v from 'valibot';
import { ApiError } from '../../http/ApiError';
import { createTicketingError } from '../../http/createTicketingError';
import type { HttpServer } from '../../http/HttpServer';
import { hasResponseStatus, PayPalError } from '../../payments/PayPalError';
import {
  WebhookEventSchema,
  WebhookSignatureSchema,
} from '../../payments/webhookEvents';
import type { OrderContext } from '../OrderContext';
import { reconcileOrder } from '../reconciliation/reconcileOrder';
import { syncRefunds } from '../refunds/syncRefunds';

export const WEBHOOK_PATH = '/webhooks/paypal';

async function verifyEvent(
  { paypal }: OrderContext,
  headers: unknown,
  body: unknown,
) {
  const signature = v.safeParse(WebhookSignatureSchema, headers);
  const event = v.safeParse(WebhookEventSchema, body);
  const isVerified =
    signature.success &&
    event.success &&
    (await paypal
      .verifyWebhook(signature.output, String(body))
      // PayPal answers 400 for headers of the wrong format.
      .catch(error => !hasResponseStatus(error, 400) && Promise.reject(error)));
  if (!isVerified) {
    throw new ApiError(
      400,
      'webhook_unverified',
      'The body is not an event with a signature that PayPal confirms',
    );
  }
  return event.output;
}

/** Events may repeat or arrive out of order: each only triggers idempotent reads of PayPal's state. */
async function processEvent(
  context: OrderContext,
  { isRefund, relatedIds, ...report }: v.InferOutput<typeof WebhookEventSchema>,
): Promise<void> {
  const order = await context.models.Order.findOne({
    where: { [Op.or]: { paymentId: relatedIds, captureId: relatedIds } },
  });
  if (order) {
    await reconcileOrder(context, order);
  }
  if (order && isRefund) {
    await syncRefunds(context, order, report);
  }
}

/** Replaces the JSON parser of `scope`, because verification needs the body as it was sent. */
export function registerWebhookRoute(
  scope: HttpServer,
  context: OrderContext,
): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (_request, body, done) => done(null, body),
  );
  scope.post(
    WEBHOOK_PATH,
    { schema: { summary: "PayPal's webhook listener" } },
    async ({ body, headers, log }, reply) => {
      try {
        await processEvent(context, await verifyEvent(context, headers, body));
      } catch (err) {
        if (!(err instanceof PayPalError)) {
          throw err;
        }
        // Any status but 2xx makes PayPal deliver the event again.
        log.warn({ err }, 'webhook not processed');
        throw createTicketingError(
          'payment_unavailable',
          'The PayPal request failed',
        );
      }
      return reply.code(204).send();
    },
  );
}
