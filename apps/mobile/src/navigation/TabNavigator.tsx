import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useMemo, type ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { SHARED_SCREENS, TAB_ROOT_SCREENS } from './screens';
import { renderStackScreen, Stack, STACK_OPTIONS } from './stack';
import { TabBar } from './TabBar';
import type { TabParamList, TabRootName } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

function TabStack({ rootScreen }: { rootScreen: ReactNode }) {
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset.
  const contentInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={contentInsets}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {rootScreen}
        {Object.entries(SHARED_SCREENS)
          .filter(([, definition]) => definition.keepsTabBar)
          .map(renderStackScreen)}
      </Stack.Navigator>
    </SafeAreaInsetsContext>
  );
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {Object.entries(TAB_ROOT_SCREENS).map(entry => (
        <Tab.Screen key={entry[0]} name={`${entry[0] as TabRootName}Tab`}>
          {() => <TabStack rootScreen={renderStackScreen(entry)} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
