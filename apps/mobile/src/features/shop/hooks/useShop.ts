import { getStartForPeriod, type FareTrip, type Product } from '@taktline/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { showToast } from '../../../components/modals';
import { useAddToCart } from '../../../hooks/useAddToCart';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useProducts } from '../../../hooks/useProducts';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { DraftEditor } from '../components/AddToCartSheet';
import type { ProductFilter } from '../components/ProductFilterControls';
import { createCartLine, type PurchaseDraft } from '../utils/purchaseDraft';
import { usePurchaseTime } from './usePurchaseTime';

/** The catalog and the add-to-cart sheet. `trip` presets the zones and the start. */
export function useShop(trip?: FareTrip) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addToCart = useAddToCart();
  const isOnline = useIsOnline();
  const purchaseTime = usePurchaseTime();
  const productsQuery = useProducts();
  const [filter, setFilter] = useState<ProductFilter>({
    zones: trip?.zones ?? 1,
    passenger: 'adult',
  });
  // The draft outlives `isOpen` by the sheet's closing animation.
  const [draft, setDraft] = useState<PurchaseDraft | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  // The sheet's portal receives new props a render later, so state cannot stop a double tap.
  const isSubmittedRef = useRef(false);
  const openCart = () => navigation.navigate('Cart');

  function submitDraft(onAdded: () => void) {
    if (
      draft &&
      !isSubmittedRef.current &&
      addToCart([createCartLine(draft, trip?.direction ?? null, purchaseTime)])
    ) {
      isSubmittedRef.current = true;
      setIsOpen(false);
      onAdded();
    }
  }

  const draftEditor: DraftEditor | null = draft && {
    isOpen: isOpen && isOnline,
    draft,
    onChange: changes => setDraft({ ...draft, ...changes }),
    onAddToCart: () =>
      submitDraft(() =>
        showToast(t('shop.added'), {
          label: t('shop.viewCart'),
          onPress: openCart,
        }),
      ),
    onBuyNow: () => submitDraft(openCart),
    onClose: () => setIsOpen(false),
  };

  return {
    products: productsQuery.data,
    errorCode: getQueryErrorCode(productsQuery),
    isOnline,
    filter,
    purchaseTime,
    trip,
    draftEditor,
    onChangeFilter: setFilter,
    onRetry: () => productsQuery.refetch(),
    onSelectProduct(product: Product) {
      setDraft({
        product,
        quantity: 1,
        requestedStartMs: trip
          ? getStartForPeriod(product, trip, purchaseTime)
          : null,
      });
      isSubmittedRef.current = false;
      setIsOpen(true);
    },
  };
}
