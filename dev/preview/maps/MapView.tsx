import type { Map as MapLibreMap, StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef } from 'react';
import {
  MAP_FIT_PADDING,
  resolveStyleAssets,
  type MapCamera,
  type MapViewProps,
} from '../../../apps/mobile/src/platform/mapServices';
import { BUNDLED_ASSETS_PATH } from './bundlePaths';
import { createBrowserMap } from './createBrowserMap';
import { mergeOverlays } from './mergeOverlays';

const CONTAINER_STYLE = { position: 'absolute', inset: 0 } as const;

/** Browser tests query the rendered features through `map`. */
export type MapContainer = HTMLDivElement & { map: MapLibreMap };

function createBrowserStyle({
  mapStyle,
  overlays,
}: Pick<MapViewProps, 'mapStyle' | 'overlays'>) {
  // The two MapLibre packages declare the same format with different versions of its types.
  return resolveStyleAssets(
    mergeOverlays(mapStyle, overlays),
    location.origin + BUNDLED_ASSETS_PATH,
  ) as StyleSpecification;
}

function moveCamera(
  map: MapLibreMap,
  camera: MapCamera,
  duration: number,
): void {
  if ('bounds' in camera) {
    map.fitBounds(camera.bounds, {
      padding: MAP_FIT_PADDING,
      duration,
      linear: true,
    });
  } else {
    map.easeTo({ ...camera, duration });
  }
}

export function MapView(props: MapViewProps) {
  const { mapStyle, overlays, camera } = props;
  const containerRef = useRef<MapContainer>(null);
  const styleLoadRef = useRef<Promise<unknown>>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const map = createBrowserMap(containerRef.current!, () => getProps());
    containerRef.current!.map = map;
    styleLoadRef.current = new Promise(resolve =>
      map.once('style.load', resolve),
    );
    map.setStyle(createBrowserStyle(getProps()));
    moveCamera(map, getProps().camera, 0);
    return () => map.remove();
  }, []);

  useEffect(
    () =>
      moveCamera(
        containerRef.current!.map,
        camera,
        getProps().cameraDurationMs,
      ),
    [camera],
  );

  useEffect(() => {
    // `setStyle` applies only the differences once a style has loaded.
    void styleLoadRef.current?.then(() =>
      containerRef.current?.map.setStyle(
        createBrowserStyle({ mapStyle, overlays }),
      ),
    );
  }, [mapStyle, overlays]);

  return <div ref={containerRef} data-testid="map" style={CONTAINER_STYLE} />;
}
