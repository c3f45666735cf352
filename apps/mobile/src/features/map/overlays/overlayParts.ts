import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import {
  MAP_BADGE_IMAGE,
  MAP_FONT_NAME,
  type Coordinates,
} from '@taktline/core';
import type { Feature, GeoJsonProperties } from 'geojson';

export function createPointFeature(
  { lat, lon }: Coordinates,
  properties: GeoJsonProperties = {},
): Feature {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: [lon, lat] },
  };
}

export function matchKind(...kinds: string[]): ExpressionSpecification {
  return ['match', ['get', 'kind'], kinds, true, false];
}

export const SIDE_ANCHORS = [
  'top',
  'bottom',
  'left',
  'right',
  'top-left',
  'top-right',
  'bottom-left',
  'bottom-right',
] as const;

/** Sets the feature's `name` on a free side of its marker. */
export const NAME_LAYOUT: SymbolLayerSpecification['layout'] = {
  'text-field': ['get', 'name'],
  'text-font': [MAP_FONT_NAME],
  'text-size': 12,
  'text-max-width': 8,
  'text-variable-anchor': [...SIDE_ANCHORS],
  'text-radial-offset': 1.15,
  'text-justify': 'auto',
};

/** Draws the features of kind `badge` from their `label`, `background` and `foreground`. */
export function createBadgeLayer(
  source: string,
  layout?: SymbolLayerSpecification['layout'],
): SymbolLayerSpecification {
  return {
    id: `${source}-badge`,
    type: 'symbol',
    source,
    filter: matchKind('badge'),
    layout: {
      'text-field': ['get', 'label'],
      'text-font': [MAP_FONT_NAME],
      'text-size': 13,
      'icon-image': MAP_BADGE_IMAGE,
      'icon-text-fit': 'both',
      'icon-text-fit-padding': [2, 6, 2, 6],
      'icon-padding': [0],
      ...layout,
    },
    paint: {
      'icon-color': ['get', 'background'],
      'text-color': ['get', 'foreground'],
      // The bundled font has one weight; a halo in the text's color makes it bolder.
      'text-halo-color': ['get', 'foreground'],
      'text-halo-width': 0.25,
    },
  };
}
