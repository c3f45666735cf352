import { MINUTE_MS, type Ticket } from '@taktline/core';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Row, Text, Touchable } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStyles } from '../../../theme';
import { joinLabels } from '../../../utils/transitLabels';
import { getTicketAgeSeconds } from '../utils/getTicketAgeSeconds';
import { MovingStripes } from './MovingStripes';
import { createStyles } from './ticketBand.styles';

/** Movement, running seconds and a color change on touch distinguish the running app from a screenshot or a recording. */
export function SecurityBand({
  ticket,
  nowMs,
}: {
  ticket: Ticket;
  nowMs: number;
}) {
  const { t } = useTranslation();
  const { formatDuration, formatSpokenDuration, formatTime } = useFormatter();
  const styles = useStyles(createStyles);
  const remainingMinutes = Math.floor(
    (Date.parse(ticket.validTo) - nowMs) / MINUTE_MS,
  );
  const ageSeconds = getTicketAgeSeconds(ticket, nowMs);
  const seconds = String(new Date(nowMs).getUTCSeconds()).padStart(2, '0');
  return (
    <Touchable
      aria-label={joinLabels([
        t('tickets.states.valid'),
        t('tickets.timeLeft', {
          duration: formatSpokenDuration(remainingMinutes),
        }),
      ])}
      accessibilityHint={t('tickets.securityHint')}
      style={[styles.band, styles.valid]}
      pressedStyle={styles.touched}
    >
      <MovingStripes />
      <Row isSpread canWrap>
        <View>
          <Text size="largeTitle" weight="bold" color="onFill">
            {t('tickets.states.valid')}
          </Text>
          <Text size="label" color="onFill">
            {t('tickets.timeLeft', {
              duration: formatDuration(remainingMinutes),
            })}
          </Text>
        </View>
        <View>
          <Text
            size="largeTitle"
            weight="bold"
            color="onFill"
            align="right"
            isTabular
          >
            {`${formatTime(nowMs)}:${seconds}`}
          </Text>
          {ageSeconds !== null && (
            <Badge
              tone="warning"
              icon={Timer}
              label={t('tickets.age', { seconds: ageSeconds })}
            />
          )}
        </View>
      </Row>
    </Touchable>
  );
}
