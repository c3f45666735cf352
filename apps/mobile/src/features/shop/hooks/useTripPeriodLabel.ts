import { MINUTE_MS, type TravelPeriod } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTicketLabels } from '../../../hooks/useTicketLabels';

/** `You ride today, 08:10 – 08:29.`; undefined without `trip`. */
export function useTripPeriodLabel(
  trip: TravelPeriod | undefined,
  nowMs: number,
) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { formatDayAndTime } = useTicketLabels();
  if (!trip) {
    return undefined;
  }
  const roundedEndMs = Math.ceil(trip.endMs / MINUTE_MS) * MINUTE_MS;
  return t('shop.journeyPeriod', {
    period: `${formatDayAndTime(trip.startMs, nowMs)} – ${formatTime(roundedEndMs)}`,
  });
}
