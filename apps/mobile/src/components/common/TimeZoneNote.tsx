import { getUtcOffsetMs } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { useRegion } from '../../hooks/useRegion';
import { usePlatform } from '../../platform/usePlatform';
import { Text } from '../ui';

function hasSameUtcOffset(
  timeMs: number,
  timeZone: string,
  otherTimeZone: string,
) {
  try {
    return (
      getUtcOffsetMs(timeMs, timeZone) === getUtcOffsetMs(timeMs, otherTimeZone)
    );
  } catch {
    // The device can name a zone that the bundled database lacks.
    return false;
  }
}

/** Names the region's time zone when the device's clock reads differently at `timeMs`. */
export function TimeZoneNote({ timeMs }: { timeMs: number }) {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const { timeZone } = useRegion();
  if (hasSameUtcOffset(timeMs, timeZone, device.getTimeZone())) {
    return null;
  }
  return (
    <Text size="caption" color="textSecondary">
      {t('format.timeZone', {
        city: timeZone.replace(/.*\//, '').replaceAll('_', ' '),
      })}
    </Text>
  );
}
