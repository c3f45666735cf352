import type { Order, Ticket } from '@taktline/core';
import LogIn from 'lucide-react-native/icons/log-in';
import TicketIcon from 'lucide-react-native/icons/ticket';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TicketSummaryCard } from '../../../components/common/TicketSummaryCard';
import {
  Banner,
  EmptyState,
  Screen,
  SegmentedControl,
  Skeleton,
} from '../../../components/ui';
import { NO_CONNECTION } from '../../../constants/errorCodes';
import type { SessionStatus } from '../../../hooks/useSession';
import type { TicketGroups, TicketState } from '../../../utils/groupTickets';
import { TrackedOrderNotice } from '../components/TrackedOrderNotice';

const TICKET_STATES: TicketState[] = ['valid', 'upcoming', 'expired'];

interface TicketsViewProps {
  groups: TicketGroups;
  selectedState: TicketState;
  trackedOrders: Order[];
  sessionStatus: SessionStatus;
  syncErrorCode: string | null;
  /** The first sync since launch or sign-in is running. */
  isLoading: boolean;
  nowMs: number;
  actions?: ReactNode;
  onOpenOrder(order: Order): void;
  onOpenShop(): void;
  onOpenTicket(ticket: Ticket): void;
  onRetry(): void;
  onSelectState(state: TicketState): void;
  onSignIn(): void;
}

function SyncNotice({
  sessionStatus,
  syncErrorCode,
  onRetry,
  onSignIn,
}: TicketsViewProps) {
  const { t } = useTranslation();
  const message = t('tickets.storedHint');
  if (sessionStatus === 'guest') {
    return (
      <Banner
        tone="primary"
        icon={LogIn}
        title={t('tickets.restore')}
        onPress={onSignIn}
      />
    );
  }
  if (sessionStatus === 'expired') {
    return (
      <Banner
        icon={LogIn}
        title={t('tickets.sessionExpired')}
        message={message}
        onPress={onSignIn}
      />
    );
  }
  if (syncErrorCode === NO_CONNECTION) {
    return (
      <Banner
        tone="neutral"
        icon={WifiOff}
        title={t('errors.no_connection')}
        message={message}
      />
    );
  }
  return syncErrorCode ? (
    <Banner
      title={t('tickets.syncFailed')}
      message={`${message} ${t('common.retry')}`}
      onPress={onRetry}
    />
  ) : null;
}

export function TicketsView(props: TicketsViewProps) {
  const { t } = useTranslation();
  const { groups, selectedState, trackedOrders, isLoading, nowMs, actions } =
    props;
  const tickets = groups[selectedState];
  const options = TICKET_STATES.map(state => {
    const label = t(`tickets.states.${state}`);
    const count = state === 'expired' ? 0 : groups[state].length;
    return { value: state, label: count > 0 ? `${label} (${count})` : label };
  });
  return (
    <Screen
      title={t('tickets.title')}
      actions={actions}
      header={
        <SegmentedControl
          label={t('tickets.title')}
          options={options}
          value={selectedState}
          onChange={props.onSelectState}
        />
      }
    >
      {trackedOrders.map(order => (
        <TrackedOrderNotice
          key={order.id}
          order={order}
          onPress={() => props.onOpenOrder(order)}
        />
      ))}
      {tickets.map(ticket => (
        <TicketSummaryCard
          key={ticket.id}
          ticket={ticket}
          nowMs={nowMs}
          onPress={() => props.onOpenTicket(ticket)}
        />
      ))}
      <SyncNotice {...props} />
      {tickets.length === 0 && isLoading && (
        <Skeleton cardCount={2} lineCount={2} />
      )}
      {tickets.length === 0 && !isLoading && (
        <EmptyState
          icon={TicketIcon}
          title={t(`tickets.empty.${selectedState}`)}
          message={t(`tickets.emptyHints.${selectedState}`)}
          action={
            selectedState === 'expired'
              ? undefined
              : { label: t('cart.openShop'), onPress: props.onOpenShop }
          }
        />
      )}
    </Screen>
  );
}
