import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, IconButton, Row, Text } from '../../../components/ui';
import { useTicketLabels } from '../../../hooks/useTicketLabels';
import { useStyles, type Theme } from '../../../theme';
import type { DeferredOffer } from '../utils/deferredOffers';

interface DeferredOfferCardProps {
  offer: DeferredOffer;
  nowMs: number;
  onAccept(): void;
  onDismiss(): void;
}

export function DeferredOfferCard({
  offer,
  nowMs,
  onAccept,
  onDismiss,
}: DeferredOfferCardProps) {
  const { t } = useTranslation();
  const { describeItem, formatDayAndTime } = useTicketLabels();
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <Row isSpread style={styles.header}>
        <Text role="heading" weight="bold">
          {t('shop.deferred.title', {
            time: formatDayAndTime(offer.purchase.startMs, nowMs),
          })}
        </Text>
        <IconButton
          icon={X}
          color="textSecondary"
          label={t('shop.deferred.dismiss')}
          onPress={onDismiss}
        />
      </Row>
      <Text size="label">{offer.items.map(describeItem).join('\n')}</Text>
      <Text size="label" color="textSecondary">
        {t('shop.deferred.hint')}
      </Text>
      <Button
        label={t('shop.addToCart')}
        variant="tinted"
        isCompact
        onPress={onAccept}
        style={styles.button}
      />
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { paddingTop: spacing.xs },
    header: { marginRight: -spacing.md },
    button: { marginTop: spacing.md },
  });
