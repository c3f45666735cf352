import type { Order } from '@taktline/core';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../components/common/ErrorBanner';
import { PendingState } from '../../../components/common/PendingState';
import { Button, EmptyState, Screen } from '../../../components/ui';
import { OrderCard } from '../components/OrderCard';

interface OrderHistoryViewProps {
  orders: Order[] | undefined;
  errorCode: string | null;
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  onBack(): void;
  onLoadNextPage(): void;
  onRepeatOrder(order: Order): void;
  onRetry(): void;
}

function OrderList({
  orders,
  errorCode,
  hasNextPage,
  isLoadingNextPage,
  onLoadNextPage,
  onRepeatOrder,
  onRetry,
}: OrderHistoryViewProps) {
  const { t } = useTranslation();
  if (!orders) {
    return <PendingState errorCode={errorCode} onRetry={onRetry} />;
  }
  if (orders.length === 0) {
    return (
      <EmptyState
        icon={ReceiptText}
        title={t('account.noOrders')}
        message={t('account.noOrdersHint')}
      />
    );
  }
  return (
    <>
      {orders.map(order => (
        <OrderCard
          key={order.id}
          order={order}
          onRepeatOrder={() => onRepeatOrder(order)}
        />
      ))}
      <ErrorBanner errorCode={errorCode} />
      {hasNextPage && (
        <Button
          label={t('account.olderOrders')}
          variant="tinted"
          isCompact
          isLoading={isLoadingNextPage}
          onPress={onLoadNextPage}
        />
      )}
    </>
  );
}

export function OrderHistoryView(props: OrderHistoryViewProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t('account.orders')} onBack={props.onBack}>
      <OrderList {...props} />
    </Screen>
  );
}
