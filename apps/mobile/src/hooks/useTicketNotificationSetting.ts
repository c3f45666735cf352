import { useStore } from 'zustand';
import { useAppServices } from './useAppServices';
import { useNotificationPermission } from './useNotificationPermission';

/** The setting for ticket reminders and payment notices. It reads as off until the system allows them. */
export function useTicketNotificationSetting() {
  const { settings } = useAppServices().stores;
  const hasOptedIn = useStore(settings, state => state.hasTicketNotifications);
  const { permission, requestPermission } = useNotificationPermission();

  async function setEnabled(isEnabled: boolean) {
    if (!isEnabled || (await requestPermission())) {
      await settings.updateState(() => ({ hasTicketNotifications: isEnabled }));
    }
  }

  return {
    isEnabled: hasOptedIn && permission === 'granted',
    permission,
    setEnabled,
  };
}
