import type { StationPlan } from '@taktline/core';
import type { MapOverlay } from '../../../platform/mapServices';
import { MODE_COLORS, type Theme } from '../../../theme/tokens';
import { createLabelPaint } from '../style/expressions';
import { getPrimaryMode } from '../utils/getPrimaryMode';
import { groupPlatformMarkers } from '../utils/groupPlatformMarkers';
import {
  createBadgeLayer,
  createPointFeature,
  matchKind,
  NAME_LAYOUT,
} from './overlayParts';

const source = 'station';

/** `entranceLabel` names the entrances that have no name of their own. */
export function createStationOverlay(
  theme: Theme,
  plan: StationPlan,
  highlightedStopIds: (string | undefined)[],
  entranceLabel: string,
): MapOverlay {
  const { colors } = theme;
  const platformFeatures = groupPlatformMarkers(plan.platforms).map(
    ({ position, label, platforms }) => {
      const isHighlighted = platforms.some(({ stopId }) =>
        highlightedStopIds.includes(stopId),
      );
      const modes = platforms.flatMap(({ lines }) =>
        lines.map(({ mode }) => mode),
      );
      const modeColor =
        modes.length > 0 ? MODE_COLORS[getPrimaryMode(modes)] : colors.toast;
      return createPointFeature(position, {
        kind: 'badge',
        label,
        isHighlighted,
        background: isHighlighted ? colors.primaryFill : modeColor,
        foreground: colors.onFill,
      });
    },
  );
  return {
    id: source,
    features: [
      ...platformFeatures,
      ...plan.entrances.map(entrance =>
        createPointFeature(entrance, {
          kind: 'entrance',
          name: entrance.name ?? entranceLabel,
        }),
      ),
    ],
    layers: [
      {
        id: 'station-highlight',
        type: 'circle',
        source,
        filter: ['==', ['get', 'isHighlighted'], true],
        paint: {
          'circle-radius': 22,
          'circle-color': colors.primary,
          'circle-opacity': 0.2,
          'circle-stroke-color': colors.primary,
          'circle-stroke-width': 1.5,
        },
      },
      // The dot remains where badges collide, until the rider zooms in.
      {
        id: 'station-platform',
        type: 'circle',
        source,
        filter: matchKind('badge'),
        paint: {
          'circle-radius': 4,
          'circle-color': ['get', 'background'],
          'circle-stroke-color': colors.onFill,
          'circle-stroke-width': 1.5,
        },
      },
      {
        id: 'station-entrance',
        type: 'symbol',
        source,
        filter: matchKind('entrance'),
        layout: {
          ...NAME_LAYOUT,
          'text-size': 11,
          'text-optional': true,
          'icon-image': 'entrance',
          'icon-size': 0.85,
          'icon-allow-overlap': true,
        },
        paint: createLabelPaint(theme),
      },
      createBadgeLayer(source, {
        'symbol-sort-key': ['case', ['get', 'isHighlighted'], 0, 1],
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      }),
    ],
  };
}
