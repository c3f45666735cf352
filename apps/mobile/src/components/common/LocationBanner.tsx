import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/usePlatform';
import { Banner } from '../ui';

/** Opens the system settings. Render it while the location permission is denied. */
export function LocationBanner() {
  const { t } = useTranslation();
  const { links } = usePlatform();
  return (
    <Banner
      tone="primary"
      icon={MapPinOff}
      title={t('common.locationOff')}
      message={t('common.locationOffHint')}
      onPress={() => links.openSettings()}
    />
  );
}
