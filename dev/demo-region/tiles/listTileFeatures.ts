import { subdividePath, type Point } from '../geography/vector';
import {
  CITY_AREAS,
  createOutline,
  createWoods,
  RESIDENTIAL_AREAS,
  type Area,
} from '../town/areas';
import { createHouses } from '../town/createHouses';
import { isMainRoad } from '../town/createStreetEdges';
import { createStreets, type Street } from '../town/createStreets';
import { LANDMARKS, type Landmark } from '../town/landmarks';
import { isNearRailway, RAILWAY_SEGMENTS } from '../town/railways';
import { RIVER_COURSE, RIVER_NAME, RIVER_OUTLINE } from '../town/river';

export const MAX_TILE_ZOOM = 14;
const RUNWAY: Point[] = [
  [31.5, -27],
  [43, -27],
];
const ROAD_CLASSES = {
  primary: 'primary',
  secondary: 'secondary',
  residential: 'minor',
  footway: 'path',
  steps: 'path',
};
const AREA_CLASSES: Record<Area['kind'], [layer: string, className: string]> = {
  park: ['landcover', 'grass'],
  wood: ['landcover', 'wood'],
  cemetery: ['landuse', 'cemetery'],
  hospital: ['landuse', 'hospital'],
  residential: ['landuse', 'residential'],
  lake: ['water', 'lake'],
  airfield: ['aeroway', 'aerodrome'],
};

/** A feature of the OpenMapTiles schema, in blocks. A polygon's ring is open. */
export interface TileFeature {
  layer: string;
  type: 'Point' | 'LineString' | 'Polygon';
  points: Point[];
  properties: Record<string, string>;
  minZoom: number;
}

function createFeature(
  layer: string,
  type: TileFeature['type'],
  points: Point[],
  properties: TileFeature['properties'],
  minZoom = 0,
): TileFeature {
  return { layer, type, points, properties, minZoom };
}

function listAreaFeatures(area: Area): TileFeature[] {
  const [layer, className] = AREA_CLASSES[area.kind];
  const polygon = createFeature(layer, 'Polygon', createOutline(area), {
    class: className,
  });
  return area.kind === 'lake' && area.name
    ? [
        polygon,
        createFeature(
          'water_name',
          'Point',
          [area.center],
          { name: area.name },
          12,
        ),
      ]
    : [polygon];
}

function listStreetFeatures({
  name,
  highway,
  isBridge,
  points,
}: Street): TileFeature[] {
  const properties = {
    class: ROAD_CLASSES[highway],
    ...(isBridge && { brunnel: 'bridge' }),
  };
  const road = createFeature(
    'transportation',
    'LineString',
    points,
    properties,
    isMainRoad(highway) ? 8 : 12,
  );
  return name
    ? [
        road,
        createFeature(
          'transportation_name',
          'LineString',
          points,
          { ...properties, name },
          MAX_TILE_ZOOM,
        ),
      ]
    : [road];
}

function createLandmarkFeature({
  name,
  key,
  value,
  block,
}: Landmark): TileFeature {
  return key === 'place'
    ? createFeature('place', 'Point', [block], { name, class: value })
    : createFeature(
        'poi',
        'Point',
        [block],
        { name, class: value },
        MAX_TILE_ZOOM,
      );
}

export function listTileFeatures(): TileFeature[] {
  const streets = createStreets();
  return [
    ...[...RESIDENTIAL_AREAS, ...createWoods(), ...CITY_AREAS].flatMap(
      listAreaFeatures,
    ),
    createFeature('water', 'Polygon', RIVER_OUTLINE, { class: 'river' }),
    createFeature('waterway', 'LineString', RIVER_COURSE, {
      class: 'river',
      name: RIVER_NAME,
    }),
    createFeature('aeroway', 'LineString', RUNWAY, { class: 'runway' }),
    ...RAILWAY_SEGMENTS.map(segment =>
      createFeature('transportation', 'LineString', subdividePath(segment), {
        class: 'rail',
      }),
    ),
    ...streets.flatMap(listStreetFeatures),
    ...createHouses(streets)
      .filter(({ center }) => !isNearRailway(center))
      .flatMap(({ outline, center, houseNumber }) => [
        createFeature('building', 'Polygon', outline, {}, MAX_TILE_ZOOM),
        createFeature(
          'housenumber',
          'Point',
          [center],
          { housenumber: String(houseNumber) },
          MAX_TILE_ZOOM,
        ),
      ]),
    ...LANDMARKS.map(createLandmarkFeature),
  ];
}
