import { MINUTE_MS, type OrderResponse } from '@taktline/core';
import type { LocalNotification } from '../../../platform/notificationService';
import type { AppServices } from '../../../services/createAppServices';
import {
  createDeepLink,
  DEEP_LINK_PREFIX,
} from '../../../utils/createDeepLink';
import { createTicketLabels } from '../../../utils/ticketLabels';
import { describeAutomaticRefund } from '../utils/describeAutomaticRefund';
import { getTicketReminders } from './getTicketReminders';

const REMINDER_ID_PREFIX = 'ticket-reminder:';
const PURCHASE_REMINDER_LEAD_MS = 10 * MINUTE_MS;

type NotificationContent = Omit<LocalNotification, 'channel'>;

function scheduleNotification(
  { i18n, platform }: AppServices,
  content: NotificationContent,
) {
  return platform.notifications.scheduleNotification({
    ...content,
    channel: { id: 'tickets', name: i18n.t('tabs.Tickets') },
  });
}

async function canNotify({ platform, stores }: AppServices) {
  return (
    (await platform.notifications.getPermission()) === 'granted' &&
    stores.settings.getState().hasTicketNotifications
  );
}

function createReminders({
  clock,
  getFormatter,
  i18n: { t },
  platform,
  stores,
}: AppServices): NotificationContent[] {
  const labels = createTicketLabels(t, getFormatter());
  const nowMs = clock.getTimeMs();
  const endReminders = getTicketReminders(
    stores.tickets.getState().tickets,
    nowMs,
  ).map(({ ticket, timeMs }) => ({
    id: REMINDER_ID_PREFIX + ticket.id,
    title: t('tickets.reminder', {
      time: labels.formatDayAndTime(ticket.validTo, timeMs),
    }),
    body: labels.describeProduct(ticket),
    url: createDeepLink('ticket', ticket.id),
    timeMs,
  }));
  const purchaseReminders = stores.cart
    .getState()
    .deferredPurchases.map(({ startMs }) => ({
      id: REMINDER_ID_PREFIX + startMs,
      title: t('shop.deferred.reminder'),
      body: t('shop.deferred.title', {
        time: labels.formatDayAndTime(
          startMs,
          startMs - PURCHASE_REMINDER_LEAD_MS,
        ),
      }),
      url: createDeepLink('product', ''),
      timeMs: startMs - PURCHASE_REMINDER_LEAD_MS,
    }));
  return [...endReminders, ...purchaseReminders]
    .filter(({ timeMs }) => timeMs > nowMs)
    .map(({ timeMs, ...content }) => ({
      ...content,
      triggerTimeMs: platform.device.getTimeMs() + timeMs - nowMs,
    }));
}

/** Makes the scheduled reminders match the tickets and the deferred purchases. */
export async function syncTicketReminders(services: AppServices) {
  const { notifications } = services.platform;
  const [isReadable, isEnabled, scheduledIds] = await Promise.all([
    services.stores.tickets.hydrate(),
    canNotify(services),
    notifications.getScheduledIds(),
  ]);
  if (!isReadable) {
    return;
  }
  const reminders = isEnabled ? createReminders(services) : [];
  const currentIds = reminders.map(({ id }) => id);
  await Promise.all([
    ...scheduledIds
      .filter(
        id => id.startsWith(REMINDER_ID_PREFIX) && !currentIds.includes(id),
      )
      .map(id => notifications.cancelNotification(id)),
    ...reminders.map(reminder => scheduleNotification(services, reminder)),
  ]);
}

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
    await scheduleNotification(services, {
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
