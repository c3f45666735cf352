import {
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import { AppState } from 'react-native';
import { NO_CONNECTION } from '../constants/errorCodes';
import type { ConnectivityService } from '../platform/deviceServices';
import { ApiError, getErrorCode } from './ApiError';

const STALE_TIME_MS = 10_000;
/** The device can be online while the server is unreachable, so no event announces recovery. */
const RECOVERY_INTERVAL_MS = 10_000;

function isServerFailure(error: unknown) {
  return error instanceof ApiError && (error.status ?? 0) >= 500;
}

export function createQueryClient(connectivity: ConnectivityService) {
  onlineManager.setEventListener(setOnline =>
    connectivity.subscribe(setOnline),
  );
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < 1 && isServerFailure(error),
        refetchInterval: query =>
          getErrorCode(query.state.error) === NO_CONNECTION &&
          RECOVERY_INTERVAL_MS,
      },
      // An offline mutation fails at once instead of running later, unattended.
      mutations: { networkMode: 'always' },
    },
  });
}
