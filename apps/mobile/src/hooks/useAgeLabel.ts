import { DAY_MS, MINUTE_MS, SECOND_MS } from '@taktline/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from './useFormatter';

/** `Updated 8 s ago`, kept current. Without `hasSeconds`, the text changes at most once a minute. */
export function useAgeLabel(updatedAtMs: number, hasSeconds: boolean) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  const ageMs = nowMs - updatedAtMs;
  if (ageMs >= DAY_MS) {
    return t('cache.updatedDaysAgo', { count: Math.floor(ageMs / DAY_MS) });
  }
  if (ageMs >= MINUTE_MS) {
    return t('cache.updatedAgo', {
      duration: formatDuration(Math.floor(ageMs / MINUTE_MS)),
    });
  }
  if (!hasSeconds) {
    return t('cache.updatedUnderMinuteAgo');
  }
  return ageMs < SECOND_MS
    ? t('cache.updatedNow')
    : t('cache.updatedSecondsAgo', { seconds: Math.floor(ageMs / SECOND_MS) });
}
