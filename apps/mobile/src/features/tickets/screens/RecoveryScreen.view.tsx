import type { Ticket } from '@taktline/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { TicketSummaryCard } from '../../../components/common/TicketSummaryCard';
import {
  Button,
  EmptyState,
  Screen,
  SectionHeader,
} from '../../../components/ui';
import { TicketCard } from '../components/TicketCard';

interface RecoveryViewProps {
  tickets: Ticket[];
  openTicket: Ticket | undefined;
  nowMs: number;
  isClockRolledBack: boolean;
  onRetry(): void;
  /** Null closes the ticket. */
  onSelectTicket(ticketId: string | null): void;
}

export function RecoveryView({
  tickets,
  openTicket,
  nowMs,
  isClockRolledBack,
  onRetry,
  onSelectTicket,
}: RecoveryViewProps) {
  const { t } = useTranslation();
  if (openTicket) {
    return (
      <Screen title={t('tickets.ticket')} onBack={() => onSelectTicket(null)}>
        <TicketCard
          ticket={openTicket}
          nowMs={nowMs}
          isClockRolledBack={isClockRolledBack}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Taktline"
      titleColor="primary"
      footer={<Button label={t('common.retry')} onPress={onRetry} />}
    >
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('tickets.crashTitle')}
        message={t('tickets.crashHint')}
      />
      {tickets.length > 0 && <SectionHeader title={t('tickets.title')} />}
      {tickets.map(ticket => (
        <TicketSummaryCard
          key={ticket.id}
          ticket={ticket}
          nowMs={nowMs}
          onPress={() => onSelectTicket(ticket.id)}
        />
      ))}
    </Screen>
  );
}
