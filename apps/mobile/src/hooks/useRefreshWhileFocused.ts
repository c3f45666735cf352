import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { REFRESH_INTERVAL_MS } from '../constants/refresh';

/** Unlike `useIsFocused`, it renders the screen after the navigation's first frame instead of before it. */
function useDeferredFocus() {
  const navigation = useNavigation();
  const [isFocused, setIsFocused] = useState(() => navigation.isFocused());
  useEffect(() => {
    const updateFocus = () =>
      startTransition(() => setIsFocused(navigation.isFocused()));
    const subscriptions = [
      navigation.addListener('focus', updateFocus),
      navigation.addListener('blur', updateFocus),
    ];
    updateFocus();
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [navigation]);
  return isFocused;
}

/**
 * Query options for realtime data: refetch every 30 s while the screen is visible,
 * and at once on foreground and on reconnect.
 */
export function useRefreshWhileFocused() {
  return {
    enabled: useDeferredFocus(),
    refetchInterval: REFRESH_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  } as const;
}
