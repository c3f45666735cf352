import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTheme } from '../theme';
import { SHARED_SCREENS } from './screens';
import { renderStackScreen, Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';
import type { StackParamList } from './types';
import { useDeepLinks } from './useDeepLinks';

export function AppNavigator({
  opensInitialUrl,
}: {
  opensInitialUrl: boolean;
}) {
  const { name, colors } = useTheme();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: name === 'dark',
      colors: { ...DefaultTheme.colors, ...colors },
    }),
    [name, colors],
  );
  useDeepLinks(isReady ? navigationRef : null, opensInitialUrl);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(SHARED_SCREENS).map(renderStackScreen)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
