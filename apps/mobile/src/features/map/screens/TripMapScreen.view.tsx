import type { Coordinates, Trip } from '@taktline/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  IconButton,
  LineBadge,
  MODE_ICONS,
  Row,
  Screen,
  Text,
} from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { useTheme } from '../../../theme';
import { describeLine } from '../../../utils/transitLabels';
import { MapCanvas } from '../components/MapCanvas';
import { createRouteOverlay } from '../overlays/createRouteOverlay';
import {
  createMarkerOverlay,
  createPositionOverlay,
} from '../overlays/markerOverlays';
import type { BaseMap } from '../style/createMapStyle';
import { fitCamera } from '../utils/fitCamera';
import { createTripRoute } from '../utils/mapRoutes';

const VEHICLE_ZOOM = 14.5;

interface TripMapViewProps {
  trip: Trip;
  /** Why the latest refresh failed. */
  errorCode: string | null;
  baseMap: BaseMap | null;
  position: Coordinates | null;
  onBack(): void;
}

export function TripMapView({
  trip,
  errorCode,
  baseMap,
  position,
  onBack,
}: TripMapViewProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const formatter = useFormatter();
  const route = useMemo(() => createTripRoute(trip), [trip]);
  const routeOverlay = useMemo(
    () => createRouteOverlay(theme, route),
    [theme, route],
  );
  const [camera, setCamera] = useState(() =>
    fitCamera(route.segments.flatMap(({ path }) => path)),
  );
  const { vehicle } = trip;
  const directionLabel = t('map.towards', { destination: trip.direction });
  return (
    <Screen
      title={t('map.title')}
      onBack={onBack}
      isScrollable={false}
      footer={
        <>
          <Row
            accessible
            role="group"
            aria-label={`${describeLine(t, trip)} ${directionLabel}`}
          >
            <LineBadge line={trip} />
            <Text weight="bold">{directionLabel}</Text>
          </Row>
          <Text size="label" color="textSecondary">
            {vehicle
              ? t('map.vehiclePosition', {
                  time: formatter.formatTime(vehicle.recordedAt),
                })
              : t('map.noVehiclePosition')}
          </Text>
        </>
      }
    >
      <MapCanvas
        baseMap={baseMap}
        label={t('map.routeLabel', {
          from: trip.stopTimes[0]?.name,
          to: trip.direction,
        })}
        camera={camera}
        overlays={[
          routeOverlay,
          createPositionOverlay(theme, position),
          createMarkerOverlay(theme, vehicle, trip.mode),
        ]}
        notice={errorCode && <Banner title={getErrorMessage(t, errorCode)} />}
        controls={
          vehicle && (
            <IconButton
              icon={MODE_ICONS[trip.mode]}
              variant="floating"
              color="primary"
              label={t('map.showVehicle')}
              onPress={() => setCamera({ center: vehicle, zoom: VEHICLE_ZOOM })}
            />
          )
        }
      />
    </Screen>
  );
}
