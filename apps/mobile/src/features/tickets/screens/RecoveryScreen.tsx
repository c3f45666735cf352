import { SECOND_MS } from '@taktline/core';
import { useState } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useAppServices } from '../../../hooks/useAppServices';
import { useTicketGroups } from '../../../hooks/useTicketGroups';
import { useMaxBrightness } from '../hooks/useMaxBrightness';
import { RecoveryView } from './RecoveryScreen.view';

/** The error boundary's fallback. It uses no navigator and no query, since either may have caused the error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { clock, queryPersistence } = useAppServices();
  const { unexpiredTickets, tickets, nowMs } = useTicketGroups(SECOND_MS);
  const [openTicketId, setOpenTicketId] = useState<string | null>(null);
  useMaxBrightness(openTicketId !== null);

  return (
    <RecoveryView
      tickets={unexpiredTickets}
      openTicket={tickets.find(({ id }) => id === openTicketId)}
      nowMs={nowMs}
      isClockRolledBack={clock.isRolledBack()}
      onRetry={() => {
        // A cached result that breaks rendering would fail again.
        void queryPersistence.clearSearches();
        resetErrorBoundary();
      }}
      onSelectTicket={setOpenTicketId}
    />
  );
}
