import {
  HOUR_MS,
  PASSENGERS,
  type FareTrip,
  type PurchaseTime,
} from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { TimeZoneNote } from '../../../components/common/TimeZoneNote';
import { Card, SegmentedControl, Text } from '../../../components/ui';
import { useStyles } from '../../../theme';
import type { TravelParty } from '../utils/ticketRecommendation';
import { DateTimeFields } from './DateTimeFields';
import { LabeledStepper } from './LabeledStepper';
import { createStyles } from './shopCard.styles';

const DEFAULT_STAY_HOURS = 2;

interface TravelPartyCardProps {
  party: TravelParty;
  trip: FareTrip;
  purchaseTime: PurchaseTime;
  onChange(party: TravelParty): void;
}

export function TravelPartyCard({
  party,
  trip,
  purchaseTime,
  onChange,
}: TravelPartyCardProps) {
  const { t } = useTranslation();
  const { passengerCounts, returnStartMs } = party;
  const defaultReturnMs =
    (Math.ceil(trip.endMs / HOUR_MS) + DEFAULT_STAY_HOURS) * HOUR_MS;
  const changeReturn = (startMs: number | null) =>
    onChange({ ...party, returnStartMs: startMs });
  return (
    <Card style={useStyles(createStyles).card}>
      {PASSENGERS.map(passenger => (
        <LabeledStepper
          key={passenger}
          label={t(`shop.cheapest.passengers.${passenger}`)}
          value={passengerCounts[passenger]}
          min={0}
          onChange={count =>
            onChange({
              ...party,
              passengerCounts: { ...passengerCounts, [passenger]: count },
            })
          }
        />
      ))}
      <SegmentedControl
        label={t('shop.cheapest.tripType')}
        options={[
          { value: false, label: t('shop.cheapest.oneWay') },
          { value: true, label: t('shop.cheapest.roundTrip') },
        ]}
        value={returnStartMs !== null}
        onChange={isRoundTrip =>
          changeReturn(isRoundTrip ? (returnStartMs ?? defaultReturnMs) : null)
        }
      />
      {returnStartMs !== null && (
        <>
          <Text size="label" weight="medium" color="textSecondary">
            {t('shop.cheapest.returnAt')}
          </Text>
          <DateTimeFields
            dateLabel={t('shop.cheapest.returnDate')}
            timeLabel={t('shop.cheapest.returnTime')}
            valueMs={returnStartMs}
            purchaseTime={purchaseTime}
            onChange={changeReturn}
          />
          <TimeZoneNote timeMs={returnStartMs} />
        </>
      )}
    </Card>
  );
}
