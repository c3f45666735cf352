import { getBounds, type Bounds, type Coordinates } from '@taktline/core';
import pointInPolygon from 'point-in-polygon-hao';
import * as v from 'valibot';
import { readJsonFile } from '../../region/readJsonFile';

export interface ZonePolygon {
  zoneId: string;
  bounds: Bounds;
  /** GeoJSON rings: the outline, then the holes. */
  rings: number[][][];
}

const PositionSchema = v.pipe(
  v.array(v.number()),
  v.check(
    ([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90,
    'Expected [longitude, latitude] in WGS 84 degrees',
  ),
);
const RingSchema = v.pipe(
  v.array(PositionSchema),
  v.check(
    ring => ring.length > 3 && String(ring[0]) === String(ring.at(-1)),
    'Expected a closed ring of at least four positions',
  ),
);
const PolygonSchema = v.pipe(v.array(RingSchema), v.nonEmpty());
const ZoneFileSchema = v.config(
  v.object({
    features: v.array(
      v.object({
        properties: v.object({ zone_id: v.union([v.string(), v.number()]) }),
        geometry: v.variant('type', [
          v.object({ type: v.literal('Polygon'), coordinates: PolygonSchema }),
          v.object({
            type: v.literal('MultiPolygon'),
            coordinates: v.array(PolygonSchema),
          }),
        ]),
      }),
    ),
  }),
  { abortEarly: true },
);

export async function readZonePolygons(
  filePath: string,
): Promise<ZonePolygon[]> {
  const { features } = await readJsonFile(filePath, ZoneFileSchema);
  return features.flatMap(({ properties, geometry }) =>
    (geometry.type === 'Polygon'
      ? [geometry.coordinates]
      : geometry.coordinates
    ).map(rings => ({
      zoneId: String(properties.zone_id).trim(),
      bounds: getBounds(rings[0].map(([lon, lat]) => ({ lat, lon }))),
      rings,
    })),
  );
}

function getBoundsArea({
  bounds: [west, south, east, north],
}: ZonePolygon): number {
  return (east - west) * (north - south);
}

/** Of nested polygons the innermost applies. Returns the empty string outside all of them. */
export function findZoneId(
  polygons: ZonePolygon[],
  { lat, lon }: Coordinates,
): string {
  const containingPolygons = polygons.filter(
    ({ bounds: [west, south, east, north], rings }) =>
      lon >= west &&
      lon <= east &&
      lat >= south &&
      lat <= north &&
      pointInPolygon([lon, lat], rings) !== false,
  );
  return (
    containingPolygons.sort(
      (first, second) => getBoundsArea(first) - getBoundsArea(second),
    )[0]?.zoneId ?? ''
  );
}
