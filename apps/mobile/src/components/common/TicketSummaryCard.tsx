import { getTicketState, type Ticket } from '@taktline/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import QrCode from 'lucide-react-native/icons/qr-code';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { StyleSheet, View } from 'react-native';
import { useTicketLabels } from '../../hooks/useTicketLabels';
import { useStyles, type Theme } from '../../theme';
import { joinLabels } from '../../utils/transitLabels';
import { Card, Icon, Text } from '../ui';

const STATE_ICONS = {
  valid: QrCode,
  upcoming: CalendarClock,
  expired: TicketX,
};

interface TicketSummaryCardProps {
  ticket: Ticket;
  nowMs: number;
  /** Follows the validity. */
  note?: string | null;
  onPress(): void;
}

export function TicketSummaryCard({
  ticket,
  nowMs,
  note,
  onPress,
}: TicketSummaryCardProps) {
  const labels = useTicketLabels();
  const styles = useStyles(createStyles);
  const state = getTicketState(ticket, nowMs);
  const isValid = state === 'valid';
  const secondaryColor = isValid ? 'onFill' : 'textSecondary';
  const title = labels.describeProduct(ticket);
  const period = labels.describePeriod(ticket, nowMs);
  return (
    <Card
      accessibilityLabel={joinLabels([title, period, note])}
      onPress={onPress}
      style={[styles.card, isValid && styles.valid]}
    >
      <Icon icon={STATE_ICONS[state]} size={28} color={secondaryColor} />
      <View style={styles.texts}>
        <Text weight="bold" color={isValid ? 'onFill' : 'text'}>
          {title}
        </Text>
        <Text size="label" color={secondaryColor}>
          {joinLabels([period, note], ' · ')}
        </Text>
      </View>
      <Icon icon={ChevronRight} color={secondaryColor} />
    </Card>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
    },
    valid: {
      borderColor: colors.primaryFill,
      backgroundColor: colors.primaryFill,
    },
    texts: { flex: 1 },
  });
