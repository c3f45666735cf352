import type { Feature } from 'geojson';
import type { MapOverlay } from '../../../platform/mapServices';
import { getLineColors, getLineStrokeColor } from '../../../theme/lineColors';
import type { Theme } from '../../../theme/tokens';
import { createLabelPaint } from '../style/expressions';
import { findPathMidpoint } from '../utils/findPathMidpoint';
import type { MapRoute, RouteSegment } from '../utils/mapRoutes';
import {
  createBadgeLayer,
  createPointFeature,
  matchKind,
  NAME_LAYOUT,
} from './overlayParts';

const source = 'route';
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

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

function createRouteLayers(theme: Theme): MapOverlay['layers'] {
  const { colors } = theme;
  const createStrokeLayer = (id: string, kind: string, paint: object) =>
    ({
      id: `route-${id}`,
      type: 'line',
      source,
      filter: matchKind(kind),
      layout: ROUND_LINE,
      paint,
    }) as const;
  const createRingLayer = (
    kind: string,
    radius: number,
    strokeWidth: number,
  ): MapOverlay['layers'][number] => ({
    id: `route-${kind}`,
    type: 'circle',
    source,
    filter: matchKind(kind),
    paint: {
      'circle-radius': radius,
      'circle-color': colors.onFill,
      'circle-stroke-color': ['get', 'color'],
      'circle-stroke-width': strokeWidth,
    },
  });
  return [
    createStrokeLayer('casing', 'transit', {
      'line-color': colors.card,
      'line-width': 9,
    }),
    createStrokeLayer('transit', 'transit', {
      'line-color': ['get', 'color'],
      'line-width': 5.5,
    }),
    createStrokeLayer('walk', 'walk', {
      'line-color': colors.textSecondary,
      'line-width': 4.5,
      'line-dasharray': [0, 1.7],
    }),
    createRingLayer('intermediate', 2.2, 1.2),
    createRingLayer('transfer', 4.5, 3),
    createRingLayer('origin', 4, 4),
    {
      id: 'route-intermediate-label',
      type: 'symbol',
      source,
      minzoom: 13.5,
      filter: matchKind('intermediate'),
      layout: { ...NAME_LAYOUT, 'text-radial-offset': 0.7 },
      paint: createLabelPaint(theme, colors.textSecondary),
    },
    createBadgeLayer(source),
    {
      id: 'route-label',
      type: 'symbol',
      source,
      filter: matchKind('label'),
      layout: { ...NAME_LAYOUT, 'text-size': 13 },
      paint: createLabelPaint(theme),
    },
    {
      id: 'route-destination',
      type: 'symbol',
      source,
      filter: matchKind('destination'),
      layout: {
        'icon-image': 'pin',
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
    },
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
  const labels = new Map(namedPoints.map(point => [point.name, point]));
  return {
    id: source,
    features: [
      ...segments.flatMap(segment => createSegmentFeatures(theme, segment)),
      ...[...labels].map(([name, point]) =>
        createPointFeature(point, { kind: 'label', name }),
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
