import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/usePlatform';
import { usePermissionToast } from './usePermissionToast';

export function useNotificationPermission() {
  const { t } = useTranslation();
  const showPermissionToast = usePermissionToast();
  const { notifications } = usePlatform();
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
      showPermissionToast(t('settings.notificationsDenied'));
    }
    return isGranted;
  }

  return { permission, requestPermission };
}
