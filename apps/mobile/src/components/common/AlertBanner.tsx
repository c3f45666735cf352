import type { Alert } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { joinLabels } from '../../utils/transitLabels';
import { Banner } from '../ui';

export interface AlertBannerProps {
  alerts: Alert[];
  onPress(): void;
}

/** Names the first of `alerts` and counts the others. */
export function AlertBanner({ alerts, onPress }: AlertBannerProps) {
  const { t } = useTranslation();
  const { formatDateAndTime } = useFormatter();
  const [alert, ...otherAlerts] = alerts;
  if (!alert) {
    return null;
  }
  const message = joinLabels(
    [
      alert.status === 'upcoming' &&
        t('disruptions.from', {
          start: formatDateAndTime(alert.activeFrom),
        }),
      otherAlerts.length > 0 &&
        t('disruptions.more', { count: otherAlerts.length }),
    ],
    ' · ',
  );
  return <Banner title={alert.header} message={message} onPress={onPress} />;
}
