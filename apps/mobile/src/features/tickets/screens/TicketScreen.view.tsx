import type { Ticket } from '@taktline/core';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../components/ui';
import { TicketActions } from '../components/TicketActions';
import { TicketCard } from '../components/TicketCard';
import { TicketPager } from '../components/TicketPager';

interface TicketViewProps {
  ticket: Ticket | undefined;
  validTickets: Ticket[];
  nowMs: number;
  isClockRolledBack: boolean;
  onBack(): void;
  onOpenTickets(): void;
  onRefund(): Promise<void>;
  onRepeatOrder(ticket: Ticket): void;
  onSelectTicket(ticket: Ticket): void;
}

export function TicketView({
  ticket,
  validTickets,
  nowMs,
  isClockRolledBack,
  ...handlers
}: TicketViewProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t('tickets.ticket')} onBack={handlers.onBack}>
      {ticket ? (
        <>
          <TicketPager
            ticket={ticket}
            pages={validTickets}
            onSelectTicket={handlers.onSelectTicket}
          >
            <TicketCard
              ticket={ticket}
              nowMs={nowMs}
              isClockRolledBack={isClockRolledBack}
            />
          </TicketPager>
          <TicketActions
            ticket={ticket}
            nowMs={nowMs}
            onRefund={handlers.onRefund}
            onRepeatOrder={() => handlers.onRepeatOrder(ticket)}
          />
        </>
      ) : (
        <EmptyState
          icon={TicketX}
          title={t('tickets.missing')}
          message={t('tickets.missingHint')}
          action={{
            label: t('tickets.title'),
            onPress: handlers.onOpenTickets,
          }}
        />
      )}
    </Screen>
  );
}
