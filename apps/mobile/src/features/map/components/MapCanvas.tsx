import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { Banner } from '../../../components/ui';
import { useRegion } from '../../../hooks/useRegion';
import type { MapViewProps } from '../../../platform/mapServices';
import { usePlatform } from '../../../platform/usePlatform';
import { useTheme } from '../../../theme';
import { createMapStyle, type BaseMap } from '../style/createMapStyle';
import { MapFrame } from './MapFrame';

/** The license of the tile schema requires this credit. */
const SCHEMA_ATTRIBUTION = '© OpenMapTiles';

interface MapCanvasProps extends Pick<
  MapViewProps,
  'camera' | 'overlays' | 'onBoundsChange' | 'onLongPress'
> {
  /** Null while loading. */
  baseMap: BaseMap | null;
  label: string;
  isNetworkProminent?: boolean;
  notice?: ReactNode;
  controls?: ReactNode;
}

export function MapCanvas({
  baseMap,
  label,
  isNetworkProminent = false,
  notice,
  controls,
  ...mapProps
}: MapCanvasProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { attributions } = useRegion();
  const { MapView } = usePlatform().components;
  const isMotionReduced = useReducedMotion();
  const [hasRendererFailed, setHasRendererFailed] = useState(false);
  const mapStyle = useMemo(
    () =>
      baseMap &&
      createMapStyle(
        theme,
        hasRendererFailed ? { ...baseMap, tilesUri: null } : baseMap,
        isNetworkProminent,
      ),
    [theme, baseMap, hasRendererFailed, isNetworkProminent],
  );
  return (
    <MapFrame
      label={label}
      controls={controls}
      attribution={[
        ...attributions,
        ...(baseMap?.tilesUri ? [SCHEMA_ATTRIBUTION] : []),
      ].join(' · ')}
      notice={
        notice ||
        ((hasRendererFailed || baseMap?.hasFailed) && (
          <Banner
            title={t('map.baseMapFailed')}
            message={t('map.baseMapFailedHint')}
          />
        ))
      }
    >
      {mapStyle && (
        <MapView
          {...mapProps}
          mapStyle={mapStyle}
          cameraDurationMs={isMotionReduced ? 0 : 2 * theme.transitionMs}
          onError={() => setHasRendererFailed(true)}
        />
      )}
    </MapFrame>
  );
}
