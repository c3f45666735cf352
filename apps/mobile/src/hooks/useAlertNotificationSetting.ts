import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { showToast } from '../components/modals';
import { useAppServices } from './useAppServices';

/** The opt-in to notifications about alerts on favorites. It reads as off while the system blocks them. */
export function useAlertNotificationSetting() {
  const { t } = useTranslation();
  const { platform, stores } = useAppServices();
  const hasOptedIn = useStore(
    stores.alertNotifications,
    state => state.isEnabled,
  );
  const { data: permission, refetch: refetchPermission } = useQuery({
    queryKey: ['device', 'notificationPermission'],
    queryFn: () => platform.notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });

  async function setEnabled(isEnabled: boolean) {
    if (
      isEnabled &&
      (await platform.notifications.requestPermission()) !== 'granted'
    ) {
      showToast(t('favorites.notificationsBlocked'), {
        label: t('common.openSettings'),
        onPress: () => platform.links.openSettings(),
      });
      return;
    }
    await stores.alertNotifications.updateState(() => ({
      isEnabled,
      knownAlertIds: null,
    }));
    await refetchPermission();
  }

  return { isEnabled: hasOptedIn && permission !== 'denied', setEnabled };
}
