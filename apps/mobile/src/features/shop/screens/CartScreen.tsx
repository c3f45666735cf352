import { formatInstant, normalizeVoucherCode } from '@taktline/core';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { hideToast } from '../../../components/modals';
import { useAddToCart } from '../../../hooks/useAddToCart';
import { useAppServices } from '../../../hooks/useAppServices';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useProducts } from '../../../hooks/useProducts';
import { openTab } from '../../../navigation/openTab';
import type { ScreenProps } from '../../../navigation/types';
import { setLineQuantity } from '../../../store/cartLines';
import type { CartLine } from '../../../store/cartStore';
import { useCheckout } from '../hooks/useCheckout';
import { usePurchaseTime } from '../hooks/usePurchaseTime';
import { useVoucherForm } from '../hooks/useVoucherForm';
import { priceCart } from '../utils/priceCart';
import { CartView } from './CartScreen.view';

export function CartScreen({ navigation, route }: ScreenProps<'Cart'>) {
  const { stores } = useAppServices();
  const storedCart = useStore(stores.cart);
  const productsQuery = useProducts();
  const purchaseTime = usePurchaseTime();
  const isOnline = useIsOnline();
  const addToCart = useAddToCart();
  const voucherForm = useVoucherForm();
  const products = storedCart.lines.length > 0 ? productsQuery.data : [];
  const cart = products ? priceCart(storedCart, products, purchaseTime) : null;
  const checkout = useCheckout(cart);

  // The Shop's "View cart" toast would otherwise stay up during payment.
  useEffect(hideToast, []);

  const resumesCheckout = route.params?.resumesCheckout;
  const resumeCheckout = useEffectEvent(checkout.startCheckout);
  useEffect(() => {
    if (resumesCheckout) {
      navigation.setParams({ resumesCheckout: false });
      resumeCheckout();
    }
  }, [navigation, resumesCheckout]);

  const clearCheckoutError = useEffectEvent(checkout.clearError);
  useEffect(() => stores.cart.subscribe(() => clearCheckoutError()), [stores]);

  const changeQuantity = (line: CartLine, quantity: number) =>
    stores.cart.updateState(({ lines }) => ({
      lines: setLineQuantity(lines, line, quantity),
    }));

  function changeStart(line: CartLine, startMs: number | null) {
    const validFrom = startMs === null ? null : formatInstant(startMs);
    // After the first tap of a double tap, `line` is no longer in the cart.
    if (
      stores.cart.getState().lines.includes(line) &&
      addToCart([{ ...line, validFrom }])
    ) {
      void changeQuantity(line, 0);
    }
  }

  // Paying with a typed but unchecked code would charge the full price.
  const hasUncheckedVoucher =
    normalizeVoucherCode(voucherForm.input) !== '' &&
    voucherForm.errorCode !== 'voucher_invalid';

  return (
    <CartView
      cart={cart}
      loadErrorCode={getQueryErrorCode(productsQuery)}
      checkoutErrorCode={checkout.errorCode}
      isOnline={isOnline}
      isSubmitting={checkout.isSubmitting}
      nowMs={purchaseTime.nowMs}
      nameForm={checkout.nameForm}
      voucherForm={voucherForm}
      onBack={navigation.goBack}
      onChangeQuantity={changeQuantity}
      onChangeStart={changeStart}
      onEmptyCart={() =>
        stores.cart.updateState(() => ({ lines: [], voucher: null }))
      }
      onOpenShop={() => openTab(navigation, 'Shop')}
      onPay={hasUncheckedVoucher ? voucherForm.onApply : checkout.startCheckout}
      onRetry={() => productsQuery.refetch()}
    />
  );
}
