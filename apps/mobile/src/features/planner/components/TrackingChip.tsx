import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { ConfirmedAction } from '../../../components/common/ConfirmedAction';
import { Chip } from '../../../components/ui';

interface TrackingChipProps {
  isTracked: boolean;
  /** The destination of the tracked journey, whichever that is. */
  trackedDestination?: string;
  onToggle(): void;
}

export function TrackingChip({
  isTracked,
  trackedDestination,
  onToggle,
}: TrackingChipProps) {
  const { t } = useTranslation();
  return (
    <ConfirmedAction
      title={t('tracking.replaceTitle')}
      message={t('tracking.replaceMessage', {
        destination: trackedDestination ?? '',
      })}
      confirmLabel={t('tracking.replace')}
      onConfirm={onToggle}
    >
      {requestConfirmation => (
        <Chip
          icon={isTracked ? BellRing : Bell}
          label={t(isTracked ? 'tracking.active' : 'tracking.start')}
          accessibilityLabel={t(isTracked ? 'tracking.stop' : 'tracking.start')}
          isSelected={isTracked}
          onPress={
            trackedDestination && !isTracked ? requestConfirmation : onToggle
          }
        />
      )}
    </ConfirmedAction>
  );
}
