import { useIsFocused } from '@react-navigation/native';
import { REFRESH_INTERVAL_MS } from '../constants/refresh';

/**
 * Query options for realtime data: refetch every 30 s while the screen is visible,
 * and at once on foreground and on reconnect.
 */
export function useRefreshWhileFocused() {
  return {
    enabled: useIsFocused(),
    refetchInterval: REFRESH_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  } as const;
}
