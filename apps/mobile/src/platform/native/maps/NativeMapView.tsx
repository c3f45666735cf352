import {
  Camera,
  GeoJSONSource,
  Layer,
  Map,
  type CameraRef,
  type InitialViewState,
  type LngLat,
  type MapRef,
} from '@maplibre/maplibre-react-native';
import { memo, useEffect, useEffectEvent, useMemo, useRef } from 'react';
import {
  MAP_FIT_PADDING,
  MAP_ZOOM_LIMITS,
  resolveStyleAssets,
  type MapCamera,
  type MapOverlay,
  type MapViewProps,
} from '../../mapServices';

/** The native camera keeps its padding until a later stop replaces it. */
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

const convertToCoordinates = ([lon, lat]: LngLat) => ({ lat, lon });

function convertToViewState(camera: MapCamera): InitialViewState {
  return 'bounds' in camera
    ? { bounds: camera.bounds, padding: MAP_FIT_PADDING }
    : {
        center: [camera.center.lon, camera.center.lat],
        zoom: camera.zoom,
        padding: NO_PADDING,
      };
}

/** Memoized, because the source serializes its data on every render. */
const OverlaySource = memo(({ id, features, layers, onPress }: MapOverlay) => (
  <GeoJSONSource
    id={id}
    data={{ type: 'FeatureCollection', features }}
    onPress={
      onPress &&
      (({ nativeEvent }) =>
        onPress(nativeEvent.features, convertToCoordinates(nativeEvent.lngLat)))
    }
  >
    {layers.map(layer => (
      <Layer key={layer.id} {...layer} />
    ))}
  </GeoJSONSource>
));

export function NativeMapView({
  mapStyle,
  overlays,
  camera,
  cameraDurationMs,
  onBoundsChange,
  onLongPress,
  onError,
}: MapViewProps) {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const resolvedStyle = useMemo(
    () => resolveStyleAssets(mapStyle, 'asset://region'),
    [mapStyle],
  );

  // `Map` mounts its children after its first layout; until then `initialViewState` follows `camera`.
  const moveCamera = useEffectEvent((target: MapCamera) => {
    void cameraRef.current?.setStop({
      ...convertToViewState(target),
      duration: cameraDurationMs,
      easing: 'ease',
    });
  });
  useEffect(() => moveCamera(camera), [camera]);

  return (
    <Map
      ref={mapRef}
      mapStyle={resolvedStyle}
      // A SurfaceView ignores the screen transitions' clipping and opacity.
      androidView="texture"
      attribution={false}
      compass={false}
      logo={false}
      touchPitch={false}
      touchRotate={false}
      onDidFinishLoadingMap={() =>
        mapRef.current?.getBounds().then(onBoundsChange)
      }
      onRegionDidChange={({ nativeEvent }) =>
        onBoundsChange?.(nativeEvent.bounds)
      }
      onLongPress={({ nativeEvent }) =>
        onLongPress?.(convertToCoordinates(nativeEvent.lngLat))
      }
      onDidFailLoadingMap={onError}
    >
      <Camera
        ref={cameraRef}
        initialViewState={convertToViewState(camera)}
        {...MAP_ZOOM_LIMITS}
      />
      {overlays.map(overlay => (
        <OverlaySource key={overlay.id} {...overlay} />
      ))}
    </Map>
  );
}
