import { MAX_VOUCHER_INPUT_LENGTH } from '@taktline/core';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Button,
  Card,
  Icon,
  IconButton,
  Row,
  Text,
  TextField,
} from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { useStyles } from '../../../theme';
import type { PricedCart } from '../utils/priceCart';
import { createStyles } from './shopCard.styles';

export interface VoucherForm {
  input: string;
  errorCode: string | null;
  isChecking: boolean;
  onChangeInput(input: string): void;
  onApply(): void;
  onRemove(): void;
}

export function VoucherCard({
  cart,
  form,
}: {
  cart: PricedCart;
  form: VoucherForm;
}) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      {cart.voucherCode ? (
        <Row>
          <Icon icon={TicketPercent} color="success" />
          <Text weight="semibold" style={styles.texts}>
            {t('cart.voucher', { code: cart.voucherCode })}
          </Text>
          <View style={styles.cornerAction}>
            <IconButton
              icon={X}
              color="textSecondary"
              label={t('cart.removeVoucher')}
              onPress={form.onRemove}
            />
          </View>
        </Row>
      ) : (
        <TextField
          label={t('cart.voucherCode')}
          value={form.input}
          error={form.errorCode && getErrorMessage(t, form.errorCode)}
          maxLength={MAX_VOUCHER_INPUT_LENGTH}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={form.onChangeInput}
          onSubmitEditing={form.onApply}
          trailing={
            <Button
              label={t('cart.applyVoucher')}
              variant="plain"
              isCompact
              isLoading={form.isChecking}
              onPress={form.onApply}
            />
          }
        />
      )}
      {cart.forfeitedVoucherCents > 0 && (
        <Banner
          title={t('cart.forfeited', {
            price: formatPrice(cart.forfeitedVoucherCents),
          })}
          message={t('cart.forfeitedHint')}
        />
      )}
    </Card>
  );
}
