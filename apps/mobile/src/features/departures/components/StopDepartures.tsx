import type { Departure, Stop } from '@taktline/core';
import { useQuery } from '@tanstack/react-query';
import Signpost from 'lucide-react-native/icons/signpost';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { getStopQuery } from '../../../api/stopQueries';
import { FavoriteStar } from '../../../components/common/favorites/FavoriteStar';
import { PendingState } from '../../../components/common/PendingState';
import { IconButton } from '../../../components/ui';
import { useAlertBanner } from '../../../hooks/useAlertBanner';
import { useAppServices } from '../../../hooks/useAppServices';
import { useDataStatus } from '../../../hooks/useDataStatus';
import { useServerTime } from '../../../hooks/useServerTime';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDepartures } from '../hooks/useDepartures';
import { useStationStar } from '../hooks/useStationStar';
import { StopDeparturesView } from './StopDepartures.view';

function StationDepartures({ stop }: { stop: Stop }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [lineId, setLineId] = useState<string | null>(null);
  const { query, lines } = useDepartures(stop.id, lineId);
  const star = useStationStar(stop, lines);
  const alertIds = query.data?.departures.flatMap(
    departure => departure.alertIds,
  );
  const openTrip = useCallback(
    ({ tripId, serviceDate, stopId, planned }: Departure) =>
      navigation.push('Trip', {
        tripId,
        serviceDate,
        fromStopId: stopId,
        plannedDeparture: planned,
      }),
    [navigation],
  );

  return (
    <StopDeparturesView
      stopName={stop.name}
      response={query.data}
      status={useDataStatus(query)}
      nowMs={useServerTime()}
      lines={lines ?? []}
      lineId={lineId}
      alertBanner={useAlertBanner(alertIds)}
      actions={
        <>
          <IconButton
            icon={Signpost}
            label={t('map.stationPlanOf', { name: stop.name })}
            onPress={() => navigation.push('StationPlan', { stopId: stop.id })}
          />
          <FavoriteStar {...star} />
        </>
      }
      onSelectLine={setLineId}
      onOpenTrip={openTrip}
      onRetry={query.refetch}
    />
  );
}

interface StopDeparturesProps {
  /** The id of a station or of one of its platforms. */
  stopId: string;
  /** Rendered until the request that resolves `stopId` completes. */
  knownStop?: Stop;
}

export function StopDepartures({ stopId, knownStop }: StopDeparturesProps) {
  const query = useQuery(getStopQuery(useAppServices(), stopId));
  const stop = query.data ?? knownStop;
  return stop ? (
    <StationDepartures key={stop.id} stop={stop} />
  ) : (
    <PendingState
      errorCode={getQueryErrorCode(query)}
      onRetry={query.refetch}
    />
  );
}
