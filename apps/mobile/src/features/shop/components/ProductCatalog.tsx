import { PRODUCT_KINDS, type Product, type PurchaseTime } from '@taktline/core';
import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Divider,
  EmptyState,
  SectionHeader,
} from '../../../components/ui';
import type { ProductFilter } from './ProductFilterControls';
import { ProductRow } from './ProductRow';

interface ProductCatalogProps {
  products: Product[];
  filter: ProductFilter;
  purchaseTime: PurchaseTime;
  onSelectProduct(product: Product): void;
}

export function ProductCatalog({
  products,
  filter,
  purchaseTime,
  onSelectProduct,
}: ProductCatalogProps) {
  const { t } = useTranslation();
  const sections = PRODUCT_KINDS.map(kind => ({
    kind,
    members: products.filter(
      product =>
        product.kind === kind &&
        product.zones === filter.zones &&
        product.passenger === filter.passenger,
    ),
  })).filter(({ members }) => members.length > 0);

  if (sections.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('shop.noMatch')}
        message={t('shop.noMatchHint')}
      />
    );
  }
  return sections.map(({ kind, members }) => (
    <Fragment key={kind}>
      <SectionHeader title={t(`shop.kinds.${kind}`)} />
      <Card isList>
        {members.map((product, index) => (
          <Fragment key={product.id}>
            {index > 0 && <Divider />}
            <ProductRow
              product={product}
              purchaseTime={purchaseTime}
              onPress={() => onSelectProduct(product)}
            />
          </Fragment>
        ))}
      </Card>
    </Fragment>
  ));
}
