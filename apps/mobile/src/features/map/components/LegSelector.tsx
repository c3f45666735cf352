import type { Journey } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipScroller } from '../../../components/common/ChipScroller';
import { Chip, MODE_ICONS, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import {
  getJourneyTimes,
  getLegArrival,
  getLegDeparture,
} from '../../../utils/journeyTimes';
import { describeLine } from '../../../utils/transitLabels';
import { isTransitLeg } from '../../../utils/transitLeg';

interface LegSelectorProps {
  journey: Journey;
  /** Null selects the whole journey. */
  legIndex: number | null;
  onSelect(legIndex: number | null): void;
}

export function LegSelector({ journey, legIndex, onSelect }: LegSelectorProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const selectedLeg = legIndex === null ? undefined : journey.legs[legIndex];
  const { departure, arrival } = selectedLeg
    ? {
        departure: getLegDeparture(selectedLeg),
        arrival: getLegArrival(selectedLeg),
      }
    : getJourneyTimes(journey);
  return (
    <>
      <View accessible aria-live="polite">
        <Text weight="bold" isTabular>
          {[departure, arrival]
            .map(({ timeMs }) => formatter.formatTime(timeMs))
            .join(' – ')}
        </Text>
        <Text size="label" color="textSecondary">
          {`${selectedLeg?.from.name || journey.from.name} → ${selectedLeg?.to.name || journey.to.name}`}
        </Text>
      </View>
      <ChipScroller label={t('map.routeSections')}>
        <Chip
          role="radio"
          label={t('map.wholeRoute')}
          isSelected={legIndex === null}
          onPress={() => onSelect(null)}
        />
        {journey.legs.map((leg, index) => (
          <Chip
            key={index}
            role="radio"
            icon={MODE_ICONS[leg.mode]}
            label={leg.line ?? formatter.formatDistance(leg.walkMeters ?? 0)}
            accessibilityLabel={t('map.spokenSection', {
              section: isTransitLeg(leg)
                ? describeLine(t, leg)
                : t('journey.walk', {
                    distance: formatter.formatSpokenDistance(
                      leg.walkMeters ?? 0,
                    ),
                  }),
              to: leg.to.name || journey.to.name,
            })}
            isSelected={index === legIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </ChipScroller>
    </>
  );
}
