import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/modals';
import { usePlatform } from '../platform/usePlatform';

export function useNotificationPermission() {
  const { t } = useTranslation();
  const { links, notifications } = usePlatform();
  const { data: permission, refetch: refetchPermission } = useQuery({
    queryKey: ['device', 'notificationPermission'],
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    // The rider can change the permission in the system settings at any time.
    staleTime: 0,
  });

  /** Resolves to whether it is granted, and offers the system settings if not. */
  async function requestPermission() {
    const isGranted = (await notifications.requestPermission()) === 'granted';
    await refetchPermission();
    if (!isGranted) {
      showToast(t('settings.notificationsDenied'), {
        label: t('common.openSettings'),
        onPress: () => links.openSettings(),
      });
    }
    return isGranted;
  }

  return { permission, requestPermission };
}
