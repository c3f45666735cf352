import type { Ticket } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTicketLabels } from '../../../hooks/useTicketLabels';
import { useStyles } from '../../../theme';
import { createStyles } from './ticketBand.styles';

const APPEARANCES = {
  upcoming: { titleKey: 'tickets.notValidYet', color: 'warning' },
  expired: { titleKey: 'tickets.states.expired', color: 'danger' },
} as const;

interface InactiveBandProps {
  ticket: Ticket;
  state: keyof typeof APPEARANCES;
  nowMs: number;
}

export function InactiveBand({ ticket, state, nowMs }: InactiveBandProps) {
  const { t } = useTranslation();
  const { formatDateAndTime } = useFormatter();
  const { describePeriod } = useTicketLabels();
  const styles = useStyles(createStyles);
  const { titleKey, color } = APPEARANCES[state];
  return (
    <View accessible style={[styles.band, styles[state]]}>
      <Text size="largeTitle" weight="bold" color={color}>
        {t(ticket.revokedAt ? 'tickets.refunded' : titleKey)}
      </Text>
      <Text size="label" color={color}>
        {ticket.revokedAt
          ? formatDateAndTime(ticket.revokedAt)
          : describePeriod(ticket, nowMs)}
      </Text>
    </View>
  );
}
