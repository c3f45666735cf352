import { useTranslation } from 'react-i18next';
import { showToast } from '../components/modals';
import { usePlatform } from '../platform/usePlatform';

/** The returned function shows `message` with an action that opens the system settings. */
export function usePermissionToast() {
  const { t } = useTranslation();
  const { links } = usePlatform();
  return (message: string) =>
    showToast(message, {
      label: t('common.openSettings'),
      onPress: () => links.openSettings(),
    });
}
