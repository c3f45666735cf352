import { useTranslation } from 'react-i18next';
import { showToast } from '../components/modals';
import { usePlatform } from '../platform/usePlatform';

/** The returned function opens a URL in another app and reports a failure. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const { links } = usePlatform();
  return (url: string) =>
    links.openUrl(url).catch(() => showToast(t('common.invalidLink')));
}
