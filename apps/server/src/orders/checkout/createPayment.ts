import { getPaymentRedirectPath, type PaymentRedirect } from '@taktline/core';
import type { OrderRow } from '../../database/models/orderModel';
import { createTicketingError } from '../../http/createTicketingError';
import type { OrderContext } from '../OrderContext';
import { formatProductTitle } from '../texts/textFormats';

/** Creates the PayPal order of a committed order. A retry repeats the stored request id. */
export async function createPayment(
  { logger, models, paypal, region, settings }: OrderContext,
  order: OrderRow,
): Promise<void> {
  const { id: orderId, language } = order;
  const getRedirectUrl = (redirect: PaymentRedirect) =>
    settings.PUBLIC_BASE_URL + getPaymentRedirectPath(orderId, redirect);
  const paymentRequest = {
    orderId,
    items: order.lines.map(line => ({
      ...line,
      name: formatProductTitle(line, language),
    })),
    subtotalCents: order.subtotalCents,
    discountCents: order.discountCents,
    currency: order.currency,
    brandName: region.operator?.name ?? region.name,
    language,
    returnUrl: getRedirectUrl('return'),
    cancelUrl: getRedirectUrl('cancel'),
  };
  const payment = await paypal
    .createOrder(paymentRequest, order.createRequestId)
    .catch(err => {
      logger.error({ err, orderId }, 'PayPal order not created');
      throw createTicketingError(
        'payment_unavailable',
        'PayPal did not create the payment; repeat the request with the same "Idempotency-Key"',
        { orderId, retryAfterSeconds: 2 },
      );
    });
  // Only the stored payment is ever shown to the rider or captured.
  await models.Order.update(payment, {
    where: { id: orderId, paymentId: null },
  });
}
