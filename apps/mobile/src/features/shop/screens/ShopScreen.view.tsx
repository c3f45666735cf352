import type { FareTrip, Product, PurchaseTime } from '@taktline/core';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingState } from '../../../components/common/PendingState';
import { EmptyState, Screen, Text } from '../../../components/ui';
import { AddToCartSheet, type DraftEditor } from '../components/AddToCartSheet';
import { ProductCatalog } from '../components/ProductCatalog';
import {
  ProductFilterControls,
  type ProductFilter,
} from '../components/ProductFilterControls';

interface ShopViewProps {
  products: Product[] | undefined;
  errorCode: string | null;
  isOnline: boolean;
  filter: ProductFilter;
  purchaseTime: PurchaseTime;
  trip?: FareTrip;
  draftEditor: DraftEditor | null;
  actions?: ReactNode;
  /** Shown above the catalog. */
  children?: ReactNode;
  onBack?(): void;
  onChangeFilter(filter: ProductFilter): void;
  onRetry(): void;
  onSelectProduct(product: Product): void;
}

function ShopContent({
  products,
  errorCode,
  isOnline,
  filter,
  purchaseTime,
  trip,
  children,
  onRetry,
  onSelectProduct,
}: ShopViewProps) {
  const { t } = useTranslation();
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title={t('errors.no_connection')}
        message={t('shop.offlineHint')}
      />
    );
  }
  if (!products) {
    return <PendingState errorCode={errorCode} onRetry={onRetry} />;
  }
  if (products.length === 0) {
    return (
      <EmptyState
        icon={ShoppingBag}
        title={t('shop.noTariff')}
        message={t('shop.noTariffHint')}
      />
    );
  }
  return (
    <>
      {children}
      <ProductCatalog
        products={products}
        filter={filter}
        purchaseTime={purchaseTime}
        onSelectProduct={onSelectProduct}
      />
      {!trip && (
        <Text size="caption" color="textSecondary" align="center">
          {t('shop.zonesHint')}
        </Text>
      )}
    </>
  );
}

export function ShopView(props: ShopViewProps) {
  const { t } = useTranslation();
  const {
    products,
    isOnline,
    filter,
    purchaseTime,
    trip,
    draftEditor,
    actions,
    onBack,
    onChangeFilter,
  } = props;
  const hasFilter = isOnline && products?.length !== 0;
  return (
    <Screen
      title={t('tabs.Shop')}
      actions={actions}
      onBack={onBack}
      header={
        hasFilter && (
          <ProductFilterControls filter={filter} onChange={onChangeFilter} />
        )
      }
    >
      <ShopContent {...props} />
      {draftEditor && products && (
        <AddToCartSheet
          {...draftEditor}
          products={products}
          purchaseTime={purchaseTime}
          trip={trip}
        />
      )}
    </Screen>
  );
}
