import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { ColorName } from '../../theme';
import type { EventTime, RealtimeStatus } from '../../utils/eventTime';
import { Badge } from '../ui';

export const REALTIME_TEXT_COLORS: Record<RealtimeStatus, ColorName> = {
  scheduled: 'text',
  onTime: 'success',
  late: 'warning',
  early: 'warning',
};

interface RealtimeBadgeProps {
  time: EventTime;
  /** Labels a delay as the arrival's where it could be read as the departure's. */
  isArrival?: boolean;
}

export function RealtimeBadge({ time, isArrival }: RealtimeBadgeProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  if (time.status === 'scheduled') {
    return <Badge label={t('transit.scheduled')} />;
  }
  if (time.status === 'onTime') {
    return <Badge label={t('transit.onTime')} tone="success" icon={Radio} />;
  }
  const sign = time.status === 'late' ? '+' : '−';
  const delay = `${sign}${formatDuration(Math.abs(time.delayMinutes))}`;
  return (
    <Badge
      label={isArrival ? t('transit.arrivalDelay', { delay }) : delay}
      tone="warning"
      icon={Radio}
    />
  );
}
