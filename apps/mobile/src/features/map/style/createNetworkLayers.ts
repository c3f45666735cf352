import type {
  ExpressionSpecification,
  LayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { MAP_FONT_NAME } from '@taktline/core';
import { MODE_COLORS, type Theme } from '../../../theme/tokens';
import { createLabelPaint, interpolateByZoom } from './expressions';
import { MAP_COLORS } from './mapColors';

export const LINES_SOURCE = 'lines';

const IS_BUS: ExpressionSpecification = ['==', ['get', 'mode'], 'bus'];
/** Straight segments between stops would contradict the streets of a base map. */
const FITS_BASE_MAP: ExpressionSpecification = [
  'any',
  ['==', ['get', 'hasShape'], true],
  ['all', ['!', IS_BUS], ['<', ['zoom'], 12]],
];
const LINE_COLOR: ExpressionSpecification = [
  'to-color',
  [
    'coalesce',
    ['get', 'lineColor'],
    ['get', ['get', 'mode'], ['literal', MODE_COLORS]],
  ],
];

/** Unlike opacity, a mixed color stays the same where many lines overlap. */
function mixColor(
  color: ExpressionSpecification,
  otherColor: string,
  fraction: number | ExpressionSpecification,
): ExpressionSpecification {
  return [
    'interpolate',
    ['linear'],
    fraction,
    0,
    color,
    1,
    ['to-color', otherColor],
  ];
}

/** Draws all lines of the region; `isMuted` makes them the backdrop of a route. */
export function createNetworkLayers(
  theme: Theme,
  { hasTiles, isMuted }: { hasTiles: boolean; isMuted: boolean },
): LayerSpecification[] {
  const colors = MAP_COLORS[theme.name];
  const lineColor =
    theme.name === 'dark'
      ? mixColor(LINE_COLOR, theme.colors.text, 0.35)
      : LINE_COLOR;
  const selection = {
    source: LINES_SOURCE,
    ...(hasTiles && { filter: FITS_BASE_MAP }),
  };
  const strokeLayer: LayerSpecification = {
    id: 'network-line',
    type: 'line',
    ...selection,
    layout: {
      'line-cap': 'round',
      'line-join': 'round',
      'line-sort-key': ['case', IS_BUS, 0, 1],
    },
    paint: {
      'line-color': isMuted
        ? colors.rail
        : mixColor(lineColor, colors.land, ['case', IS_BUS, 0.55, 0.25]),
      'line-width': interpolateByZoom({
        8: ['case', IS_BUS, 0.7, 1.4],
        17: ['case', IS_BUS, 2.5, 4],
      }),
    },
  };
  const labelLayer: LayerSpecification = {
    id: 'network-line-label',
    type: 'symbol',
    ...selection,
    minzoom: 13,
    layout: {
      'symbol-placement': 'line',
      'text-field': ['get', 'line'],
      'text-font': [MAP_FONT_NAME],
      'text-size': 10,
      'text-padding': 12,
      'text-rotation-alignment': 'viewport',
    },
    paint: createLabelPaint(theme, colors.placeLabel),
  };
  return isMuted ? [strokeLayer] : [strokeLayer, labelLayer];
}
