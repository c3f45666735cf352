import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { interpolateByZoom, matchClass } from './expressions';
import type { MapColors } from './mapColors';

export const TILES_SOURCE = 'tiles';

const IS_POLYGON: ExpressionSpecification = [
  'match',
  ['geometry-type'],
  ['Polygon', 'MultiPolygon'],
  true,
  false,
];
const ROAD_CLASSES = [
  {
    id: 'service',
    classNames: ['service', 'track'],
    minzoom: 14,
    color: 'road',
    widths: [0.3, 1, 14],
  },
  {
    id: 'minor',
    classNames: ['minor', 'busway'],
    minzoom: 12,
    color: 'road',
    widths: [0.3, 3, 34],
  },
  {
    id: 'secondary',
    classNames: ['secondary', 'tertiary'],
    minzoom: 8,
    color: 'mainRoad',
    widths: [0.8, 6, 56],
  },
  {
    id: 'primary',
    classNames: ['motorway', 'trunk', 'primary'],
    minzoom: 5,
    color: 'mainRoad',
    widths: [1.2, 8, 68],
  },
] as const;

function createAreaLayer(
  id: string,
  sourceLayer: string,
  filter: ExpressionSpecification,
  color: string,
): FillLayerSpecification {
  return {
    id,
    type: 'fill',
    source: TILES_SOURCE,
    'source-layer': sourceLayer,
    filter,
    paint: { 'fill-color': color },
  };
}

function createLineLayer(
  id: string,
  sourceLayer: string,
  classNames: readonly string[],
  minzoom: number,
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: TILES_SOURCE,
    'source-layer': sourceLayer,
    minzoom,
    filter: [
      'all',
      matchClass(...classNames),
      ['!=', ['get', 'brunnel'], 'tunnel'],
    ],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint,
  };
}

function createRoadLayers(colors: MapColors, part: 'casing' | 'surface') {
  const isCasing = part === 'casing';
  const extraWidth = isCasing ? 1.5 : 0;
  return ROAD_CLASSES.map(({ id, classNames, minzoom, color, widths }) =>
    createLineLayer(
      `road-${id}-${part}`,
      'transportation',
      classNames,
      isCasing && color === 'road' ? minzoom + 2.5 : minzoom,
      {
        'line-color': colors[isCasing ? 'roadCasing' : color],
        'line-width': interpolateByZoom({
          8: widths[0] + extraWidth / 2,
          14: widths[1] + extraWidth,
          19: widths[2] + extraWidth,
        }),
      },
    ),
  );
}

/** Areas, buildings and roads of the OpenMapTiles schema, from the bottom up. */
export function createTerrainLayers(colors: MapColors) {
  return [
    createAreaLayer(
      'settlement',
      'landuse',
      matchClass('residential', 'commercial', 'industrial', 'retail'),
      colors.settlement,
    ),
    createAreaLayer(
      'institution',
      'landuse',
      matchClass('hospital', 'university'),
      colors.institution,
    ),
    createAreaLayer('grass', 'landcover', matchClass('grass'), colors.grass),
    createAreaLayer(
      'cemetery',
      'landuse',
      matchClass('cemetery', 'pitch', 'stadium'),
      colors.grass,
    ),
    createAreaLayer('wood', 'landcover', matchClass('wood'), colors.wood),
    createLineLayer('waterway', 'waterway', ['river', 'canal', 'stream'], 8, {
      'line-color': colors.water,
      'line-width': interpolateByZoom({ 8: 1, 18: 5 }),
    }),
    createAreaLayer('water', 'water', IS_POLYGON, colors.water),
    createAreaLayer('airfield', 'aeroway', IS_POLYGON, colors.building),
    createLineLayer('runway', 'aeroway', ['runway'], 9, {
      'line-color': colors.mainRoad,
      'line-width': interpolateByZoom({ 9: 1, 17: 60 }),
    }),
    {
      ...createAreaLayer('building', 'building', IS_POLYGON, colors.building),
      minzoom: 14,
    },
    createLineLayer('path', 'transportation', ['path'], 14.5, {
      'line-color': colors.path,
      'line-width': interpolateByZoom({ 14: 0.7, 19: 2 }),
      'line-dasharray': [2, 2.5],
    }),
    ...createRoadLayers(colors, 'casing'),
    ...createRoadLayers(colors, 'surface'),
    createLineLayer('rail', 'transportation', ['rail', 'transit'], 9, {
      'line-color': colors.rail,
      'line-width': interpolateByZoom({ 9: 0.6, 19: 3 }),
    }),
  ];
}
