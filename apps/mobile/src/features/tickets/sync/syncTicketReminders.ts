import { MINUTE_MS } from '@taktline/core';
import type { AppServices } from '../../../services/createAppServices';
import { createDeepLink } from '../../../utils/createDeepLink';
import { listObsoleteNotificationIds } from '../../../utils/listObsoleteNotificationIds';
import { createTicketLabels } from '../../../utils/ticketLabels';
import { getTicketReminders } from './getTicketReminders';
import {
  canNotify,
  scheduleTicketNotification,
  type NotificationContent,
} from './ticketNotifications';

const REMINDER_ID_PREFIX = 'ticket-reminder:';

const PURCHASE_REMINDER_LEAD_MS = 10 * MINUTE_MS;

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
  const obsoleteIds = listObsoleteNotificationIds(
    scheduledIds,
    REMINDER_ID_PREFIX,
    reminders,
  );
  await Promise.all([
    ...obsoleteIds.map(id => notifications.cancelNotification(id)),
    ...reminders.map(reminder =>
      scheduleTicketNotification(services, reminder),
    ),
  ]);
}
