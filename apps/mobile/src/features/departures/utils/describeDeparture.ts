import type { Departure } from '@taktline/core';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n/createFormatter';
import { describeCountdown, type Countdown } from '../../../utils/countdown';
import {
  describeLine,
  describePlatform,
  describeRealtimeStatus,
  joinLabels,
} from '../../../utils/transitLabels';

/** For screen readers: `Bus 12 to Airport, in 3 minutes, 4 minutes late, planned 07:59, Stand A`. */
export function describeDeparture(
  t: TFunction,
  formatter: Formatter,
  departure: Departure,
  countdown: Countdown,
) {
  const statusLabels = departure.cancelled
    ? [t('transit.cancelled')]
    : [
        describeCountdown(t, formatter, countdown, true),
        describeRealtimeStatus(t, formatter, countdown.time),
      ];
  return joinLabels([
    t('departures.lineTo', {
      line: describeLine(t, departure),
      destination: departure.destination,
    }),
    ...statusLabels,
    t('departures.spokenPlanned', {
      time: formatter.formatTime(departure.planned),
    }),
    describePlatform(t, departure.mode, departure),
    departure.alertIds.length > 0 && t('transit.disruption'),
  ]);
}
