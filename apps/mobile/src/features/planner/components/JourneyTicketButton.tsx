import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { JourneyFare } from '../utils/journeyFare';
import { joinLabels } from '../../../utils/transitLabels';

export function JourneyTicketButton({
  fare: { coverage, hasKnownZones, isCovered, priceCents, trip },
}: {
  fare: JourneyFare;
}) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const navigation = useAppNavigation();
  return coverage && isCovered ? (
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
