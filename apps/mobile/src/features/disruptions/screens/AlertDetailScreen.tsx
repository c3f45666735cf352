import { useAlerts } from '../../../hooks/useAlerts';
import { useDataStatus } from '../../../hooks/useDataStatus';
import { useServerTime } from '../../../hooks/useServerTime';
import type { ScreenProps } from '../../../navigation/types';
import { AlertDetailView } from './AlertDetailScreen.view';

export function AlertDetailScreen({
  navigation,
  route,
}: ScreenProps<'AlertDetail'>) {
  // A notification can name an alert that is newer than the cached list.
  const query = useAlerts({ refetchOnMount: 'always' });
  const status = useDataStatus(query);
  const alert = query.data?.find(({ id }) => id === route.params.alertId);
  const isListCurrent = query.isFetchedAfterMount && status.errorCode === null;
  return (
    <AlertDetailView
      alert={alert}
      hasEnded={!alert && isListCurrent}
      status={status}
      nowMs={useServerTime()}
      onOpenStop={stopId => navigation.push('StopDepartures', { stopId })}
      onShowAll={() => navigation.popTo('Disruptions')}
      onRetry={query.refetch}
      onBack={navigation.goBack}
    />
  );
}
