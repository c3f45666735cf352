import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { MAP_GLYPHS_PATH, MAP_SPRITE_PATH } from '@taktline/core';
import type { Theme } from '../../../theme/tokens';
import { createLabelLayers } from './createLabelLayers';
import { createNetworkLayers, LINES_SOURCE } from './createNetworkLayers';
import { createTerrainLayers, TILES_SOURCE } from './createTerrainLayers';
import { MAP_COLORS } from './mapColors';

/** Local files. Each is null when the region has none or it cannot be read. */
export interface BaseMap {
  tilesUri: string | null;
  linesUri: string | null;
  /** True when the bundled tiles could not be opened. */
  hasFailed: boolean;
}

/** Without `isNetworkProminent`, the lines appear only in place of missing tiles. */
export function createMapStyle(
  theme: Theme,
  { tilesUri, linesUri }: BaseMap,
  isNetworkProminent: boolean,
): StyleSpecification {
  const colors = MAP_COLORS[theme.name];
  const hasTiles = tilesUri !== null;
  const hasLines = linesUri !== null && (isNetworkProminent || !hasTiles);
  return {
    version: 8,
    glyphs: MAP_GLYPHS_PATH,
    sprite: MAP_SPRITE_PATH,
    sources: {
      ...(hasTiles && {
        [TILES_SOURCE]: { type: 'vector', url: `pmtiles://${tilesUri}` },
      }),
      ...(hasLines && { [LINES_SOURCE]: { type: 'geojson', data: linesUri } }),
    },
    layers: [
      {
        id: 'land',
        type: 'background',
        paint: { 'background-color': colors.land },
      },
      ...(hasTiles ? createTerrainLayers(colors) : []),
      ...(hasLines
        ? createNetworkLayers(theme, { hasTiles, isMuted: !isNetworkProminent })
        : []),
      ...(hasTiles ? createLabelLayers(theme) : []),
    ],
  };
}
