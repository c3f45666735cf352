import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { showToast } from '../../../components/modals';
import { useAddToCart } from '../../../hooks/useAddToCart';
import { useAppServices } from '../../../hooks/useAppServices';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useProducts } from '../../../hooks/useProducts';
import type { ScreenProps } from '../../../navigation/types';
import { usePurchaseTime } from '../hooks/usePurchaseTime';
import { mergeDeferredPurchases } from '../utils/deferredOffers';
import {
  getTicketRecommendation,
  type PurchasePlan,
  type TravelParty,
} from '../utils/ticketRecommendation';
import { CheapestTicketsView } from './CheapestTicketsScreen.view';

export function CheapestTicketsScreen({
  navigation,
  route,
}: ScreenProps<'CheapestTickets'>) {
  const { trip } = route.params;
  const { t } = useTranslation();
  const { stores } = useAppServices();
  const addToCart = useAddToCart();
  const isOnline = useIsOnline();
  const productsQuery = useProducts();
  const purchaseTime = usePurchaseTime();
  const [party, setParty] = useState<TravelParty>({
    passengerCounts: { adult: 1, child: 0 },
    returnStartMs: null,
  });

  function acceptPlan({ cartLines, deferredPurchases }: PurchasePlan) {
    if (!addToCart(cartLines)) {
      return;
    }
    void stores.cart.updateState(cart => ({
      deferredPurchases: mergeDeferredPurchases(
        cart.deferredPurchases,
        deferredPurchases,
        purchaseTime.nowMs,
      ),
    }));
    if (cartLines.length > 0) {
      navigation.replace('Cart');
    } else {
      showToast(t('shop.deferred.saved'));
      navigation.goBack();
    }
  }

  return (
    <CheapestTicketsView
      trip={trip}
      party={party}
      recommendation={
        productsQuery.data &&
        getTicketRecommendation(trip, party, productsQuery.data, purchaseTime)
      }
      errorCode={getQueryErrorCode(productsQuery)}
      isOnline={isOnline}
      purchaseTime={purchaseTime}
      onAccept={acceptPlan}
      onBack={navigation.goBack}
      onChangeParty={setParty}
      onRetry={() => productsQuery.refetch()}
    />
  );
}
