import type { Order } from '@taktline/core';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTicketLabels } from '../../../hooks/useTicketLabels';
import { describeAutomaticRefund } from '../utils/describeAutomaticRefund';

/** Renders a pending payment or an automatic refund, and nothing for other orders. */
export function TrackedOrderNotice({
  order,
  onPress,
}: {
  order: Order;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { describeItem } = useTicketLabels();
  if (order.status === 'pending') {
    return (
      <Banner
        icon={Hourglass}
        title={t('checkout.unconfirmed')}
        message={order.items.map(describeItem).join(', ')}
        onPress={onPress}
      />
    );
  }
  const refundNotice = describeAutomaticRefund(t, formatter, order);
  return (
    refundNotice && (
      <Banner {...refundNotice} tone="primary" icon={Undo} onPress={onPress} />
    )
  );
}
