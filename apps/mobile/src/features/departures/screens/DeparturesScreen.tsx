import { MainActions } from '../../../components/common/MainActions';
import { NO_CONNECTION } from '../../../constants/errorCodes';
import { useAppServices } from '../../../hooks/useAppServices';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ScreenProps } from '../../../navigation/types';
import { StopDepartures } from '../components/StopDepartures';
import { useNearestStops } from '../hooks/useNearestStops';
import { findLatestStopId } from '../utils/findLatestStopId';
import { DeparturesView } from './DeparturesScreen.view';

export function DeparturesScreen({
  navigation,
  route,
}: ScreenProps<'Departures'>) {
  const { platform, queryClient } = useAppServices();
  const selectedStopId = route.params?.stopId;
  const { stops, errorCode, isLocationDenied, refreshStops } =
    useNearestStops(!selectedStopId);
  const isOffline = !useIsOnline() || errorCode === NO_CONNECTION;
  // Offline, the nearest stop may have no cached departures, but the last one viewed has.
  const stopId =
    selectedStopId ??
    (isOffline ? findLatestStopId(queryClient) : undefined) ??
    stops?.[0]?.id;

  function showNearestStop() {
    navigation.setParams({ stopId: undefined });
    void refreshStops();
  }

  return (
    <DeparturesView
      actions={<MainActions />}
      nearestStops={stops}
      errorCode={errorCode}
      isLocationDenied={isLocationDenied}
      stopId={stopId}
      onSearchStop={() =>
        navigation.navigate('PlaceSearch', { target: 'stop' })
      }
      onSelectStop={id => navigation.setParams({ stopId: id })}
      onShowNearest={
        isLocationDenied ? () => platform.links.openSettings() : showNearestStop
      }
    >
      {stopId !== undefined && (
        <StopDepartures
          stopId={stopId}
          knownStop={stops?.find(stop => stop.id === stopId)}
        />
      )}
    </DeparturesView>
  );
}
