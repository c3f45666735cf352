import { MAX_ITEM_QUANTITY } from '@taktline/core';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  IconButton,
  Row,
  Stepper,
  Text,
} from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useRegion } from '../../../hooks/useRegion';
import { useTicketLabels } from '../../../hooks/useTicketLabels';
import { useStyles } from '../../../theme';
import type { PricedLine } from '../utils/priceCart';
import { DayEndBanner } from './DayEndBanner';
import { createStyles } from './shopCard.styles';
import { ValidityText } from './ValidityText';

interface CartLineCardProps {
  pricedLine: PricedLine;
  nowMs: number;
  /** 0 removes the line. */
  onChangeQuantity(quantity: number): void;
  /** Null means "now". */
  onChangeStart(startMs: number | null): void;
}

export function CartLineCard({
  pricedLine,
  nowMs,
  onChangeQuantity,
  onChangeStart,
}: CartLineCardProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const { describeProduct } = useTicketLabels();
  const { timeZone } = useRegion();
  const styles = useStyles(createStyles);
  const { line, product } = pricedLine;
  const name = product ? describeProduct(product) : t('cart.unknownProduct');
  const isDayTicketFromNow =
    pricedLine.errorCode === null &&
    pricedLine.product.kind === 'day' &&
    pricedLine.validity.validFromMs <= nowMs;
  return (
    <Card style={styles.card}>
      <Row>
        <View accessible style={styles.texts}>
          <Text weight="bold">{name}</Text>
          {pricedLine.errorCode ? (
            <Text size="label" color="danger">
              {t(`cart.errors.${pricedLine.errorCode}`)}
            </Text>
          ) : (
            <ValidityText validity={pricedLine.validity} nowMs={nowMs} />
          )}
        </View>
        <View style={styles.cornerAction}>
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('cart.remove', { name })}
            onPress={() => onChangeQuantity(0)}
          />
        </View>
      </Row>
      {pricedLine.errorCode === 'valid_from_invalid' && (
        <Button
          label={t('cart.startNow')}
          variant="tinted"
          isCompact
          onPress={() => onChangeStart(null)}
        />
      )}
      {isDayTicketFromNow && (
        <DayEndBanner
          purchaseTime={{ nowMs, timeZone }}
          onChangeStart={onChangeStart}
        />
      )}
      {product && (
        <Row isSpread canWrap>
          <Stepper
            label={name}
            value={line.quantity}
            min={1}
            max={MAX_ITEM_QUANTITY}
            onChange={onChangeQuantity}
          />
          <Text size="headline" weight="bold" isTabular>
            {formatPrice(product.mobilePriceCents * line.quantity)}
          </Text>
        </Row>
      )}
    </Card>
  );
}
