import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { MapOverlay } from '../../../platform/mapServices';
import type { Theme } from '../../../theme/tokens';
import { createLabelPaint } from '../style/expressions';
import {
  createBadgeLayer,
  matchKind,
  NAME_LAYOUT,
  SIDE_ANCHORS,
} from './overlayParts';

export const ROUTE_SOURCE = 'route';
const source = ROUTE_SOURCE;
const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** Labels avoid only symbols, so invisible ones keep them off the route's lines and rings. */
function createObstacleLayer(
  placement: 'line' | 'point',
  kinds: string[],
  iconSize: number,
): SymbolLayerSpecification {
  return {
    id: `route-${placement}-obstacle`,
    type: 'symbol',
    source,
    filter: matchKind(...kinds),
    layout: {
      'symbol-placement': placement,
      'symbol-spacing': 10,
      'icon-image': 'pin',
      'icon-size': iconSize,
      'icon-padding': [0],
      'icon-allow-overlap': true,
    },
    paint: { 'icon-opacity': 0 },
  };
}

/** Label placement ignores the viewport's edges, so the anchors that extend a label outward come last. */
function createNameLayer(
  theme: Theme,
  half: 'west' | 'east',
): SymbolLayerSpecification {
  const isOutward = (anchor: string) =>
    anchor.endsWith(half === 'west' ? 'right' : 'left');
  return {
    id: `route-${half}-label`,
    type: 'symbol',
    source,
    filter: matchKind(`${half}-label`),
    layout: {
      ...NAME_LAYOUT,
      'text-size': 13,
      // In ems; a wrapped label beside its marker then fits `MAP_FIT_PADDING`.
      'text-max-width': 5,
      'text-variable-anchor': [
        ...SIDE_ANCHORS.filter(anchor => !isOutward(anchor)),
        ...SIDE_ANCHORS.filter(isOutward),
      ],
    },
    paint: createLabelPaint(theme),
  };
}

export function createRouteLayers(theme: Theme): MapOverlay['layers'] {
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
    { ...createRingLayer('intermediate', 2.2, 1.2), minzoom: 11 },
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
    createNameLayer(theme, 'west'),
    createNameLayer(theme, 'east'),
    createObstacleLayer('line', ['transit', 'walk'], 0.15),
    createObstacleLayer('point', ['transfer', 'origin', 'destination'], 0.55),
    createBadgeLayer(source),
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
