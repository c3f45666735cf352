import type { Order } from '@taktline/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { EmptyState, useAnnouncement } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStyles, useTheme, type Theme } from '../../../theme';
import type { PurchasePhase } from '../utils/getPurchasePhase';

interface PurchaseStatusProps {
  phase: PurchasePhase;
  order: Order | undefined;
  ticketCount: number;
  isCartKept: boolean;
}

export function PurchaseStatus({
  phase,
  order,
  ticketCount,
  isCartKept,
}: PurchaseStatusProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { formatPrice } = useFormatter();
  useAnnouncement(t(`checkout.${phase}`, { count: ticketCount }));
  const appendCartNote = (message: string) =>
    isCartKept ? `${message} ${t('checkout.cartKept')}` : message;
  switch (phase) {
    case 'confirming':
      return (
        <>
          <EmptyState
            icon={Hourglass}
            title={t('checkout.confirming')}
            message={t('checkout.confirmingHint')}
          />
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.primary}
            style={styles.spinner}
          />
        </>
      );
    case 'unapproved':
    case 'unconfirmed':
      return (
        <EmptyState
          icon={Hourglass}
          tone="warning"
          title={t(`checkout.${phase}`)}
          message={appendCartNote(t(`checkout.${phase}Hint`))}
        />
      );
    case 'paid':
      return (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('checkout.paid', { count: ticketCount })}
          message={
            order &&
            t(
              order.totalCents > 0
                ? 'checkout.paidHint'
                : 'checkout.voucherPaidHint',
              {
                price: formatPrice(order.totalCents, order.currency),
              },
            )
          }
        />
      );
    default:
      return (
        <EmptyState
          icon={CircleX}
          tone={phase === 'failed' ? 'danger' : 'neutral'}
          title={t(`checkout.${phase}`)}
          message={appendCartNote(
            order?.failureReason
              ? t(`checkout.reasons.${order.failureReason}`)
              : '',
          )}
        />
      );
  }
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    spinner: { marginTop: -spacing.xl, marginBottom: spacing.lg },
  });
