import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { Chip } from '../ui';

export function MapButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Chip
      icon={MapIcon}
      label={t('map.title')}
      accessibilityLabel={t('map.showOnMap')}
      onPress={onPress}
    />
  );
}
