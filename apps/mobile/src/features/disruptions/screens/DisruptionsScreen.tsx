import { useAlerts } from '../../../hooks/useAlerts';
import { useDataStatus } from '../../../hooks/useDataStatus';
import { useServerTime } from '../../../hooks/useServerTime';
import type { ScreenProps } from '../../../navigation/types';
import { DisruptionsView } from './DisruptionsScreen.view';

export function DisruptionsScreen({
  navigation,
  route,
}: ScreenProps<'Disruptions'>) {
  const query = useAlerts();
  const alertIds = route.params?.alertIds;
  const alerts = query.data?.filter(
    alert => alertIds?.includes(alert.id) ?? true,
  );
  const isPartial = alerts?.length !== query.data?.length;
  return (
    <DisruptionsView
      alerts={alerts}
      status={useDataStatus(query)}
      nowMs={useServerTime()}
      onOpenAlert={alertId => navigation.push('AlertDetail', { alertId })}
      onShowAll={
        isPartial
          ? () => navigation.setParams({ alertIds: undefined })
          : undefined
      }
      onRetry={query.refetch}
      onBack={navigation.goBack}
    />
  );
}
