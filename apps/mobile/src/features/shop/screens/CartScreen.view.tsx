import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useTranslation } from 'react-i18next';
import { ConfirmedAction } from '../../../components/common/ConfirmedAction';
import { ErrorBanner } from '../../../components/common/ErrorBanner';
import { OperatorLink } from '../../../components/common/OperatorLink';
import { TimeZoneNote } from '../../../components/common/TimeZoneNote';
import { PendingState } from '../../../components/common/PendingState';
import { Button, EmptyState, Screen } from '../../../components/ui';
import { NO_CONNECTION } from '../../../constants/errorCodes';
import { useFormatter } from '../../../hooks/useFormatter';
import type { CartLine } from '../../../store/cartStore';
import { CartLineCard } from '../components/CartLineCard';
import { CartTotalsCard } from '../components/CartTotalsCard';
import {
  HolderNameSheet,
  type HolderNameForm,
} from '../components/HolderNameSheet';
import { VoucherCard, type VoucherForm } from '../components/VoucherCard';
import type { PricedCart } from '../utils/priceCart';

interface CartViewProps {
  /** Null until the products are loaded. */
  cart: PricedCart | null;
  loadErrorCode: string | null;
  checkoutErrorCode: string | null;
  isOnline: boolean;
  isSubmitting: boolean;
  nowMs: number;
  nameForm: HolderNameForm;
  voucherForm: VoucherForm;
  onBack(): void;
  onChangeQuantity(line: CartLine, quantity: number): void;
  onEmptyCart(): void;
  onOpenShop(): void;
  onPay(): void;
  onRetry(): void;
  onChangeStart(line: CartLine, startMs: number | null): void;
}

function CartContent({
  cart,
  loadErrorCode,
  nowMs,
  voucherForm,
  ...handlers
}: CartViewProps) {
  const { t } = useTranslation();
  if (!cart) {
    return (
      <PendingState errorCode={loadErrorCode} onRetry={handlers.onRetry} />
    );
  }
  if (cart.lines.length === 0) {
    return (
      <>
        <EmptyState
          icon={ShoppingCart}
          title={t('cart.empty')}
          message={t('cart.emptyHint')}
          action={{ label: t('cart.openShop'), onPress: handlers.onOpenShop }}
        />
        <CartTotalsCard totals={cart} />
      </>
    );
  }
  return (
    <>
      {cart.lines.map(pricedLine => (
        <CartLineCard
          key={`${pricedLine.line.productId} ${pricedLine.line.validFrom}`}
          pricedLine={pricedLine}
          nowMs={nowMs}
          onChangeQuantity={quantity =>
            handlers.onChangeQuantity(pricedLine.line, quantity)
          }
          onChangeStart={startMs =>
            handlers.onChangeStart(pricedLine.line, startMs)
          }
        />
      ))}
      <TimeZoneNote timeMs={nowMs} />
      <VoucherCard cart={cart} form={voucherForm} />
      <CartTotalsCard totals={cart} />
      <ConfirmedAction
        title={t('cart.clearQuestion')}
        message={t('cart.clearHint')}
        confirmLabel={t('cart.clear')}
        isDestructive
        onConfirm={handlers.onEmptyCart}
      >
        {onPress => (
          <Button
            label={t('cart.clear')}
            variant="plain"
            isCompact
            onPress={onPress}
          />
        )}
      </ConfirmedAction>
      <OperatorLink document="terms" />
    </>
  );
}

export function CartView(props: CartViewProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const {
    cart,
    checkoutErrorCode,
    isOnline,
    isSubmitting,
    nameForm,
    onBack,
    onPay,
  } = props;
  const footer = cart && cart.lines.length > 0 && (
    <>
      <ErrorBanner errorCode={isOnline ? checkoutErrorCode : NO_CONNECTION} />
      <Button
        label={`${t('cart.pay')} · ${formatPrice(cart.totalCents)}`}
        isDisabled={!isOnline || cart.lines.some(({ errorCode }) => errorCode)}
        isLoading={isSubmitting}
        onPress={onPay}
      />
    </>
  );
  return (
    <Screen title={t('cart.title')} onBack={onBack} footer={footer}>
      <CartContent {...props} />
      <HolderNameSheet {...nameForm} />
    </Screen>
  );
}
