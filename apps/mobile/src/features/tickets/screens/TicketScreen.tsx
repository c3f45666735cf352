import { useIsFocused } from '@react-navigation/native';
import { SECOND_MS } from '@taktline/core';
import { useAppServices } from '../../../hooks/useAppServices';
import { useRepeatOrder } from '../../../hooks/useRepeatOrder';
import { useTicketGroups } from '../../../hooks/useTicketGroups';
import { openTab } from '../../../navigation/openTab';
import type { ScreenProps } from '../../../navigation/types';
import { useMaxBrightness } from '../hooks/useMaxBrightness';
import { TicketView } from './TicketScreen.view';

export function TicketScreen({ navigation, route }: ScreenProps<'Ticket'>) {
  const { ticketId } = route.params;
  const { clock, ticketing } = useAppServices();
  const { groups, tickets, nowMs } = useTicketGroups(SECOND_MS);
  const repeatOrder = useRepeatOrder();
  const ticket = tickets.find(({ id }) => id === ticketId);
  useMaxBrightness(useIsFocused() && ticket?.revokedAt === null);

  return (
    <TicketView
      ticket={ticket}
      validTickets={groups.valid}
      nowMs={nowMs}
      isClockRolledBack={clock.isRolledBack()}
      onBack={navigation.goBack}
      onOpenTickets={() => openTab(navigation, 'Tickets')}
      onRefund={() => ticketing.tickets.refundTicket(ticketId)}
      onRepeatOrder={({ productId }) =>
        repeatOrder([{ productId, quantity: 1 }])
      }
      onSelectTicket={({ id }) => navigation.setParams({ ticketId: id })}
    />
  );
}
