import type { Order } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTicketLabels } from '../../../hooks/useTicketLabels';
import { useStyles } from '../../../theme';
import { AmountRow } from './AmountRow';
import { createStyles } from './shopCard.styles';

export function OrderSummaryCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const { describeItem } = useTicketLabels();
  return (
    <Card style={useStyles(createStyles).card}>
      <Text>{order.items.map(describeItem).join('\n')}</Text>
      <Divider />
      <AmountRow
        label={t('cart.total')}
        amount={formatPrice(order.totalCents, order.currency)}
        isTotal
      />
    </Card>
  );
}
