import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n/createFormatter';
import { getLegDeparture } from '../../../utils/journeyTimes';
import { describePlatform } from '../../../utils/transitLabels';
import type { JourneyStep } from './journeySteps';

export function describeStep(
  t: TFunction,
  { formatTime }: Formatter,
  { type, time, placeName }: JourneyStep,
) {
  return t(`tracking.steps.${type}`, {
    time: formatTime(time.timeMs),
    place: placeName,
  });
}

/** The direction, departure time and platform of the step's `nextLeg`. */
export function describeBoarding(
  t: TFunction,
  { formatTime }: Formatter,
  { type, nextLeg }: JourneyStep,
) {
  const stopTime = nextLeg?.stopTimes[0];
  if (!nextLeg || !stopTime) {
    return [];
  }
  return [
    nextLeg.direction &&
      t('journey.direction', { direction: nextLeg.direction }),
    // The title of a boarding step already has the time.
    type !== 'board' &&
      t('tracking.departureTime', {
        time: formatTime(getLegDeparture(nextLeg).timeMs),
      }),
    describePlatform(t, nextLeg.mode, stopTime),
  ];
}
