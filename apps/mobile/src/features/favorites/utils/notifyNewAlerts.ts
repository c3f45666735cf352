import type { Alert } from '@taktline/core';
import type { AppServices } from '../../../services/createAppServices';
import { createDeepLink } from '../../../utils/createDeepLink';
import { affectsFavorites } from '../../../utils/favorites';

/** Ids are kept after their alerts vanish, so a feed that fails and recovers repeats nothing. */
const MAX_ABSENT_ID_COUNT = 1000;
const MAX_BODY_LENGTH = 500;

/** Shows one notification for each alert on a favorite that no earlier call has seen. */
export async function notifyNewAlerts(
  { i18n, platform, stores }: AppServices,
  alerts: Alert[],
) {
  // Unreadable favorites would match nothing, and the alerts would count as seen.
  const canReadFavorites = await stores.favorites.hydrate();
  const { isEnabled, knownAlertIds } = stores.alertNotifications.getState();
  const newAlerts = alerts.filter(alert => !knownAlertIds?.includes(alert.id));
  if (
    !isEnabled ||
    !canReadFavorites ||
    (knownAlertIds && newAlerts.length === 0)
  ) {
    return;
  }

  const alertIds = new Set([
    ...alerts.map(alert => alert.id),
    ...(knownAlertIds ?? []),
  ]);
  await stores.alertNotifications.updateState(() => ({
    knownAlertIds: [...alertIds].slice(0, alerts.length + MAX_ABSENT_ID_COUNT),
  }));
  if (knownAlertIds === null) {
    return;
  }

  await Promise.allSettled(
    newAlerts
      .filter(alert => affectsFavorites(alert, stores.favorites.getState()))
      .map(alert =>
        platform.notifications.scheduleNotification({
          id: `alert:${alert.id}`,
          channel: { id: 'alerts', name: i18n.t('favorites.channelName') },
          title: alert.header,
          body: alert.description.slice(0, MAX_BODY_LENGTH),
          url: createDeepLink('alert', alert.id),
          triggerTimeMs: null,
        }),
      ),
  );
}
