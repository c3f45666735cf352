import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature, Geometry } from 'geojson';
import GeoJSONVT, { type LegacyTile } from 'geojson-vt';
import type { Replica } from '../geography/replicas';
import { encodePmtiles, type Tile } from './encodePmtiles';
import {
  listTileFeatures,
  MAX_TILE_ZOOM,
  type TileFeature,
} from './listTileFeatures';

const TILE_OPTIONS = { version: 2, extent: 4096 };

function createGeometry(
  { type, points }: TileFeature,
  replica: Replica,
): Geometry {
  const positions = points
    .map(replica.projectBlock)
    .map(({ lat, lon }) => [lon, lat]);
  switch (type) {
    case 'Point':
      return { type, coordinates: positions[0] };
    case 'LineString':
      return { type, coordinates: positions };
    case 'Polygon':
      return { type, coordinates: [[...positions, positions[0]]] };
  }
}

/** Returns one index for each combination of layer and minimum zoom. */
function createTileIndexes(replicas: Replica[]) {
  const groups: Record<
    string,
    { layer: string; minZoom: number; features: Feature[] }
  > = {};
  for (const feature of listTileFeatures()) {
    const { layer, minZoom, properties } = feature;
    const group = (groups[`${layer} ${minZoom}`] ??= {
      layer,
      minZoom,
      features: [],
    });
    for (const replica of replicas) {
      group.features.push({
        type: 'Feature',
        properties,
        geometry: createGeometry(feature, replica),
      });
    }
  }
  return Object.values(groups).map(({ features, ...group }) => ({
    ...group,
    index: new GeoJSONVT(
      { type: 'FeatureCollection', features },
      { maxZoom: MAX_TILE_ZOOM },
    ),
  }));
}

export function createTileArchive(replicas: Replica[]): Promise<Uint8Array> {
  const indexes = createTileIndexes(replicas);

  /** Returns the tile and its descendants. */
  function listTiles(zoom: number, x: number, y: number): Tile[] {
    const layers: Record<string, LegacyTile> = {};
    for (const { layer, index } of indexes.filter(
      ({ minZoom }) => minZoom <= zoom,
    )) {
      const features = index.getTile(zoom, x, y)?.features ?? [];
      if (features.length > 0) {
        layers[layer] = {
          features: features.concat(layers[layer]?.features ?? []),
        };
      }
    }
    if (Object.keys(layers).length === 0) {
      return [];
    }
    const offsets = zoom < MAX_TILE_ZOOM ? [0, 1] : [];
    return [
      { zoom, x, y, content: fromGeojsonVt(layers, TILE_OPTIONS) },
      ...offsets.flatMap(column =>
        offsets.flatMap(row =>
          listTiles(zoom + 1, 2 * x + column, 2 * y + row),
        ),
      ),
    ];
  }
  return encodePmtiles(listTiles(0, 0, 0), [
    ...new Set(indexes.map(({ layer }) => layer)),
  ]);
}
