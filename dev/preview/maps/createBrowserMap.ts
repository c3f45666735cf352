import {
  addProtocol,
  Map as MapLibreMap,
  setWorkerUrl,
  type LngLat,
  type MapMouseEvent,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { Protocol } from 'pmtiles';
import {
  MAP_ZOOM_LIMITS,
  type MapViewProps,
} from '../../../apps/mobile/src/platform/mapServices';

const HIT_RADIUS_PIXELS = 22;
const LONG_PRESS_MS = 500;

setWorkerUrl(workerUrl);
addProtocol('pmtiles', new Protocol().tile);

const convertToCoordinates = ({ lat, lng }: LngLat) => ({ lat, lon: lng });

function handlePresses(map: MapLibreMap, getProps: () => MapViewProps): void {
  let timer: number | undefined;
  let isLongPress = false;
  function startPress({ lngLat }: Pick<MapMouseEvent, 'lngLat'>): void {
    isLongPress = false;
    clearTimeout(timer);
    timer = window.setTimeout(() => {
      isLongPress = true;
      getProps().onLongPress?.(convertToCoordinates(lngLat));
    }, LONG_PRESS_MS);
  }
  map.on('mousedown', startPress);
  map.on('touchstart', startPress);
  for (const eventName of [
    'mouseup',
    'touchend',
    'touchcancel',
    'dragstart',
    'zoomstart',
  ] as const) {
    map.on(eventName, () => clearTimeout(timer));
  }
  map.on('click', ({ point: { x, y }, lngLat }) => {
    for (const { layers, onPress } of isLongPress ? [] : getProps().overlays) {
      const features = map.queryRenderedFeatures(
        [
          [x - HIT_RADIUS_PIXELS, y - HIT_RADIUS_PIXELS],
          [x + HIT_RADIUS_PIXELS, y + HIT_RADIUS_PIXELS],
        ],
        { layers: layers.map(({ id }) => id) },
      );
      if (features.length > 0) {
        onPress?.(features, convertToCoordinates(lngLat));
      }
    }
  });
}

/** Creates a map without a style that reports its events to the current props. */
export function createBrowserMap(
  container: HTMLElement,
  getProps: () => MapViewProps,
): MapLibreMap {
  const map = new MapLibreMap({
    container,
    ...MAP_ZOOM_LIMITS,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    keyboard: false,
  });
  map.touchZoomRotate.disableRotation();
  // The app labels the map as one picture, so the canvas is no control of its own.
  ['role', 'aria-label', 'tabindex'].forEach(name =>
    map.getCanvas().removeAttribute(name),
  );
  handlePresses(map, getProps);
  map.on('moveend', () => {
    const [[west, south], [east, north]] = map.getBounds().toArray();
    getProps().onBoundsChange?.([west, south, east, north]);
  });
  map.on('error', ({ error }) => {
    console.error(error);
    getProps().onError();
  });
  return map;
}
