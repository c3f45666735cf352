import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { JourneyFare } from '../utils/journeyFare';

export function CheapestTicketsLink({
  fare: { canBuy, hasKnownZones, trip },
}: {
  fare: JourneyFare;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return canBuy && hasKnownZones ? (
    <Card isList>
      <ListRow
        title={t('fares.cheapestTitle')}
        subtitle={t('fares.cheapestHint')}
        icon={Users}
        hasChevron
        onPress={() => navigation.navigate('CheapestTickets', { trip })}
      />
    </Card>
  ) : null;
}
