import { useStore } from 'zustand';
import { useAppServices } from './useAppServices';
import { useNotificationPermission } from './useNotificationPermission';

/** The opt-in to notifications about alerts on favorites. It reads as off while the system blocks them. */
export function useAlertNotificationSetting() {
  const { stores } = useAppServices();
  const hasOptedIn = useStore(
    stores.alertNotifications,
    state => state.isEnabled,
  );
  const { permission, requestPermission } = useNotificationPermission();

  async function setEnabled(isEnabled: boolean) {
    if (!isEnabled || (await requestPermission())) {
      await stores.alertNotifications.updateState(() => ({
        isEnabled,
        knownAlertIds: null,
      }));
    }
  }

  return { isEnabled: hasOptedIn && permission !== 'denied', setEnabled };
}
