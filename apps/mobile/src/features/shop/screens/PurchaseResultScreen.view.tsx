import type { Order, Ticket } from '@taktline/core';
import Bell from 'lucide-react-native/icons/bell';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useTranslation } from 'react-i18next';
import { ConfirmedAction } from '../../../components/common/ConfirmedAction';
import { ErrorBanner } from '../../../components/common/ErrorBanner';
import { TicketSummaryCard } from '../../../components/common/TicketSummaryCard';
import { Banner, Button, Screen } from '../../../components/ui';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { OrderSummaryCard } from '../components/OrderSummaryCard';
import { PurchaseStatus } from '../components/PurchaseStatus';
import type { PurchasePhase } from '../utils/getPurchasePhase';

interface PurchaseResultViewProps {
  phase: PurchasePhase;
  order: Order | undefined;
  tickets: Ticket[];
  cartUnitCount: number;
  errorCode: string | null;
  isRetrying: boolean;
  canSupersedeOrder: boolean;
  canEnableNotifications: boolean;
  nowMs: number;
  onSupersedeOrder(): void;
  onClose(): void;
  onEnableNotifications(): void;
  onOpenCart(): void;
  onOpenTicket(ticket: Ticket): void;
  onRetry(): void;
}

function RecoveryActions({
  phase,
  canSupersedeOrder,
  cartUnitCount,
  errorCode,
  isRetrying,
  ...handlers
}: PurchaseResultViewProps) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorBanner errorCode={errorCode} />
      {phase !== 'confirming' && (
        <Button
          label={t(
            phase === 'unapproved'
              ? 'checkout.continuePayment'
              : 'common.retry',
          )}
          isLoading={isRetrying}
          onPress={handlers.onRetry}
        />
      )}
      {canSupersedeOrder && (
        <ConfirmedAction
          title={t('checkout.supersedeQuestion')}
          message={t('checkout.supersedeHint')}
          confirmLabel={t('checkout.supersede')}
          onConfirm={handlers.onSupersedeOrder}
        >
          {onPress => (
            <Button
              label={t('checkout.supersede')}
              variant="tinted"
              isDisabled={isRetrying}
              onPress={onPress}
            />
          )}
        </ConfirmedAction>
      )}
      {cartUnitCount > 0 ? (
        <Button
          label={t('checkout.backToCart')}
          variant="plain"
          isCompact
          onPress={handlers.onOpenCart}
        />
      ) : (
        <Button
          label={t('common.close')}
          variant="plain"
          isCompact
          onPress={handlers.onClose}
        />
      )}
    </>
  );
}

export function PurchaseResultView(props: PurchaseResultViewProps) {
  const { t } = useTranslation();
  const {
    phase,
    order,
    tickets,
    cartUnitCount,
    canEnableNotifications,
    nowMs,
    onOpenTicket,
  } = props;
  const [firstTicket] = tickets;
  const isPaid = phase === 'paid';
  // With large text, three fixed buttons would cover the status.
  const hasFixedActions = !useIsLargeText() || isPaid;
  const actions =
    isPaid && firstTicket ? (
      <Button
        label={t('fares.showTicket')}
        onPress={() => onOpenTicket(firstTicket)}
      />
    ) : (
      <RecoveryActions {...props} />
    );
  return (
    <Screen
      title={t('checkout.resultTitle')}
      onBack={props.onClose}
      footer={hasFixedActions && actions}
    >
      <PurchaseStatus
        phase={phase}
        order={order}
        ticketCount={tickets.length}
        isCartKept={cartUnitCount > 0}
      />
      {isPaid && cartUnitCount > 0 && (
        <Banner
          icon={ShoppingCart}
          title={t('checkout.cartRemainder', { count: cartUnitCount })}
          onPress={props.onOpenCart}
        />
      )}
      {tickets.map(ticket => (
        <TicketSummaryCard
          key={ticket.id}
          ticket={ticket}
          nowMs={nowMs}
          onPress={() => onOpenTicket(ticket)}
        />
      ))}
      {canEnableNotifications && (isPaid || phase === 'unconfirmed') && (
        <Button
          label={t(
            isPaid ? 'checkout.enableReminder' : 'checkout.enableNotice',
          )}
          icon={Bell}
          variant="tinted"
          isCompact
          onPress={props.onEnableNotifications}
        />
      )}
      {!hasFixedActions && actions}
      {order && !isPaid && <OrderSummaryCard order={order} />}
    </Screen>
  );
}
