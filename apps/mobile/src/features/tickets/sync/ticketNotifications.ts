import type { LocalNotification } from '../../../platform/notificationService';
import type { AppServices } from '../../../services/createAppServices';

export type NotificationContent = Omit<LocalNotification, 'channel'>;

export function scheduleTicketNotification(
  { i18n, platform }: AppServices,
  content: NotificationContent,
) {
  return platform.notifications.scheduleNotification({
    ...content,
    channel: { id: 'tickets', name: i18n.t('tabs.Tickets') },
  });
}

export async function canNotify({ platform, stores }: AppServices) {
  return (
    (await platform.notifications.getPermission()) === 'granted' &&
    stores.settings.getState().hasTicketNotifications
  );
}
