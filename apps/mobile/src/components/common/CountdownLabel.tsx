import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { describeCountdown, type Countdown } from '../../utils/countdown';
import { Icon, Row, Text } from '../ui';
import { REALTIME_TEXT_COLORS } from './RealtimeBadge';

interface CountdownLabelProps {
  countdown: Countdown;
  size?: 'body' | 'label';
}

export function CountdownLabel({ countdown, size }: CountdownLabelProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const color = REALTIME_TEXT_COLORS[countdown.time.status];
  return (
    <Row gap="xs">
      {countdown.isRealtime && (
        <Icon icon={Radio} size={14} color={color} isActive />
      )}
      <Text size={size} weight="bold" color={color} isTabular>
        {describeCountdown(t, formatter, countdown)}
      </Text>
    </Row>
  );
}
