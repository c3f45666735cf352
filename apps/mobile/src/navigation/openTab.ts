import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { TabRootName, TabRootParamList } from './types';

/** Shows the first screen of a tab and closes every screen above it. */
export function openTab<Name extends TabRootName>(
  navigation: { dispatch(action: NavigationAction): void },
  name: Name,
  params?: TabRootParamList[Name],
) {
  navigation.dispatch(
    CommonActions.navigate(
      'Tabs',
      { screen: `${name}Tab`, params: { screen: name, params, pop: true } },
      { pop: true },
    ),
  );
}
