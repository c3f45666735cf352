import type { OrderResponse } from '@taktline/core';
import type { AppServices } from '../../../services/createAppServices';
import {
  createDeepLink,
  DEEP_LINK_PREFIX,
} from '../../../utils/createDeepLink';
import { describeAutomaticRefund } from '../utils/describeAutomaticRefund';
import { canNotify, scheduleTicketNotification } from './ticketNotifications';

/** Announces a late confirmation or an automatic refund, and resolves to its title; to null for other outcomes. */
export async function announceOrderOutcome(
  services: AppServices,
  { order, tickets }: OrderResponse,
) {
  const { t } = services.i18n;
  const [ticket] = tickets;
  const notice = ticket
    ? {
        title: t('checkout.lateConfirmation'),
        message: t('checkout.paid', { count: tickets.length }),
      }
    : describeAutomaticRefund(t, services.getFormatter(), order);
  if (notice && (await canNotify(services))) {
    await scheduleTicketNotification(services, {
      id: `order:${order.id}`,
      title: notice.title,
      body: notice.message,
      url: ticket
        ? createDeepLink('ticket', ticket.id)
        : `${DEEP_LINK_PREFIX}tickets`,
      triggerTimeMs: null,
    });
  }
  return notice?.title ?? null;
}
