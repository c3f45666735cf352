import {
  getLastStartDate,
  getLocalTime,
  resolveLocalTime,
  type LocalTime,
  type PurchaseTime,
} from '@taktline/core';
import { Row } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePlatform } from '../../../platform/usePlatform';

interface DateTimeFieldsProps {
  dateLabel: string;
  /** Omit it to pick only a date. */
  timeLabel?: string;
  valueMs: number;
  purchaseTime: PurchaseTime;
  onChange(valueMs: number): void;
}

/** Offers the dates on which a ticket may start. */
export function DateTimeFields({
  dateLabel,
  timeLabel,
  valueMs,
  purchaseTime,
  onChange,
}: DateTimeFieldsProps) {
  const { DateTimePicker } = usePlatform().components;
  const { language } = useFormatter();
  const { nowMs, timeZone } = purchaseTime;
  const pickerProps = { valueMs, timeZone, language };
  const localTime = getLocalTime(valueMs, timeZone);
  const changeLocalTime = (changedTime: LocalTime) =>
    onChange(resolveLocalTime(changedTime, timeZone));
  return (
    <Row canWrap>
      <DateTimePicker
        {...pickerProps}
        mode="date"
        label={dateLabel}
        minimumMs={Math.min(nowMs, valueMs)}
        maximumMs={resolveLocalTime(
          { date: getLastStartDate(nowMs, timeZone), hours: 23, minutes: 59 },
          timeZone,
        )}
        onChange={selectedMs =>
          changeLocalTime({
            ...localTime,
            date: getLocalTime(selectedMs, timeZone).date,
          })
        }
      />
      {timeLabel ? (
        <DateTimePicker
          {...pickerProps}
          mode="time"
          label={timeLabel}
          onChange={selectedMs =>
            changeLocalTime({
              ...getLocalTime(selectedMs, timeZone),
              date: localTime.date,
            })
          }
        />
      ) : null}
    </Row>
  );
}
