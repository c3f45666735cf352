import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { PendingView } from '../../../components/common/PendingScreen.view';
import { useAppServices } from '../../../hooks/useAppServices';
import { openTab } from '../../../navigation/openTab';
import type { ScreenProps } from '../../../navigation/types';
import { CURRENT_LOCATION } from '../../../utils/journeyEndpoint';
import { resolveLinkPlace } from '../utils/resolveLinkPlace';

/** Resolves the places of a search link, then opens the results, or the planner without `to`. */
export function SearchLinkScreen({
  navigation,
  route,
}: ScreenProps<'SearchLink'>) {
  const { t } = useTranslation();
  const { api } = useAppServices();
  const isFocused = useIsFocused();
  const parameters = [route.params.from, route.params.to];
  const query = useQuery({
    queryKey: ['linkPlaces', ...parameters],
    queryFn: () =>
      Promise.all(
        parameters.map(parameter =>
          parameter ? resolveLinkPlace(api.transit, parameter) : null,
        ),
      ),
  });
  const places = query.data;

  useEffect(() => {
    if (!places || !isFocused) {
      return;
    }
    const [from, to] = places;
    if (to) {
      navigation.replace('JourneyResults', {
        from: from ?? CURRENT_LOCATION,
        to,
      });
    } else {
      openTab(navigation, 'Planner', from ? { from } : undefined);
    }
  }, [isFocused, navigation, places]);

  return (
    <PendingView
      title={t('results.title')}
      errorCode={getQueryErrorCode(query)}
      onRetry={query.refetch}
      onBack={navigation.goBack}
    />
  );
}
