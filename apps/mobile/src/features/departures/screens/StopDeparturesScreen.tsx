import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/types';
import { StopDepartures } from '../components/StopDepartures';

/** A stop's departures on top of the screen that named the stop. */
export function StopDeparturesScreen({
  navigation,
  route,
}: ScreenProps<'StopDepartures'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Departures')} onBack={navigation.goBack}>
      <StopDepartures stopId={route.params.stopId} />
    </Screen>
  );
}
