import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { describeInterruption, type Interruption } from '../utils/interruption';

interface InterruptionBannerProps {
  interruption: Interruption;
  onShowAlternatives(interruption: Interruption): void;
}

export function InterruptionBanner({
  interruption,
  onShowAlternatives,
}: InterruptionBannerProps) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      title={describeInterruption(t, interruption)}
      message={t('journey.showAlternatives')}
      onPress={() => onShowAlternatives(interruption)}
    />
  );
}
