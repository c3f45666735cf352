import type { StationPlan } from '@taktline/core';
import type { TFunction } from 'i18next';
import type { MapOverlay } from '../../../platform/mapServices';
import { MODE_COLORS, type Theme } from '../../../theme/tokens';
import { joinLabels } from '../../../utils/transitLabels';
import { createLabelPaint } from '../style/expressions';
import { getPrimaryMode } from '../utils/getPrimaryMode';
import { groupPlatformMarkers } from '../utils/groupPlatformMarkers';
import {
  describeTransferRole,
  type TransferPlatforms,
} from '../utils/stationLabels';
import {
  createBadgeLayer,
  createPointFeature,
  matchKind,
  NAME_LAYOUT,
  SIDE_ANCHORS,
} from './overlayParts';

const source = 'station';

export function createStationOverlay(
  theme: Theme,
  t: TFunction,
  plan: StationPlan,
  transfer: TransferPlatforms,
  selectedStopId?: string,
): MapOverlay {
  const { colors } = theme;
  const platformFeatures = groupPlatformMarkers(plan.platforms).map(
    ({ position, label, platforms }) => {
      const name = joinLabels(
        platforms.map(({ stopId }) =>
          describeTransferRole(t, transfer, stopId),
        ),
        ' · ',
      );
      const isHighlighted = selectedStopId
        ? platforms.some(({ stopId }) => stopId === selectedStopId)
        : name !== '';
      const modes = platforms.flatMap(({ lines }) =>
        lines.map(({ mode }) => mode),
      );
      const modeColor =
        modes.length > 0 ? MODE_COLORS[getPrimaryMode(modes)] : colors.toast;
      return createPointFeature(position, {
        kind: 'badge',
        label,
        name,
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
          name: entrance.name ?? t('map.entrance'),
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
      {
        id: 'station-transfer-label',
        type: 'symbol',
        source,
        filter: matchKind('badge'),
        layout: { ...NAME_LAYOUT, 'text-radial-offset': 2 },
        paint: createLabelPaint(theme, colors.primary),
      },
      createBadgeLayer(source, {
        // A badge moves aside where it would cover another, and overlaps only as a last resort.
        'text-variable-anchor': ['center', ...SIDE_ANCHORS],
        'text-radial-offset': 1.3,
        'text-padding': 4,
        'symbol-sort-key': ['case', ['get', 'isHighlighted'], 1, 0],
        'icon-allow-overlap': true,
        'text-allow-overlap': true,
      }),
    ],
  };
}
