import type { Coordinates, StationPlan } from '@taktline/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SegmentedControl } from '../../../components/ui';
import { useTheme } from '../../../theme';
import type { CachedMapDocument } from '../components/CachedMapDocument';
import { MapCanvas } from '../components/MapCanvas';
import { MapPanel } from '../components/MapPanel';
import { StationPartList } from '../components/StationPartList';
import { createStationOverlay } from '../overlays/createStationOverlay';
import { createPositionOverlay } from '../overlays/markerOverlays';
import type { BaseMap } from '../style/createMapStyle';
import { fitCamera } from '../utils/fitCamera';
import type { TransferPlatforms } from '../utils/stationLabels';

interface StationPlanViewProps {
  plan: StationPlan;
  transfer: TransferPlatforms;
  baseMap: BaseMap | null;
  position: Coordinates | null;
  Document: typeof CachedMapDocument;
  onBack(): void;
}

function selectPlatform(plan: StationPlan, stopId?: string) {
  const platform = plan.platforms.find(
    candidate => candidate.stopId === stopId,
  );
  return {
    stopId,
    camera: fitCamera(
      platform ? [platform] : [plan, ...plan.platforms, ...plan.entrances],
    ),
  };
}

export function StationPlanView({
  plan,
  transfer,
  baseMap,
  position,
  Document,
  onBack,
}: StationPlanViewProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isFilePreferred, setIsFilePreferred] = useState(true);
  const [{ stopId: selectedStopId, camera }, setSelection] = useState(() =>
    selectPlatform(plan),
  );
  const stationOverlay = useMemo(
    () => createStationOverlay(theme, t, plan, transfer, selectedStopId),
    [theme, t, plan, transfer, selectedStopId],
  );
  const label = t('map.planLabel', { name: plan.name });

  return (
    <Screen
      title={plan.name}
      onBack={onBack}
      isScrollable={false}
      header={
        plan.fileUrl && (
          <SegmentedControl
            label={t('map.stationPlanOf', { name: plan.name })}
            options={[
              { value: true, label: t('map.stationPlan') },
              { value: false, label: t('map.title') },
            ]}
            value={isFilePreferred}
            onChange={setIsFilePreferred}
          />
        )
      }
    >
      {plan.fileUrl && isFilePreferred ? (
        <Document url={plan.fileUrl} label={label} />
      ) : (
        <MapCanvas
          baseMap={baseMap}
          label={label}
          camera={camera}
          overlays={[createPositionOverlay(theme, position), stationOverlay]}
        />
      )}
      <MapPanel title={t('map.platforms')} isInitiallyExpanded={!plan.fileUrl}>
        <StationPartList
          plan={plan}
          transfer={transfer}
          selectedStopId={selectedStopId}
          onSelect={stopId => {
            setIsFilePreferred(false);
            setSelection(selectPlatform(plan, stopId));
          }}
        />
      </MapPanel>
    </Screen>
  );
}
