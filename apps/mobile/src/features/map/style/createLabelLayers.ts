import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { MAP_FONT_NAME } from '@taktline/core';
import type { Theme } from '../../../theme/tokens';
import { TILES_SOURCE } from './createTerrainLayers';
import { createLabelPaint, matchClass } from './expressions';
import { MAP_COLORS } from './mapColors';

/** tilemaker writes only `name:latin`. */
const NAME_EXPRESSION: ExpressionSpecification = [
  'coalesce',
  ['get', 'name'],
  ['get', 'name:latin'],
];
const LANDMARK_CLASSES = [
  'attraction',
  'castle',
  'college',
  'hospital',
  'library',
  'museum',
  'park',
  'stadium',
  'theatre',
  'town_hall',
  'university',
  'zoo',
];

/** Where labels collide, the later layer wins. */
export function createLabelLayers(theme: Theme): SymbolLayerSpecification[] {
  const { label, placeLabel, waterLabel } = MAP_COLORS[theme.name];
  const createLayer = (
    id: string,
    sourceLayer: string,
    color: string,
    layout?: SymbolLayerSpecification['layout'],
  ): SymbolLayerSpecification => ({
    id: `${id}-label`,
    type: 'symbol',
    source: TILES_SOURCE,
    'source-layer': sourceLayer,
    layout: {
      'text-field': NAME_EXPRESSION,
      'text-font': [MAP_FONT_NAME],
      'text-size': 11,
      'text-max-width': 8,
      ...layout,
    },
    paint: createLabelPaint(theme, color),
  });
  return [
    {
      ...createLayer('house-number', 'housenumber', label, {
        'text-field': ['get', 'housenumber'],
        'text-size': 10,
      }),
      minzoom: 17.5,
    },
    {
      ...createLayer('street', 'transportation_name', label, {
        'symbol-placement': 'line',
        'text-padding': 8,
      }),
      minzoom: 14.5,
    },
    {
      ...createLayer('waterway', 'waterway', waterLabel, {
        'symbol-placement': 'line',
        'text-letter-spacing': 0.1,
      }),
      minzoom: 13,
    },
    { ...createLayer('water', 'water_name', waterLabel), minzoom: 12 },
    {
      ...createLayer('landmark', 'poi', label, { 'text-padding': 16 }),
      minzoom: 14,
      filter: matchClass(...LANDMARK_CLASSES),
    },
    {
      ...createLayer('district', 'place', label, {
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.12,
        'text-size': 10,
        'text-padding': 14,
      }),
      minzoom: 11,
      maxzoom: 15,
      filter: matchClass('suburb', 'quarter', 'village'),
    },
    {
      ...createLayer('town', 'place', placeLabel, {
        'text-size': ['case', matchClass('city'), 16, 13],
      }),
      maxzoom: 13,
      filter: matchClass('city', 'town'),
    },
  ];
}
