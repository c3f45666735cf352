import type { Coordinates, Journey } from '@taktline/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/ui';
import { useTheme } from '../../../theme';
import { LegSelector } from '../components/LegSelector';
import { MapCanvas } from '../components/MapCanvas';
import { createRouteOverlay } from '../overlays/createRouteOverlay';
import { createPositionOverlay } from '../overlays/markerOverlays';
import type { BaseMap } from '../style/createMapStyle';
import { fitCamera } from '../utils/fitCamera';
import { createJourneyRoute, getLegPath } from '../utils/mapRoutes';

interface JourneyMapViewProps {
  journey: Journey;
  baseMap: BaseMap | null;
  position: Coordinates | null;
  onBack(): void;
}

function selectLeg({ legs }: Journey, legIndex: number | null) {
  const visibleLegs = legs.filter(
    (_leg, index) => legIndex === null || index === legIndex,
  );
  return { legIndex, camera: fitCamera(visibleLegs.flatMap(getLegPath)) };
}

export function JourneyMapView({
  journey,
  baseMap,
  position,
  onBack,
}: JourneyMapViewProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const [selection, setSelection] = useState(() => selectLeg(journey, null));
  const routeOverlay = useMemo(
    () => createRouteOverlay(theme, createJourneyRoute(journey)),
    [theme, journey],
  );
  return (
    <Screen
      title={t('map.title')}
      onBack={onBack}
      isScrollable={false}
      footer={
        <LegSelector
          journey={journey}
          legIndex={selection.legIndex}
          onSelect={legIndex => setSelection(selectLeg(journey, legIndex))}
        />
      }
    >
      <MapCanvas
        baseMap={baseMap}
        label={t('map.routeLabel', {
          from: journey.from.name,
          to: journey.to.name,
        })}
        camera={selection.camera}
        overlays={[routeOverlay, createPositionOverlay(theme, position)]}
      />
    </Screen>
  );
}
