import {
  getServiceDayEndMs,
  HOUR_MS,
  type ProductKind,
  type PurchaseTime,
} from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/ui';
import { DateTimeFields } from './DateTimeFields';
import { DayEndBanner } from './DayEndBanner';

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
  const { nowMs, timeZone } = purchaseTime;
  const laterStartMs =
    kind === 'day'
      ? getServiceDayEndMs(nowMs, timeZone)
      : (Math.floor(nowMs / HOUR_MS) + 1) * HOUR_MS;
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
      {kind === 'day' && requestedStartMs === null && (
        <DayEndBanner purchaseTime={purchaseTime} onChangeStart={onChange} />
      )}
    </>
  );
}
