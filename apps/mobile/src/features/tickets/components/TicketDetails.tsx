import { NETWORK_ZONES, type Ticket } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useTicketLabels } from '../../../hooks/useTicketLabels';
import { useStyles, type Theme } from '../../../theme';

export function TicketDetails({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const { formatDateAndTime, formatPrice } = useFormatter();
  const { getProductName } = useTicketLabels();
  const isLargeText = useIsLargeText();
  const styles = useStyles(createStyles);
  const name = getProductName(ticket);
  const fields = [
    [
      t('tickets.ticket'),
      ticket.kind === 'single' ? t('tickets.oneDirection', { name }) : name,
    ],
    [t('fares.passengerLabel'), t(`tickets.passengers.${ticket.passenger}`)],
    [t('fares.validFrom'), formatDateAndTime(ticket.validFrom)],
    [t('fares.validUntil'), formatDateAndTime(ticket.validTo)],
    [
      t('fares.zonesLabel'),
      ticket.zones === NETWORK_ZONES ? t('fares.network') : ticket.zones,
    ],
    [t('tickets.price'), formatPrice(ticket.priceCents, ticket.currency)],
  ];
  return (
    <View style={styles.grid}>
      {fields.map(([label, value]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={isLargeText ? styles.fullCell : styles.halfCell}
        >
          <Text size="caption" color="textSecondary">
            {label}
          </Text>
          <Text weight="bold">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      rowGap: spacing.md,
      padding: spacing.lg,
    },
    halfCell: { width: '48%' },
    fullCell: { width: '100%' },
  });
