import type { Trip } from '@taktline/core';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RealtimeBadge } from '../../../components/common/RealtimeBadge';
import { Badge, LineBadge, Row, Text } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import { useStyles, type Theme } from '../../../theme';
import { getDepartureTime } from '../../../utils/eventTime';
import { describeLine, joinLabels } from '../../../utils/transitLabels';

interface TripHeaderProps {
  trip: Trip;
  fromIndex: number;
  /** Null when the progress is unknown. */
  nextStopIndex: number | null;
  nowMs: number;
  /** `Chip`s. */
  children?: ReactNode;
}

export function TripHeader({
  trip,
  fromIndex,
  nextStopIndex,
  nowMs,
  children,
}: TripHeaderProps) {
  const { t } = useTranslation();
  const { formatDay, isSameDay } = useFormatter();
  const styles = useStyles(createStyles);
  const stopTime = trip.stopTimes[fromIndex];
  const time =
    stopTime &&
    getDepartureTime(stopTime.plannedDeparture, stopTime.realtimeDeparture);

  function describeProgress(stopIndex: number) {
    const stop = trip.stopTimes.at(stopIndex)?.name;
    if (stopIndex === -1) {
      return t('trip.arrived', { stop });
    }
    return t(stopIndex === 0 ? 'trip.startsAt' : 'trip.nextStop', { stop });
  }

  return (
    <Row isSpread canWrap>
      <View style={styles.summary}>
        <Row
          accessible
          role="heading"
          aria-label={t('departures.lineTo', {
            line: describeLine(t, trip),
            destination: trip.direction,
          })}
          canWrap
        >
          <LineBadge line={trip} />
          <Text size="headline" weight="bold">
            {trip.direction}
          </Text>
        </Row>
        <Row canWrap>
          {trip.cancelled ? (
            <Badge tone="danger" icon={X} label={t('transit.cancelled')} />
          ) : (
            time && <RealtimeBadge time={time} />
          )}
          <Text size="caption" color="textSecondary">
            {joinLabels(
              [
                time &&
                  !isSameDay(time.timeMs, nowMs) &&
                  formatDay(time.timeMs, nowMs),
                nextStopIndex !== null && describeProgress(nextStopIndex),
              ],
              ' · ',
            )}
          </Text>
        </Row>
      </View>
      {children}
    </Row>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    summary: { flexGrow: 1, flexBasis: '60%', gap: spacing.sm },
  });
