import { MAX_CART_LINES, MAX_ITEM_QUANTITY } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/modals';
import { addCartLines } from '../store/cartLines';
import type { CartLine } from '../store/cartStore';
import { useAppServices } from './useAppServices';

/** The returned function adds all of the lines, or none with a notice, and returns whether it added them. */
export function useAddToCart() {
  const { t } = useTranslation();
  const { cart } = useAppServices().stores;
  return (addedLines: CartLine[]): boolean => {
    if (!addCartLines(cart.getState().lines, addedLines)) {
      showToast(
        t('shop.cartLimit', {
          quantity: MAX_ITEM_QUANTITY,
          lines: MAX_CART_LINES,
        }),
      );
      return false;
    }
    void cart.updateState(({ lines }) => ({
      lines: addCartLines(lines, addedLines) ?? lines,
    }));
    return true;
  };
}
