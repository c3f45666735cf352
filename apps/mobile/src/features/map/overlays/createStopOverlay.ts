import { getMetersBetween, type Stop } from '@taktline/core';
import type { MapOverlay } from '../../../platform/mapServices';
import { MODE_COLORS, type Theme } from '../../../theme/tokens';
import { createLabelPaint, interpolateByZoom } from '../style/expressions';
import { getPrimaryMode } from '../utils/getPrimaryMode';
import { createPointFeature, NAME_LAYOUT } from './overlayParts';

const source = 'stops';

/** `stops` are ordered by importance. Where icons would collide, the less important stop is a dot. */
export function createStopOverlay(
  theme: Theme,
  stops: Stop[],
  onStopPress: (stop: Stop) => void,
): MapOverlay {
  return {
    id: source,
    features: stops.map((stop, rank) => {
      const mode = getPrimaryMode(stop.modes);
      return createPointFeature(stop, {
        stopId: stop.id,
        name: stop.name,
        mode,
        color: MODE_COLORS[mode],
        rank,
      });
    }),
    layers: [
      {
        id: 'stop-dot',
        type: 'circle',
        source,
        minzoom: 12,
        paint: {
          'circle-radius': interpolateByZoom({ 12: 2, 16: 4 }),
          'circle-color': ['get', 'color'],
          'circle-stroke-color': theme.colors.onFill,
          'circle-stroke-width': 1,
        },
      },
      {
        id: 'stop-icon',
        type: 'symbol',
        source,
        layout: {
          ...NAME_LAYOUT,
          'symbol-sort-key': ['get', 'rank'],
          'icon-image': ['get', 'mode'],
          'icon-size': interpolateByZoom({ 9: 0.75, 14: 1 }),
          'icon-padding': interpolateByZoom({ 11: 12, 14: 2 }),
        },
        paint: createLabelPaint(theme),
      },
    ],
    onPress(features, position) {
      const [nearestStop] = stops
        .filter(stop =>
          features.some(({ properties }) => properties?.stopId === stop.id),
        )
        .sort(
          (first, second) =>
            getMetersBetween(first, position) -
            getMetersBetween(second, position),
        );
      if (nearestStop) {
        onStopPress(nearestStop);
      }
    },
  };
}
