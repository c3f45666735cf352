import { type MapIconName, type Coordinates } from '@taktline/core';
import type { MapOverlay } from '../../../platform/mapServices';
import type { Theme } from '../../../theme/tokens';
import { createPointFeature } from './overlayParts';

type OverlayLayer = MapOverlay['layers'][number];

function createHaloLayer(
  source: string,
  { colors }: Theme,
  radius: number,
): OverlayLayer {
  return {
    id: `${source}-halo`,
    type: 'circle',
    source,
    paint: {
      'circle-radius': radius,
      'circle-color': colors.primary,
      'circle-opacity': 0.18,
    },
  };
}

export function createPositionOverlay(
  theme: Theme,
  position: Coordinates | null,
): MapOverlay {
  const source = 'position';
  return {
    id: source,
    features: position ? [createPointFeature(position)] : [],
    layers: [
      createHaloLayer(source, theme, 20),
      {
        id: 'position-dot',
        type: 'circle',
        source,
        paint: {
          'circle-radius': 6.5,
          'circle-color': theme.colors.primaryFill,
          'circle-stroke-color': theme.colors.onFill,
          'circle-stroke-width': 2.5,
        },
      },
    ],
  };
}

/** Highlights one point, such as a vehicle or a chosen destination. */
export function createMarkerOverlay(
  theme: Theme,
  position: Coordinates | null,
  iconName: MapIconName,
): MapOverlay {
  const source = 'marker';
  return {
    id: source,
    features: position ? [createPointFeature(position)] : [],
    layers: [
      createHaloLayer(source, theme, 27),
      {
        id: 'marker-icon',
        type: 'symbol',
        source,
        layout: {
          'icon-image': iconName,
          'icon-size': 1.35,
          'icon-allow-overlap': true,
        },
      },
    ],
  };
}
