import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { ScreenName, StackParamList } from './types';

export const Stack = createNativeStackNavigator<StackParamList>();

/** `Screen` draws the top bar. */
export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26, a swipe anywhere goes back by default, also on a map, a ticket or the payment page.
  fullScreenGestureEnabled: false,
};

type ScreenEntry = [name: string, definition: { component: unknown }];

/** `Object.entries` loses the pairing of name and props, which the types in `screens.ts` enforce. */
export function renderStackScreen([name, { component }]: ScreenEntry) {
  return (
    <Stack.Screen
      key={name}
      name={name as ScreenName}
      component={component as ComponentType}
    />
  );
}
