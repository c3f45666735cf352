import type { Stop } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { ChipScroller } from '../../../components/common/ChipScroller';
import { Chip } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';

interface NearestStopChipsProps {
  stops: Stop[];
  stopId: string | undefined;
  onSelect(stopId: string): void;
}

export function NearestStopChips({
  stops,
  stopId,
  onSelect,
}: NearestStopChipsProps) {
  const { t } = useTranslation();
  const { formatDistance, formatSpokenDistance } = useFormatter();
  return (
    <ChipScroller label={t('departures.nearestStops')}>
      {stops.map(({ id, name, distanceMeters = 0 }) => (
        <Chip
          key={id}
          role="radio"
          label={`${name} · ${formatDistance(distanceMeters)}`}
          accessibilityLabel={`${name}, ${formatSpokenDistance(distanceMeters)}`}
          isSelected={id === stopId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipScroller>
  );
}
