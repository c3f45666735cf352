import type { StopTime } from '@taktline/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REALTIME_TEXT_COLORS } from '../../../../components/common/RealtimeBadge';
import { Row, Text } from '../../../../components/ui';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useStyles, type Theme } from '../../../../theme';
import { getDepartureTime } from '../../../../utils/eventTime';
import {
  describeRealtimeStatus,
  joinLabels,
} from '../../../../utils/transitLabels';

export function IntermediateStops({ stopTimes }: { stopTimes: StopTime[] }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.list}>
      {stopTimes.map(
        ({ name, cancelled, plannedDeparture, realtimeDeparture }, index) => {
          const time = getDepartureTime(plannedDeparture, realtimeDeparture);
          const timeLabel = formatter.formatTime(time.timeMs);
          const status = cancelled
            ? t('transit.cancelled')
            : describeRealtimeStatus(t, formatter, time);
          return (
            <Row
              key={index}
              accessible
              role="group"
              aria-label={joinLabels([timeLabel, name, status])}
              canWrap
            >
              <Text
                size="label"
                weight="semibold"
                color={cancelled ? 'danger' : REALTIME_TEXT_COLORS[time.status]}
                isTabular
                isStruck={cancelled}
              >
                {timeLabel}
              </Text>
              {time.delayMinutes !== 0 && (
                <Text size="caption" color="textSecondary" isTabular isStruck>
                  {formatter.formatTime(time.plannedTimeMs)}
                </Text>
              )}
              <Text
                size="label"
                color={cancelled ? 'danger' : 'text'}
                isStruck={cancelled}
                style={styles.name}
              >
                {name}
              </Text>
            </Row>
          );
        },
      )}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    list: { gap: spacing.sm, paddingBottom: spacing.lg },
    name: { flexGrow: 1, flexBasis: '60%' },
  });
