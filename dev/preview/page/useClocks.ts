import { MINUTE_MS, SECOND_MS } from '@taktline/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { fetchServerClockOffsetMs } from '../fetchServerClockOffsetMs';
import { usePreview } from './PreviewContext';

export function useClocks() {
  const { phone, region } = usePreview();
  const { data: serverOffsetMs = 0 } = useQuery({
    queryKey: ['clock'],
    queryFn: fetchServerClockOffsetMs,
  });
  const [browserTimeMs, setBrowserTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setBrowserTimeMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  const serverTimeMs = browserTimeMs + serverOffsetMs;
  return {
    serverTimeMs,
    deviceTimeMs: serverTimeMs + phone.clockOffsetMinutes * MINUTE_MS,
    formatTime: (timeMs: number, options?: Intl.DateTimeFormatOptions) =>
      new Date(timeMs).toLocaleString('en-GB', {
        timeZone: region.timeZone,
        timeStyle: 'short',
        ...options,
      }),
  };
}
