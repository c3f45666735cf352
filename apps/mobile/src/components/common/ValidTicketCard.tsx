import { useTranslation } from 'react-i18next';
import { useTicketGroups } from '../../hooks/useTicketGroups';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { TicketSummaryCard } from './TicketSummaryCard';

/** Opens the first valid ticket; renders nothing without one. */
export function ValidTicketCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { groups, nowMs } = useTicketGroups();
  const [ticket] = groups.valid;
  const count = groups.valid.length;
  return ticket ? (
    <TicketSummaryCard
      ticket={ticket}
      nowMs={nowMs}
      note={count > 1 ? t('widget.validTickets', { count }) : null}
      onPress={() => navigation.navigate('Ticket', { ticketId: ticket.id })}
    />
  ) : null;
}
