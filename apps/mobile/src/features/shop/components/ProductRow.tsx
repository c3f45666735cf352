import {
  calculateListedDiscountPercent,
  DEFAULT_SINGLE_DURATION_MINUTES,
  type Product,
  type PurchaseTime,
} from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Row, Text, Touchable } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTicketLabels } from '../../../hooks/useTicketLabels';
import { useStyles, type Theme } from '../../../theme';
import { joinLabels } from '../../../utils/transitLabels';
import { getRemainingNightMinutes } from '../utils/validityWarnings';

interface ProductRowProps {
  product: Product;
  purchaseTime: PurchaseTime;
  onPress(): void;
}

export function ProductRow({
  product,
  purchaseTime,
  onPress,
}: ProductRowProps) {
  const { t } = useTranslation();
  const { formatDuration, formatPrice } = useFormatter();
  const styles = useStyles(createStyles);
  const name = useTicketLabels().getProductName(product);
  const nightMinutes =
    product.kind === 'day' ? getRemainingNightMinutes(purchaseTime) : null;
  const terms =
    nightMinutes === null
      ? t(`shop.terms.${product.kind}`, {
          minutes: product.durationMinutes ?? DEFAULT_SINGLE_DURATION_MINUTES,
        })
      : t('shop.dayEndsSoon', { duration: formatDuration(nightMinutes) });
  const percent = calculateListedDiscountPercent(product);
  const mobilePrice = formatPrice(product.mobilePriceCents);
  const regularPrice = formatPrice(product.regularPriceCents);
  const isDiscounted = product.mobilePriceCents < product.regularPriceCents;
  const label = joinLabels([
    name,
    terms,
    mobilePrice,
    isDiscounted && t('shop.regularPrice', { price: regularPrice }),
    percent > 0 && t('shop.spokenDiscount', { percent }),
  ]);
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <View style={styles.texts}>
        <Text weight="semibold">{name}</Text>
        <Text
          size="caption"
          color={nightMinutes === null ? 'textSecondary' : 'warning'}
        >
          {terms}
        </Text>
      </View>
      <Row gap="md" style={styles.prices}>
        {percent > 0 && <Badge tone="success" label={`−${percent}%`} />}
        <View>
          <Text size="headline" weight="bold" align="right" isTabular>
            {mobilePrice}
          </Text>
          {isDiscounted && (
            <Text
              size="caption"
              color="textSecondary"
              align="right"
              isTabular
              isStruck
            >
              {regularPrice}
            </Text>
          )}
        </View>
      </Row>
    </Touchable>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      paddingVertical: spacing.md,
    },
    texts: { flexGrow: 1, flexBasis: '45%', gap: 2 },
    prices: { marginLeft: 'auto' },
  });
