import { getTicketState, type Ticket } from '@taktline/core';
import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConfirmedAction } from '../../../components/common/ConfirmedAction';
import { Button, Icon, Row, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';

interface TicketActionsProps {
  ticket: Ticket;
  nowMs: number;
  onRefund(): Promise<void>;
  onRepeatOrder(): void;
}

export function TicketActions({
  ticket,
  nowMs,
  onRefund,
  onRepeatOrder,
}: TicketActionsProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const state = getTicketState(ticket, nowMs);
  return (
    <>
      {state !== 'expired' && (
        <Row gap="xs" style={styles.note}>
          <Icon icon={Check} size={14} color="textSecondary" />
          <Text size="caption" color="textSecondary">
            {t('tickets.stored')}
          </Text>
        </Row>
      )}
      <Button
        label={t('fares.repeatOrder')}
        icon={RotateCw}
        variant="tinted"
        isCompact
        onPress={onRepeatOrder}
      />
      <ConfirmedAction
        title={t('tickets.refundQuestion')}
        message={t(
          ticket.priceCents > 0
            ? 'tickets.refundHint'
            : 'tickets.voucherRefundHint',
          {
            price: formatPrice(ticket.priceCents, ticket.currency),
          },
        )}
        confirmLabel={t('tickets.refund')}
        cancelLabel={t('tickets.keepTicket')}
        isDestructive
        onConfirm={onRefund}
      >
        {onPress =>
          state === 'upcoming' && (
            <Button
              label={t('tickets.refund')}
              variant="danger"
              isCompact
              onPress={onPress}
            />
          )
        }
      </ConfirmedAction>
    </>
  );
}

const styles = StyleSheet.create({ note: { alignSelf: 'center' } });
