import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Theme } from '../../../theme/tokens';
import { MAP_COLORS } from './mapColors';

/** `valuesByZoom` has integer keys, which JavaScript orders ascending. */
export function interpolateByZoom(
  valuesByZoom: Record<number, number | ExpressionSpecification>,
): ExpressionSpecification {
  const stops = Object.entries(valuesByZoom).flatMap(([zoom, value]) => [
    Number(zoom),
    value,
  ]);
  return ['interpolate', ['exponential', 1.4], ['zoom'], ...stops];
}

export function matchClass(...classNames: string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], classNames, true, false];
}

export function createLabelPaint(theme: Theme, color = theme.colors.text) {
  return {
    'text-color': color,
    'text-halo-color': MAP_COLORS[theme.name].halo,
    'text-halo-width': 1.5,
  };
}
