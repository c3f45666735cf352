import type { Departure } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import type { EventTime } from '../../../utils/eventTime';
import { describePlatform } from '../../../utils/transitLabels';

function ChangeText({ children }: { children: string }) {
  return (
    <Text size="caption" weight="bold" color="warning">
      {children}
    </Text>
  );
}

/** `07:59 +4 · Stand A`, with the changes highlighted. */
export function DepartureCaption({
  departure,
  time,
}: {
  departure: Departure;
  time: EventTime;
}) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { cancelled, mode, plannedPlatform } = departure;
  // The no-break space keeps "Platform" and its number on one line.
  const platform = describePlatform(t, mode, departure)?.replace(' ', '\u00a0');
  const delay = ` ${time.delayMinutes > 0 ? '+' : '−'}${Math.abs(time.delayMinutes)}`;
  return (
    <Text size="caption" color="textSecondary" isTabular>
      {formatTime(time.plannedTimeMs)}
      {!cancelled && time.delayMinutes !== 0 && (
        <ChangeText>{delay}</ChangeText>
      )}
      {platform && ' · '}
      {platform && plannedPlatform ? (
        <ChangeText>{platform}</ChangeText>
      ) : (
        platform
      )}
      {!cancelled &&
        time.status === 'scheduled' &&
        ` · ${t('transit.scheduled')}`}
    </Text>
  );
}
