import type { DeviceService } from '../../../apps/mobile/src/platform/deviceServices';
import type { NotificationService } from '../../../apps/mobile/src/platform/notificationService';
import { createFakePermission } from './createFakePermission';
import { isDelivered, type PhoneStore } from './phoneStore';

export function createFakeNotifications(
  store: PhoneStore,
  device: DeviceService,
): NotificationService {
  const listOthers = (id: string) =>
    store.getState().notifications.filter(other => other.id !== id);

  return {
    ...createFakePermission(store, 'notificationPermission'),
    async scheduleNotification(notification) {
      // Without the permission, a phone drops the notification and reports no error.
      if (store.getState().notificationPermission === 'granted') {
        store.setState({
          notifications: [...listOthers(notification.id), notification],
        });
      }
    },
    async cancelNotification(id) {
      store.setState({ notifications: listOthers(id) });
    },
    async getScheduledIds() {
      return store
        .getState()
        .notifications.filter(
          notification => !isDelivered(notification, device.getTimeMs()),
        )
        .map(notification => notification.id);
    },
  };
}
