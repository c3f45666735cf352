import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { getTripQuery } from '../../../api/getTripQuery';
import { MapButton } from '../../../components/common/MapButton';
import { useAlertBanner } from '../../../hooks/useAlertBanner';
import { useAppServices } from '../../../hooks/useAppServices';
import { useDataStatus } from '../../../hooks/useDataStatus';
import { useRefreshWhileFocused } from '../../../hooks/useRefreshWhileFocused';
import { useServerTime } from '../../../hooks/useServerTime';
import type { ScreenProps } from '../../../navigation/types';
import { TripView } from './TripScreen.view';

export function TripScreen({ navigation, route }: ScreenProps<'Trip'>) {
  const { api } = useAppServices();
  const query = useQuery({
    ...getTripQuery(api.transit, route.params),
    ...useRefreshWhileFocused(),
  });
  const openStop = useCallback(
    (stopId: string) => navigation.push('StopDepartures', { stopId }),
    [navigation],
  );
  return (
    <TripView
      trip={query.data}
      section={route.params}
      status={useDataStatus(query)}
      nowMs={useServerTime()}
      alertBanner={useAlertBanner(query.data?.alertIds)}
      mapButton={
        <MapButton onPress={() => navigation.push('TripMap', route.params)} />
      }
      onOpenStop={openStop}
      onRetry={query.refetch}
      onBack={navigation.goBack}
    />
  );
}
