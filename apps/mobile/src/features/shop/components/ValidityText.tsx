import type { ValidityPeriod } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/ui';
import { useTicketLabels } from '../../../hooks/useTicketLabels';

export function ValidityText({
  validity,
  nowMs,
}: {
  validity: ValidityPeriod;
  nowMs: number;
}) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useTicketLabels();
  const start = formatDayAndTime(validity.validFromMs, nowMs);
  const end = formatDayAndTime(validity.validToMs, nowMs);
  return (
    <Text size="label" color="textSecondary">
      {validity.validFromMs > nowMs
        ? t('shop.validity', { start, end })
        : t('shop.validityFromNow', { end })}
    </Text>
  );
}
