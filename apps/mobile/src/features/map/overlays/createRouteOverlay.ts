import { getBounds } from '@taktline/core';
import type { Feature } from 'geojson';
import type { MapOverlay } from '../../../platform/mapServices';
import { getLineColors, getLineStrokeColor } from '../../../theme/lineColors';
import type { Theme } from '../../../theme/tokens';
import { findPathMidpoint } from '../utils/findPathMidpoint';
import type { MapRoute, RouteSegment } from '../utils/mapRoutes';
import { createRouteLayers, ROUTE_SOURCE } from './createRouteLayers';
import { createPointFeature } from './overlayParts';

function createSegmentFeatures(
  theme: Theme,
  { line, path, stops }: RouteSegment,
): Feature[] {
  const geometry = {
    type: 'LineString' as const,
    coordinates: path.map(({ lat, lon }) => [lon, lat]),
  };
  if (!line) {
    return [{ type: 'Feature', geometry, properties: { kind: 'walk' } }];
  }
  const color = getLineStrokeColor(line, theme);
  const midpoint = findPathMidpoint(path);
  return [
    { type: 'Feature', geometry, properties: { kind: 'transit', color } },
    ...stops.map((stop, index) =>
      createPointFeature(stop, {
        kind:
          index === 0 || index === stops.length - 1
            ? 'transfer'
            : 'intermediate',
        name: stop.name,
        color,
      }),
    ),
    ...(midpoint
      ? [
          createPointFeature(midpoint, {
            kind: 'badge',
            label: line.line,
            ...getLineColors(line),
          }),
        ]
      : []),
  ];
}

export function createRouteOverlay(
  theme: Theme,
  { segments, origin, destination }: MapRoute,
): MapOverlay {
  const namedPoints = [
    origin,
    ...segments.flatMap(({ stops }) => [stops[0], stops.at(-1)]),
    destination,
  ].flatMap(point => point ?? []);
  // The two platforms of a transfer share one label.
  const labels = namedPoints.filter(
    ({ name }, index) => name !== namedPoints[index + 1]?.name,
  );
  const [west, , east] = getBounds(segments.flatMap(({ path }) => path));
  return {
    id: ROUTE_SOURCE,
    features: [
      ...segments.flatMap(segment => createSegmentFeatures(theme, segment)),
      ...labels.map(point =>
        createPointFeature(point, {
          kind: point.lon < (west + east) / 2 ? 'west-label' : 'east-label',
          name: point.name,
        }),
      ),
      ...(origin
        ? [
            createPointFeature(origin, {
              kind: 'origin',
              color: theme.colors.primaryFill,
            }),
          ]
        : []),
      ...(destination
        ? [createPointFeature(destination, { kind: 'destination' })]
        : []),
    ],
    layers: createRouteLayers(theme),
  };
}
