import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { getTripQuery } from '../../../api/getTripQuery';
import { PendingView } from '../../../components/common/PendingScreen.view';
import { useAppServices } from '../../../hooks/useAppServices';
import { useRefreshWhileFocused } from '../../../hooks/useRefreshWhileFocused';
import type { ScreenProps } from '../../../navigation/types';
import { useBaseMap } from '../hooks/useBaseMap';
import { useWatchedPosition } from '../hooks/useWatchedPosition';
import { TripMapView } from './TripMapScreen.view';

export function TripMapScreen({
  navigation,
  route: { params },
}: ScreenProps<'TripMap'>) {
  const { t } = useTranslation();
  const { api } = useAppServices();
  const query = useQuery({
    ...getTripQuery(api.transit, params),
    ...useRefreshWhileFocused(),
  });
  const baseMap = useBaseMap();
  const position = useWatchedPosition();
  const errorCode = getQueryErrorCode(query);
  return query.data ? (
    <TripMapView
      trip={query.data}
      errorCode={errorCode}
      baseMap={baseMap}
      position={position}
      onBack={navigation.goBack}
    />
  ) : (
    <PendingView
      title={t('map.title')}
      errorCode={errorCode}
      onRetry={query.refetch}
      onBack={navigation.goBack}
    />
  );
}
