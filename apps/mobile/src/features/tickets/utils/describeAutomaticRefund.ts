import type { Order } from '@taktline/core';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n/createFormatter';
import { findAutomaticRefund } from '../../../utils/orderOutcome';

export function describeAutomaticRefund(
  t: TFunction,
  formatter: Formatter,
  order: Order,
) {
  const refund = findAutomaticRefund(order);
  return refund && order.failureReason
    ? {
        title: t('checkout.refundNotice', {
          price: formatter.formatPrice(refund.amountCents, refund.currency),
        }),
        message: t(`checkout.reasons.${order.failureReason}`),
      }
    : null;
}
