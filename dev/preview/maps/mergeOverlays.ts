import type {
  MapOverlay,
  MapViewProps,
} from '../../../apps/mobile/src/platform/mapServices';

type MapStyle = MapViewProps['mapStyle'];

export function mergeOverlays(
  mapStyle: MapStyle,
  overlays: MapOverlay[],
): MapStyle {
  const overlaySources = overlays.map(({ id, features }) => [
    id,
    { type: 'geojson', data: { type: 'FeatureCollection', features } },
  ]);
  return {
    ...mapStyle,
    sources: { ...mapStyle.sources, ...Object.fromEntries(overlaySources) },
    layers: [...mapStyle.layers, ...overlays.flatMap(({ layers }) => layers)],
  };
}
