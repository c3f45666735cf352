import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountButton } from '../../../components/common/AccountButton';
import { showToast } from '../../../components/modals';
import type { ScreenProps } from '../../../navigation/types';
import { CartButton } from '../components/CartButton';
import { DeferredOfferCard } from '../components/DeferredOfferCard';
import { useDeferredOffers } from '../hooks/useDeferredOffers';
import { useShop } from '../hooks/useShop';
import { ShopView } from './ShopScreen.view';

export function ShopScreen({ navigation, route }: ScreenProps<'Shop'>) {
  const { t } = useTranslation();
  const shop = useShop();
  const { nowMs } = shop.purchaseTime;
  const { offers, acceptOffer, dismissOffer } = useDeferredOffers(nowMs);
  const linkedProductId = shop.products && route.params?.productId;

  const openLinkedProduct = useEffectEvent((productId: string) => {
    navigation.setParams({ productId: undefined });
    const product = shop.products?.find(({ id }) => id === productId);
    if (product) {
      shop.onChangeFilter({
        zones: product.zones,
        passenger: product.passenger,
      });
      shop.onSelectProduct(product);
    } else {
      showToast(t('cart.unknownProduct'));
    }
  });

  useEffect(() => {
    if (linkedProductId) {
      openLinkedProduct(linkedProductId);
    }
  }, [linkedProductId]);

  return (
    <ShopView
      {...shop}
      actions={
        <>
          <CartButton />
          <AccountButton />
        </>
      }
    >
      {offers.map(offer => (
        <DeferredOfferCard
          key={offer.purchase.startMs}
          offer={offer}
          nowMs={nowMs}
          onAccept={() => acceptOffer(offer)}
          onDismiss={() => dismissOffer(offer)}
        />
      ))}
    </ShopView>
  );
}
