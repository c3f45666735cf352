import type { TicketCombination } from '@taktline/core';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Banner,
  Card,
  Divider,
  Row,
  Text,
} from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTicketLabels } from '../../../hooks/useTicketLabels';
import { useStyles } from '../../../theme';
import { AmountRow } from './AmountRow';
import { createStyles } from './shopCard.styles';

export function TicketCombinationCard({
  combination,
}: {
  combination: TicketCombination;
}) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const { describeItem } = useTicketLabels();
  const styles = useStyles(createStyles);
  const { lines, totalCents, saving } = combination;
  return (
    <Card style={styles.card}>
      {lines.map(({ product, quantity, scope, isDeferred }) => (
        <View key={`${product.id} ${scope}`} accessible>
          <Row isSpread canWrap>
            <Text weight="semibold">
              {describeItem({ ...product, quantity })}
            </Text>
            <Text weight="semibold" isTabular>
              {formatPrice(product.mobilePriceCents * quantity)}
            </Text>
          </Row>
          <Row canWrap>
            <Text size="label" color="textSecondary">
              {t(`shop.cheapest.scopes.${scope}`)}
            </Text>
            {isDeferred && (
              <Badge tone="warning" label={t('shop.cheapest.buyLater')} />
            )}
          </Row>
        </View>
      ))}
      <Divider />
      <AmountRow
        label={t('cart.total')}
        amount={formatPrice(totalCents)}
        isTotal
      />
      {saving.cents > 0 && (
        <Banner
          tone="success"
          icon={PiggyBank}
          title={t(`shop.cheapest.saving.${saving.baseline}`, {
            price: formatPrice(saving.cents),
          })}
        />
      )}
      {lines.some(line => line.isDeferred) && (
        <Text size="caption" color="textSecondary">
          {t('shop.cheapest.deferredHint')}
        </Text>
      )}
    </Card>
  );
}
