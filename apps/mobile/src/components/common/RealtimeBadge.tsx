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

export function RealtimeBadge({ time }: { time: EventTime }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  if (time.status === 'scheduled') {
    return <Badge label={t('transit.scheduled')} />;
  }
  if (time.status === 'onTime') {
    return <Badge label={t('transit.onTime')} tone="success" icon={Radio} />;
  }
  const sign = time.status === 'late' ? '+' : '−';
  return (
    <Badge
      label={`${sign}${formatDuration(Math.abs(time.delayMinutes))}`}
      tone="warning"
      icon={Radio}
    />
  );
}
