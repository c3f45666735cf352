import type { FareTrip, PurchaseTime } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorBanner } from '../../../components/common/ErrorBanner';
import { PendingState } from '../../../components/common/PendingState';
import { Banner, Button, Screen, Text } from '../../../components/ui';
import { NO_CONNECTION } from '../../../constants/errorCodes';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTicketLabels } from '../../../hooks/useTicketLabels';
import { TicketCombinationCard } from '../components/TicketCombinationCard';
import { TravelPartyCard } from '../components/TravelPartyCard';
import { useTripPeriodLabel } from '../hooks/useTripPeriodLabel';
import type {
  PurchasePlan,
  TicketAdvice,
  TravelParty,
} from '../utils/ticketAdvice';

interface CheapestTicketsViewProps {
  trip: FareTrip;
  party: TravelParty;
  /** Undefined until the products are loaded. */
  advice: TicketAdvice | undefined;
  errorCode: string | null;
  isOnline: boolean;
  purchaseTime: PurchaseTime;
  onAccept(plan: PurchasePlan): void;
  onBack(): void;
  onChangeParty(party: TravelParty): void;
  onRetry(): void;
}

function AdviceContent({
  advice,
  errorCode,
  onRetry,
}: CheapestTicketsViewProps) {
  const { t } = useTranslation();
  if (!advice) {
    return <PendingState errorCode={errorCode} onRetry={onRetry} />;
  }
  return advice.problem ? (
    <Banner title={t(`shop.cheapest.problems.${advice.problem}`)} />
  ) : (
    <TicketCombinationCard combination={advice.combination} />
  );
}

export function CheapestTicketsView(props: CheapestTicketsViewProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const { describeZones } = useTicketLabels();
  const {
    trip,
    party,
    advice,
    isOnline,
    purchaseTime,
    onAccept,
    onBack,
    onChangeParty,
  } = props;
  const tripPeriod = useTripPeriodLabel(trip, purchaseTime.nowMs);
  const header = (
    <View accessible>
      <Text weight="bold">{`${t('shop.forJourney')}: ${describeZones(trip.zones)}`}</Text>
      <Text size="label" color="textSecondary">
        {tripPeriod}
      </Text>
    </View>
  );
  const footer = advice?.problem === null && (
    <>
      <ErrorBanner errorCode={isOnline ? null : NO_CONNECTION} />
      <Button
        label={
          advice.cartLines.length > 0
            ? `${t('shop.addToCart')} · ${formatPrice(advice.cartTotalCents)}`
            : t('shop.cheapest.saveForLater')
        }
        isDisabled={!isOnline}
        onPress={() => onAccept(advice)}
      />
    </>
  );
  return (
    <Screen
      title={t('fares.cheapestTitle')}
      onBack={onBack}
      header={header}
      footer={footer}
    >
      <TravelPartyCard
        party={party}
        trip={trip}
        purchaseTime={purchaseTime}
        onChange={onChangeParty}
      />
      <AdviceContent {...props} />
    </Screen>
  );
}
