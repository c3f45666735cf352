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
  TicketRecommendation,
  TravelParty,
} from '../utils/ticketRecommendation';

interface CheapestTicketsViewProps {
  trip: FareTrip;
  party: TravelParty;
  /** Undefined until the products are loaded. */
  recommendation: TicketRecommendation | undefined;
  errorCode: string | null;
  isOnline: boolean;
  purchaseTime: PurchaseTime;
  onAccept(plan: PurchasePlan): void;
  onBack(): void;
  onChangeParty(party: TravelParty): void;
  onRetry(): void;
}

function RecommendationContent({
  recommendation,
  errorCode,
  onRetry,
}: CheapestTicketsViewProps) {
  const { t } = useTranslation();
  if (!recommendation) {
    return <PendingState errorCode={errorCode} onRetry={onRetry} />;
  }
  return recommendation.errorCode ? (
    <Banner title={t(`shop.cheapest.errors.${recommendation.errorCode}`)} />
  ) : (
    <TicketCombinationCard combination={recommendation.combination} />
  );
}

export function CheapestTicketsView(props: CheapestTicketsViewProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatter();
  const { describeZones } = useTicketLabels();
  const {
    trip,
    party,
    recommendation,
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
  const footer = recommendation?.errorCode === null && (
    <>
      <ErrorBanner errorCode={isOnline ? null : NO_CONNECTION} />
      <Button
        label={
          recommendation.cartLines.length > 0
            ? `${t('shop.addToCart')} · ${formatPrice(recommendation.cartTotalCents)}`
            : t('shop.cheapest.saveForLater')
        }
        isDisabled={!isOnline}
        onPress={() => onAccept(recommendation)}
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
      <RecommendationContent {...props} />
    </Screen>
  );
}
