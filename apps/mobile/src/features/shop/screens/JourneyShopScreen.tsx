import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useTicketLabels } from '../../../hooks/useTicketLabels';
import type { ScreenProps } from '../../../navigation/types';
import { CartButton } from '../components/CartButton';
import { useShop } from '../hooks/useShop';
import { useTripPeriodLabel } from '../hooks/useTripPeriodLabel';
import { ShopView } from './ShopScreen.view';

/** The Shop preset to a journey, pushed so that Back returns to that journey. */
export function JourneyShopScreen({
  navigation,
  route,
}: ScreenProps<'JourneyShop'>) {
  const { t } = useTranslation();
  const { describeZones } = useTicketLabels();
  const { trip, hasKnownZones } = route.params;
  const shop = useShop(trip);
  const tripPeriod = useTripPeriodLabel(trip, shop.purchaseTime.nowMs);
  return (
    <ShopView {...shop} actions={<CartButton />} onBack={navigation.goBack}>
      <Banner
        tone="primary"
        icon={Route}
        title={`${t('shop.forJourney')}: ${describeZones(trip.zones)}`}
        message={hasKnownZones ? tripPeriod : t('shop.unknownZones')}
      />
    </ShopView>
  );
}
