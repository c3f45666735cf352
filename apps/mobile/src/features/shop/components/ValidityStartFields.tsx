import {
  getServiceDayEndMs,
  HOUR_MS,
  type ProductKind,
  type PurchaseTime,
} from '@taktline/core';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { Banner, SegmentedControl } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { getRemainingNightMinutes } from '../utils/purchaseDraft';
import { DateTimeFields } from './DateTimeFields';

interface ValidityStartFieldsProps {
  kind: Exclude<ProductKind, 'single'>;
  requestedStartMs: number | null;
  purchaseTime: PurchaseTime;
  onChange(requestedStartMs: number | null): void;
}

export function ValidityStartFields({
  kind,
  requestedStartMs,
  purchaseTime,
  onChange,
}: ValidityStartFieldsProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { nowMs, timeZone } = purchaseTime;
  const laterStartMs =
    kind === 'day'
      ? getServiceDayEndMs(nowMs, timeZone)
      : (Math.floor(nowMs / HOUR_MS) + 1) * HOUR_MS;
  const nightMinutes =
    kind === 'day' && requestedStartMs === null
      ? getRemainingNightMinutes(purchaseTime)
      : null;
  return (
    <>
      <SegmentedControl
        label={t('shop.start')}
        options={[
          { value: true, label: t('shop.now') },
          { value: false, label: t('shop.later') },
        ]}
        value={requestedStartMs === null}
        onChange={startsNow =>
          onChange(startsNow ? null : (requestedStartMs ?? laterStartMs))
        }
      />
      {requestedStartMs !== null && (
        <DateTimeFields
          dateLabel={t('shop.startDate')}
          timeLabel={kind === 'time' ? t('shop.startTime') : undefined}
          valueMs={requestedStartMs}
          purchaseTime={purchaseTime}
          onChange={onChange}
        />
      )}
      {nightMinutes !== null && (
        <Banner
          icon={Moon}
          title={t('shop.dayEndsSoon', {
            duration: formatDuration(nightMinutes),
          })}
          message={t('shop.chooseComingDay')}
          onPress={() => onChange(laterStartMs)}
        />
      )}
    </>
  );
}
