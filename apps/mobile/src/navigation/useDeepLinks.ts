import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import { useEffect } from 'react';
import { showToast } from '../components/modals';
import { useAppServices } from '../hooks/useAppServices';
import { DEEP_LINK_PREFIX } from '../utils/createDeepLink';
import { openTab } from './openTab';
import { parseDeepLink } from './parseDeepLink';
import { TAB_ROOT_SCREENS } from './screens';
import type { StackParamList, TabRootName } from './types';

/** `navigation` is null until the navigator is ready. */
export function useDeepLinks(
  navigation: NavigationContainerRef<StackParamList> | null,
  opensInitialUrl: boolean,
) {
  const { i18n, platform } = useAppServices();
  const { dismissAll: dismissSheets } = useBottomSheetModal();

  useEffect(() => {
    if (!navigation) {
      return undefined;
    }
    const openUrl = (url: string | null) => {
      if (url === null || url === DEEP_LINK_PREFIX) {
        return;
      }
      const route = parseDeepLink(url);
      if (!route) {
        showToast(i18n.t('common.invalidLink'));
        return;
      }
      dismissSheets();
      // A notification that launches the app arrives both as the initial URL and as an event.
      const { name, params } = navigation.getCurrentRoute() ?? {};
      const isOpen = isEqual(route, { name, params });
      if (route.name in TAB_ROOT_SCREENS) {
        openTab(navigation, route.name as TabRootName, route.params);
      } else if (!isOpen) {
        navigation.dispatch(StackActions.push(route.name, route.params));
      }
    };
    if (opensInitialUrl) {
      void platform.links.getInitialUrl().then(openUrl);
    }
    return platform.links.subscribe(openUrl);
  }, [dismissSheets, i18n, navigation, opensInitialUrl, platform]);
}
