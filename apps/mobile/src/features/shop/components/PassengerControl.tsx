import { PASSENGERS, type Passenger } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/ui';

interface PassengerControlProps {
  value: Passenger;
  passengers?: readonly Passenger[];
  onChange(passenger: Passenger): void;
}

export function PassengerControl({
  passengers = PASSENGERS,
  ...controlProps
}: PassengerControlProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...controlProps}
      label={t('fares.passengerLabel')}
      options={passengers.map(value => ({
        value,
        label: t(`fares.passengers.${value}`),
      }))}
    />
  );
}
