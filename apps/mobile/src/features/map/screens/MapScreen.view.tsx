import type { Bounds, Coordinates } from '@taktline/core';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/modals';
import {
  Banner,
  Button,
  IconButton,
  Row,
  Screen,
} from '../../../components/ui';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import type { MapCamera } from '../../../platform/mapServices';
import { useStyles, useTheme } from '../../../theme';
import { MapCanvas } from '../components/MapCanvas';
import { MapPanel } from '../components/MapPanel';
import { StopList, type StopListProps } from '../components/StopList';
import { createStopOverlay } from '../overlays/createStopOverlay';
import {
  createMarkerOverlay,
  createPositionOverlay,
} from '../overlays/markerOverlays';
import type { BaseMap } from '../style/createMapStyle';
import { createStyles } from './MapScreen.styles';

interface MapScreenViewProps extends StopListProps {
  actions?: ReactNode;
  baseMap: BaseMap | null;
  camera: MapCamera;
  /** Why the stops of the visible area are missing. */
  errorCode: string | null;
  onRetry(): void;
  onBoundsChange(bounds: Bounds): void;
  onRecenter(): void;
  /** Undefined when the region has no network map. */
  onOpenNetworkMap?(): void;
  onPlanJourney(field: 'from' | 'to', point: Coordinates): void;
}

export function MapScreenView({
  actions,
  baseMap,
  camera,
  errorCode,
  onRetry,
  onBoundsChange,
  onRecenter,
  onOpenNetworkMap,
  onPlanJourney,
  ...listProps
}: MapScreenViewProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const [selectedPoint, setSelectedPoint] = useState<Coordinates | null>(null);
  const { stops, position, onOpenDepartures } = listProps;
  const stopOverlay = useMemo(
    () => createStopOverlay(theme, stops ?? [], onOpenDepartures),
    [theme, stops, onOpenDepartures],
  );
  const planJourney = (field: 'from' | 'to') =>
    selectedPoint && onPlanJourney(field, selectedPoint);

  return (
    <Screen title={t('map.title')} actions={actions} isScrollable={false}>
      <MapCanvas
        baseMap={baseMap}
        label={t('map.baseMapLabel')}
        isNetworkProminent
        notice={
          errorCode && (
            <Banner
              title={getErrorMessage(t, errorCode)}
              message={t('common.retry')}
              onPress={onRetry}
            />
          )
        }
        camera={camera}
        overlays={[
          stopOverlay,
          createPositionOverlay(theme, position),
          createMarkerOverlay(theme, selectedPoint, 'pin'),
        ]}
        onBoundsChange={onBoundsChange}
        onLongPress={setSelectedPoint}
        controls={
          <Row style={styles.controls}>
            {onOpenNetworkMap && (
              <Button
                label={t('map.networkMap')}
                icon={Layers}
                variant="neutral"
                isCompact
                style={styles.layerSwitch}
                onPress={onOpenNetworkMap}
              />
            )}
            <IconButton
              icon={LocateFixed}
              variant="floating"
              color="primary"
              label={t('map.recenter')}
              onPress={onRecenter}
            />
          </Row>
        }
      />
      <MapPanel title={t('map.stopsInArea')}>
        <StopList {...listProps} />
      </MapPanel>
      <ActionMenu
        isOpen={selectedPoint !== null}
        title={t('transit.mapPoint')}
        actions={[
          {
            label: t('map.planFrom'),
            icon: CircleDot,
            onPress: () => planJourney('from'),
          },
          {
            label: t('map.planTo'),
            icon: MapPin,
            onPress: () => planJourney('to'),
          },
        ]}
        onClose={() => setSelectedPoint(null)}
      />
    </Screen>
  );
}
