import { NETWORK_ZONES, type Product } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { SegmentedControl, Text } from '../../../components/ui';
import { useTicketLabels } from '../../../hooks/useTicketLabels';
import { PassengerControl } from './PassengerControl';

/** Below this window width, "Network" does not fit beside five touch targets. */
const MIN_FULL_LABEL_WIDTH = 340;
const ZONE_COUNTS = Array.from(
  { length: NETWORK_ZONES },
  (_value, index) => index + 1,
);

export type ProductFilter = Pick<Product, 'zones' | 'passenger'>;

interface ProductFilterControlsProps {
  filter: ProductFilter;
  onChange(filter: ProductFilter): void;
}

export function ProductFilterControls({
  filter,
  onChange,
}: ProductFilterControlsProps) {
  const { t } = useTranslation();
  const { describeZones } = useTicketLabels();
  const isNarrow = useWindowDimensions().width < MIN_FULL_LABEL_WIDTH;
  const networkLabel = t(isNarrow ? 'shop.allZones' : 'shop.network');
  return (
    <>
      <Text size="caption" color="textSecondary" aria-hidden>
        {t('fares.zonesLabel')}
      </Text>
      <SegmentedControl
        label={t('fares.zonesLabel')}
        options={ZONE_COUNTS.map(zones => ({
          value: zones,
          label: zones === NETWORK_ZONES ? networkLabel : String(zones),
          accessibilityLabel: describeZones(zones),
        }))}
        value={filter.zones}
        onChange={zones => onChange({ ...filter, zones })}
      />
      <PassengerControl
        value={filter.passenger}
        onChange={passenger => onChange({ ...filter, passenger })}
      />
    </>
  );
}
