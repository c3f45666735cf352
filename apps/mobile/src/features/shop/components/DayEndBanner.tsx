import { getServiceDayEndMs, type PurchaseTime } from '@taktline/core';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { getRemainingNightMinutes } from '../utils/validityWarnings';

interface DayEndBannerProps {
  purchaseTime: PurchaseTime;
  onChangeStart(startMs: number): void;
}

/** For a day ticket that starts now. Renders only between midnight and 03:00. */
export function DayEndBanner({
  purchaseTime,
  onChangeStart,
}: DayEndBannerProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { nowMs, timeZone } = purchaseTime;
  const minutes = getRemainingNightMinutes(purchaseTime);
  return minutes === null ? null : (
    <Banner
      icon={Moon}
      title={t('shop.dayEndsSoon', { duration: formatDuration(minutes) })}
      message={t('shop.selectNextServiceDay')}
      onPress={() => onChangeStart(getServiceDayEndMs(nowMs, timeZone))}
    />
  );
}
