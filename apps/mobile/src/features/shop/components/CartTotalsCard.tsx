import type { CartTotals } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStyles } from '../../../theme';
import { AmountRow } from './AmountRow';
import { createStyles } from './shopCard.styles';

export function CartTotalsCard({ totals }: { totals: CartTotals }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const { subtotalCents, discountCents, totalCents } = totals;
  return (
    <Card style={useStyles(createStyles).card}>
      <AmountRow
        label={t('cart.subtotal')}
        amount={formatPrice(subtotalCents)}
      />
      <AmountRow
        label={t('cart.discount')}
        amount={`${discountCents > 0 ? '−' : ''}${formatPrice(discountCents)}`}
      />
      <Divider />
      <AmountRow
        label={t('cart.total')}
        amount={formatPrice(totalCents)}
        isTotal
      />
      {totalCents > 0 && (
        <Text size="caption" color="textSecondary">
          {t('cart.payHint')}
        </Text>
      )}
    </Card>
  );
}
