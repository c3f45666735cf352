import type { Order } from '@taktline/core';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Button, Card, Row, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTicketLabels } from '../../../hooks/useTicketLabels';
import { useStyles, type Tone } from '../../../theme';
import { joinLabels } from '../../../utils/transitLabels';
import { createStyles } from './accountCard.styles';

const STATUS_TONES: Record<Order['status'], Tone> = {
  pending: 'warning',
  paid: 'success',
  failed: 'danger',
  cancelled: 'neutral',
};

export function OrderCard({
  order,
  onRepeatOrder,
}: {
  order: Order;
  onRepeatOrder(): void;
}) {
  const { t } = useTranslation();
  const { formatDateAndTime, formatPrice } = useFormatter();
  const styles = useStyles(createStyles);
  const itemLabels = order.items.map(useTicketLabels().describeItem);
  const notes = joinLabels(
    [
      order.receiptNumber &&
        t('account.receipt', { number: order.receiptNumber }),
      order.voucherCode && t('cart.voucher', { code: order.voucherCode }),
      order.failureReason && t(`checkout.reasons.${order.failureReason}`),
    ],
    ' · ',
  );
  return (
    <Card style={styles.group}>
      <View accessible style={styles.group}>
        <Row isSpread canWrap>
          <Text size="label" color="textSecondary">
            {formatDateAndTime(order.createdAt, { hasYear: true })}
          </Text>
          <Badge
            tone={STATUS_TONES[order.status]}
            label={t(`account.orderStatuses.${order.status}`)}
          />
        </Row>
        <Text weight="semibold">{itemLabels.join('\n')}</Text>
        {notes ? (
          <Text size="caption" color="textSecondary">
            {notes}
          </Text>
        ) : null}
        {order.refunds.map(({ id, status, amountCents, currency }) => (
          <Text key={id} size="label" weight="medium" color="primary">
            {t(`account.refundStatuses.${status}`, {
              price: formatPrice(amountCents, currency),
            })}
          </Text>
        ))}
      </View>
      <Row isSpread canWrap>
        <Text size="headline" weight="bold" isTabular>
          {formatPrice(order.totalCents, order.currency)}
        </Text>
        {order.status === 'paid' && (
          <Button
            label={t('fares.repeatOrder')}
            accessibilityLabel={joinLabels([
              t('fares.repeatOrder'),
              ...itemLabels,
            ])}
            icon={RotateCw}
            variant="tinted"
            isCompact
            onPress={onRepeatOrder}
          />
        )}
      </Row>
    </Card>
  );
}
