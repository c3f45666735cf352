import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/ui';
import { useAppServices } from '../../../hooks/useAppServices';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { countUnits } from '../../../store/cartLines';

export function CartButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useStore(useAppServices().stores.cart, cart =>
    countUnits(cart.lines),
  );
  return (
    <IconButton
      icon={ShoppingCart}
      label={count > 0 ? t('cart.withCount', { count }) : t('cart.title')}
      count={count}
      onPress={() => navigation.navigate('Cart')}
    />
  );
}
