import type { CartItem } from '@taktline/core';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAddToCart } from './useAddToCart';

/** The returned function puts the products into the cart, starting now, and opens it. */
export function useRepeatOrder() {
  const navigation = useAppNavigation();
  const addToCart = useAddToCart();
  return (items: Pick<CartItem, 'productId' | 'quantity'>[]) => {
    if (
      addToCart(
        items.map(({ productId, quantity }) => ({
          productId,
          quantity,
          validFrom: null,
          direction: null,
        })),
      )
    ) {
      navigation.navigate('Cart');
    }
  };
}
