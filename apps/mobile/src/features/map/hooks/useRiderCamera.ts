import type { Coordinates } from '@taktline/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPositionQuery } from '../../../api/locationQueries';
import { showToast } from '../../../components/modals';
import { useAppServices } from '../../../hooks/useAppServices';
import { useLocationPermission } from '../../../hooks/useLocationPermission';
import { usePermissionToast } from '../../../hooks/usePermissionToast';
import { useRegion } from '../../../hooks/useRegion';
import type { MapCamera } from '../../../platform/mapServices';
import { isInBounds } from '../utils/isInBounds';

const REGION_ZOOM = 13;
const RIDER_ZOOM = 13.5;
const RECENTER_ZOOM = 14.5;

/** Starts at the region's center and moves to the first `position` inside the region. */
export function useRiderCamera(position: Coordinates | null) {
  const { t } = useTranslation();
  const showPermissionToast = usePermissionToast();
  const { platform, queryClient } = useAppServices();
  const region = useRegion();
  const { requestPermission } = useLocationPermission();
  const [regionCamera] = useState<MapCamera>({
    center: region.center,
    zoom: REGION_ZOOM,
  });
  const [riderCamera, setRiderCamera] = useState<MapCamera | null>(null);
  if (!riderCamera && position && isInBounds(position, region.bounds)) {
    setRiderCamera({ center: position, zoom: RIDER_ZOOM });
  }

  async function recenterCamera() {
    if ((await requestPermission()) !== 'granted') {
      showPermissionToast(t('common.locationOff'));
      return;
    }
    const center =
      position ??
      (await queryClient.fetchQuery(getPositionQuery(platform.location)));
    setRiderCamera({ center, zoom: RECENTER_ZOOM });
  }

  return {
    camera: riderCamera ?? regionCamera,
    onRecenter: () =>
      recenterCamera().catch(() => showToast(t('map.positionUnavailable'))),
  };
}
