import { useStore } from 'zustand';
import { useAddToCart } from '../../../hooks/useAddToCart';
import { useAppServices } from '../../../hooks/useAppServices';
import { useProducts } from '../../../hooks/useProducts';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { getDeferredOffers, type DeferredOffer } from '../utils/deferredOffers';

export function useDeferredOffers(nowMs: number) {
  const { cart } = useAppServices().stores;
  const navigation = useAppNavigation();
  const addToCart = useAddToCart();
  const { data: products = [] } = useProducts();
  const purchases = useStore(cart, state => state.deferredPurchases);

  function dismissOffer({ purchase }: DeferredOffer) {
    void cart.updateState(({ deferredPurchases }) => ({
      deferredPurchases: deferredPurchases.filter(
        ({ startMs }) => startMs !== purchase.startMs,
      ),
    }));
  }

  function acceptOffer(offer: DeferredOffer) {
    if (addToCart(offer.purchase.lines)) {
      dismissOffer(offer);
      navigation.navigate('Cart');
    }
  }

  return {
    offers: getDeferredOffers(purchases, products, nowMs),
    acceptOffer,
    dismissOffer,
  };
}
