import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { getStationPlanQuery } from '../../../api/getStationPlanQuery';
import { PendingView } from '../../../components/common/PendingScreen.view';
import { useAppServices } from '../../../hooks/useAppServices';
import type { ScreenProps } from '../../../navigation/types';
import { CachedMapDocument } from '../components/CachedMapDocument';
import { useBaseMap } from '../hooks/useBaseMap';
import { useWatchedPosition } from '../hooks/useWatchedPosition';
import { StationPlanView } from './StationPlanScreen.view';

export function StationPlanScreen({
  navigation,
  route,
}: ScreenProps<'StationPlan'>) {
  const { t } = useTranslation();
  const { api } = useAppServices();
  const query = useQuery(getStationPlanQuery(api.transit, route.params.stopId));
  const baseMap = useBaseMap();
  const position = useWatchedPosition();
  return query.data ? (
    <StationPlanView
      transfer={route.params}
      plan={query.data}
      baseMap={baseMap}
      position={position}
      Document={CachedMapDocument}
      onBack={navigation.goBack}
    />
  ) : (
    <PendingView
      title={t('map.stationPlan')}
      errorCode={getQueryErrorCode(query)}
      onRetry={query.refetch}
      onBack={navigation.goBack}
    />
  );
}
