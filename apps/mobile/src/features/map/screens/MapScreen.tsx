import type { Bounds, Stop } from '@taktline/core';
import { useCallback, useState } from 'react';
import { MainActions } from '../../../components/common/MainActions';
import { useRegion } from '../../../hooks/useRegion';
import { openTab } from '../../../navigation/openTab';
import type { ScreenProps } from '../../../navigation/types';
import { createCoordinatePlace } from '../../../utils/journeyEndpoint';
import { useBaseMap } from '../hooks/useBaseMap';
import { useRiderCamera } from '../hooks/useRiderCamera';
import { useStopsInBounds } from '../hooks/useStopsInBounds';
import { useWatchedPosition } from '../hooks/useWatchedPosition';
import { MapScreenView } from './MapScreen.view';

export function MapScreen({ navigation }: ScreenProps<'Map'>) {
  const { networkMaps } = useRegion();
  const [bounds, setBounds] = useState<Bounds | null>(null);
  const baseMap = useBaseMap();
  const position = useWatchedPosition();
  const cameraProps = useRiderCamera(position);
  const stopProps = useStopsInBounds(bounds);
  const openDepartures = useCallback(
    ({ id }: Stop) => navigation.push('StopDepartures', { stopId: id }),
    [navigation],
  );
  return (
    <MapScreenView
      {...cameraProps}
      {...stopProps}
      actions={<MainActions />}
      baseMap={baseMap}
      position={position}
      onBoundsChange={setBounds}
      onOpenDepartures={openDepartures}
      onOpenStationPlan={({ id }) =>
        navigation.navigate('StationPlan', { stopId: id })
      }
      onOpenNetworkMap={
        networkMaps.length > 0
          ? () => navigation.navigate('NetworkMap')
          : undefined
      }
      onPlanJourney={(field, point) =>
        openTab(navigation, 'Planner', {
          [field]: createCoordinatePlace(point),
        })
      }
    />
  );
}
