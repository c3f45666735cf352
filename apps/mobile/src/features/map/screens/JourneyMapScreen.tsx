import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { getJourneyQuery } from '../../../api/journeyQueries';
import { PendingView } from '../../../components/common/PendingScreen.view';
import { useAppServices } from '../../../hooks/useAppServices';
import { useRefreshWhileFocused } from '../../../hooks/useRefreshWhileFocused';
import type { ScreenProps } from '../../../navigation/types';
import { useBaseMap } from '../hooks/useBaseMap';
import { useWatchedPosition } from '../hooks/useWatchedPosition';
import { JourneyMapView } from './JourneyMapScreen.view';

export function JourneyMapScreen({
  navigation,
  route,
}: ScreenProps<'JourneyMap'>) {
  const { t } = useTranslation();
  const { api } = useAppServices();
  const { journeyId, fromName, toName } = route.params;
  const query = useQuery({
    ...getJourneyQuery(api.transit, journeyId),
    ...useRefreshWhileFocused(),
  });
  const baseMap = useBaseMap();
  const position = useWatchedPosition();
  const journey = useMemo(
    () =>
      query.data && {
        ...query.data,
        from: { ...query.data.from, name: fromName },
        to: { ...query.data.to, name: toName },
      },
    [query.data, fromName, toName],
  );
  return journey ? (
    <JourneyMapView
      journey={journey}
      baseMap={baseMap}
      position={position}
      onBack={navigation.goBack}
    />
  ) : (
    <PendingView
      title={t('map.title')}
      errorCode={getQueryErrorCode(query)}
      onRetry={query.refetch}
      onBack={navigation.goBack}
    />
  );
}
