import {
  calculateValidity,
  PASSENGERS,
  type FareTrip,
  type Product,
  type PurchaseTime,
} from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { TimeZoneNote } from '../../../components/common/TimeZoneNote';
import { Sheet } from '../../../components/modals';
import { Banner, Button } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTicketLabels } from '../../../hooks/useTicketLabels';
import { useTripPeriodLabel } from '../hooks/useTripPeriodLabel';
import {
  findPassengerVariant,
  type PurchaseDraft,
} from '../utils/purchaseDraft';
import { findTripMismatch } from '../utils/validityWarnings';
import { LabeledStepper } from './LabeledStepper';
import { PassengerControl } from './PassengerControl';
import { ValidityStartFields } from './ValidityStartFields';
import { ValidityText } from './ValidityText';

export interface DraftEditor {
  isOpen: boolean;
  draft: PurchaseDraft;
  onChange(changes: Partial<PurchaseDraft>): void;
  onAddToCart(): void;
  onBuyNow(): void;
  onClose(): void;
}

interface AddToCartSheetProps extends DraftEditor {
  products: Product[];
  purchaseTime: PurchaseTime;
  trip?: FareTrip;
}

export function AddToCartSheet({
  draft,
  products,
  purchaseTime,
  trip,
  onChange,
  onAddToCart,
  onBuyNow,
  ...sheetProps
}: AddToCartSheetProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const { describeProduct } = useTicketLabels();
  const { product, quantity, requestedStartMs } = draft;
  const { nowMs } = purchaseTime;
  const tripPeriod = useTripPeriodLabel(trip, nowMs);
  const validity = calculateValidity(product, {
    ...purchaseTime,
    requestedStartMs,
  });
  const mismatch = trip && findTripMismatch(validity, trip, nowMs);
  return (
    <Sheet {...sheetProps} title={describeProduct(product)}>
      <ValidityText validity={validity} nowMs={nowMs} />
      <TimeZoneNote timeMs={validity.validToMs} />
      <PassengerControl
        value={product.passenger}
        passengers={PASSENGERS.filter(passenger =>
          findPassengerVariant(products, product, passenger),
        )}
        onChange={passenger =>
          onChange({
            product:
              findPassengerVariant(products, product, passenger) ?? product,
          })
        }
      />
      {product.kind !== 'single' && (
        <ValidityStartFields
          kind={product.kind}
          requestedStartMs={requestedStartMs}
          purchaseTime={purchaseTime}
          onChange={startMs => onChange({ requestedStartMs: startMs })}
        />
      )}
      <LabeledStepper
        label={t('shop.quantity')}
        value={quantity}
        min={1}
        onChange={value => onChange({ quantity: value })}
      />
      {mismatch && (
        <Banner
          title={t(`shop.${mismatch}`)}
          message={
            product.kind === 'single'
              ? `${tripPeriod} ${t('shop.singleStartsNow')}`
              : tripPeriod
          }
        />
      )}
      <Button
        label={`${t('shop.buyNow')} · ${formatPrice(product.mobilePriceCents * quantity)}`}
        onPress={onBuyNow}
      />
      <Button
        label={t('shop.addToCart')}
        variant="tinted"
        onPress={onAddToCart}
      />
    </Sheet>
  );
}
