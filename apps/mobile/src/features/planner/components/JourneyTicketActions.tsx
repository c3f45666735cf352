import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import QrCode from 'lucide-react-native/icons/qr-code';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, ListRow } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { describeCoverage, type JourneyFare } from '../utils/journeyFare';
import { joinLabels } from '../../../utils/transitLabels';

export function JourneyTicketButton({
  fare: { coverage, hasKnownZones, priceCents, trip },
}: {
  fare: JourneyFare;
}) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const navigation = useAppNavigation();
  return coverage?.uncoveredMinutes === 0 ? (
    <Button
      label={t('fares.showTicket')}
      icon={QrCode}
      onPress={() =>
        navigation.navigate('Ticket', { ticketId: coverage.ticket.id })
      }
    />
  ) : (
    <Button
      label={joinLabels(
        [t('fares.buyTicket'), priceCents !== null && formatPrice(priceCents)],
        ' · ',
      )}
      onPress={() =>
        navigation.navigate('JourneyShop', { trip, hasKnownZones })
      }
    />
  );
}

export function CoverageBanner({ fare }: { fare: JourneyFare }) {
  const { t } = useTranslation();
  const title = describeCoverage(t, fare, useFormatter().formatDuration);
  const isCovered = fare.coverage?.uncoveredMinutes === 0;
  return title ? (
    <Banner
      title={title}
      tone={isCovered ? 'primary' : 'warning'}
      icon={isCovered ? Check : Clock}
    />
  ) : null;
}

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
