import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAppServices } from './useAppServices';

const DEFAULT_INTERVAL_MS = 10_000;

/** Server time in epoch milliseconds, updated every `intervalMs`, on foreground and when the clock jumps. */
export function useServerTime(intervalMs = DEFAULT_INTERVAL_MS) {
  const { clock } = useAppServices();
  const [timeMs, setTimeMs] = useState(clock.getTimeMs);

  useEffect(() => {
    const updateTime = () => setTimeMs(clock.getTimeMs());
    const timer = setInterval(updateTime, intervalMs);
    const subscriptions = [
      clock.subscribeToJumps(updateTime),
      focusManager.subscribe(updateTime),
    ];
    return () => {
      clearInterval(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }, [clock, intervalMs]);

  return timeMs;
}
